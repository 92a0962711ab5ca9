import { useTranslation } from 'react-i18next';
import { isWantedTogether } from '#domain/lots.js';
import { hasTerms } from '#domain/requests.js';
import { Card, Divider, IconLine, LabelValue, Stack, Text } from '../../../components';
import {
  dotted,
  formatDay,
  formatDistance,
  formatInstant,
  formatTerms,
  formatTown,
  formatTruckType,
  formatWeight,
} from '../../../format';

function End({ icon, label, place, name = '' }) {
  if (!place) return null;
  const address = place.text === place.town ? '' : place.text;
  const whereTo = address.includes(name) ? address : dotted(name, address);
  return (
    <IconLine icon={icon}>
      <Text tone="muted">{label} </Text>
      <Text bold>{formatTown(place)}</Text>
      {whereTo ? `\n${whereTo}` : null}
    </IconLine>
  );
}

function Remark({ label, text }) {
  if (!text) return null;
  return (
    <Stack gap="none">
      <Text tone="muted">{label}</Text>
      <Text>{text}</Text>
    </Stack>
  );
}

/** What is carried, where, when and on what terms. It leaves out what a draft lacks. */
export function LoadCard({ request }) {
  const { t } = useTranslation();
  const { pickup, drop, distanceKm, weightKg, loadDate, expectedDelivery, terms } = request;
  const distance = distanceKm ? t('load.about', { distance: formatDistance(distanceKm) }) : null;
  return (
    <Card
      title={t('load.title')}
      icon="package-variant-closed"
      right={distance && <Text tone="muted">{distance}</Text>}
    >
      <End icon="circle-outline" label={t('load.from')} place={pickup} />
      <End icon="map-marker" label={t('load.to')} place={drop} name={request.consigneeName ?? ''} />
      {pickup || drop ? <Divider /> : null}
      <LabelValue
        label={t('load.goods')}
        value={dotted(request.productName, weightKg && formatWeight(weightKg))}
      />
      <LabelValue label={t('load.truck')} value={formatTruckType(request.truckType)} />
      <LabelValue
        label={t('load.trucksWanted')}
        value={
          isWantedTogether(request) ? t('load.trucksEach', { total: request.truckCount }) : null
        }
      />
      <LabelValue label={t('load.loadDate')} value={loadDate && formatDay(loadDate)} />
      <LabelValue
        label={t('load.deliverBy')}
        value={expectedDelivery && formatInstant(expectedDelivery)}
      />
      <LabelValue label={t('load.payment')} value={hasTerms(request) ? formatTerms(terms) : null} />
      <Remark label={t('load.paymentNote')} text={terms?.note} />
      <Remark label={t('load.instructions')} text={request.instructions} />
    </Card>
  );
}
