import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { driverSchema, truckFormSchema } from '#domain/schemas/directory.js';
import { groupDigits } from '#domain/money.js';
import { formatPhone } from '#domain/formatPhone.js';
import { formatTruckNumber } from '#domain/typed/truckNumber.js';
import { Chips, Stack, TextField } from '../../../components';
import { formatTruckType } from '../../../format';
import { RecordSheet } from '../../common/RecordSheet';
import { truckTypesAfter } from '../../common/request/truckTypes';

function FleetSheet({ noun, name, labels, ...sheet }) {
  const { t } = useTranslation();
  const describe = (saved) =>
    Object.fromEntries(
      Object.entries(sheet.valuesOf(saved)).map(([field, text]) => [labels[field], text]),
    );
  return (
    <RecordSheet
      path={`/${noun}s`}
      words={`fleet.${noun}`}
      describe={describe}
      deletion={{ question: t('fleet.deleteQuestion', { name }), hint: t('fleet.deleteHint') }}
      {...sheet}
    />
  );
}

/** Free text, with the usual types a tap away. */
function TruckTypeField({ form, used }) {
  const { t } = useTranslation();
  const value = useWatch({ control: form.control, name: 'type' });
  return (
    <Stack gap="sm">
      <TextField form={form} name="type" label={t('load.truckType')} />
      <Chips
        scroll
        label={t('fleet.truck.usualTypes')}
        options={truckTypesAfter([used], t)}
        value={value}
        onChange={(type) => form.fill('type', type)}
      />
    </Stack>
  );
}

const truckValuesOf = ({ number = '', type = '', capacityKg }) => ({
  number: formatTruckNumber(number),
  type: formatTruckType(type),
  capacityKg: capacityKg ? `${groupDigits(capacityKg)} kg` : '',
});

const driverValuesOf = ({ name = '', phone = '' }) => ({ name, phone: formatPhone(phone) });

export function TruckSheet({ record, ...sheet }) {
  const { t } = useTranslation();
  const labels = {
    number: t('fleet.truck.number'),
    type: t('load.truckType'),
    capacityKg: t('fleet.truck.capacity'),
  };
  return (
    <FleetSheet
      noun="truck"
      record={record}
      name={truckValuesOf(record).number}
      schema={truckFormSchema}
      valuesOf={truckValuesOf}
      labels={labels}
      {...sheet}
    >
      {(form) => (
        <>
          <TextField
            form={form}
            name="number"
            kind="code"
            label={labels.number}
            hint={t('fleet.truck.numberHint')}
          />
          <TruckTypeField form={form} used={formatTruckType(record.type)} />
          <TextField
            form={form}
            name="capacityKg"
            label={labels.capacityKg}
            hint={t('fleet.truck.capacityHint')}
          />
        </>
      )}
    </FleetSheet>
  );
}

export function DriverSheet({ record, ...sheet }) {
  const { t } = useTranslation();
  const labels = { name: t('fleet.driver.name'), phone: t('fleet.driver.phone') };
  return (
    <FleetSheet
      noun="driver"
      record={record}
      name={record.name}
      schema={driverSchema}
      valuesOf={driverValuesOf}
      labels={labels}
      {...sheet}
    >
      {(form) => (
        <>
          <TextField form={form} name="name" kind="name" label={labels.name} />
          <TextField form={form} name="phone" kind="phone" label={labels.phone} />
        </>
      )}
    </FleetSheet>
  );
}
