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
  return reminderTimesOf(job).map((at) => {
    const duration = formatDuration(msBetween(at, dueAt));
    const when = type === 'dispatch' ? t('common.today') : t('common.timeLeft', { duration });
    return {
      id: `${jobKeyOf(job)} ${at}`,
      at,
      title: dotted(actionText(job, t), when),
      body: dotted(formatRoute(job), formatRequestName(job)),
      path: `/requests/${job.requestId}`,
    };
  });
}

/** Keeps the phone's reminders in step with the jobs. */
export function useReminders(jobs) {
  const { t } = useTranslation();
  useEffect(() => {
    if (!jobs) return undefined;
    return afterDrawing(() => Notifier.setReminders(jobs.flatMap((job) => remindersOf(job, t))));
  }, [jobs, t]);
}
