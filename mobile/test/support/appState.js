import { AppState } from 'react-native';

const listeners = new Set();

AppState.addEventListener = (_type, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

/** Sends the app to the 'background', or makes it 'active' again. */
export const setAppState = (state) => [...listeners].forEach((listener) => listener(state));
