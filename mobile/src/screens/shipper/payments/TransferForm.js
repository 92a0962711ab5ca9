import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TRANSFER_METHODS } from '#domain/ledger.js';
import { formatRupees, isPositive, min, subtract, sum, ZERO } from '#domain/money.js';
import { correctionFormSchema, tdsPct, transferDetails } from '#domain/schemas/transfer.js';
import { tdsOf } from '#domain/transfer.js';
import {
  FormNotice,
  Inline,
  Notice,
  PagedList,
  Screen,
  Stack,
  SubmitButton,
  Text,
  TextField,
  useLeaveGuard,
  useSchemaForm,
} from '../../../components';
import { dotted, formatDay, today } from '../../../format';
import { PaidByFields, ReasonField } from '../../common/money/MoneyFields';
import { TickAll } from '../../common/money/TickAll';
import { usePaymentWrite } from '../../common/money/usePaymentWrite';
import { amountWhenTicked, TransferLine } from './TransferLine';

const defaultsOf = ({ replaces, tdsPct: remembered }) => ({
  tdsPct: String((replaces ? replaces.tdsPct : remembered) ?? ''),
  method: replaces?.method ?? 'bank',
  paidOn: replaces?.paidOn ?? today(),
  reference: replaces?.reference ?? '',
  reason: '',
});

export const nothingUnpaid = (t) => ({
  icon: 'cash-check',
  title: t('payments.empty.unpaid'),
  hint: t('payments.empty.hint'),
});

function Details({ form, choices: { bank, bankChangedAt, replaces } }) {
  const { t } = useTranslation();
  return (
    <>
      {bankChangedAt && (
        <Notice
          tone="amber"
          title={t('transfers.bankChanged', { day: formatDay(bankChangedAt) })}
          text={t('transfers.confirmBank')}
        />
      )}
      {bank && (
        <Text selectable tone="muted">
          {t('transfers.account', { account: dotted(bank.accountNumber, bank.ifsc) })}
        </Text>
      )}
      <TextField
        form={form}
        name="tdsPct"
        kind="amount"
        suffix="%"
        label={t('transfers.tds')}
        placeholder="0"
      />
      <PaidByFields form={form} methods={TRANSFER_METHODS} />
      {replaces && <ReasonField form={form} hint={t('money.staysCrossedOut')} />}
    </>
  );
}

function SumToSend({ form, amount }) {
  const { t } = useTranslation();
  const { data: percent } = tdsPct.safeParse(useWatch({ control: form.control, name: 'tdsPct' }));
  const tds = tdsOf(amount, percent);
  return (
    <Stack gap="none" grow role="status">
      <Text variant="meta" tone="muted">
        {isPositive(tds)
          ? t('transfers.lessTds', { amount: formatRupees(amount), tds: formatRupees(tds) })
          : t('transfers.noTds')}
      </Text>
      <Text variant="heading">
        {t('transfers.toSend', { amount: formatRupees(subtract(amount, tds)) })}
      </Text>
    </Stack>
  );
}

/**
 * The sum must not move under the Director's hand, so the form stays on the figures that it opened
 * with. If a colleague has paid meanwhile the save is refused, and the form takes the new ones.
 */
export function TransferForm({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [choices, setChoices] = useState(query.data);
  const { transporter, bill, replaces, items } = choices;
  const [edited, setEdited] = useState({});
  const form = useSchemaForm(
    replaces ? correctionFormSchema : transferDetails,
    defaultsOf(choices),
  );
  const path = replaces ? `/transfers/${replaces.id}/void` : '/transfers';
  const submit = usePaymentWrite(path, t('transfers.recorded'), { mayOverpay: false });
  useLeaveGuard(form);

  const amountOn = (job) => min(edited[job.id] ?? job.suggested, job.ledger.owed);
  const lines = items
    .map((job) => ({
      requestId: job.requestId,
      awardId: job.id,
      amount: amountOn(job),
      owed: job.ledger.owed,
    }))
    .filter((line) => isPositive(line.amount));
  const amount = sum(lines.map((line) => line.amount));

  async function save({ reason, ...details }) {
    const entry = { ...details, tdsPct: details.tdsPct ?? 0, amount, lines };
    try {
      const saved = await submit(
        replaces ? { reason, replacement: entry } : { ...entry, transporterId: transporter.id },
      );
      if (saved) navigation.replace('Transfer', { id: (saved.replacement ?? saved).id });
    } catch (failure) {
      if (failure.code === 'owed_changed') setChoices((await query.refetch()).data ?? choices);
      throw failure;
    }
  }
  const tickAll = (all) =>
    setEdited(Object.fromEntries(items.map((job) => [job.id, all ? amountWhenTicked(job) : ZERO])));

  const header = items.length > 0 && (
    <>
      <Details form={form} choices={choices} />
      <TickAll ticked={lines.length} all={items.length} onChange={tickAll} />
    </>
  );
  const footer = (
    <>
      <FormNotice long form={form} />
      <Inline>
        <SumToSend form={form} amount={amount} />
        <SubmitButton
          form={form}
          label={t('payments.record')}
          disabled={lines.length === 0}
          onSubmit={save}
        />
      </Inline>
    </>
  );
  return (
    <Screen
      scroll={false}
      title={t(replaces ? 'transfers.correct' : 'transfers.record')}
      subtitle={dotted(transporter.name, bill && t('bills.named', { number: bill.number }))}
      footer={footer}
    >
      <PagedList
        list={{ data: choices }}
        items={items}
        skeleton="rows"
        header={header}
        empty={nothingUnpaid(t)}
        renderItem={(job) => (
          <TransferLine
            key={job.id}
            job={job}
            amount={amountOn(job)}
            onChange={(next) => setEdited({ ...edited, [job.id]: next })}
          />
        )}
      />
    </Screen>
  );
}
