import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees, isPositive } from '#domain/money.js';
import { PAYMENT_LISTS } from '#domain/schemas/payment.js';
import {
  Button,
  Chips,
  dataOf,
  Hero,
  IconButton,
  Inline,
  Notice,
  PagedList,
  PickerSheet,
  Screen,
  Toolbar,
} from '../../../components';
import { dotted, formatDays } from '../../../format';
import { useCan, useServerData, useServerList } from '../../../hooks';
import { Bell } from '../../common/Bell';
import { PaymentSheet } from '../../common/money/PaymentSheet';
import { StatementButton } from '../../common/money/StatementButton';
import { listOption, useSharedList } from '../../common/money/useSharedList';
import { PayableCard } from './PayableCard';

const LISTS = [...PAYMENT_LISTS, 'claims', 'bills', 'transfers'];

function Owed({ total: { owed, overdue, toReturn, ageDays, name } }) {
  const { t } = useTranslation();
  return (
    <Hero
      overList
      label={name ? t('payments.owedTo', { name }) : t('payments.owed')}
      value={formatRupees(owed)}
      hint={dotted(
        isPositive(overdue) && t('money.status.overdue', { amount: formatRupees(overdue) }),
        ageDays > 0 && t('payments.oldest', { days: formatDays(ageDays) }),
        isPositive(toReturn) && t('payments.toReturn', { amount: formatRupees(toReturn) }),
      )}
    />
  );
}

export function PaymentsScreen({ navigation }) {
  const { t } = useTranslation();
  const [show, setShow] = useState('unpaid');
  const [transporterId, setTransporterId] = useState('');
  const [isPicking, setPicking] = useState(false);
  const [paying, setPaying] = useState(null);
  const canPay = useCan('managePayments');
  const shared = useSharedList(show, transporterId);
  const requests = useServerList('/payments', { show, transporterId }, { enabled: !shared });
  const list = shared?.list ?? requests;
  // The totals read every unpaid request, so the list does not wait for them.
  const totals = useServerData('/payments/totals');
  const { transporters = [], missingTransfers = [], ...all } = dataOf(totals) ?? {};
  const total = transporters.find(({ id }) => id === transporterId) ?? all;
  const refetch = () => Promise.all([list.refetch(), totals.refetch()]);

  const header = (
    <>
      {missingTransfers.map(({ id, transporterName: name, net }) => (
        <Notice
          key={id}
          tone="red"
          text={t('transfers.notReceivedBy', { name, amount: formatRupees(net) })}
          action={{
            label: t('inbox.open'),
            onPress: () => navigation.navigate('Transfer', { id }),
          }}
        />
      ))}
      <Toolbar shares={[2, 1]}>
        {total.owed && <Owed total={total} />}
        <Inline align="stretch">
          <Button
            grow
            variant="tonal"
            icon="calendar-month-outline"
            label={t('payments.sheet.open')}
            onPress={() => navigation.navigate('MonthSheet')}
          />
          <StatementButton grow partyId={transporterId || undefined} />
        </Inline>
      </Toolbar>
      <Chips
        scroll
        label={t('common.show')}
        options={LISTS.map((one) =>
          listOption(one, t(`payments.lists.${one}`), all.openClaimCount),
        )}
        value={show}
        onChange={setShow}
      />
    </>
  );
  const right = (
    <>
      <IconButton
        icon="filter-variant"
        label={t('payments.byTransporter')}
        count={transporterId ? 1 : 0}
        onPress={() => setPicking(true)}
      />
      <Bell />
    </>
  );
  const footer = canPay && (
    <Button
      icon="bank-transfer"
      label={t('transfers.record')}
      onPress={() => navigation.navigate('NewTransfer', transporterId ? { transporterId } : {})}
    />
  );
  const ofRequests = {
    empty: {
      compact: true,
      icon: 'cash-check',
      title: t(`payments.empty.${show}`),
      hint: t('payments.empty.hint'),
    },
    renderItem: (job) => <PayableCard job={job} onPay={() => setPaying(job)} />,
  };
  return (
    <Screen
      scroll={false}
      title={t('payments.title')}
      subtitle={total.owed && t('payments.unsettled', { count: total.jobCount })}
      right={right}
      footer={footer}
    >
      <PagedList {...(shared ?? ofRequests)} list={{ ...list, refetch }} header={header} />
      {isPicking && (
        <PickerSheet
          title={t('payments.byTransporter')}
          query={totals}
          options={[
            { value: '', label: t('payments.allTransporters') },
            ...transporters.map(({ id, name, owed }) => ({
              value: id,
              label: name,
              hint: t('owed.amount', { amount: formatRupees(owed) }),
            })),
          ]}
          value={transporterId}
          onChange={setTransporterId}
          onClose={() => setPicking(false)}
        />
      )}
      {paying && <PaymentSheet job={paying} onClose={() => setPaying(null)} />}
    </Screen>
  );
}
