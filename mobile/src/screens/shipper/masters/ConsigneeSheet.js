import { useTranslation } from 'react-i18next';
import { consigneeSchema } from '#domain/schemas/directory.js';
import { PlaceField } from '../../common/request/PlaceField';
import { addressOf } from '../directory/lists';
import { MasterSheet } from './MasterSheet';

// The form holds the address and its town together, as `place`.
const schema = consigneeSchema.loose();

const valuesOf = ({ name = '', address, place, lat, lon }) => ({
  name,
  place: address || place ? { ...place, text: address || place.town, lat, lon } : null,
});

function bodyOf({ name, revision, place }) {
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
      schema={schema}
      valuesOf={valuesOf}
      describe={(record) => ({ [label]: addressOf(record) })}
      body={bodyOf}
      {...props}
    >
      {(form) => <PlaceField form={form} name="place" label={label} />}
    </MasterSheet>
  );
}
