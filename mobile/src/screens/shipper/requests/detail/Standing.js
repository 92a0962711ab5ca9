import { useTranslation } from 'react-i18next';
import { Inline, Notice, Stack, StatusPill, Text } from '../../../../components';
import { formatCancelCause, formatReason } from '../../../../format';
import { useCan } from '../../../../hooks';
import { requestStatus } from '../../../common/request/requestStatus';
import { keyFigureOf } from '../requestWords';

/** Why a request is not moving on by itself, if there is such a reason. */
function Holdup({ request }) {
  const { t } = useTranslation();
  const decides = useCan('manageRequests');
  const { state, award, cancelCause, quoteCount, canReopen } = request;
  const cancelReason = request.cancelReason ?? formatCancelCause(cancelCause);
  const because = (reason) => reason && t('inbox.reason', { reason: formatReason(reason) });

  if (cancelReason) return <Notice tone="neutral" text={because(cancelReason)} />;
  if (state !== 'closed') return null;
  if (award) {
    const title = t(`trip.timeline.${award.endKind}`, { name: award.transporterName });
    return <Notice tone="amber" title={title} text={because(award.endReason)} />;
  }
  if (quoteCount > 0 || !decides) return null;
  return (
    <Notice tone="amber" text={t(canReopen ? 'requests.mayReopen' : 'requests.staysClosed')} />
  );
}

/** The state and its key figure, as on the request's card in the list. */
export function Standing({ request }) {
  const { t } = useTranslation();
  const { figure, figureTone, note, noteTone = 'muted' } = keyFigureOf(request, t);
  return (
    <>
      <Inline>
        <Stack gap="none" grow>
          <Text variant="section" tone={figureTone}>
            {figure}
          </Text>
          {note ? <Text tone={noteTone}>{note}</Text> : null}
        </Stack>
        <StatusPill {...requestStatus(request, t)} />
      </Inline>
      <Holdup request={request} />
    </>
  );
}
