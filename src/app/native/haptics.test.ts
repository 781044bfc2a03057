import { notificationAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics');

it.each(['success', 'warning', 'error'] as const)('plays the %s feedback', (feedback) => {
  jest.mocked(notificationAsync).mockResolvedValue();
  haptics.play(feedback);
  expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
});
