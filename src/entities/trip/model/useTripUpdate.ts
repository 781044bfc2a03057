import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { useLocalStore } from '@/shared/storage';
import { showErrorToast, showToast } from '@/shared/ui';

import type { Trip, TripFields } from './trip';
import { createTripChange } from './trip-store';

type UpdateTrip = (trip: Trip, fields: Partial<TripFields>, undoMessage?: string) => Promise<boolean>;

/**
 * Returns a function that saves `fields`, reports a failure to the driver and resolves to whether it saved.
 * With `undoMessage` it shows a toast whose Undo restores those fields.
 */
export function useTripUpdate(): UpdateTrip {
  const { t } = useTranslation();
  const store = useLocalStore();
  const { haptics } = useDeviceServices();

  async function saveFields(tripId: string, fields: Partial<TripFields>): Promise<boolean> {
    try {
      await store.commit([createTripChange(tripId, fields)]);
      return true;
    } catch {
      showErrorToast(t('saveFailed'));
      return false;
    }
  }

  return async (trip, fields, undoMessage) => {
    if (!(await saveFields(trip.id, fields))) return false;
    haptics.play('success');
    if (undoMessage) {
      const fieldNames = Object.keys(fields) as (keyof TripFields)[];
      const previousFields = Object.fromEntries(fieldNames.map((name) => [name, trip[name]]));
      showToast({
        message: undoMessage,
        icon: 'checkmark-circle',
        tone: 'success',
        action: { label: t('undo'), onPress: () => saveFields(trip.id, previousFields) },
      });
    }
    return true;
  };
}
