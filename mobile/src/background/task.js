import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { useSession } from '../state/session';
import { workWhileClosed } from './workWhileClosed';

const TASK = 'look-for-news';
/** The least that either system allows. */
const EVERY_MINUTES = 15;

const { Success, Failed } = BackgroundTask.BackgroundTaskResult;

// The system may start the app for this alone, with no screen, so it is defined at import.
TaskManager.defineTask(TASK, () =>
  workWhileClosed().then(
    () => Success,
    () => Failed,
  ),
);

async function followSignIn() {
  // Expo Go has no background tasks, and an iPhone's owner can turn them off.
  const status = await BackgroundTask.getStatusAsync();
  if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;
  if (useSession.getState().user) {
    await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
  } else await BackgroundTask.unregisterTaskAsync(TASK);
}

let following = Promise.resolve();

useSession.subscribe(({ user }, before) => {
  if (user?.id !== before.user?.id) following = following.then(followSignIn).catch(() => {});
});
