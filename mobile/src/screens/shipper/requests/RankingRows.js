import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees, isPositive, subtract } from '#domain/money.js';
import { canOffer } from '#domain/offers.js';
import { canSetAside } from '#domain/quoting.js';
import {
  Button,
  Divider,
  IconButton,
  IconLine,
  Inline,
  Stack,
  StatusPill,
  Text,
} from '../../../components';
import { dotted, formatInstant, formatPerTonne, formatRateOf } from '../../../format';
import { useCan } from '../../../hooks';
import { callPhone } from '../../common/contact';
import { OfferLine, OfferSheet } from './OfferSheet';
import { AwardSheet, SetAsideSheet } from './QuoteSheets';
import { bidderOf, recordTextOf } from './requestWords';

function standingOf(row, { awardedQuoteId, ranking: [lowest] }, t) {
  if (row.quoteId === awardedQuoteId) return { text: t('ranking.winner'), tone: 'good' };
  if (row.rank === 1) {
    return { text: t(row.lotRank > 1 ? 'ranking.lowestLeft' : 'ranking.lowest'), tone: 'primary' };
  }
  if (!row.amountTotal) {
    return {
      text: t('requests.invitees.quoted', { time: formatInstant(row.createdAt) }),
      tone: 'muted',
    };
  }
  const gap = subtract(row.amountTotal, lowest.amountTotal);
  const text = isPositive(gap) ? t('ranking.more', { gap: formatRupees(gap) }) : t('ranking.tied');
  return { text, tone: 'muted' };
}

const trucksTextOf = ({ spareCount: count, truckCount }, t) =>
  t(count < truckCount ? 'ranking.trucks.canGiveMore' : 'ranking.trucks.canGive', { count });

/** What helps to choose, while there is a choice to make. */
function Facts({ request, row }) {
  const { t } = useTranslation();
  const bidder = bidderOf(request, row);
  if (!bidder) return null;
  return (
    <Inline>
      <Stack gap="none" grow>
        {row.truckCount ? <Text bold>{trucksTextOf(row, t)}</Text> : null}
        <Text variant="meta" tone={bidder.backOutCount > 0 ? 'amber' : 'muted'}>
          {recordTextOf(request, row, t)}
        </Text>
      </Stack>
      {bidder.contactPhone && (
        <IconButton
          icon="phone-outline"
          label={t('ranking.call', { name: row.transporterName })}
          onPress={() => callPhone(bidder.contactPhone)}
        />
      )}
    </Inline>
  );
}

function UsualRate({ request: { usualRate } }) {
  const { t } = useTranslation();
  if (!usualRate) return null;
  return (
    <IconLine icon="chart-line" tone="muted">
      {t('ranking.usualRate', {
        total: formatRupees(usualRate.amountTotal),
        rate: formatPerTonne(usualRate.ratePerTonne),
        count: usualRate.loadCount,
      })}
    </IconLine>
  );
}

function QuoteRow({ row, request, ruled, children }) {
  const { t } = useTranslation();
  const { text, tone } = standingOf(row, request, t);
  const was = row.revisedFrom && t('ranking.was', { amount: formatRupees(row.revisedFrom) });
  return (
    <Stack gap="xs" role="listitem">
      {ruled && <Divider />}
      <Inline gap="md">
        <StatusPill
          soft={tone === 'muted'}
          tone={tone === 'good' ? tone : 'primary'}
          label={`#${row.lotRank ?? row.rank}`}
        />
        <Stack gap="none" grow>
          <Text bold>{row.transporterName}</Text>
          <Text variant="meta" tone={tone}>
            {text}
          </Text>
        </Stack>
        {row.amountTotal && (
          <Stack gap="none" align="flex-end">
            <Text variant="heading">{formatRupees(row.amountTotal)}</Text>
            <Text variant="meta" tone="muted">
              {formatRateOf(row)}
            </Text>
          </Stack>
        )}
      </Inline>
      <Facts request={request} row={row} />
      {row.revised && (
        <IconLine icon="history" tone="amber">
          {dotted(t(row.isOffer ? 'ranking.offer.agreed' : 'ranking.revised'), was)}
        </IconLine>
      )}
      <OfferLine request={request} row={row} />
      {children}
    </Stack>
  );
}

/** Several trucks are awarded together, in a sheet of their own. */
const isAwardedAlone = ({ state, unawardedCount }, { spareCount }) =>
  state === 'closed' && !(unawardedCount > 1) && spareCount !== 0;

/** The quotes, lowest first. With `actions` the Director can set one aside or, once closed, award it. */
export function RankingRows({ request, rows = request.ranking, actions = false }) {
  const { t } = useTranslation();
  const decides = useCan('award');
  const mayAct = decides && actions && canSetAside(request);
  const [chosen, setChosen] = useState(null);
  const buttonFor = (Sheet, name, row) => ({
    label: t(`ranking.${name}.button`),
    'aria-label': t(`ranking.${name}.named`, { name: row.transporterName }),
    onPress: () => setChosen({ Sheet, row }),
  });
  return (
    <>
      <UsualRate request={request} />
      <Stack gap="sm" role="list" aria-label={t('ranking.title')}>
        {rows.map((row, index) => (
          <QuoteRow key={row.transporterCompanyId} row={row} request={request} ruled={index > 0}>
            {mayAct && (
              <Inline wrap justify="flex-end">
                <Button
                  variant="text"
                  tone="neutral"
                  {...buttonFor(SetAsideSheet, 'setAside', row)}
                />
                {canOffer(request, row) && (
                  <Button variant="text" {...buttonFor(OfferSheet, 'offer', row)} />
                )}
                {isAwardedAlone(request, row) && (
                  <Button variant="tonal" {...buttonFor(AwardSheet, 'award', row)} />
                )}
              </Inline>
            )}
          </QuoteRow>
        ))}
      </Stack>
      {decides && chosen && (
        <chosen.Sheet request={request} row={chosen.row} onClose={() => setChosen(null)} />
      )}
    </>
  );
}
