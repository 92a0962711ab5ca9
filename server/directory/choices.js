import { LIMITS } from '#domain/limits.js';
import { listGroups, summarised } from './groups.js';
import { findGroupsById } from './groups.sql.js';
import { consignees, products } from './masters.js';
import { findTransporters, findTransportersById } from './transporters.sql.js';

const FIRST_PAGE = { limit: LIMITS.pageSize, brief: true };

const withChosen = (page, chosen) => [
  ...chosen,
  ...page.items.filter(({ id }) => !chosen.some((one) => one.id === id)),
];

/**
 * The first page of each list that the request form picks from, with the length of the whole list,
 * and whatever the request that the form starts from has chosen. Of that, `goneIds` were blocked or
 * deleted since.
 */
export async function firstChoices(context, chosen) {
  const { productId, consigneeId, invitedIds = [], groupIds = [] } = chosen;
  const { tx, viewer, now } = context;
  const { companyId } = viewer;
  const paged = { ...context, input: FIRST_PAGE };
  const [productPage, consigneePage, transporterPage, groupPage] = await Promise.all([
    products.list(paged),
    consignees.list(paged),
    findTransporters(tx, companyId, { ...FIRST_PAGE, all: true, status: 'active', now }),
    listGroups(paged),
  ]);
  const [ownProducts, ownConsignees, invited, ownGroups] = await Promise.all([
    products.withIds(context, [productId]),
    consignees.withIds(context, [consigneeId]),
    findTransportersById(tx, companyId, invitedIds),
    findGroupsById(tx, companyId, groupIds).then((rows) => summarised(context, rows, FIRST_PAGE)),
  ]);
  const stillOffered = invited.filter(({ status }) => status === 'active');
  const standingIds = [
    ...stillOffered.map(({ askedId }) => askedId),
    ...ownGroups.map(({ id }) => id),
  ];
  return {
    goneIds: [...invitedIds, ...groupIds].filter((id) => !standingIds.includes(id)),
    products: withChosen(productPage, ownProducts),
    productCount: productPage.count,
    consignees: withChosen(consigneePage, ownConsignees),
    consigneeCount: consigneePage.count,
    transporters: withChosen(transporterPage, stillOffered),
    transporterCount: transporterPage.count,
    groups: withChosen(groupPage, ownGroups),
    groupCount: groupPage.count,
  };
}
