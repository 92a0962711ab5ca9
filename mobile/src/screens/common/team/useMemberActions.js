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
  return {
    changeRole: {
      icon: 'account-switch-outline',
      label: t(`team.${roleWords}.label`),
      onPress: () => askThenApply(roleWords, () => change.send({ role: newRole })),
    },
    handOver: {
      icon: 'account-key-outline',
      label: t('team.handOver.label'),
      onPress: () => askThenApply('handOver', () => handing.send()),
    },
    remove: {
      icon: 'account-remove-outline',
      tone: 'red',
      label: t('team.remove.label'),
      onPress: () => askThenApply('remove', () => removal.send(), true),
    },
    setPriceAccess(canSeePrices) {
      const send = () => change.send({ canSeePrices });
      return canSeePrices ? askThenApply('grant', send) : apply('takeAway', send);
    },
  };
}
