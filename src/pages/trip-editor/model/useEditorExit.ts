import { tripCollection, type TripFields } from '@/entities/trip';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { useLocalStore } from '@/shared/storage';
import { useLeaveGuard } from '@/shared/ui';

import type { EditorSubject } from './useEditorSubject';

/** Asks before unsaved work is left, and returns the function that leaves after a save. */
export function useEditorExit(subject: EditorSubject, isEdited: boolean, onOrderDiscarded: () => void) {
  const navigation = useAppNavigation();
  const store = useLocalStore();
  const { mode } = useRouteParams<'TripEditor'>();
  const isUnsavedOrder = mode === 'order' && !subject.isReview && !subject.isStored;
  const { allowLeave } = useLeaveGuard(
    isEdited || isUnsavedOrder,
    isUnsavedOrder ? onOrderDiscarded : undefined,
  );

  return (tripId: string, buildNextPrefill?: (trip: TripFields) => Partial<TripFields>): void => {
    allowLeave();
    const previousRoute = navigation.getState().routes.at(-2);
    const isOpenedFromTrip = (previousRoute?.params as { tripId?: string } | undefined)?.tripId === tripId;
    if (subject.isReview || isOpenedFromTrip) navigation.goBack();
    else navigation.replace('TripDetail', { tripId });

    const trip = store.getRecords(tripCollection).get(tripId);
    if (trip && buildNextPrefill)
      navigation.push('TripEditor', { mode: 'create', prefill: buildNextPrefill(trip) });
  };
}
