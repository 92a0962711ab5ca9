import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount, formatRupees, isPositive, ZERO } from '#domain/money.js';
import { lineFormSchemaFor } from '#domain/schemas/transfer.js';
import { Button, OptionRow, Stack } from '../../../components';
import { dotted } from '../../../format';
import { TOUCH_TARGET } from '../../../theme';
import { dueStatus } from '../../common/money/dueStatus';
import { JobAmountSheet, jobName } from '../../common/money/PaymentSheet';

// Kept on a row with no amount too, so that the ticks stand in one line.
const AMOUNT_COLUMN = { minWidth: 2.4 * TOUCH_TARGET };

/** What ticking a job pays on it. */
export const amountWhenTicked = ({ suggested, ledger }) =>
  isPositive(suggested) ? suggested : ledger.owed;

/** A job to tick. A tap on its amount changes that. An `amount` of zero is not ticked. */
export function TransferLine({ job, amount, onChange }) {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  const isTicked = isPositive(amount);
  const { owed } = job.ledger;
  const edit = isTicked && (
    <Button
      variant="tonal"
      label={formatRupees(amount)}
      aria-label={t('transfers.changeLine', { amount: formatRupees(amount), number: job.number })}
      onPress={() => setEditing(true)}
    />
  );
  return (
    <>
      <OptionRow
        multiple
        chosen={isTicked}
        title={jobName(job)}
        hint={dotted(
          amount !== owed && t('owed.amount', { amount: formatRupees(owed) }),
          dueStatus(job.ledger, t).label,
        )}
        meta={job.billNumber && t('bills.named', { number: job.billNumber })}
        right={<Stack style={AMOUNT_COLUMN}>{edit}</Stack>}
        onPress={() => onChange(isTicked ? ZERO : amountWhenTicked(job))}
      />
      {isEditing && (
        <JobAmountSheet
          job={job}
          title={t('transfers.lineTitle')}
          hint={t('money.owedNow', { owed: formatRupees(owed) })}
          schema={lineFormSchemaFor(owed)}
          defaults={{ amount: formatAmount(amount) }}
          submitLabel={t('common.done')}
          onSubmit={(line) => onChange(line.amount)}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
