import { run, sql, when } from '../db/sql.js';

// Each of these two is the expression of an index, and must be written exactly as it is there.
const REQUEST_KEYS = sql`request_keys(r.company_id, r.number, r.pickup, r.drop, r.product_id, r.consignee_id)`;
const JOB_WORDS = sql`job_words(a.shipper_company_id, a.transporter_company_id, a.truck_number,
  a.driver_name, a.lr_number, a.ended_at)`;

const all = (parts) => parts.reduce((joined, part) => sql`${joined} and ${part}`);

/** Words hold no punctuation, so none can break out of its quotes. */
const beginning = (text) => `'${text}':*`;
const ownJobsWith = (companyId, texts) => `'@${companyId}' & (${texts.map(beginning).join(' | ')})`;

export const findShipperIds = async (tx, transporterId) =>
  (
    await tx.query(
      'select shipper_company_id as id from transporter_links where transporter_company_id = $1',
      [transporterId],
    )
  ).map(({ id }) => id);

/**
 * The goods, consignees and partners that a word begins a word of, and whether a job has it.
 * `offset 0` keeps the planner on the index of words, where it might walk a company's whole list.
 */
export async function findNamed(tx, { companyId, shipperIds }, text) {
  const [named] = await run(
    tx,
    sql`select
      array(
        select id::text from (
          select id, company_id from products where search_words(name) @@ ${beginning(text)}::tsquery
          union all
          select id, company_id from consignees where search_words(name) @@ ${beginning(text)}::tsquery
          offset 0
        ) master where company_id = any(${shipperIds}::uuid[])
      ) as master_ids,
      array(
        select c.id::text
        from (select id from companies where search_words(name) @@ ${beginning(text)}::tsquery offset 0) c
        where exists (
          select from transporter_links where (shipper_company_id, transporter_company_id)
            in ((${companyId}::uuid, c.id), (c.id, ${companyId}::uuid))
        )
      ) as partner_ids,
      exists (
        select from awards a where ${JOB_WORDS} @@ ${ownJobsWith(companyId, [text])}::tsquery
      ) as is_in_job`,
  );
  return named;
}

/** The requests that have every term among their own keys, and the jobs that have any of them. */
export async function findCandidates(tx, { companyId, shipperIds }, terms, limit) {
  const jobTexts = terms.flatMap(({ jobText }) => jobText ?? []);
  const rows = await run(
    tx,
    sql`(select r.id from requests r where ${REQUEST_KEYS} && ${shipperIds}::text[]
        and ${all(terms.map(({ keys }) => sql`${REQUEST_KEYS} && ${keys}::text[]`))} limit ${limit})
      union all
      (select a.request_id from unnest(${terms.flatMap(({ winnerIds }) => winnerIds)}::uuid[]) winner (id),
        lateral (
          select request_id from awards
          where transporter_company_id = winner.id and shipper_company_id = ${companyId} offset 0
        ) a limit ${limit})
      ${when(
        jobTexts.length > 0,
        sql`union all (select a.request_id from awards a
          where ${JOB_WORDS} @@ ${ownJobsWith(companyId, jobTexts)}::tsquery limit ${limit})`,
      )}`,
  );
  return rows.map(({ id }) => id);
}

// No index serves a `case`, so a list is still read in its own order, and stops when its page is full.
const hasTerm = (companyId, { keys, winnerIds, jobText }) =>
  sql`case when ${REQUEST_KEYS} && ${keys}::text[] then true ${when(
    jobText || winnerIds.length > 0,
    sql`else (
      select a.transporter_company_id = any(${winnerIds}::uuid[])
        ${when(jobText, sql`or ${JOB_WORDS} @@ ${ownJobsWith(companyId, [jobText])}::tsquery`)}
      from awards a where a.request_id = r.id and a.ended_at is null
    )`,
  )} end`;

export const hasEveryTerm = ({ companyId }, terms) =>
  all(terms.map((term) => hasTerm(companyId, term)));
