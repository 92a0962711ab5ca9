import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees, isPositive } from '#domain/money.js';
import { dataOf, Hero, Notice, PagedList, Segmented } from '../../../components';
import { dotted, formatRoute, optionsOf } from '../../../format';
import { useServerList } from '../../../hooks';
import { AdjustmentRow, PaymentRow } from '../../common/money/EntryRows';
import { dueText } from './balanceText';

const VIEWS = { owed: 'check-circle-outline', paid: 'cash', adjustments: 'plus-minus-variant' };

function Balance({ balance }) {
  const { t } = useTranslation();
  const { owed, toReturn } = balance;
  return (
    <>
      <Hero label={t('owed.total')} value={formatRupees(owed)} hint={dueText(balance, t)} />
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

/**
 * A transporter's balance, above what is owed, paid or adjusted. `money` is the list from /money,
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
      renderItem: (payment) => <PaymentRow payment={payment} {...linkOf(payment)} />,
    },
    adjustments: {
      skeleton: 'rows',
      list: adjustments,
      renderItem: (adjustment) => <AdjustmentRow adjustment={adjustment} {...linkOf(adjustment)} />,
    },
  };

  const header = dataOf(money) && (
    <>
      <Balance balance={money.summary} />
      {actions}
      <Segmented
        label={t('common.show')}
        options={optionsOf(t, 'owed.views', Object.keys(VIEWS))}
        value={view}
        onChange={setView}
      />
    </>
  );
  const empty = {
    compact: true,
    icon: VIEWS[view],
    title: t(`owed.empty.${view}Title`),
    hint: t(`owed.empty.${view}Hint`),
  };
  return <PagedList header={header} empty={empty} {...lists[view]} />;
}
