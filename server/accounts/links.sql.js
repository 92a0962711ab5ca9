import { first } from '../db/sql.js';

export const findLink = (tx, shipperId, transporterId) =>
  first(
    tx.query(
      'select * from transporter_links where shipper_company_id = $1 and transporter_company_id = $2',
      [shipperId, transporterId],
    ),
  );
