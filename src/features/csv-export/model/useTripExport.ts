import { passengerCollection } from '@/entities/passenger';
import { useCurrency } from '@/entities/settings';
import { sourceCollection } from '@/entities/source';
import { tripCollection } from '@/entities/trip';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { toDayKey } from '@/shared/lib/time';
import { useLocalStore } from '@/shared/storage';
import { showErrorToast, showToast } from '@/shared/ui';

import { formatTripsCsv } from './trips-csv';

/** Returns a function that opens the share sheet with every trip as a CSV file. */
export function useTripExport(): () => Promise<void> {
  const { t } = useTranslation('csvExport');
  const { sharing, getLocale } = useDeviceServices();
  const store = useLocalStore();
  const currency = useCurrency();

  async function shareTrips(): Promise<void> {
    await store.loadHistory();
    const trips = [...store.getRecords(tripCollection).values()];
    if (trips.length === 0) return showToast({ message: t('noTrips'), icon: 'information-circle' });
    const content = formatTripsCsv(trips, {
      passengers: store.getRecords(passengerCollection),
      sources: store.getRecords(sourceCollection),
      currency,
      regionCode: getLocale().regionCode,
    });
    await sharing.shareCsv({ name: `landside-trips-${toDayKey(Date.now())}.csv`, content });
  }

  return () => shareTrips().catch(() => showErrorToast(t('failed')));
}
