import { roadKm } from './requests.js';
import { addDays, dayOf, latest } from './time.js';

const NEAR_KM = 100;
export const DAYS_A_TRUCK_WAITS = 3;

/**
 * Of a transporter's trucks, the one that unloads nearest to this request's pickup around its load
 * date. `trips` holds each truck's last job: `{ truckNumber, drop, expectedDelivery, deliveredAt }`.
 */
export function returnTruckFor({ pickup, loadDate }, trips, now) {
  const [from, to] = [addDays(loadDate, -DAYS_A_TRUCK_WAITS), addDays(loadDate, 1)];
  const near = trips
    .map(({ truckNumber, drop, expectedDelivery, deliveredAt }) => ({
      truckNumber,
      drop,
      // One that is late has still to come.
      unloadsOn: dayOf(deliveredAt ?? latest(expectedDelivery, now)),
      hasArrived: Boolean(deliveredAt),
      distanceKm: roadKm(drop, pickup),
    }))
    .filter(
      ({ unloadsOn, distanceKm }) => distanceKm <= NEAR_KM && unloadsOn >= from && unloadsOn <= to,
    );
  return near.sort((a, b) => a.distanceKm - b.distanceKm)[0] ?? null;
}
