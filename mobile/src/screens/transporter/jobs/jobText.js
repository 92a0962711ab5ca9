import { isAuction } from '#domain/requests.js';

// A job is a task, or an auction or a trip under way, as `GET /jobs` gives them.

export const jobKeyOf = ({ requestId, type, paperKind }) => [requestId, type, paperKind].join(' ');

/** What the transporter is to do about it. */
export function actionText(job, t) {
  if (job.type === 'upload') return t(`trip.upload.${job.paperKind}`);
  if (job.sent) return t(`jobs.sent.${job.sent}`);
  if (job.outcome === 'set_aside') return t('jobs.quoteAgain');
  if (job.type === 'quote' && isAuction(job)) return t('jobs.bid');
  return t(`jobs.actions.${job.type}`);
}
