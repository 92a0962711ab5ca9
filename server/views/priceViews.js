import { can } from '#domain/access.js';
import { insertPriceViews } from './priceViews.sql.js';

const PRICE_FIELDS = ['amountTotal', 'purchaseCost', 'amount', 'cost', 'owed', 'shownPrice'];

function collectPriced(value, enclosingId, requestIds) {
  if (value === null || typeof value !== 'object') return requestIds;
  const isRequest = 'closesAt' in value && 'id' in value;
  const requestId = value.requestId ?? (isRequest ? value.id : enclosingId);
  if (requestId && PRICE_FIELDS.some((field) => value[field])) requestIds.add(requestId);
  for (const inner of Object.values(value)) collectPriced(inner, requestId, requestIds);
  return requestIds;
}

/**
 * Notes the first time that each request's prices reach someone on the shipper's side. It reads
 * the reply itself, so a list, the audit log or a new route counts as much as the detail screen.
 */
export async function recordPricesSeen({ db, clock }, viewer, reply) {
  if (!viewer || !can(viewer, 'readPayments')) return;
  const requestIds = collectPriced(reply, undefined, new Set());
  if (requestIds.size > 0) await insertPriceViews(db, viewer.id, [...requestIds], clock.now());
}
