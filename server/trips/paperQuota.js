import { ensure } from '#domain/errors.js';
import { LIMITS, MEGABYTE } from '#domain/limits.js';
import { addDays, dayOf, instantOn, msBetween, SECOND } from '#domain/time.js';

const HAS_AWARD = `select exists (select from awards where shipper_company_id = $1)
  or exists (select from awards where transporter_company_id = $1) as has_award`;

const BYTES_SINCE = `select coalesce(sum(size), 0) as bytes from documents
  where uploader_company_id = $1 and received_at >= $2::text::timestamptz`;

/** Anyone can found a company, so it gets little room until it has a request with a winner. */
export async function ensureWithinQuota({ tx, viewer: { companyId }, file, now }) {
  // Papers for different requests share no other lock.
  await tx.query('select pg_advisory_xact_lock(hashtextextended($1, 0))', [`papers ${companyId}`]);
  async function fits(limit, since = '-infinity') {
    const [{ bytes }] = await tx.query(BYTES_SINCE, [companyId, since]);
    return bytes + file.size <= limit;
  }

  const [{ hasAward }] = await tx.query(HAS_AWARD, [companyId]);
  if (!hasAward) {
    const params = { limit: LIMITS.paperBytesBeforeAward / MEGABYTE };
    ensure(await fits(LIMITS.paperBytesBeforeAward), 'paper_quota', { field: 'file', params });
    return;
  }
  const today = dayOf(now);
  const seconds = Math.ceil(msBetween(now, instantOn(addDays(today, 1))) / SECOND);
  const isWithin = await fits(LIMITS.paperBytesPerDay, instantOn(today));
  ensure(isWithin, 'daily_paper_quota', { field: 'file', params: { seconds } });
}
