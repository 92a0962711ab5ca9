import { first } from '../db/sql.js';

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
export const findTransporterRecord = (tx, shipperId, transporterId) =>
  first(
    tx.query(
      `select * from (
         select count(*) as invited_count, count(q.id) as quote_count
         from invitations i left join quotes q
           on q.request_id = i.request_id and q.transporter_company_id = $2 and q.is_latest
         where i.transporter_company_id = $2 and i.shipper_company_id = $1
       ) bids, (
         select count(*) as win_count, count(a.delivered_at) as delivered_count,
           count(*) filter (where a.on_time) as on_time_count
         from awards a
         where a.transporter_company_id = $2 and a.shipper_company_id = $1 and a.ended_at is null
       ) jobs`,
      [shipperId, transporterId],
    ),
  );
