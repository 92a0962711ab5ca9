import { useTranslation } from 'react-i18next';
import { formatRupees, isPositive } from '#domain/money.js';
import { dataOf, PagedList, Row, Screen } from '../../../components';
import { dotted } from '../../../format';
import { useServerData } from '../../../hooks';
import { nothingUnpaid, TransferForm } from './TransferForm';

/** For a `transporterId`, a `billId` or a transfer that it `replacesId`. With none, it asks whom to pay. */
export function NewTransferScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { transporterId, billId, replacesId } = route.params ?? {};
  const params = { transporterId, billId, replacesId };
  const query = useServerData('/transfer-choices', params, { gcTime: 0 });
  if (dataOf(query)?.transporter)
    return <TransferForm key={JSON.stringify(params)} query={query} />;
  return (
    <Screen
      scroll={false}
      title={t('transfers.record')}
      subtitle={query.data && t('transfers.toWhom')}
    >
      <PagedList
        list={query}
        items={query.data?.transporters}
        skeleton="rows"
        empty={nothingUnpaid(t)}
        renderItem={({ id, name, owed, due }) => (
          <Row
            icon="truck-outline"
            title={name}
            hint={dotted(
              t('owed.amount', { amount: formatRupees(owed) }),
              isPositive(due) && t('transfers.due', { amount: formatRupees(due) }),
            )}
            onPress={() => navigation.setParams({ transporterId: id })}
          />
        )}
      />
    </Screen>
  );
}
