import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from './confirm';

/**
 * Asks before the screen is removed (back button, swipe or navigation) while hasChanges is true.
 * Call the returned allowLeave after a save and before navigating away.
 */
export function useLeaveGuard(hasChanges: boolean, onDiscard?: () => void): { allowLeave: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isLeaveAllowedRef.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    allowLeave: () => {
      isLeaveAllowedRef.current = true;
    },
  };
}
