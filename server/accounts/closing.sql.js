// Nobody can withdraw a quote after the close, so one that is never awarded counts as live only
// until its load date.
const IS_LIVE = `(r.state = 'open' or (r.state = 'closed' and r.quote_count > 0 and r.load_date >= $2))`;

const UNDER_WAY = {
  shipper: `select number from requests r
    where company_id = $1 and state in ('open', 'closed', 'awarded', 'in_transit')
      and (state in ('awarded', 'in_transit') or ${IS_LIVE})`,
  transporter: `select r.number from invitations i
      join requests r on r.id = i.request_id
      join quotes q on q.request_id = r.id and q.transporter_company_id = $1 and q.is_latest
    where i.transporter_company_id = $1 and i.outcome = 'open' and q.status = 'active' and ${IS_LIVE}
    union all
    select r.number from awards a join requests r on r.id = a.request_id
    where a.transporter_company_id = $1 and a.ended_at is null and a.delivered_at is null`,
};

/** The number of a request on which the company has a live quote or a running trip. */
export const findNumberUnderWay = async (tx, { id, type }, today) =>
  (await tx.query(`${UNDER_WAY[type]} limit 1`, [id, today]))[0]?.number;

export const findLinksToShippers = (tx, transporterId) =>
  tx.query('select * from transporter_links where transporter_company_id = $1', [transporterId]);

/** Of where a number is kept beside its user: spent invitations and stand-ins, codes and stored replies. */
export const forgetPhone = (tx, { id, phone }) =>
  Promise.all([
    tx.query('update invites set phone = null where phone = $1 and used_at is not null', [phone]),
    tx.query(
      `update companies set invited_phone = '' where invited_phone = $1 and joined_as is not null`,
      [phone],
    ),
    tx.query('delete from sign_in_codes where phone = $1', [phone]),
    tx.query('delete from idempotency_records where user_id = $1', [id]),
  ]);
