import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AGES } from '#domain/ledger.js';
import { formatRupees, isPositive } from '#domain/money.js';
import {
  Chips,
  dataOf,
  Hero,
  LabelValue,
  Notice,
  PagedList,
  Stack,
  Toolbar,
} from '../../../components';
import { dotted, formatRoute } from '../../../format';
import { useServerList } from '../../../hooks';
import { AdjustmentRow, PaymentRow, TransferRow } from '../../common/money/EntryRows';
import { listOption, useSharedList } from '../../common/money/useSharedList';
import { dueText } from './balanceText';

const VIEWS = ['owed', 'paid', 'bills', 'claims', 'adjustments'];
const ICONS = { owed: 'check-circle-outline', paid: 'cash', adjustments: 'plus-minus-variant' };

function Balance({ balance }) {
  const { t } = useTranslation();
  const { owed, toReturn } = balance;
  return (
    <>
      <Hero
        overList
        label={t('owed.total')}
        value={formatRupees(owed)}
        hint={dueText(balance, t)}
      />
      {isPositive(toReturn) && (
        <Notice
          tone="amber"
          icon="cash-refund"
          text={t('owed.toReturn', { amount: formatRupees(toReturn) })}
        />
      )}
    </>
  );
}

/** What is owed, by how long ago it fell due. With nothing due there is nothing to tell apart. */
function Ages({ balance: { ages, due } }) {
  const { t } = useTranslation();
  if (!ages || !isPositive(due)) return null;
  return (
    <Stack gap="none">
      {AGES.filter((age) => isPositive(ages[age])).map((age) => (
        <LabelValue key={age} bold label={t(`owed.ages.${age}`)} value={formatRupees(ages[age])} />
      ))}
    </Stack>
  );
}

/**
 * A transporter's balance, above one of its lists. `money` is the list from /money,
 * for all shippers or for `shipperId`. `owed` gives the `items` and `renderItem` of the first view.
 */
export function Account({ money, shipperId, owed, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [view, setView] = useState('owed');
  const adjustments = useServerList(
    '/money/adjustments',
    { shipperId },
    { enabled: view === 'adjustments' },
  );
  const shared = useSharedList(view, shipperId);
  const linkOf = (entry) => ({
    about: dotted(shipperId ? formatRoute(entry) : entry.shipperName, `#${entry.number}`),
    onPress: () => navigation.navigate('Request', { id: entry.requestId }),
  });
  const lists = {
    // What is owed comes whole with the first page; later pages hold only payments.
    owed: { list: { ...money, hasNextPage: false }, skeleton: 'figures', ...owed },
    paid: {
      skeleton: 'rows',
      list: money,
      renderItem: (row) =>
        row.transferId ? (
          <TransferRow transfer={row} about={row.shipperName} />
        ) : (
          <PaymentRow payment={row} {...linkOf(row)} />
        ),
    },
    adjustments: {
      skeleton: 'rows',
      list: adjustments,
      renderItem: (adjustment) => <AdjustmentRow adjustment={adjustment} {...linkOf(adjustment)} />,
    },
  };

  const header = dataOf(money) && (
    <>
      <Toolbar shares={[2, 1]}>
        <Balance balance={money.summary} />
        {actions}
      </Toolbar>
      <Chips
        scroll
        label={t('common.show')}
        options={VIEWS.map((one) =>
          listOption(one, t(`owed.views.${one}`), money.summary.openClaimCount),
        )}
        value={view}
        onChange={setView}
      />
      {view === 'owed' && <Ages balance={money.summary} />}
    </>
  );
  const empty = shared?.empty ?? {
    compact: true,
    icon: ICONS[view],
    title: t(`owed.empty.${view}Title`),
    hint: t(`owed.empty.${view}Hint`),
  };
  return <PagedList header={header} {...(shared ?? lists[view])} empty={empty} />;
}
