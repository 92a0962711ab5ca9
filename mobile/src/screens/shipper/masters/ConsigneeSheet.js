import { useTranslation } from 'react-i18next';
import { consigneeSchema } from '#domain/schemas/directory.js';
import { PlaceField } from '../../common/request/PlaceField';
import { MasterSheet } from './MasterSheet';

// The form holds the address and its town together, as `place`.
const schema = consigneeSchema.loose();

function placeOf({ address, place, lat, lon } = {}) {
  return address || place ? { ...place, text: address || place.town, lat, lon } : null;
}

const bodyOf = ({ name, place }) => ({
  name,
  address: place?.text,
  placeId: place?.placeId,
  lat: place?.lat,
  lon: place?.lon,
});

export function ConsigneeSheet(props) {
  const { t } = useTranslation();
  const defaults = { place: placeOf(props.record ?? undefined) };
  return (
    <MasterSheet kind="consignees" schema={schema} defaults={defaults} body={bodyOf} {...props}>
      {(form) => <PlaceField form={form} name="place" label={t('masters.consignees.address')} />}
    </MasterSheet>
  );
}
