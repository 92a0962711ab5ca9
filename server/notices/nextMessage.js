import { townIn } from '#domain/place.js';
import { dayOf, instantOn, later, latest, MINUTE, wallClock } from '#domain/time.js';
import {
  dropMessages,
  findAddressee,
  findCapped,
  findRecent,
  findWaiting,
  putOff,
} from './messages.sql.js';
import { messageOf } from './texts.js';

const PACE = 15 * MINUTE;
/** A message that comes with less than this to go is of no use, so it does not wait for the pace. */
const TIME_TO_QUOTE = 2 * MINUTE;
const MOST_TRIES = 120;
/** The longest value that a registered template's variable takes. */
const LONGEST_PART = 30;

const isJoin = ({ kind }) => kind === 'join';
const closeOf = ({ tasks }) => tasks?.find(({ type }) => type === 'quote')?.dueAt;

function isStillNews(row, now) {
  if (row.tryCount >= MOST_TRIES || row.isRead) return false;
  if (row.kind === 'won') return Boolean(row.tasks?.some(({ type }) => type === 'confirm'));
  if (row.isBlocked || (row.kind === 'invited' && row.seenAt)) return false;
  return isJoin(row) || closeOf(row) > now;
}

const cut = (text) => [...text].slice(0, LONGEST_PART).join('');

const routeOf = ({ pickup, drop }, language) =>
  cut(`${townIn(language, pickup)} - ${townIn(language, drop)}`);

/** '06/01 18:30', in Indian time. */
const timeOf = (instant) => wallClock(instant).replace(/^.{5}(..)-(..)T(.{5}).*/, '$2/$1 $3');

/** The link of someone who has not joined is their invitation's, which leads on to the requests. */
function compose(rows, { phone, language, code }, publicUrl) {
  const ofRequests = rows.filter((row) => !isJoin(row));
  const count = new Set(ofRequests.map(({ requestId }) => requestId)).size;
  const [row = rows[0]] = ofRequests;
  const path = count > 1 ? '/jobs' : `/requests/${row.requestId}`;
  const link = publicUrl + (code ? `/join/${code}` : path);
  const parts = { phone, language, code, link, count, company: cut(row.companyName) };
  if (count !== 1) return messageOf(count === 0 ? 'join' : 'several', parts);
  const time = closeOf(row) && timeOf(closeOf(row));
  return messageOf(row.kind, { ...parts, route: routeOf(row, language), time });
}

/** Until when the phone's pace holds these back, or null. */
function heldUntil(rows, recent) {
  const last = latest(...recent.filter((one) => !isJoin(one)).map(({ triedAt }) => triedAt));
  if (!last || rows.some(isJoin)) return null;
  const until = later(last, PACE);
  return rows.some((row) => closeOf(row) <= later(until, TIME_TO_QUOTE)) ? null : until;
}

/** Drops or puts off what should not go to this reader now. Gives `{ rows, message }` for the rest. */
export async function nextMessageFor({ config, publicUrl }, tx, readerId, now) {
  const waiting = await findWaiting(tx, readerId, now);
  const news = waiting.filter((row) => isStillNews(row, now));
  const addressee = news.length > 0 && (await findAddressee(tx, news[0], now));
  if (!addressee) return void (await dropMessages(tx, waiting));

  const [sent, capped] = await Promise.all([
    findRecent(tx, addressee.phone, later(now, -PACE)),
    findCapped(tx, [...new Set(news.map(({ companyId }) => companyId))], {
      since: instantOn(dayOf(now)),
      cap: config.noticesPerCompanyPerDay,
    }),
  ]);
  // A try that a crash cut short is among the waiting, and must not hold itself back.
  const recent = sent.filter(({ id }) => !waiting.some((row) => row.id === id));
  const isRepeat = (row) =>
    isJoin(row) && recent.some((one) => isJoin(one) && one.companyId === row.companyId);
  const rows = news.filter((row) => !capped.includes(row.companyId) && !isRepeat(row));
  const unwanted = waiting.filter((row) => !rows.includes(row));
  await dropMessages(tx, unwanted);
  if (!rows.some(({ dueAt }) => dueAt <= now)) return undefined;

  const until = heldUntil(rows, recent);
  if (!until) return { rows, message: compose(rows, addressee, publicUrl) };
  // A message that is on its way may yet fail, and then it sets no pace.
  const isSure = recent.every(({ state }) => state === 'sent');
  return void (await putOff(tx, rows, isSure ? until : later(now, MINUTE / 4)));
}
