import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { formatTruckNumber } from '#domain/typed/truckNumber.js';
import { RecordCard } from '../../../components';
import {
  dotted,
  formatCancelCause,
  formatDay,
  formatDecline,
  formatLoad,
  formatPrice,
  formatReason,
  formatRoute,
} from '../../../format';
import { outcomeStatus } from '../outcomeStatus';

function quoteTrail({ quotes, quotesSent }) {
  if (quotesSent < 2) return null;
  const amounts = quotes.map(({ amountTotal }) => formatRupees(amountTotal));
  return [...(quotesSent > quotes.length ? ['…'] : []), ...amounts].join(' → ');
}

function reasonRows({ quotes, declineReason, declineNote, endReason, cancelCause }, t) {
  const setAside = quotes.filter(({ setAsideReason }) => setAsideReason).at(-1);
  const declined = declineReason && formatDecline({ reason: declineReason, note: declineNote });
  const reason = formatReason(endReason) || declined || formatCancelCause(cancelCause);
  const latest = quotes.at(-1);
  return [
    latest?.outdated && {
      icon: 'swap-vertical',
      text: t('bids.outdated', { amount: formatRupees(latest.amountTotal) }),
    },
    setAside && {
      icon: 'alert-outline',
      tone: 'amber',
      text: t('bids.setAside', {
        amount: formatRupees(setAside.amountTotal),
        reason: formatReason(setAside.setAsideReason),
      }),
    },
    reason && { icon: 'comment-text-outline', text: t('inbox.reason', { reason }) },
  ];
}

/** An invitation is `open` until the award, which may come days after the close. */
function statusOf({ outcome, state }, t) {
  const status = outcomeStatus(outcome, t);
  const awaitsAward = outcome === 'open' && state !== 'open';
  return awaitsAward ? { ...status, label: t('outcome.waiting') } : status;
}

export function BidCard({ bid }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { amountTotal, finalRank, outcome } = bid;
  const price = amountTotal && formatPrice(bid);
  const withoutQuote = outcome === 'open' ? t('bids.notQuotedYet') : t('bids.noQuote');
  return (
    <RecordCard
      number={dotted(`#${bid.number}`, formatDay(bid.invitedAt))}
      status={statusOf(bid, t)}
      title={formatRoute(bid)}
      rows={[
        { icon: 'domain', text: bid.shipperName },
        { icon: 'truck-outline', text: formatLoad(bid) },
        {
          icon: 'steering',
          text: dotted(bid.truckNumber && formatTruckNumber(bid.truckNumber), bid.driverName),
        },
        { icon: 'history', text: quoteTrail(bid) },
        ...reasonRows(bid, t),
      ]}
      asRow={{ party: bid.shipperName }}
      figure={price || withoutQuote}
      figureTone={price ? undefined : 'muted'}
      note={finalRank ? t('bids.rank', { rank: finalRank }) : null}
      onPress={() => navigation.navigate('Request', { id: bid.requestId })}
    />
  );
}
