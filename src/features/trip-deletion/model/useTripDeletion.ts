import { tripCollection, useRouteFormatter, type Trip } from '@/entities/trip';
import { useDeletion } from '@/shared/commit';
import { useTranslation } from '@/shared/i18n';

/** `useDeletion` for one trip. */
export function useTripDeletion(): (trip: Trip, onConfirmed?: () => void) => Promise<void> {
  const { t } = useTranslation('tripDetail');
  const deleteRecords = useDeletion();
  const formatRoute = useRouteFormatter();

  return (trip, onConfirmed) =>
    deleteRecords({
      collection: tripCollection,
      ids: [trip.id],
      messages: {
        title: t('deletion.title'),
        message: t('deletion.message', { route: formatRoute(trip) }),
        done: t('deletion.done'),
        failed: t('deletion.failed'),
        undoFailed: t('deletion.undoFailed'),
      },
      onConfirmed,
    });
}
