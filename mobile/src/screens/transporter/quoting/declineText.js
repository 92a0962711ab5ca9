export const declineText = ({ reason, note }, t) => note || t(`inbox.declineReasons.${reason}`);
