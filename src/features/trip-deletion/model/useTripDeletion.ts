import { tripCollection, useRouteFormatter, type Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { UNDO_WINDOW_MS, useLocalStore } from '@/shared/storage';
import { showErrorToast, showToast, useConfirm } from '@/shared/ui';

/**
 * Returns a function that asks for confirmation, deletes the trip and offers Undo. `onConfirmed` runs before
 * the trip disappears, so that a page can leave first.
 */
export function useTripDeletion(): (trip: Trip, onConfirmed?: () => void) => Promise<void> {
  const { t } = useTranslation(['tripDetail', 'common']);
  const store = useLocalStore();
  const confirm = useConfirm();
  const formatRoute = useRouteFormatter();

  async function restoreTrip(undoDeletion: () => Promise<boolean>): Promise<void> {
    const isRestored = await undoDeletion().catch(() => false);
    if (!isRestored) showErrorToast(t('deletion.undoFailed'));
  }

  return async (trip, onConfirmed) => {
    const isConfirmed = await confirm({
      title: t('deletion.title'),
      message: t('deletion.message', { route: formatRoute(trip) }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirmed?.();
    try {
      const undoDeletion = await store.commitDeletion(tripCollection, trip.id);
      showToast({
        message: t('deletion.done'),
        icon: 'trash-outline',
        durationMs: UNDO_WINDOW_MS,
        action: { label: t('common:undo'), onPress: () => restoreTrip(undoDeletion) },
      });
    } catch {
      showErrorToast(t('deletion.failed'));
    }
  };
}
