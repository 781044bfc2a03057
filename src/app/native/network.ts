import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/shared/device';

export function createNetwork(): Network {
  // NetInfo otherwise polls a Google URL to test reachability, which the app does not use.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as online, so that the request itself decides.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
