import Constants from 'expo-constants';

// `npm run phone` passes the port that the server listens on.
const PORT = process.env.EXPO_PUBLIC_SERVER_PORT ?? 4000;

/** The address set for this build or, in development, the computer that Expo is running on. */
export function serverUrl() {
  const setting = process.env.EXPO_PUBLIC_SERVER_URL;
  if (setting) return setting.replace(/\/+$/, '');
  const expoHost = Constants.expoConfig?.hostUri;
  if (!expoHost) throw new Error('Set EXPO_PUBLIC_SERVER_URL when you build the app.');
  return `http://${expoHost.replace(/:\d+$/, '')}:${PORT}`;
}
