import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { downTheRanking, linesNeedReason, trucksIn } from '#domain/lots.js';
import { formatRupees, sum } from '#domain/money.js';
import { awardSchema } from '#domain/schemas/quote.js';
import {
  Chips,
  Field,
  FormSheet,
  Inline,
  Notice,
  Stack,
  Text,
  TextField,
  toast,
} from '../../../components';
import { countOptions, dotted } from '../../../format';
import { useWrite } from '../../../hooks';
import { AWARD_REASONS, blockedCautions, cautionsOn, useNewLoadDate } from './QuoteSheets';
import { recordTextOf } from './requestWords';

const reasonSchema = awardSchema.pick({ reason: true });

function TrucksOfRow({ request, row, value, most, onChange }) {
  const { t } = useTranslation();
  return (
    <Stack gap="none">
      <Inline>
        <Text bold grow>{`#${row.lotRank} ${row.transporterName}`}</Text>
        <Text bold>{formatRupees(row.amountTotal)}</Text>
      </Inline>
      <Text variant="meta" tone="muted">
        {dotted(row.revised && t('ranking.revised'), recordTextOf(request, row, t))}
      </Text>
      <Chips
        label={t('ranking.trucks.forWhom', { name: row.transporterName })}
        options={countOptions(0, most)}
        value={value}
        onChange={onChange}
      />
    </Stack>
  );
}

function ReasonField({ form }) {
  const { t } = useTranslation();
  const reasons = AWARD_REASONS.map((name) => t(`ranking.award.reasons.${name}`));
  return (
    <Stack gap="xs">
      <TextField form={form} name="reason" label={t('ranking.trucks.why')} />
      <Chips
        label={t('common.reason')}
        options={reasons.map((reason) => ({ value: reason, label: reason }))}
        onChange={(reason) => form.fill('reason', reason)}
      />
    </Stack>
  );
}

/** Shares a request's trucks among the bidders. It starts from the lowest giving all that it can. */
export function TrucksAwardSheet({ request, opened, title, onClose }) {
  const { t } = useTranslation();
  const { unawardedCount: wanted } = opened;
  const rows = opened.ranking.filter(({ spareCount }) => spareCount > 0);
  const [lines, setLines] = useState(() => downTheRanking(rows, wanted));
  const { newDate, withDate } = useNewLoadDate(request);
  const chosen = lines.filter(({ truckCount }) => truckCount > 0);
  const count = trucksIn(chosen);
  const winners = rows.flatMap((row, at) => Array(lines[at].truckCount).fill(row));
  const needsReason = linesNeedReason(rows, chosen);
  // Only the last truck's award ends the chance to quote again.
  const cautions =
    count === wanted
      ? cautionsOn(request, winners, t)
      : blockedCautions(request.invitees, winners, t);
  const award = useWrite('POST', `/requests/${request.id}/award-trucks`, {
    body: ({ reason }) =>
      withDate({ lines: chosen, unawardedCount: wanted, reason: needsReason ? reason : undefined }),
    onSuccess: () => toast(t('ranking.trucks.done', { count })),
  });

  const give = (at) => (truckCount) =>
    setLines(lines.map((line, index) => (index === at ? { ...line, truckCount } : line)));
  const isSound = count > 0 && count <= wanted;
  const total = formatRupees(sum(winners.map(({ amountTotal }) => amountTotal)));
  return (
    <FormSheet
      title={title}
      schema={reasonSchema}
      defaults={{ reason: '' }}
      submitLabel={t('ranking.trucks.award', { given: count, wanted })}
      submitHint={
        isSound ? t('ranking.trucks.total', { total }) : t('ranking.trucks.choose', { wanted })
      }
      disabled={!isSound}
      onSubmit={award.send}
      onClose={onClose}
    >
      {(form) => (
        <>
          {cautions.length > 0 && <Notice tone="amber" text={cautions.join(' ')} />}
          {newDate}
          <Field label={t('ranking.trucks.howMany')}>
            {rows.map((row, at) => (
              <TrucksOfRow
                key={row.quoteId}
                request={request}
                row={row}
                value={lines[at].truckCount}
                most={Math.min(row.spareCount, wanted)}
                onChange={give(at)}
              />
            ))}
          </Field>
          {needsReason && <ReasonField form={form} />}
          {isSound && count < wanted && (
            <Text tone="muted">{t('ranking.trucks.restWaits', { count: wanted - count })}</Text>
          )}
        </>
      )}
    </FormSheet>
  );
}
