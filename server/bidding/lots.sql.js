/** A row for each award on the lot's requests, oldest first, and one for a request that has none. */
export const findLotJobs = async (tx, lotId) =>
  lotId
    ? tx.query(
        `select r.id as request_id, r.number, r.state, a.transporter_company_id, a.end_kind,
           a.truck_number,
           (select name from companies where id = a.transporter_company_id) as transporter_name
         from requests r left join awards a on a.request_id = r.id
         where r.lot_id = $1 order by r.number, a.seq`,
        [lotId],
      )
    : [];
