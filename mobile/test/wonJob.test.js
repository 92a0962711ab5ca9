import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { i18n } from '../src/locales';
import { useOutbox } from '../src/services/outbox/entries';
import { clearSession } from '../src/state/session';
import { withPhoneUploads } from './support/phoneUploads';
import { withRealServer } from './support/realServer';
import { press, renderApp, type, untilLive } from './support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///camera.jpg' }] })),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///library.heic' }] }),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 21.17, longitude: 72.83 } }),
}));

const real = withRealServer();
withPhoneUploads();

const PDF = '%PDF-1.4\n%%EOF\n';
const JPEG = Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, 0, 0]);

function cachedFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

async function openJob() {
  const world = await real.createWorld(real.server, { transporters: 1 });
  const request = await world.inTransit();
  const start = () => renderApp(`/requests/${request.id}`, { as: world.transporters[0] });
  const app = await start();
  await untilLive();
  return { app, start, detail: () => world.detail(request) };
}

const waiting = () => useOutbox.getState().entries;
const untilWaiting = (count) => waitFor(() => expect(waiting()).toHaveLength(count));

test('a refused camera offers files, and what is made with no signal outlives the session and the picked file', async () => {
  const { app, start, detail } = await openJob();
  const picked = cachedFile('lr.pdf', PDF);
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  getDocumentAsync.mockResolvedValue({
    assets: [
      { uri: picked.uri, name: picked.name, mimeType: 'application/pdf', size: picked.size },
    ],
  });
  // A server that does not answer as ours does is the same as no signal.
  process.env.EXPO_PUBLIC_SERVER_URL = `${real.server.url}/map/nowhere`;

  await press('Send the LR (bilty)');
  await press('Take a photo');
  await screen.findByText(/The camera can't be used/);
  await press('Choose a file');
  await press('Send');
  // Expo Go on Android may not read the picker's own copy.
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(Platform.OS === 'ios');
  await untilWaiting(1);
  await press('Reached');
  await untilWaiting(2);
  await screen.findByText('Send the proof of delivery');

  await act(() => clearSession({ wasEnded: true }));
  app.unmount();
  picked.delete();
  expect(waiting()).toEqual([]);
  expect((await detail()).state).toBe('in_transit');

  process.env.EXPO_PUBLIC_SERVER_URL = real.server.url;
  await start();
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).not.toMatch('outbox'));
  const { state, documents } = await detail();
  expect(state).toBe('delivered');
  expect(documents).toMatchObject([
    { kind: 'lr', contentType: 'application/pdf', size: PDF.length, fileName: 'lr.pdf' },
  ]);
  await waitFor(() => expect(new Directory(Paths.document, 'outbox').list()).toEqual([]));

  fireEvent.press(await screen.findByText('LR (bilty)'));
  await press('Save or share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([await new File(uri).text(), mimeType]).toEqual([PDF, 'application/pdf']);
  await act(() => clearSession());
  expect(new File(uri).exists).toBe(false);
});

/** Any photo is 3000 by 4000, and shrinks to `JPEG`. Gives the function that resizes it. */
function installManipulator() {
  const saveAsync = async () => ({ uri: cachedFile('small.jpg', JPEG).uri });
  const renderAsync = async () => ({ width: 3000, height: 4000, saveAsync, release() {} });
  const resize = jest.fn();
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync, release() {} });
  return resize;
}

const untilSent = async (detail, paper) => {
  await waitFor(async () => expect((await detail()).documents).toMatchObject([paper]));
  await untilWaiting(0);
};

test('a photo is sent at the shrunken size, and an iPhone can pick one from its photos', async () => {
  const { detail } = await openJob();
  const resize = installManipulator();
  await press('Send the LR (bilty)');
  await press(Platform.select({ ios: 'Choose from Photos', android: 'Take a photo' }));
  await type('LR number', '4512');
  await press('Send');
  await untilSent(detail, { size: JPEG.length, lrNumber: '4512' });
  expect(resize).toHaveBeenCalledWith({ height: 1800 });
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(
    Platform.select({ ios: 'file:///library.heic', android: 'file:///camera.jpg' }),
  );
});

test('a photo taken while the system had closed the app is offered for its job, once', async () => {
  const { app, start, detail } = await openJob();
  installManipulator();
  launchCameraAsync.mockClear().mockReturnValueOnce(new Promise(() => {}));
  await press('Send the LR (bilty)');
  await press('Take a photo');
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
  app.unmount();

  getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///camera.jpg' }] });
  await start();
  await screen.findByText(/You took this photo for load #\d+ · Sample Mills before the app closed/);
  await press('Send');
  await untilSent(detail, { kind: 'lr', size: JPEG.length });
  expect(await AsyncStorage.getItem('awaitedPhoto')).toBeNull();
});

test('the dialler opens with the driver, and a phone without one says so', async () => {
  const { detail } = await openJob();
  await press('Call the driver');
  expect(openURL).toHaveBeenLastCalledWith(`tel:${(await detail()).award.driverPhone}`);
  openURL.mockRejectedValueOnce(new Error('No app'));
  await press('Call the driver');
  await screen.findByText(i18n.t('load.contact.noApp'));
});

test('location is asked for only by "I am with the truck", and then goes with a status', async () => {
  const { detail } = await openJob();
  const withTruck = await screen.findByText('I am with the truck');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  fireEvent.press(withTruck);
  await screen.findByText(/^Position sent/);

  await press('On the way');
  await waitFor(async () =>
    expect((await detail()).tripEvents[1]).toMatchObject({ lat: 21.17, lon: 72.83 }),
  );
  await untilWaiting(0);
});
