import { first } from '../db/sql.js';

const LINKS = `
  select l.*, c.name from transporter_links l join companies c on c.id = l.transporter_company_id
  where l.shipper_company_id = $1`;

export const findLinks = (tx, shipperId) =>
  tx.query(`${LINKS} order by lower(c.name), c.id`, [shipperId]);

export const findLink = (tx, shipperId, transporterId) =>
  first(tx.query(`${LINKS} and l.transporter_company_id = $2`, [shipperId, transporterId]));
