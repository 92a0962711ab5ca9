import { useTranslation } from 'react-i18next';
import { billingFormSchema } from '#domain/schemas/bill.js';
import {
  Card,
  dataOf,
  FormNotice,
  LabelValue,
  Loaded,
  Screen,
  SubmitButton,
  Text,
  TextField,
  toast,
  useLeaveGuard,
  useSchemaForm,
} from '../../../components';
import { useCan, useServerData, useWrite } from '../../../hooks';

const BANK_FIELDS = { accountName: 'name', accountNumber: 'code', ifsc: 'code' };

const blankIfNone = (record, names) =>
  Object.fromEntries(names.map((name) => [name, record?.[name] ?? '']));

const valuesOf = (details) => ({
  ...blankIfNone(details, ['address', 'gstin', 'pan']),
  bank: blankIfNone(details.bank, Object.keys(BANK_FIELDS)),
});

function BillingForm({ details, onSaved }) {
  const { t } = useTranslation();
  const [isTransporter, canChangeBank] = [useCan('billAndClaim'), useCan('changeBank')];
  const labelOf = (name) => t(`bills.details.${name}`);
  function describe(record) {
    const { bank, ...rest } = valuesOf(record);
    return Object.fromEntries(
      Object.entries({ ...rest, ...bank }).map(([name, text]) => [labelOf(name), text]),
    );
  }
  const form = useSchemaForm(billingFormSchema, undefined, { record: details, valuesOf, describe });
  const { send } = useWrite('PUT', '/billing', {
    onSuccess: () => toast(t('bills.details.saved')),
  });
  useLeaveGuard(form);

  const footer = (
    <>
      <FormNotice long form={form} />
      <SubmitButton form={form} onSubmit={(changes) => send(changes).then(onSaved)} />
    </>
  );
  return (
    <Screen title={t('bills.details.title')} subtitle={t('bills.details.hint')} footer={footer}>
      <Card>
        <TextField form={form} name="address" kind="note" label={labelOf('address')} />
        <TextField
          form={form}
          name="gstin"
          kind="code"
          label={labelOf('gstin')}
          hint={isTransporter && t('bills.details.gstinHint')}
        />
        {isTransporter && <TextField form={form} name="pan" kind="code" label={labelOf('pan')} />}
      </Card>
      {isTransporter && (
        <Card title={t('bills.details.bank')} icon="bank-outline">
          {Object.entries(BANK_FIELDS).map(([name, kind]) =>
            canChangeBank ? (
              <TextField
                key={name}
                form={form}
                name={`bank.${name}`}
                kind={kind}
                label={labelOf(name)}
              />
            ) : (
              <LabelValue key={name} label={labelOf(name)} value={details.bank?.[name]} />
            ),
          )}
          <Text variant="meta" tone="muted">
            {t('bills.details.bankHint')}
          </Text>
        </Card>
      )}
    </Screen>
  );
}

/** What a company's bills print of it. */
export function BillingScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useServerData('/billing', {}, { gcTime: 0 });
  const details = dataOf(query);
  if (details) return <BillingForm details={details} onSaved={navigation.goBack} />;
  return (
    <Screen title={t('bills.details.title')}>
      <Loaded query={query} />
    </Screen>
  );
}
