import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, Row, toast } from '../../../components';
import { useWrite } from '../../../hooks';
import { signOut, signOutWarnings } from '../../../services/signOut';
import { toastFailure } from '../toastFailure';

export function SignOutOthersRow() {
  const { t } = useTranslation();
  const signOutOthers = useWrite('POST', '/auth/sign-out-others', {
    onSuccess: () => toast(t('account.others.done')),
    onError: toastFailure,
  });
  async function ask() {
    const agreed = await confirm({
      title: t('account.others.question'),
      message: t('account.others.hint'),
      confirmLabel: t('account.others.confirm'),
    });
    if (agreed) signOutOthers.send();
  }
  return (
    <Row
      icon="cellphone-remove"
      title={t('account.others.title')}
      disabled={signOutOthers.isPending}
      onPress={ask}
    />
  );
}

export function SignOutButton() {
  const { t } = useTranslation();
  const [isLeaving, setIsLeaving] = useState(false);
  async function ask() {
    const warnings = signOutWarnings();
    const agreed = await confirm({
      title: t('account.signOutQuestion'),
      message: warnings.join('\n') || t('account.signOutHint'),
      confirmLabel: warnings.length ? t('account.signOutAnyway') : t('account.signOut'),
      destructive: true,
    });
    if (!agreed) return;
    setIsLeaving(true);
    await signOut();
  }
  return (
    <Button tone="red" icon="logout" label={t('account.signOut')} busy={isLeaving} onPress={ask} />
  );
}
