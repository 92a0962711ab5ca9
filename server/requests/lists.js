import { isShipper } from '#domain/access.js';
import { needsOf } from '#domain/needs.js';
import { whyNoQuote } from '#domain/outcome.js';
import { isRunning } from '#domain/trip.js';
import { findLinks } from '../accounts/index.js';
import { pageOf, wholeList } from '../db/sql.js';
import { findGroups, consignees, products, transporterOf } from '../directory/index.js';
import { monthToChoose } from '../money/index.js';
import { unreadOf } from '../notices/index.js';
import { searchCondition } from '../search/index.js';
import { requestRecordOf, transporterRecordOf } from '../views/requestRecord.js';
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
  );
  const items = page.items.map((request) => {
    const award = awards.find(({ requestId }) => requestId === request.id);
    const transporterName = isRunning(award) ? award.transporterName : undefined;
    // A shipper's card shows no amount once the award has ended, so it must not count as a look.
    const shownAward = isRunning(award) || !isShipper(viewer) ? award : undefined;
    return {
      ...recordOf(request, shownAward, now),
      transporterName,
      whyNoQuote: whyNoQuote(request, award),
    };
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
  const [[rows, count], unread, month, needCounts] = await Promise.all([
    findShipperRequests(tx, desk, filter),
    unreadOf(context),
    input.cursor ? undefined : monthToChoose(context),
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
    item.needs = needs.filter(({ id }) => id === item.id).map(({ need }) => need);
  }
  return { ...page, count, ...unread, monthToChoose: month, needCounts };
}

export async function listShipments({ tx, viewer }) {
  const rows = await findRequestsInTransit(tx, viewer.companyId);
  const routeOf = ({ pickup, drop }) => [pickup, drop].map(({ lon, lat }) => [lon, lat]);
  return wholeList(rows.map((row) => ({ ...row, route: routeOf(row) })));
}

/** All that the request form offers to pick from, in one call. */
export async function requestChoices(context) {
  const { tx, viewer } = context;
  const [allProducts, allConsignees, links, groups, truckTypes, last] = await Promise.all([
    products.all(context),
    consignees.all(context),
    findLinks(tx, viewer.companyId),
    findGroups(tx, viewer.companyId),
    findTruckTypesUsed(tx, viewer.companyId),
    findLastPublished(tx, viewer.companyId),
  ]);
  const transporters = links.filter(({ status }) => status === 'active').map(transporterOf);
  return {
    products: allProducts,
    consignees: allConsignees,
    transporters,
    groups,
    truckTypes,
    last,
  };
}
