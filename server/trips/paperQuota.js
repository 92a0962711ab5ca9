import { ensure } from '#domain/errors.js';
import { LIMITS, MEGABYTE } from '#domain/limits.js';
import { addDays, dayOf, instantOn, msBetween, SECOND } from '#domain/time.js';
import { first } from '../db/sql.js';

const hasAward = async (tx, companyId) =>
  (
    await first(
      tx.query(
        `select exists (select from awards where shipper_company_id = $1)
           or exists (select from awards where transporter_company_id = $1) as has`,
        [companyId],
      ),
    )
  ).has;

const bytesStored = async (tx, companyId, since = '-infinity') =>
  (
    await first(
      tx.query(
        `select coalesce(sum(size), 0) as bytes from documents
         where uploader_company_id = $1 and received_at >= $2::text::timestamptz`,
        [companyId, since],
      ),
    )
  ).bytes;

/** Anyone can found a company, so it gets little room until it has a load with a winner. */
export async function ensureWithinQuota({ tx, viewer: { companyId }, file, now }) {
  // Papers for different requests share no other lock.
  await tx.query('select pg_advisory_xact_lock(hashtextextended($1, 0))', [`papers ${companyId}`]);
  const fits = async (limit, since) =>
    (await bytesStored(tx, companyId, since)) + file.size <= limit;

  if (!(await hasAward(tx, companyId))) {
    const params = { limit: LIMITS.paperBytesBeforeAward / MEGABYTE };
    ensure(await fits(LIMITS.paperBytesBeforeAward), 'paper_quota', { field: 'file', params });
    return;
  }
  const today = dayOf(now);
  const seconds = Math.ceil(msBetween(now, instantOn(addDays(today, 1))) / SECOND);
  const isWithin = await fits(LIMITS.paperBytesPerDay, instantOn(today));
  ensure(isWithin, 'daily_paper_quota', { field: 'file', params: { seconds } });
}
