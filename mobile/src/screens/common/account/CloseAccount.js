import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { can, ensureMayLeave } from '#domain/access.js';
import { confirm, FailureNotice, Row } from '../../../components';
import { useUser } from '../../../hooks';
import { call } from '../../../services/api';
import { closeAccount, signOutWarnings } from '../../../services/signOut';

export function CloseAccountRow() {
  const { t } = useTranslation();
  const user = useUser();

  async function askThenClose() {
    // Staff cannot read the team, and are never the last of it.
    const team = can(user, 'readTeam') ? (await call('/team')).items : [];
    const isAlone = team.length === 1;
    if (!isAlone) ensureMayLeave(user, team);
    const { companyName } = user;
    const hint = isAlone
      ? t('account.close.withCompany', { companyName })
      : t('account.close.hint');
    const isSure = await confirm({
      title: t('account.close.question'),
      message: [hint, ...signOutWarnings()].join('\n'),
      confirmLabel: t('account.close.confirm'),
      destructive: true,
    });
    if (isSure) await closeAccount();
  }
  const { mutate, error, isPending } = useMutation({ mutationFn: askThenClose });
  return (
    <>
      <FailureNotice failure={error} />
      <Row
        icon="account-cancel-outline"
        tone="red"
        title={t('account.close.title')}
        disabled={isPending}
        onPress={() => mutate()}
      />
    </>
  );
}
