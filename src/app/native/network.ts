import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Network } from '@/shared/device';

// An unknown state counts as online, so that the request itself decides.
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetwork(): Network {
  // NetInfo otherwise polls a Google URL to test reachability, which the app does not use.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => isConnected(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isConnected(state))),
  };
}
