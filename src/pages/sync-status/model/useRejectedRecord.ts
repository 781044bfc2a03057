import { usePassenger } from '@/entities/passenger';
import { useSource } from '@/entities/source';
import { useTrip } from '@/entities/trip';
import type { Rejection } from '@/features/sync';
import { useFormatters } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { useAppNavigation } from '@/shared/navigation';

interface RejectedRecord {
  summary?: string | null;
  /** Absent if the record has since been deleted on another phone. */
  openEditor?: () => void;
}

export function useRejectedRecord({ change: { collection, id } }: Rejection): RejectedRecord {
  const navigation = useAppNavigation();
  const { formatDayTime } = useFormatters();
  const trip = useTrip(id);
  const passenger = usePassenger(id);
  const source = useSource(id);

  if (trip) {
    const route = [trip.originText, trip.destText].filter(Boolean).join(' → ');
    return {
      summary: joinParts([trip.pickupAt !== null && formatDayTime(trip.pickupAt), route]),
      openEditor: () => navigation.navigate('TripEditor', { mode: 'edit', tripId: id }),
    };
  }
  if (passenger) {
    return {
      summary: passenger.name ?? passenger.phone,
      openEditor: () => navigation.navigate('PassengerDetail', { passengerId: id }),
    };
  }
  if (source)
    return { summary: source.name, openEditor: () => navigation.navigate('SourceDetail', { sourceId: id }) };
  return collection === 'settings'
    ? { openEditor: () => navigation.popTo('Tabs', { screen: 'Settings' }) }
    : {};
}
