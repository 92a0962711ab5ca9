import { ensure } from '#domain/errors.js';
import { expectedDeliveryFor, hasRoute } from '#domain/requests.js';
import { DETAIL_FIELDS } from '#domain/schemas/request.js';
import { instantOn } from '#domain/time.js';
import { consignees, products } from '../directory/index.js';
import { placeAt } from '../places/index.js';

export const given = (input, fields) =>
  Object.fromEntries(fields.filter((f) => input[f] !== undefined).map((f) => [f, input[f]]));

const defaultDelivery = (request) =>
  hasRoute(request) && request.loadDate ? expectedDeliveryFor(request) : null;

/** The columns that describe the request, from the fields that the caller gave. */
export async function detailsFrom(context, request, cleared) {
  const { input } = context;
  const patch = { ...cleared, ...given(input, DETAIL_FIELDS) };
  if (input.productId) patch.productId = await products.resolve(context, input.productId);
  if (input.consigneeId) patch.consigneeId = await consignees.resolve(context, input.consigneeId);
  for (const end of ['pickup', 'drop']) {
    if (input[end]?.placeId) patch[end] = placeAt(input[end], `${end}.placeId`);
  }

  const next = { ...request, ...patch };
  patch.routeKey = hasRoute(next) ? `${next.pickup.placeId}>${next.drop.placeId}` : null;
  // A delivery time that nobody chose follows the route and the load date.
  const wasChosen = request.expectedDelivery !== defaultDelivery(request);
  const expectedDelivery =
    input.expectedDelivery ?? (wasChosen ? request.expectedDelivery : defaultDelivery(next));
  const isInOrder =
    !expectedDelivery || !next.loadDate || expectedDelivery >= instantOn(next.loadDate);
  ensure(isInOrder, 'delivery_before_loading', { field: 'expectedDelivery' });
  return { ...patch, expectedDelivery };
}
