import { HOUR, instantOn, later, MINUTE } from './time.js';

const before = (instant, ...leads) => leads.map((lead) => later(instant, -lead));

const TIMES = {
  quote: ({ dueAt }) => before(dueAt, HOUR, 10 * MINUTE),
  offer: () => [],
  confirm: ({ dueAt }) => before(dueAt, 30 * MINUTE),
  dispatch: ({ loadDate }) => [instantOn(loadDate, '08:00')],
  upload: ({ dueAt }) => before(dueAt, 3 * HOUR),
  auction: ({ closesAt }) => before(closesAt, 5 * MINUTE),
  trip: () => [],
};

/** When a transporter's phone should ring about a task, or an auction that it has bid in. */
export const reminderTimesOf = (job) => TIMES[job.type](job);
