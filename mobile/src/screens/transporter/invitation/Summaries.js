import { useTranslation } from 'react-i18next';
import { formatRupees, isPositive } from '#domain/money.js';
import { formatTruckNumber } from '#domain/typed/truckNumber.js';
import { Card, IconLine, Inline, Stack, Text, Touchable } from '../../../components';
import {
  dotted,
  formatDay,
  formatDistance,
  formatLoad,
  formatRoute,
  formatTerms,
  formatTown,
} from '../../../format';

const overdueOf = ({ daysToPay }) =>
  isPositive(daysToPay?.overdue ?? 0) ? daysToPay.overdue : null;

/** Long texts give up their lines to what the transporter's own records add. */
const hasMoreToSay = (request) => Boolean(request.returnTruck || overdueOf(request));

/** One of its own trucks unloads near the pickup, so this could be its load back. */
export function ReturnTruck({ request: { returnTruck }, lines }) {
  const { t } = useTranslation();
  if (!returnTruck) return null;
  const { truckNumber, drop, unloadsOn, hasArrived } = returnTruck;
  const words = {
    truck: formatTruckNumber(truckNumber),
    town: formatTown(drop),
    day: formatDay(unloadsOn),
  };
  return (
    <IconLine icon="keyboard-return" tone="good" lines={lines}>
      {t(hasArrived ? 'invitation.truckReached' : 'invitation.truckReaches', words)}
    </IconLine>
  );
}

export function LoadSummary({ request, crowded, roomy, onPress }) {
  const { t } = useTranslation();
  const { distanceKm, instructions } = request;
  const days = { load: formatDay(request.loadDate), deliver: formatDay(request.expectedDelivery) };
  return (
    <Touchable onPress={onPress}>
      <Stack gap={crowded ? 'none' : 'xs'}>
        <Inline justify="space-between">
          <Text variant="section" lines={2}>
            {formatRoute(request)}
          </Text>
          {distanceKm > 0 && (
            <Text variant="meta" tone="muted" style={{ flexShrink: 0 }}>
              {t('load.about', { distance: formatDistance(distanceKm) })}
            </Text>
          )}
        </Inline>
        {roomy && (
          <>
            <IconLine icon="circle-outline" lines={2}>
              {request.pickup.text}
            </IconLine>
            <IconLine icon="map-marker" lines={2}>
              {request.drop.text}
            </IconLine>
          </>
        )}
        <IconLine icon="truck-outline" lines={1}>
          {formatLoad(request)}
        </IconLine>
        <IconLine icon="calendar-outline">{t('invitation.days', days)}</IconLine>
        {!crowded && <ReturnTruck request={request} lines={2} />}
        <Inline align="flex-end">
          <Stack grow>
            {(instructions || !roomy) && (
              <IconLine
                icon={instructions ? 'alert-circle-outline' : 'map-marker-outline'}
                lines={crowded || (!roomy && hasMoreToSay(request)) ? 1 : 3}
              >
                {instructions || request.pickup.text}
              </IconLine>
            )}
          </Stack>
          <Text bold tone="primary">
            {t('invitation.more')}
          </Text>
        </Inline>
      </Stack>
    </Touchable>
  );
}

/** The terms as promised, and how long this shipper has really taken to pay this transporter. */
export function TermsSummary({ request, crowded, onPress }) {
  const { t } = useTranslation();
  const { terms, daysToPay } = request;
  const overdue = overdueOf(request);
  const isSlow = overdue || daysToPay?.days > terms.balanceDays;
  const record = dotted(
    daysToPay?.jobs > 0 &&
      !(crowded && overdue) &&
      t('invitation.paysIn', { count: daysToPay.days }),
    overdue && t('invitation.overdue', { total: formatRupees(overdue) }),
  );
  return (
    <Card dense gap={crowded ? 'none' : 'xs'} onPress={onPress}>
      <IconLine icon="cash" bold>
        {formatTerms(terms)}
      </IconLine>
      {terms.note ? (
        <IconLine icon="text" tone="muted" lines={crowded || hasMoreToSay(request) ? 1 : 2}>
          {terms.note}
        </IconLine>
      ) : null}
      {record ? (
        <IconLine icon={isSlow ? 'clock-alert-outline' : 'check'} tone={isSlow ? 'amber' : 'good'}>
          {record}
        </IconLine>
      ) : null}
    </Card>
  );
}
