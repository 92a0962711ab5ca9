import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components';
import { useCan, useUser, useWrite } from '../../../hooks';
import { updateUser } from '../../../state/session';
import { toastFailure } from '../toastFailure';
import { useServerFacts } from '../useServerFacts';

/** Only for those whom this server would message. */
export function MessagesSwitch() {
  const { t } = useTranslation();
  const { wantsMessages = true } = useUser();
  const canQuote = useCan('quote');
  const { hasNoticeGateway } = useServerFacts();
  const save = useWrite('PATCH', '/me', { onSuccess: updateUser });
  if (!hasNoticeGateway || !canQuote) return null;
  return (
    <SwitchRow
      title={t('account.messages')}
      hint={t('account.messagesHint')}
      value={wantsMessages}
      onChange={(value) => save.send({ wantsMessages: value }).catch(toastFailure)}
    />
  );
}
