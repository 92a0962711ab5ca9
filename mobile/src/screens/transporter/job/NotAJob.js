import { useTranslation } from 'react-i18next';
import { Notice, Screen, StaleNotice } from '../../../components';
import {
  dotted,
  formatCancelCause,
  formatRequestName,
  formatReason,
  formatRoute,
} from '../../../format';
import { UnsentNotices } from '../../common/job/UnsentNotices';
import { LoadCard } from '../../common/request/LoadCard';
import { outcomeStatus } from '../outcomeStatus';

function standingOf({ award, cancelCause }, t) {
  if (!award) return { icon: 'lock-outline', text: t('trip.notAJob') };
  const { label, tone, icon } = outcomeStatus(award.endKind, t);
  const why = formatReason(award.endReason) || (cancelCause && formatCancelCause(cancelCause));
  return { tone, icon, text: dotted(label, why) };
}

/** What a dispatcher sees of a load that its company has not won, or has lost again. */
export function NotAJob({ query, request }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={formatRoute(request)}
      subtitle={formatRequestName(request)}
      onRefresh={query.refetch}
    >
      <StaleNotice query={query} />
      <UnsentNotices requestId={request.id} />
      <Notice {...standingOf(request, t)} />
      <LoadCard request={request} />
    </Screen>
  );
}
