import NetInfo from '@react-native-community/netinfo';

// Left alone, the library asks Google whether the internet is there. Our socket tells us that.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `handler(isConnected)` when the network goes, returns or changes from wifi to mobile. */
export function onNetworkChange(handler) {
  let lastType;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    if (lastType && lastType !== type) handler(isConnected !== false);
    lastType = type;
  });
}

let hasNoNetwork = false;
NetInfo.addEventListener(({ isConnected }) => (hasNoNetwork = isConnected === false));

/** True only if the phone knows that it has no network at all. */
export const isOffline = () => hasNoNetwork;
