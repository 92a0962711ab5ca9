import { simplify } from '#domain/typed/plain.js';
import { containing, sql } from './sql.js';

/** Matches a request `r` by its number, a town in either language, or its product. */
export function matching(text, placeIds) {
  const pattern = containing(text);
  return sql`(
    r.number::text = ${simplify(text).replace(/^#\s*/, '')}
    or concat_ws(' ', r.pickup->>'town', r.pickup->>'townHi', r.drop->>'town', r.drop->>'townHi') ilike ${pattern}
    or array[r.pickup->>'placeId', r.drop->>'placeId'] && ${placeIds}::text[]
    or (select name from products where id = r.product_id) ilike ${pattern}
  )`;
}

export const NAMES_OF_REQUEST = sql`
  (select name from companies where id = r.company_id) as shipper_name,
  (select name from products where id = r.product_id) as product_name,
  (select name from consignees where id = r.consignee_id) as consignee_name`;
