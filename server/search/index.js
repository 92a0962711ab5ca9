import { isShipper } from '#domain/access.js';
import { parseSearch } from '#domain/typed/search.js';
import { sql } from '../db/sql.js';
import { placeIdsOfWord, searchPlaces } from '../places/index.js';
import { findCandidates, findNamed, findShipperIds, hasEveryTerm } from './search.sql.js';

// A word matches a request by its number, towns, goods, consignee or the other company, or by the
// truck, driver or LR of a job that the viewer is a side of.

const MOST_CANDIDATES = 500;
const NOTHING = sql`and false`;
const NOT_NAMED = { masterIds: [], partnerIds: [], isInJob: false };
const END_MARKS = { pickup: '<', drop: '>' };

/** Another spelling of a town is tried last, or the driver Suraj would find requests to Surat. */
function placeIdsFor(text, isNamedOtherwise) {
  if (!text || /\d/.test(text)) return [];
  const ids = placeIdsOfWord(text);
  return ids.length > 0 || isNamedOtherwise ? ids : searchPlaces(text, 1).map(({ id }) => id);
}

/** What one word stands for: `keys` of requests, transporters as `winnerIds`, or a `jobText`. */
async function termOf({ tx, viewer }, scope, { text, number, end }) {
  const { masterIds, partnerIds, isInJob } = text ? await findNamed(tx, scope, text) : NOT_NAMED;
  const placeIds = placeIdsFor(text, isInJob || masterIds.length + partnerIds.length > 0);
  const marks = end ? [END_MARKS[end]] : Object.values(END_MARKS);
  return {
    keys: [
      ...(number ? [`#${number}`] : []),
      ...marks.flatMap((mark) => placeIds.map((id) => mark + id)),
      ...masterIds,
      ...(isShipper(viewer) ? [] : partnerIds),
    ],
    winnerIds: isShipper(viewer) ? partnerIds : [],
    jobText: isInJob ? text : undefined,
  };
}

const standsForNothing = ({ keys, winnerIds, jobText }) =>
  keys.length + winnerIds.length === 0 && !jobText;

async function scopeOf({ tx, viewer }) {
  const { companyId } = viewer;
  const shipperIds = isShipper(viewer) ? [companyId] : await findShipperIds(tx, companyId);
  return { companyId, shipperIds };
}

/**
 * The indexes name the few requests that can match. When there are too many, matches are common,
 * and the list soon fills its page by trying its rows in order.
 */
async function conditionFor(tx, scope, terms) {
  if (terms.length === 0 || terms.some(standsForNothing)) return NOTHING;

  const matches = hasEveryTerm(scope, terms);
  // One common word of a job, such as its transporter, drowns the rest. A rare word then does alone.
  const isOfJobs = terms.some(({ winnerIds, jobText }) => jobText || winnerIds.length > 0);
  const alone = isOfJobs && terms.length > 1 ? terms.map((term) => [term]) : [];
  for (const some of [terms, ...alone]) {
    const ids = await findCandidates(tx, scope, some, MOST_CANDIDATES);
    if (ids.length === 0) return NOTHING;
    if (ids.length < MOST_CANDIDATES) return sql`and r.id = any(${ids}::uuid[]) and ${matches}`;
  }
  return sql`and ${matches}`;
}

/**
 * A condition on the request `r` for a list's `where`: every word of `input.q` matches it. It is
 * empty with no search. The list itself must keep to the requests that the viewer may see.
 */
export async function searchCondition(context) {
  if (!context.input.q) return sql``;
  const words = parseSearch(context.input.q);
  const scope = await scopeOf(context);
  const terms = await Promise.all(words.map((word) => termOf(context, scope, word)));
  return conditionFor(context.tx, scope, terms);
}

/** The same for the requests that run between the same towns as this one, in its direction. */
export async function routeCondition(context, request) {
  const terms = Object.entries(END_MARKS).map(([end, mark]) => ({
    keys: [mark + request[end].placeId],
    winnerIds: [],
  }));
  return conditionFor(context.tx, await scopeOf(context), terms);
}
