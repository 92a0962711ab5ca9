import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import {
  Button,
  Card,
  Icon,
  IconLine,
  Inline,
  Notice,
  Screen,
  Stack,
  Text,
} from '../../../components';
import {
  dotted,
  formatRateOf,
  formatRequestName,
  formatRoute,
  formatWeight,
} from '../../../format';
import { useUser } from '../../../hooks';
import { AuctionClock } from '../../common/auction/AuctionClock';
import { KeepAwake } from '../../common/auction/KeepAwake';
import { Extension, LivePill, useIsStale } from '../../common/auction/LiveState';
import { DetailsSheet } from '../quoting/DetailsSheet';
import { changedText, LoadChanged } from '../quoting/LoadChanged';
import { receivedText } from '../quoting/receivedText';
import { useUsualBasis } from '../quoting/usualBasis';
import { AutoBidState } from './AutoBid';
import { BidButtons } from './BidButtons';
import { useAuctionAlerts } from './useAuctionAlerts';

function Rank({ request: { myRank: rank, bidderCount: bidders }, isStale }) {
  const { t } = useTranslation();
  // The reply to a first bid can come just before the rank that it earned.
  if (!rank) return <Stack grow />;
  const tone = rank === 1 ? 'good' : undefined;
  return (
    <Stack
      grow
      gap="none"
      align="center"
      accessible
      role="status"
      aria-live="polite"
      aria-label={t(isStale ? 'auction.staleRank' : 'auction.rank', { rank, bidders })}
    >
      <Text variant="input" tone="muted">
        {t(isStale ? 'auction.youWere' : 'auction.youAre')}
      </Text>
      <Text variant="display" tone={isStale ? 'muted' : tone}>
        #{rank}
      </Text>
      <Text variant="input" tone="muted">
        {t('auction.outOf', { bidders })}
      </Text>
    </Stack>
  );
}

function OwnBid({ request, onPress }) {
  const { t } = useTranslation();
  const user = useUser();
  const { myQuote, weightKg } = request;
  // "Lower by" sends totals, but the rate shown stays the one that this bidder thinks in.
  const basis = useUsualBasis(request);
  return (
    <Card dense onPress={onPress}>
      <Inline>
        <Stack gap="none" grow>
          <Text variant="meta" tone="muted">
            {dotted(t('auction.yourBid'), formatWeight(weightKg))}
          </Text>
          <Inline wrap align="baseline" style={{ rowGap: 0 }}>
            <Text variant="figure">{formatRupees(myQuote.amountTotal)}</Text>
            <Text tone="muted">
              {formatRateOf({ ...myQuote, ...(myQuote.ratePerTonne && { basis }) })}
            </Text>
          </Inline>
          <IconLine icon="check-circle" tone="good">
            {receivedText(myQuote, user, t, { seconds: true })}
          </IconLine>
        </Stack>
        <Icon name="chevron-right" />
      </Inline>
    </Card>
  );
}

/** A live auction in which this transporter has a bid. */
export function LiveAuction({ query, request, sender, onOtherAmount }) {
  const { t } = useTranslation();
  const [showsDetails, setShowsDetails] = useState(false);
  const isStale = useIsStale(query);
  useAuctionAlerts(request);
  // Nobody bids on by habit: a change to the load takes the buttons' place until it has been read.
  const [readChange, setReadChange] = useState('');
  const change = changedText(request);
  const footer =
    change && change !== readChange ? (
      <>
        <LoadChanged request={request} lines={4} onShow={() => setShowsDetails(true)} />
        <Button label={t('auction.goOnBidding')} onPress={() => setReadChange(change)} />
      </>
    ) : (
      <BidButtons request={request} sender={sender} onOtherAmount={onOtherAmount} />
    );
  return (
    <Screen
      title={formatRoute(request)}
      subtitle={formatRequestName(request)}
      right={<LivePill isStale={isStale} />}
      onRefresh={query.refetch}
      footer={footer}
    >
      <KeepAwake />
      <Inline style={{ flexGrow: 1 }}>
        <Rank request={request} isStale={isStale} />
        <Stack grow>
          <AuctionClock request={request} />
        </Stack>
      </Inline>
      <OwnBid request={request} onPress={() => setShowsDetails(true)} />
      <AutoBidState request={request} />
      {isStale ? (
        <Notice tone="amber" icon="cloud-off-outline" text={t('auction.stale')} />
      ) : (
        <Extension request={request} />
      )}
      {showsDetails && <DetailsSheet request={request} onClose={() => setShowsDetails(false)} />}
    </Screen>
  );
}
