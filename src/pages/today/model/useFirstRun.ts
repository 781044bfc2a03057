import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { settingsCollection } from '@/entities/settings';
import { useAppNavigation } from '@/shared/navigation';
import { selectRecords, useLocalState } from '@/shared/storage';

/** Opens the first-run step, at most once per launch, after a completed pull has found no settings. */
export function useFirstRun(): void {
  const navigation = useAppNavigation();
  const wasOpened = useRef(false);
  const isFirstRun = useLocalState(
    (state) => state.hasCompletedPull && selectRecords(state, settingsCollection).size === 0,
  );
  useFocusEffect(
    useCallback(() => {
      if (!isFirstRun || wasOpened.current) return;
      wasOpened.current = true;
      navigation.navigate('HomeAndCost', { isFirstRun: true });
    }, [isFirstRun, navigation]),
  );
}
