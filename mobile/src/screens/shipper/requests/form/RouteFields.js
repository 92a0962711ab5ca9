import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, Inline } from '../../../../components';
import { PlaceField } from '../../../common/request/PlaceField';
import { LISTS } from '../../directory/lists';
import { RecordPicker } from '../../directory/RecordPicker';
import { ConsigneeSheet } from '../../masters/MasterSheets';

const dropAt = ({ place, address } = {}) => place ?? (address ? { text: address } : null);

export function RouteFields({ form, choices }) {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(null);
  const [taken, setTaken] = useState([]);
  const [consigneeId, drop] = useWatch({ control: form.control, name: ['consigneeId', 'drop'] });
  const known = [...choices.consignees, ...taken];
  const ownDrop = dropAt(known.find(({ id }) => id === consigneeId));
  const isTyped = Boolean(drop) && drop.text !== ownDrop?.text;

  /** The drop follows the consignee, also to nothing, unless the user has typed another. */
  function take(consignee) {
    setTaken([...taken, consignee]);
    form.fill('consigneeId', consignee.id);
    if (!isTyped) form.fill('drop', dropAt(consignee));
  }
  return (
    <Card title={t('requestForm.route')} icon="map-marker-path" gap="md">
      <PlaceField form={form} name="pickup" label={t('requestForm.pickup')} />
      <RecordPicker
        form={form}
        name="consigneeId"
        label={t('requestForm.consignee')}
        list={LISTS.consignees}
        first={known}
        count={choices.consigneeCount}
        addLabel={t('requestForm.addConsignee')}
        onAdd={(name) => setAdding({ name })}
        onPick={take}
      />
      <PlaceField form={form} name="drop" label={t('requestForm.drop')} />
      {isTyped && ownDrop && (
        <Inline>
          <Button
            variant="text"
            label={t('masters.consignees.useAddress')}
            onPress={() => form.fill('drop', ownDrop)}
          />
        </Inline>
      )}
      {adding && <ConsigneeSheet record={adding} onSaved={take} onClose={() => setAdding(null)} />}
    </Card>
  );
}
