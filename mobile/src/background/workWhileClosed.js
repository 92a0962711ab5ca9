import { AppState } from 'react-native';
import { isTransporter } from '#domain/access.js';
import { i18n } from '../locales';
import { WHOLE_DAY } from '../screens/transporter/jobs/useJobs';
import { remindersOf } from '../screens/transporter/jobs/useReminders';
import { call } from '../services/api';
import { Notifier } from '../services/notifier';
import { sendWaiting } from '../services/outbox/sending';
import { restoreWithNoScreen } from '../services/startUp';
import { useSession } from '../state/session';

const NEWEST_LOOKED_AT = 50;

/** Gives nothing if the user has signed out meanwhile. */
async function fetchFor(user, path, params) {
  const reply = await call(path, { params });
  return useSession.getState().user?.id === user.id ? reply : undefined;
}

async function tellNews(user) {
  const inbox = await fetchFor(user, '/notifications', { limit: NEWEST_LOOKED_AT, brief: true });
  if (inbox) await Notifier.tellMissed(inbox);
}

async function setReminders(user) {
  await sendWaiting('status');
  const jobs = isTransporter(user) && (await fetchFor(user, '/jobs', WHOLE_DAY));
  if (!jobs) return;
  const all = [...jobs.items, ...jobs.ongoing];
  await Notifier.setReminders(all.flatMap((job) => remindersOf(job, i18n.t)));
}

/**
 * The system runs this in the app's own JavaScript runtime, starting it if need be. So it shares
 * the open app's session and its one token refresh, also if the app is opened halfway through.
 */
export async function workWhileClosed() {
  if (AppState.currentState === 'active') return;
  if (!useSession.getState().user) await restoreWithNoScreen();
  const { user } = useSession.getState();
  if (!user) return;
  const work = [tellNews(user), setReminders(user), sendWaiting('paper')];
  // The system may stop the app once this ends, so one failure must not cut the others short.
  await Promise.allSettled(work);
  await Promise.all(work);
}
