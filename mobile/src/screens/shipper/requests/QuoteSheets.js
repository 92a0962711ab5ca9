import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { chanceAfterSetAside, REQUOTE_WINDOW } from '#domain/quoting.js';
import { awardNeedsReason } from '#domain/ranking.js';
import { awardSchema } from '#domain/schemas/quote.js';
import { Chips, FormSheet, Notice, ReasonSheet, Text, toast } from '../../../components';
import {
  formatDay,
  formatDuration,
  formatInstant,
  formatPrice,
  reasonsOf,
  today,
} from '../../../format';
import { useWrite } from '../../../hooks';
import { serverNow } from '../../../state/serverClock';
import { ReasonWriteSheet } from '../../common/ReasonWriteSheet';
import { nearDayOptions } from './requestWords';

export const AWARD_REASONS = ['reliable', 'truck', 'route'];
const REVISED_REASONS = ['typo', 'agreed'];

export function SetAsideSheet({ request, row, onClose }) {
  const { t } = useTranslation();
  return (
    <ReasonWriteSheet
      path={`/quotes/${row.quoteId}/set-aside`}
      title={t('ranking.setAside.named', { name: row.transporterName })}
      message={t(`ranking.setAside.${chanceAfterSetAside(request, row)}`, {
        amount: formatRupees(row.amountTotal),
        window: formatDuration(REQUOTE_WINDOW),
      })}
      reasons={reasonsOf(t, 'ranking.setAside.reasons', ['typo', 'truck', 'terms'])}
      submitLabel={t('ranking.setAside.button')}
      doneText={t('ranking.setAside.done')}
      onClose={onClose}
    />
  );
}

function whyAReasonIsAsked(row, lowest, t) {
  const amount = formatRupees(row.amountTotal);
  const revised =
    row.revised && t('ranking.award.revised', { amount, was: formatRupees(row.revisedFrom) });
  const notLowest =
    row.rank !== 1 &&
    t('ranking.award.notLowest', {
      amount,
      name: lowest.transporterName,
      lowest: formatRupees(lowest.amountTotal),
    });
  return [revised, notLowest, t('ranking.award.tapAwards')].filter(Boolean).join(' ');
}

export const blockedCautions = (invitees, winners, t) =>
  invitees
    .filter(({ isBlocked }) => isBlocked)
    .filter((one) => winners.some((row) => row.transporterCompanyId === one.transporterCompanyId))
    .map(({ transporterName: name }) => t('ranking.award.blocked', { name }));

/** What the Director might regret not having noticed. */
export function cautionsOn({ invitees }, winners, t) {
  const now = serverNow();
  const requotes = invitees
    .filter(({ quote, requoteUntil }) => quote?.status === 'set_aside' && requoteUntil > now)
    .map(({ transporterName: name, requoteUntil }) =>
      t('ranking.award.endsRequote', { name, time: formatInstant(requoteUntil) }),
    );
  return [...blockedCautions(invitees, winners, t), ...requotes];
}

/** Once the load date has passed: the field for a new one, and `withDate(body)` to send it. */
export function useNewLoadDate(request) {
  const { t } = useTranslation();
  const [loadDate, setLoadDate] = useState(today);
  const hasPassed = request.loadDate < today();
  const warning = t('ranking.award.pastLoadDate', { day: formatDay(request.loadDate) });
  const days = nearDayOptions();
  const newDate = hasPassed && (
    <>
      <Notice tone="amber" text={warning} />
      <Chips label={t('load.loadDate')} options={days} value={loadDate} onChange={setLoadDate} />
    </>
  );
  return { newDate, withDate: (body) => (hasPassed ? { ...body, loadDate } : body) };
}

export function AwardSheet({ request, row, onClose }) {
  const { t } = useTranslation();
  const { quoteId, transporterName: name } = row;
  const { newDate, withDate } = useNewLoadDate(request);
  const award = useWrite('POST', `/requests/${request.id}/award`, {
    body: withDate,
    onSuccess: () => toast(t('ranking.award.done', { name })),
  });
  const sheet = {
    title: t('ranking.award.named', { name }),
    submitLabel: t('ranking.award.button'),
    onClose,
  };
  // A quote that has left the ranking meanwhile goes to the server, which says so.
  const [lowest = row] = request.ranking;
  const current = request.ranking.find((ranked) => ranked.quoteId === quoteId) ?? row;
  const cautions = cautionsOn(request, [row], t);
  if (awardNeedsReason(current)) {
    return (
      <ReasonSheet
        {...sheet}
        message={[...cautions, whyAReasonIsAsked(current, lowest, t)].join(' ')}
        reasons={reasonsOf(
          t,
          'ranking.award.reasons',
          row.revised ? REVISED_REASONS : AWARD_REASONS,
        )}
        onSubmit={({ text }) => award.send({ quoteId, reason: text })}
      >
        {newDate}
      </ReasonSheet>
    );
  }
  return (
    <FormSheet {...sheet} schema={awardSchema} defaults={{ quoteId }} onSubmit={award.send}>
      {() => (
        <>
          <Text variant="figure">{formatPrice(row)}</Text>
          <Text tone="muted">{t('ranking.award.effect')}</Text>
          {cautions.length > 0 && <Notice tone="amber" text={cautions.join(' ')} />}
          {newDate}
        </>
      )}
    </FormSheet>
  );
}
