import { useTranslation } from 'react-i18next';
import { Button, FailureNotice, Notice } from '../../../components';
import { formatDecline } from '../../../format';
import { useWrite } from '../../../hooks';
import { SendNotice } from '../quoting/SendNotice';
import { InvitationFrame } from './InvitationFrame';

export function Declined({ query, request, sender }) {
  const { t } = useTranslation();
  const takeBack = useWrite('DELETE', `/requests/${request.id}/decline`);
  const footer = (
    <>
      <SendNotice news={sender.news} />
      <FailureNotice failure={takeBack.error} />
      <Button
        variant="tonal"
        label={t('invitation.decline.takeBack')}
        busy={takeBack.isPending}
        onPress={takeBack.send}
      />
    </>
  );
  return (
    <InvitationFrame query={query} request={request} footer={footer}>
      <Notice
        tone="neutral"
        icon="hand-back-left-outline"
        title={t('outcome.hints.declined')}
        text={t('inbox.reason', { reason: formatDecline(request.myDecline) })}
      />
    </InvitationFrame>
  );
}
