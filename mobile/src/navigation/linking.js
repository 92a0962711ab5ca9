import { createURL } from 'expo-linking';
import { openingLink } from '../platform/openingLink';
import { serverUrl } from '../platform/serverUrl';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export function linkingFor({ tabs, stacked, forbidden }) {
  return {
    prefixes: [createURL('/'), 'freightbidding://', serverUrl()],
    getInitialURL: openingLink.read,
    config: {
      // The tabs lie under whatever a link opens, so Back always has somewhere to go.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { path: '', screens: pathsOf(tabs) },
        ...pathsOf([...stacked, ...forbidden]),
        UnknownLink: '*',
      },
    },
  };
}
