import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { reminderTimesOf } from '#domain/reminders.js';
import { msBetween } from '#domain/time.js';
import { dotted, formatDuration, formatRequestName, formatRoute } from '../../../format';
import { afterDrawing } from '../../../hooks';
import { Notifier } from '../../../services/notifier';
import { actionText, jobKeyOf } from './jobText';

export function remindersOf(job, t) {
  const { type, dueAt = job.closesAt } = job;
  const timeLeftAt = (at) =>
    t('common.timeLeft', { duration: formatDuration(msBetween(at, dueAt)) });
  return reminderTimesOf(job).map((at) => ({
    id: `${jobKeyOf(job)} ${at}`,
    at,
    path: `/requests/${job.requestId}`,
    // Worded when read, since a busy day has far more reminders than a phone takes.
    get title() {
      return dotted(actionText(job, t), type === 'dispatch' ? t('common.today') : timeLeftAt(at));
    },
    get body() {
      return dotted(formatRoute(job), formatRequestName(job));
    },
  }));
}

/** Keeps the phone's reminders in step with the jobs. */
export function useReminders(jobs) {
  const { t } = useTranslation();
  useEffect(() => {
    if (!jobs) return undefined;
    return afterDrawing(() => Notifier.setReminders(jobs.flatMap((job) => remindersOf(job, t))));
  }, [jobs, t]);
}
