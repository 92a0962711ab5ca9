import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees, isPositive, subtract } from '#domain/money.js';
import { canSetAside } from '#domain/quoting.js';
import { Button, Divider, IconLine, Inline, Stack, StatusPill, Text } from '../../../components';
import { dotted, formatInstant, formatRateOf } from '../../../format';
import { useCan } from '../../../hooks';
import { AwardSheet, SetAsideSheet } from './QuoteSheets';

function standingOf(row, { awardedQuoteId, ranking: [lowest] }, t) {
  if (row.quoteId === awardedQuoteId) return { text: t('ranking.winner'), tone: 'good' };
  if (row.rank === 1) return { text: t('ranking.lowest'), tone: 'primary' };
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
          label={`#${row.rank}`}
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
      {row.revised && (
        <IconLine icon="history" tone="amber">
          {dotted(t('ranking.revised'), was)}
        </IconLine>
      )}
      {children}
    </Stack>
  );
}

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
      <Stack gap="sm" role="list" aria-label={t('ranking.title')}>
        {rows.map((row, index) => (
          <QuoteRow key={row.transporterCompanyId} row={row} request={request} ruled={index > 0}>
            {mayAct && (
              <Inline justify="flex-end">
                <Button
                  variant="text"
                  tone="neutral"
                  {...buttonFor(SetAsideSheet, 'setAside', row)}
                />
                {request.state === 'closed' && (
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
