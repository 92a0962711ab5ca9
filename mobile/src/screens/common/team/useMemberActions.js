import { useTranslation } from 'react-i18next';
import { confirm, toast } from '../../../components';
import { useWrite } from '../../../hooks';
import { toastFailure } from '../toastFailure';

/** What can be done to a member. Whatever gives more access, or removes someone, asks first. */
export function useMemberActions({ id, name, role }) {
  const { t } = useTranslation();
  const change = useWrite('PATCH', `/team/${id}`);
  const handing = useWrite('POST', `/team/${id}/hand-over`);
  const removal = useWrite('DELETE', `/team/${id}`);

  const apply = (words, send) =>
    send().then(() => toast(t(`team.${words}.done`, { name })), toastFailure);

  async function askThenApply(words, send, destructive = false) {
    const isSure = await confirm({
      title: t(`team.${words}.question`, { name }),
      message: t(
        words === 'grant' && role === 'transporter'
          ? 'team.grant.colleagueHint'
          : `team.${words}.hint`,
      ),
      confirmLabel: t(`team.${words}.label`),
      destructive,
    });
    if (isSure) apply(words, send);
  }

  const [newRole, roleWords] =
    role === 'director' ? ['staff', 'makeStaff'] : ['director', 'makeDirector'];
  const action = (words, icon, send, tone) => ({
    icon,
    tone,
    label: t(`team.${words}.label`),
    onPress: () => askThenApply(words, send, tone === 'red'),
  });
  return {
    changeRole: action(roleWords, 'account-switch-outline', () => change.send({ role: newRole })),
    handOver: action('handOver', 'account-key-outline', handing.send),
    remove: action('remove', 'account-remove-outline', removal.send, 'red'),
    setPriceAccess(canSeePrices) {
      const send = () => change.send({ canSeePrices });
      return canSeePrices ? askThenApply('grant', send) : apply('takeAway', send);
    },
  };
}
