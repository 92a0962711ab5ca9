import { first } from '../db/sql.js';

export const findAutoBid = (tx, requestId, companyId) =>
  first(
    tx.query('select * from auto_bids where request_id = $1 and transporter_company_id = $2', [
      requestId,
      companyId,
    ]),
  );
