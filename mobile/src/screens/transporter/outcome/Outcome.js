import { useTranslation } from 'react-i18next';
import { Card, IconDisc, Inline, Screen, Stack, StaleNotice, Text } from '../../../components';
import {
  formatCancelCause,
  formatDecline,
  formatReason,
  formatRequestName,
  formatRoute,
} from '../../../format';
import { UnsentNotices } from '../../common/job/UnsentNotices';
import { MoneyCard } from '../../common/money/MoneyCard';
import { LinkedRequests } from '../../common/request/LinkedRequests';
import { LoadCard } from '../../common/request/LoadCard';
import { CostCard } from '../job/CostCard';
import { outcomeStatus } from '../outcomeStatus';
import { CallShipper } from '../quoting/CallShipper';
import { OwnQuotes } from '../quoting/OwnQuotes';
import { SendNotice } from '../quoting/SendNotice';
import { OfferCard } from './OfferCard';

function reasonOf({ outcome, myDecline, myQuote, award, cancelCause }) {
  if (outcome === 'cancelled') return formatCancelCause(cancelCause);
  if (outcome === 'declined') return formatDecline(myDecline);
  return outcome === 'set_aside' ? myQuote.setAsideReason : award?.endReason;
}

function rankText({ outcome, myRank: rank, bidderCount: bidders }, t) {
  if (!rank) return null;
  if (outcome === 'lost') return t('outcome.finalRank', { rank });
  return outcome === 'open' ? t('outcome.closingRank', { rank, bidders }) : null;
}

function Verdict({ request }) {
  const { t } = useTranslation();
  const { outcome } = request;
  const { label, tone, icon } = outcomeStatus(outcome, t);
  const reason = formatReason(reasonOf(request));
  const detail = reason ? t('inbox.reason', { reason }) : rankText(request, t);
  return (
    <Card tone={tone}>
      <Inline gap="md" align="flex-start">
        <IconDisc name={icon} tone={tone} solid />
        <Stack gap="xs" grow>
          <Text role="heading" aria-level={2} variant="section">
            {outcome === 'open' ? t('outcome.waiting') : label}
          </Text>
          <Text>{t(`outcome.hints.${outcome}`)}</Text>
          {outcome === 'set_aside' && request.state === 'awarded' && (
            <Text>{t('outcome.hints.lost')}</Text>
          )}
          {detail ? <Text variant="heading">{detail}</Text> : null}
        </Stack>
      </Inline>
    </Card>
  );
}

/** An invitation that is over, or that waits for the award. */
export function Outcome({ query, request, sender }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={formatRoute(request)}
      subtitle={formatRequestName(request)}
      onRefresh={query.refetch}
    >
      <StaleNotice query={query} />
      <SendNotice news={sender.news} />
      <UnsentNotices requestId={request.id} />
      <OfferCard request={request} />
      <Verdict request={request} />
      <LinkedRequests request={request} title={t('load.trucksWon')} />
      <MoneyCard request={request} />
      {request.award?.endKind === 'cancelled' && <CostCard request={request} />}
      <OwnQuotes request={request} />
      <LoadCard request={request} />
      <CallShipper request={request} />
    </Screen>
  );
}
