import { setOrderOutcomes } from '@/entities/capture';
import { useSettings } from '@/entities/settings';
import {
  isActiveConflict,
  listMissingRequiredFields,
  listTripConnections,
  listWorsenedConflicts,
  tripCollection,
} from '@/entities/trip';
import { useSaveTrips } from '@/features/save-trip';
import { getSchedule, listConnectionLegs, listTripLegs, useRouteLoader } from '@/features/schedule';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { useLocalStore, type LocalStore } from '@/shared/storage';
import { showErrorToast, showToast, useConfirm } from '@/shared/ui';

import { assignOutcome, isAlreadySaved, type ReviewItem } from './review-items';
import { planEdit, type PlannedEdit } from './review-plan';
import type { ReviewRow } from './useOrderReview';

/** For each edit, the connections of its trip before and after the save. */
function listConnectionChanges(store: LocalStore, edits: readonly PlannedEdit[]) {
  const schedule = getSchedule(store);
  const unsavedTrips = edits.map(({ trip }) => trip);
  return unsavedTrips.map((trip) => {
    const storedTrip = store.getRecords(tripCollection).get(trip.id);
    return {
      previous: storedTrip ? listTripConnections(schedule, storedTrip) : [],
      next: listTripConnections(schedule, trip, unsavedTrips),
    };
  });
}

function addConfirmation(edit: PlannedEdit, store: LocalStore): PlannedEdit {
  const isConfirmable =
    !store.getRecords(tripCollection).has(edit.tripId) && listMissingRequiredFields(edit.trip).length === 0;
  return isConfirmable ? { ...edit, fields: { ...edit.fields, status: 'confirmed' } } : edit;
}

/** Returns a function that saves the ticked rows in one commit, and resolves to whether it did. */
export function useReviewSave(
  captureId: string,
): (rows: readonly ReviewRow[], isConfirmed: boolean) => Promise<boolean> {
  const { t } = useTranslation(['orderReview', 'common']);
  const store = useLocalStore();
  const { haptics, crashReporting } = useDeviceServices();
  const { airportWaitMin } = useSettings();
  const loadRoutes = useRouteLoader();
  const saveTrips = useSaveTrips();
  const confirm = useConfirm();

  async function acceptConflicts(edits: readonly PlannedEdit[]): Promise<boolean> {
    const now = Date.now();
    await loadRoutes(
      listConnectionLegs(
        listConnectionChanges(store, edits).flatMap(({ next }) => next),
        now,
      ),
    );
    const count = listConnectionChanges(store, edits).filter(({ previous, next }) =>
      listWorsenedConflicts(previous, next).some((connection) => isActiveConflict(connection, now)),
    ).length;
    if (count === 0) return true;
    return confirm({
      title: t('conflicts.title', { count }),
      message: t('conflicts.message'),
      confirmLabel: t('conflicts.saveAnyway'),
      cancelLabel: t('common:edit'),
    });
  }

  function showSavedToast(items: readonly ReviewItem[]): void {
    const restorations = items.flatMap((item) =>
      item.kind === 'cancellation' ? [{ tripId: item.trip.id, fields: { status: item.trip.status } }] : [],
    );
    const undo = () => saveTrips(restorations).catch(() => showErrorToast(t('common:saveFailed')));
    showToast(
      restorations.length === 0
        ? { message: t('common:saved'), icon: 'checkmark-circle', tone: 'success' }
        : {
            message: t('cancelledToast', { count: restorations.length }),
            action: { label: t('common:undo'), onPress: undo },
          },
    );
  }

  return async (rows, isConfirmed) => {
    const selectedRows = rows.filter(({ isSelected }) => isSelected);
    const items = selectedRows.map(({ item }) => item);
    const routes = await loadRoutes(selectedRows.flatMap(({ trip }) => (trip ? listTripLegs(trip) : [])));
    const edits = items.flatMap((item) => planEdit(item, { routes, airportWaitMin }) ?? []);
    if (!(await acceptConflicts(edits))) return false;
    try {
      await saveTrips(isConfirmed ? edits.map((edit) => addConfirmation(edit, store)) : edits);
      await setOrderOutcomes(store, captureId, {
        ...assignOutcome(rows.map(({ item }) => item).filter(isAlreadySaved), 'dismissed'),
        ...assignOutcome(items, 'saved'),
      });
    } catch (error) {
      crashReporting.captureError(error);
      showErrorToast(t('common:saveFailed'));
      return false;
    }
    haptics.play('success');
    showSavedToast(items);
    return true;
  };
}
