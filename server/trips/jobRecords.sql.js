// What hangs on a request's awards, oldest first, each with the names of those who acted.

const nameOf = (column) => `(select name from users where id = ${column})`;

/** A status or a paper may also be a driver's. */
const senderOf = (column) =>
  `coalesce(${nameOf(column)}, (select name from drivers where id = ${column}))`;

export const findTripEvents = (tx, requestId) =>
  tx.query(
    `select e.*, ${senderOf('e.created_by')} as created_by_name, ${senderOf('e.undone_by')} as undone_by_name
     from trip_events e where request_id = $1 order by seq`,
    [requestId],
  );

export const findDocuments = (tx, requestId) =>
  tx.query(
    `select d.*, ${senderOf('d.uploaded_by')} as uploaded_by_name,
       ${nameOf('d.removed_by')} as removed_by_name
     from documents d where request_id = $1 order by created_at, id`,
    [requestId],
  );

/** The company's awards on the requests that were split off this one. */
export const findLinkedAwardsTo = (tx, lotId, companyId) =>
  tx.query(
    `select a.* from requests r, lateral (select * from awards where request_id = r.id offset 0) a
     where r.lot_id = $1 and r.id <> $1 and a.transporter_company_id = $2`,
    [lotId, companyId],
  );

export const findAwardsTo = (tx, requestId, companyId) =>
  tx.query('select * from awards where request_id = $1 and transporter_company_id = $2', [
    requestId,
    companyId,
  ]);

/** Whether the company is the request's shipper, or has ever won it. */
export async function takesPapersFrom(tx, requestId, companyId) {
  const rows = await tx.query(
    `select 1 from requests where id = $1 and company_id = $2
     union all select 1 from awards where request_id = $1 and transporter_company_id = $2`,
    [requestId, companyId],
  );
  return rows.length > 0;
}
