import { isTooSmall } from '#domain/trip.js';

// A request that an earlier release stored on the phone has no `otherJobs` or `lastPairs`.

const withId = (records, id) => records.find((record) => record.id === id);

/** The other job under way that has this `truckId` or `driverId`, if any. */
export const otherJobOf = ({ otherJobs }, field, id) => otherJobs?.find((job) => job[field] === id);

/** The saved trucks or drivers, free ones first, and the job's own though it is deleted since. */
export function choicesOf(request, noun) {
  const { award, fleet } = request;
  const field = `${noun}Id`;
  const saved = fleet[`${noun}s`];
  const own = { id: award[field], number: award.truckNumber, name: award.driverName };
  const isBusy = ({ id }) => Boolean(otherJobOf(request, field, id));
  return [
    ...(own.id && !withId(saved, own.id) ? [{ ...own, isDeleted: true }] : []),
    ...[...saved].sort((one, other) => isBusy(one) - isBusy(other)),
  ];
}

/** What is on the job already, or else the only one that there is to pick. */
export function assignmentDefaults({ award, fleet }) {
  const theOnly = (saved) => (saved.length === 1 ? saved[0].id : '');
  return {
    truckId: award.truckId ?? theOnly(fleet.trucks),
    driverId: award.driverId ?? theOnly(fleet.drivers),
  };
}

const savedPairs = ({ lastPairs = [], fleet }) =>
  lastPairs
    .map((pair) => ({
      truck: withId(fleet.trucks, pair.truckId),
      driver: withId(fleet.drivers, pair.driverId),
    }))
    .filter(({ truck, driver }) => truck && driver);

export const lastDriverOf = (request, truckId) =>
  savedPairs(request).find(({ truck }) => truck.id === truckId)?.driver;

/** The latest pair that is free and can carry the load, or else the latest of all. */
export function pairToOffer(request) {
  const pairs = savedPairs(request);
  const canGo = ({ truck, driver }) =>
    !isTooSmall(truck, request) &&
    !otherJobOf(request, 'truckId', truck.id) &&
    !otherJobOf(request, 'driverId', driver.id);
  return pairs.find(canGo) ?? pairs[0];
}
