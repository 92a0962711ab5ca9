import AsyncStorage from '@react-native-async-storage/async-storage';
import { photographPaper, recoverPhoto } from '../platform/pickPaper';
import { useSession } from '../state/session';

// A cheap Android phone closes the app to make room for the camera. What the photo was for is
// written down first, so that the next start can offer it again.

const KEY = 'awaitedPhoto';
const userId = () => useSession.getState().user?.id;

export async function photographFor({ id, number, shipperName }, kind) {
  const purpose = { userId: userId(), request: { id, number, shipperName }, kind };
  await AsyncStorage.setItem(KEY, JSON.stringify(purpose));
  return photographPaper().finally(() => AsyncStorage.removeItem(KEY));
}

/** `{request, kind, file}` if the app was closed behind the camera and a photo was taken. */
export async function takeAwaitedPhoto() {
  const purpose = JSON.parse(await AsyncStorage.getItem(KEY));
  if (!purpose) return null;
  await AsyncStorage.removeItem(KEY);
  const file = purpose.userId === userId() && (await recoverPhoto());
  return file ? { request: purpose.request, kind: purpose.kind, file } : null;
}
