import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { consigneeSchema, productSchema } from '#domain/schemas/directory.js';
import { Card, Row, TextField, useAfterPause } from '../../../components';
import { useLastKnown, useServerData } from '../../../hooks';
import { RecordSheet } from '../../common/RecordSheet';
import { PlaceField } from '../../common/request/PlaceField';
import { addressOf } from '../directory/lists';

function LikelyDuplicates({ form, kind, onUse }) {
  const { t } = useTranslation();
  const name = useWatch({ control: form.control, name: 'name' });
  const [asked, ask] = useState('');
  const askAfterPause = useEffectEvent(useAfterPause(ask));
  useEffect(() => {
    askAfterPause(name);
  }, [name]);
  const found = useServerData(`/${kind}/likely`, { name: asked }, { enabled: asked !== '' });
  const likely = useLastKnown(found.data)?.items ?? [];
  if (!asked || likely.length === 0) return null;
  return (
    <Card
      role="status"
      tone="amber"
      icon="content-duplicate"
      title={t('masters.alreadyListed')}
      dense
    >
      {likely.map((other) => (
        <Row
          key={other.id}
          title={other.name}
          hint={addressOf(other)}
          value={t('masters.useThis')}
          onPress={() => onUse(other)}
        />
      ))}
    </Card>
  );
}

/**
 * Adds a product or a consignee, or edits a `record` that has an id. `onSaved` gets the saved
 * record, or the listed one that the user took in place of a new one.
 */
function MasterSheet({ kind, describe, children, ...sheet }) {
  const { t } = useTranslation();
  const isNew = !sheet.record.id;
  const label = t(`masters.${kind}.name`);
  function use(other) {
    sheet.onSaved?.(other);
    sheet.onClose();
  }
  return (
    <RecordSheet
      path={`/${kind}`}
      words={`masters.${kind}`}
      describe={(saved) => ({ [label]: saved.name, ...describe?.(saved) })}
      {...sheet}
    >
      {(form) => (
        <>
          <TextField form={form} name="name" kind="name" label={label} autoFocus={isNew} />
          {isNew && <LikelyDuplicates form={form} kind={kind} onUse={use} />}
          {children?.(form)}
        </>
      )}
    </RecordSheet>
  );
}

const productValuesOf = ({ name = '' }) => ({ name });

export const ProductSheet = (props) => (
  <MasterSheet kind="products" schema={productSchema} valuesOf={productValuesOf} {...props} />
);

// The form holds the address and its town together, as `place`.
const consigneeFormSchema = consigneeSchema.loose();

const consigneeValuesOf = ({ name = '', address, place, lat, lon }) => ({
  name,
  place: address || place ? { ...place, text: address || place.town, lat, lon } : null,
});

function consigneeBodyOf({ name, revision, place }) {
  if (place === undefined) return { name, revision };
  const { text: address = '', placeId = null, lat, lon } = place ?? {};
  return { name, revision, address, placeId, lat, lon };
}

export function ConsigneeSheet(props) {
  const { t } = useTranslation();
  const label = t('masters.consignees.address');
  return (
    <MasterSheet
      kind="consignees"
      schema={consigneeFormSchema}
      valuesOf={consigneeValuesOf}
      describe={(record) => ({ [label]: addressOf(record) })}
      body={consigneeBodyOf}
      {...props}
    >
      {(form) => <PlaceField form={form} name="place" label={label} />}
    </MasterSheet>
  );
}
