import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isLot } from '#domain/lots.js';
import { requestSchema } from '#domain/schemas/request.js';
import { weightMayBeTonnes } from '#domain/typed/weight.js';
import {
  Button,
  Card,
  FormSheet,
  Inline,
  PickerField,
  Text,
  TextField,
} from '../../../../components';
import { formatTruckType, formatKg } from '../../../../format';
import { truckTypesAfter } from '../../../common/request/truckTypes';
import { LISTS } from '../../directory/lists';
import { RecordPicker } from '../../directory/RecordPicker';
import { ProductSheet } from '../../masters/MasterSheets';

const truckTypeSchema = requestSchema.pick({ truckType: true });

function ProductField({ form, choices }) {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(null);
  const [added, setAdded] = useState([]);
  function take(product) {
    setAdded([...added, product]);
    form.fill('productId', product.id);
  }
  return (
    <>
      <RecordPicker
        form={form}
        name="productId"
        label={t('requestForm.product')}
        list={LISTS.products}
        first={[...choices.products, ...added]}
        count={choices.productCount}
        addLabel={t('requestForm.addProduct')}
        onAdd={(name) => setAdding({ name })}
      />
      {adding && <ProductSheet record={adding} onSaved={take} onClose={() => setAdding(null)} />}
    </>
  );
}

function WeightField({ form }) {
  const { t } = useTranslation();
  const typed = useWatch({ control: form.control, name: 'weightKg' });
  const kg = requestSchema.shape.weightKg.safeParse(typed).data;
  const isUnclear = weightMayBeTonnes(typed);
  const answer = (sentence) => {
    const label = t(sentence, { value: typed.trim() });
    return <Button variant="tonal" label={label} onPress={() => form.fill('weightKg', label)} />;
  };
  const question = (
    <Inline wrap>
      <Text>{t('requestForm.whichUnit')}</Text>
      {answer('requestForm.tonnes')}
      {answer('common.units.kg')}
    </Inline>
  );
  return (
    <TextField
      form={form}
      name="weightKg"
      label={t('requestForm.weight')}
      placeholder={t('requestForm.weightExample')}
      suffix={kg && !isUnclear && typed !== formatKg(kg) ? `= ${formatKg(kg)}` : null}
      remedy={isUnclear ? question : undefined}
    />
  );
}

function TruckTypeField({ form, used }) {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(null);
  const chosen = useWatch({ control: form.control, name: 'truckType' });
  const label = t('load.truckType');
  return (
    <>
      <PickerField
        form={form}
        name="truckType"
        label={label}
        text={formatTruckType(chosen)}
        options={truckTypesAfter(used, t)}
        addLabel={t('requestForm.otherTruck')}
        onAdd={(truckType) => setAdding({ truckType })}
      />
      {adding && (
        <FormSheet
          title={t('requestForm.otherTruck')}
          schema={truckTypeSchema}
          defaults={adding}
          submitLabel={t('common.done')}
          onSubmit={({ truckType }) => form.fill('truckType', truckType)}
          onClose={() => setAdding(null)}
        >
          {(sheet) => <TextField autoFocus form={sheet} name="truckType" label={label} />}
        </FormSheet>
      )}
    </>
  );
}

function TruckCountField({ form }) {
  const { t } = useTranslation();
  const typed = useWatch({ control: form.control, name: 'truckCount' });
  const truckCount = requestSchema.shape.truckCount.safeParse(typed).data;
  return (
    <TextField
      form={form}
      name="truckCount"
      kind="number"
      label={t('requestForm.truckCount')}
      hint={isLot({ truckCount }) ? t('requestForm.truckCountHint') : null}
    />
  );
}

export function GoodsFields({ form, choices }) {
  const { t } = useTranslation();
  return (
    <Card title={t('requestForm.goods')} icon="package-variant-closed" gap="md">
      <ProductField form={form} choices={choices} />
      <WeightField form={form} />
      <TruckTypeField form={form} used={choices.truckTypes} />
      <TruckCountField form={form} />
    </Card>
  );
}
