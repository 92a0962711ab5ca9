import { useTranslation } from 'react-i18next';
import { latenessHours } from '#domain/requests.js';
import { MINUTE } from '#domain/time.js';
import { formatTruckNumber } from '#domain/typed/truckNumber.js';
import { RecordCard } from '../../../components';
import { dotted, formatAge, formatInstant, formatRoute } from '../../../format';
import { useNow } from '../../../hooks';
import { STATUS_LOOKS } from '../../common/job/looks';

export function ShipmentCard({ shipment, onOpen }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE / 4);
  const { id, number, transporterName, truckNumber, tripStatus, expectedDelivery, position } =
    shipment;
  const isLate = latenessHours(shipment, now) > 0;
  const party = dotted(transporterName, formatTruckNumber(truckNumber));
  return (
    <RecordCard
      number={`#${number}`}
      status={{
        label: t(`trip.status.${tripStatus}`),
        ...STATUS_LOOKS[tripStatus],
      }}
      title={formatRoute(shipment)}
      rows={[
        { icon: 'truck-outline', text: party },
        {
          icon: 'calendar-clock',
          text: t(isLate ? 'map.wasDue' : 'requests.due', {
            time: formatInstant(expectedDelivery),
          }),
          tone: isLate ? 'red' : 'muted',
        },
      ]}
      asRow={{ party }}
      figure={position ? t('map.seen', { age: formatAge(position.at, now) }) : t('map.noPosition')}
      figureTone={position ? undefined : 'muted'}
      onPress={() => onOpen(id)}
    />
  );
}
