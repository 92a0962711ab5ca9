import { first } from '../db/sql.js';

export const findLink = (tx, shipperId, transporterId) =>
  first(
    tx.query(
      'select * from transporter_links where shipper_company_id = $1 and transporter_company_id = $2',
      [shipperId, transporterId],
    ),
  );

/** The companies that this one works with: a transporter's shippers, or a shipper's transporters. */
export const findPartners = (tx, companyId) =>
  tx.query(
    `select c.id, c.name from transporter_links l
     join companies c on c.id = case l.shipper_company_id
       when $1 then l.transporter_company_id else l.shipper_company_id end
     where $1 in (l.shipper_company_id, l.transporter_company_id) and c.invited_phone is null
     order by c.name, c.id`,
    [companyId],
  );
