import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticFeedback, Haptics } from '@/shared/device';

const PLAY_BY_FEEDBACK: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  // A phone without a vibration motor must not fail the action that the feedback accompanies.
  play: (feedback) => void PLAY_BY_FEEDBACK[feedback]().catch(() => {}),
};
