import { isShipper } from '#domain/access.js';
import { needsOf } from '#domain/needs.js';
import { whyNoQuote } from '#domain/outcome.js';
import { isRunning } from '#domain/trip.js';
import { withNamesApart } from '../db/namesakes.js';
import { pageOf, wholeList } from '../db/sql.js';
import { KEEP_PLANS } from '../db/transaction.js';
import { firstChoices } from '../directory/index.js';
import { merged } from '../merged.js';
import { monthToChoose } from '../money/index.js';
import { unreadOf } from '../notices/index.js';
import { searchCondition } from '../search/index.js';
import { requestRecordOf, shipperRecordOf, transporterRecordOf } from '../views/requestRecord.js';
import { ownTender } from '../writes/ownership.js';
import { findTender } from '../writes/tenders.sql.js';
import {
  findInvitedRequests,
  findLastPublished,
  findLatestAwards,
  findRequestsInTransit,
  findShipperRequests,
  findTruckTypesUsed,
} from './lists.sql.js';
import { countNeeds, findNeeds } from './needs.sql.js';

async function pageOfRequests({ tx, viewer, input, now }, rows, recordOf) {
  const page = pageOf(rows, input.limit, ({ position }) => position);
  const awards = await findLatestAwards(
    tx,
    page.items.map(({ id }) => id),
    viewer.companyId,
  ).then((found) => withNamesApart({ tx, viewer }, found));
  const items = page.items.map((request) => {
    const award = awards.find(({ requestId }) => requestId === request.id);
    const transporterName = isRunning(award) ? award.transporterName : undefined;
    // A shipper's card shows no amount once the award has ended, so it must not count as a look.
    const shownAward = isRunning(award) || !isShipper(viewer) ? award : undefined;
    return merged(recordOf(request, shownAward, now), {
      transporterName,
      truckNumber: isRunning(award) ? award.truckNumber : undefined,
      whyNoQuote: whyNoQuote(request, award),
    });
  });
  return { ...page, items };
}

export async function listRequests(context) {
  const { tx, viewer, input, now } = context;
  const filter = { ...input, searched: await searchCondition(context) };
  if (!isShipper(viewer)) {
    const invited = await findInvitedRequests(tx, viewer.companyId, filter);
    return pageOfRequests(context, invited, transporterRecordOf);
  }
  const desk = { companyId: viewer.companyId, needs: needsOf(viewer), now };
  const [[rows, count], unread, month, , needCounts] = await Promise.all([
    findShipperRequests(tx, desk, filter),
    unreadOf(context),
    input.cursor ? undefined : monthToChoose(context),
    // What follows takes longer to plan than to run.
    tx.query(KEEP_PLANS),
    input.cursor ? undefined : countNeeds(tx, desk),
  ]);
  const [page, needs] = await Promise.all([
    pageOfRequests(context, rows, requestRecordOf),
    findNeeds(
      tx,
      desk,
      rows.map(({ id }) => id),
    ),
  ]);
  for (const item of page.items) {
    const own = needs.filter(({ id }) => id === item.id).map(({ need }) => need);
    item.needs = desk.needs.filter((need) => own.includes(need));
  }
  return { ...page, count, ...unread, monthToChoose: month, needCounts };
}

export async function listShipments({ tx, viewer }) {
  const rows = await withNamesApart(
    { tx, viewer },
    await findRequestsInTransit(tx, viewer.companyId),
  );
  const routeOf = ({ pickup, drop }) => [pickup, drop].map(({ lon, lat }) => [lon, lat]);
  return wholeList(rows.map((row) => merged(row, { route: routeOf(row) })));
}

/** What the request form offers to pick from, in one call, with what the request `from` has chosen. */
export async function requestChoices(context) {
  const { tx, viewer, input } = context;
  const [source, truckTypes, last] = await Promise.all([
    input.from && findTender(tx, input.from),
    findTruckTypesUsed(tx, viewer.companyId),
    findLastPublished(tx, viewer.companyId),
  ]);
  const chosen = input.from && shipperRecordOf(ownTender({ tender: source, viewer }), context.now);
  return { ...(await firstChoices(context, chosen ?? {})), truckTypes, last };
}
