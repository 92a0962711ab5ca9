import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, PickerField } from '../../../../components';
import { PlaceField } from '../../../common/request/PlaceField';
import { ConsigneeSheet } from '../../masters/ConsigneeSheet';

export function RouteFields({ form, consignees }) {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(null);

  function fillDrop({ place, address }) {
    if (place || address) form.fill('drop', place ?? { text: address });
  }
  function takeNew(consignee) {
    form.fill('consigneeId', consignee.id);
    fillDrop(consignee);
  }
  return (
    <Card title={t('requestForm.route')} icon="map-marker-path" gap="md">
      <PlaceField form={form} name="pickup" label={t('requestForm.pickup')} />
      <PickerField
        form={form}
        name="consigneeId"
        label={t('requestForm.consignee')}
        options={consignees.map((consignee) => ({
          value: consignee.id,
          label: consignee.name,
          hint: consignee.place?.text ?? consignee.address,
          consignee,
        }))}
        addLabel={t('requestForm.addConsignee')}
        onAdd={(name) => setAdding({ name })}
        onPick={({ consignee }) => fillDrop(consignee)}
      />
      <PlaceField form={form} name="drop" label={t('requestForm.drop')} />
      {adding && (
        <ConsigneeSheet
          record={adding}
          existing={consignees}
          onSaved={takeNew}
          onClose={() => setAdding(null)}
        />
      )}
    </Card>
  );
}
