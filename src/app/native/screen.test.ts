import { waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createScreen } from './screen';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-keep-awake');
jest.mock('expo-screen-orientation');
jest.mock('expo-splash-screen');

it('holds the splash screen', () => {
  createScreen();
  expect(preventAutoHideAsync).toHaveBeenCalled();
});

it('releases the wake lock that it acquired', async () => {
  const activate = jest.mocked(activateKeepAwakeAsync).mockResolvedValue();
  createScreen().keepAwake()();
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledWith(activate.mock.lastCall?.[0]));
});

it.each([
  ['landscape', OrientationLock.LANDSCAPE],
  ['portrait', OrientationLock.PORTRAIT_UP],
] as const)('locks %s', async (orientation, expected) => {
  await createScreen().lockOrientation(orientation);
  expect(lockAsync).toHaveBeenLastCalledWith(expected);
});
