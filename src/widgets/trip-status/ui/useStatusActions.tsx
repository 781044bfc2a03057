import type { ReactNode } from 'react';

import {
  checkStatusAction,
  useTripSheet,
  useTripUpdate,
  type StatusAction,
  type Trip,
} from '@/entities/trip';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';

import { CompletionForm } from './CompletionForm';
import { useCancellationSheet } from './useCancellationSheet';

interface StatusActions {
  runStatusAction: (trip: Trip, action: StatusAction) => Promise<void>;
  /** Render once, outside any list. */
  statusSheets: ReactNode;
}

/** Without `onConfirmBlocked`, a blocked confirmation opens the editor at the missing fields. */
export function useStatusActions(onConfirmBlocked?: () => void): StatusActions {
  const { t } = useTranslation('tripStatus');
  const { haptics } = useDeviceServices();
  const navigation = useAppNavigation();
  const updateTrip = useTripUpdate();
  const completion = useTripSheet({
    title: t('completion.title'),
    icon: 'flag',
    isAvailable: (trip) => checkStatusAction(trip, 'complete', Date.now()).result === 'allowed',
    renderForm: (trip, closeSheet) => <CompletionForm trip={trip} onSaved={closeSheet} />,
  });
  const cancellation = useCancellationSheet();

  async function runStatusAction(trip: Trip, action: StatusAction): Promise<void> {
    const change = checkStatusAction(trip, action, Date.now());
    if (change.result === 'forbidden') return;
    if (change.result === 'incomplete') {
      haptics.play('error');
      if (onConfirmBlocked) return onConfirmBlocked();
      const { missingFields } = change;
      return navigation.navigate('TripEditor', { mode: 'edit', tripId: trip.id, missingFields });
    }
    if (action === 'complete') return completion.openSheet(trip);
    if (action === 'cancel') return cancellation.openSheet(trip);
    await updateTrip(trip, { status: change.status }, t(`done.${action}`));
  }

  const statusSheets = (
    <>
      {completion.sheet}
      {cancellation.sheet}
    </>
  );
  return { runStatusAction, statusSheets };
}
