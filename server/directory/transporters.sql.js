import { countInSlices } from '../db/slices.js';
import { sql } from '../db/sql.js';

export const findGroups = (tx, shipperId) =>
  tx.query(
    `select g.*, array(
       select transporter_company_id::text from transporter_links
       where shipper_company_id = $1 and g.id = any(group_ids)
     ) as member_ids
     from groups g where g.shipper_company_id = $1 and g.deleted_at is null
     order by lower(g.name), g.id`,
    [shipperId],
  );

/** A transporter's record with one shipper. Nothing of its work for others is read. */
export async function findTransporterRecord(tx, shipperId, transporterId) {
  const pair = sql`x.transporter_company_id = ${transporterId} and x.shipper_company_id = ${shipperId}`;
  const [bids, jobs] = await Promise.all([
    countInSlices(
      tx,
      { rows: sql`from invitations x where ${pair}`, by: sql`x.seq`, size: 2000 },
      (slice) => sql`select count(*) as invited_count, count(q.id) as quote_count
        from invitations x left join quotes q on q.request_id = x.request_id
          and q.transporter_company_id = x.transporter_company_id and q.is_latest
        where ${pair} and ${slice}`,
    ),
    countInSlices(
      tx,
      { rows: sql`from awards x where ${pair}`, by: sql`x.seq`, size: 2000 },
      (slice) => sql`select count(*) as win_count, count(x.delivered_at) as delivered_count,
          count(*) filter (where x.on_time) as on_time_count
        from awards x
        where ${pair} and ${slice} and x.ended_at is null`,
    ),
  ]);
  return { ...bids, ...jobs };
}
