import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to %s', async (isConnected, expected) => {
  jest.mocked(NetInfo.fetch).mockResolvedValueOnce({ isConnected } as NetInfoState);
  expect(await createNetwork().isOnline()).toBe(expected);
});

it('reports a lost connection', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected: false } as NetInfoState);
  expect(listener).toHaveBeenCalledWith(false);
});
