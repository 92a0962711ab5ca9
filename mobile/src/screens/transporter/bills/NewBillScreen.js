import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees, sum } from '#domain/money.js';
import { billSchema } from '#domain/schemas/bill.js';
import {
  dataOf,
  FormNotice,
  Notice,
  OptionRow,
  PagedList,
  Row,
  Screen,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '../../../components';
import { dotted, formatDay } from '../../../format';
import { useServerData, useWrite } from '../../../hooks';
import { shareBill } from '../../common/bills/shareBill';
import { jobName } from '../../common/money/PaymentSheet';
import { TickAll } from '../../common/money/TickAll';

const numberSchema = billSchema.pick({ number: true });

const nothingToBill = (t) => ({
  icon: 'receipt-text-outline',
  title: t('bills.nothingTitle'),
  hint: t('bills.nothingHint'),
});

function PickShipper({ navigation }) {
  const { t } = useTranslation();
  const query = useServerData('/bill-choices');
  return (
    <Screen scroll={false} title={t('bills.make')} subtitle={t('bills.whichShipper')}>
      <PagedList
        list={query}
        items={query.data?.shippers}
        skeleton="rows"
        empty={nothingToBill(t)}
        renderItem={({ id, name, jobCount, cost }) => (
          <Row
            icon="domain"
            title={name}
            hint={dotted(t('money.loads', { count: jobCount }), formatRupees(cost))}
            onPress={() => navigation.setParams({ shipperId: id })}
          />
        )}
      />
    </Screen>
  );
}

function PickJobs({ shipperId, navigation }) {
  const { t } = useTranslation();
  const query = useServerData('/bill-choices', { shipperId }, { gcTime: 0 });
  const { shipper, nextNumber, hasDetails, items = [] } = dataOf(query) ?? {};
  const form = useSchemaForm(numberSchema, { number: '' });
  const [unticked, setUnticked] = useState([]);
  const ticked = items.filter(({ requestId }) => !unticked.includes(requestId));
  const { send } = useWrite('POST', '/bills');

  async function issue({ number }) {
    const bill = await send({ requestIds: ticked.map(({ requestId }) => requestId), number });
    navigation.replace('Bill', { id: bill.id });
    shareBill(bill);
  }
  const toggle = (id) =>
    setUnticked(unticked.includes(id) ? unticked.filter((one) => one !== id) : [...unticked, id]);

  const header = items.length > 0 && (
    <>
      {!hasDetails && (
        <Notice
          tone="amber"
          text={t('bills.noDetails')}
          action={{ label: t('bills.addDetails'), onPress: () => navigation.navigate('Billing') }}
        />
      )}
      <TextField
        form={form}
        name="number"
        kind="code"
        label={t('bills.number')}
        placeholder={nextNumber}
        hint={t('bills.numberHint')}
      />
      <TickAll
        ticked={ticked.length}
        all={items.length}
        onChange={(all) => setUnticked(all ? [] : items.map(({ requestId }) => requestId))}
      />
    </>
  );
  const amount = formatRupees(sum(ticked.map(({ cost }) => cost)));
  const footer = (
    <>
      <FormNotice long form={form} />
      {items.length > 0 && (
        <SubmitButton
          form={form}
          icon="receipt-text-outline"
          label={t('bills.makeFor', { amount })}
          disabled={ticked.length === 0}
          onSubmit={issue}
        />
      )}
    </>
  );
  return (
    <Screen
      scroll={false}
      title={t('bills.make')}
      subtitle={shipper?.name}
      footer={shipper && footer}
    >
      <PagedList
        list={query}
        items={items}
        skeleton="rows"
        header={header}
        empty={nothingToBill(t)}
        renderItem={(job) => (
          <OptionRow
            multiple
            chosen={ticked.includes(job)}
            title={jobName(job)}
            hint={dotted(
              formatRupees(job.cost),
              formatDay(job.earnedOn),
              job.lrNumber ? t('bills.lr', { number: job.lrNumber }) : t('bills.noLr'),
            )}
            onPress={() => toggle(job.requestId)}
          />
        )}
      />
    </Screen>
  );
}

export function NewBillScreen({ route, navigation }) {
  const shipperId = route.params?.shipperId;
  return shipperId ? (
    <PickJobs key={shipperId} shipperId={shipperId} navigation={navigation} />
  ) : (
    <PickShipper navigation={navigation} />
  );
}
