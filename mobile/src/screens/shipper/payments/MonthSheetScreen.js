import { useTranslation } from 'react-i18next';
import { formatRupees, isPositive, negate, ZERO } from '#domain/money.js';
import { SHEET_CHOICES } from '#domain/monthSheet.js';
import {
  Card,
  dataOf,
  Divider,
  Hero,
  LabelValue,
  Notice,
  PagedList,
  Screen,
  Segmented,
  Text,
} from '../../../components';
import { dotted, formatMonth, optionsOf } from '../../../format';
import { useCan, useServerList, useWrite } from '../../../hooks';
import { JobLine } from '../../common/money/EntryRows';
import { toastFailure } from '../../common/toastFailure';

function ChoiceCard({ sheet: { choice, leftover } }) {
  const { t } = useTranslation();
  const canChoose = useCan('managePayments');
  const choose = useWrite('PUT', '/month-sheet', { onError: toastFailure });
  const shown = choice ?? 'carry';
  return (
    <Card title={t('payments.sheet.leftover', { amount: formatRupees(leftover) })}>
      <Text tone="muted">{t(`payments.sheet.chosen.${shown}`)}</Text>
      {canChoose && (
        <Segmented
          label={t('payments.sheet.open')}
          options={optionsOf(t, 'payments.sheet.choices', SHEET_CHOICES)}
          value={shown}
          onChange={(next) => choose.send({ choice: next })}
        />
      )}
    </Card>
  );
}

function Figures({ sheet }) {
  const { t } = useTranslation();
  const { carryOver, freight, paid, overpaid, balance, owedOffSheet, isFirstMonth } = sheet;
  const line = (name, amount, text) => (
    <LabelValue label={t(`payments.sheet.${name}`)} value={formatRupees(amount)} {...text} />
  );
  return (
    <>
      <Hero label={t('payments.sheet.balance')} value={formatRupees(balance)} />
      {isPositive(owedOffSheet) && (
        <Notice
          tone="amber"
          title={t('payments.sheet.offSheet', { amount: formatRupees(owedOffSheet) })}
          text={t('payments.sheet.offSheetHint')}
        />
      )}
      <Card>
        {line('carryOver', carryOver)}
        {line('freight', freight)}
        {line('paid', negate(paid))}
        {overpaid !== ZERO && line('overpaid', overpaid)}
        <Divider />
        {line('balance', balance, { bold: true })}
      </Card>
      {!isFirstMonth && <ChoiceCard sheet={sheet} />}
    </>
  );
}

/** One job's part of each of the sheet's figures. */
function SheetRow({ row }) {
  const { t } = useTranslation();
  const parts = ['carryOver', 'freight', 'paid', 'overpaid']
    .filter((name) => row[name] !== ZERO)
    .map((name) => `${t(`payments.sheet.${name}`)} ${formatRupees(row[name])}`);
  return (
    <JobLine line={row} amount={row.balance} hint={row.transporterName} meta={dotted(...parts)} />
  );
}

export function MonthSheetScreen() {
  const { t } = useTranslation();
  const list = useServerList('/month-sheet');
  const sheet = dataOf(list) && list.summary;
  return (
    <Screen
      scroll={false}
      title={t('payments.sheet.open')}
      subtitle={sheet && formatMonth(sheet.month)}
    >
      <PagedList
        list={list}
        skeleton="rows"
        header={sheet && <Figures sheet={sheet} />}
        empty={{
          compact: true,
          icon: 'calendar-month-outline',
          title: t('payments.sheet.empty'),
          hint: t('payments.empty.hint'),
        }}
        renderItem={(row) => <SheetRow row={row} />}
      />
    </Screen>
  );
}
