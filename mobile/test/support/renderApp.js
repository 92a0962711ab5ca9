import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getInitialURL } from 'expo-linking';
import { App } from '../../App';
import { queryClient } from '../../src/services/queryClient';
import { useConnection } from '../../src/state/connection';
import { clearSession, saveSession } from '../../src/state/session';
import { useSettings } from '../../src/state/settings';

configure({ asyncUtilTimeout: 20_000 });
// Otherwise each query leaves a day-long timer behind, which keeps jest's process alive.
queryClient.setQueryDefaults([], { gcTime: Infinity });

// Replies from a real server arrive when they will, so they cannot be wrapped in act().
const NOT_IN_ACT = /not wrapped in act|not configured to support act/;
let logged;

beforeEach(() => {
  logged = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(async () => {
  const errors = logged.mock.calls.filter(([message]) => !NOT_IN_ACT.test(message));
  await clearSession();
  queryClient.clear();
  await AsyncStorage.clear();
  logged.mockRestore();
  expect(errors).toEqual([]);
});

/**
 * Renders the whole app as if opened by a link to `path`, signed in `as` an API test client if one
 * is given. The test fails if the app logs an error.
 */
export async function renderApp(path, { as, language = 'en', theme = 'system' } = {}) {
  useSettings.setState({ language, themeMode: theme });
  if (as) await saveSession(as);
  getInitialURL.mockResolvedValue(`freightbidding:/${path}`);
  return render(<App />);
}

const WINDOWS = ['Modal', 'RNSFullWindowOverlay'];
const isInModal = (element) =>
  element && (WINDOWS.includes(element.type) || isInModal(element.parent));

/** A button in a sheet or dialog wins over one beneath it. */
export async function press(name) {
  const buttons = await screen.findAllByRole('button', { name });
  const inDialog = buttons.filter(isInModal);
  fireEvent.press(inDialog[0] ?? buttons[0]);
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const untilLive = () => waitFor(() => expect(useConnection.getState().isLive).toBe(true));
