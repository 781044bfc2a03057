import { usePassenger } from '@/entities/passenger';
import { useSource } from '@/entities/source';
import { useRouteFormatter, useTrip } from '@/entities/trip';
import { useCustomerLabel } from '@/features/customer-records';
import type { Rejection } from '@/features/sync';
import { useFormatters } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { useAppNavigation } from '@/shared/navigation';

interface RejectedRecord {
  summary?: string;
  /** Absent if the record has since been deleted on another phone. */
  openEditor?: () => void;
}

export function useRejectedRecord({ change: { collection, id } }: Rejection): RejectedRecord {
  const navigation = useAppNavigation();
  const { formatDayTime } = useFormatters();
  const formatRoute = useRouteFormatter();
  const getLabel = useCustomerLabel();
  const trip = useTrip(id);
  const passenger = usePassenger(id);
  const source = useSource(id);

  if (trip) {
    return {
      summary: joinParts([trip.pickupAt !== null && formatDayTime(trip.pickupAt), formatRoute(trip)]),
      openEditor: () => navigation.navigate('TripEditor', { mode: 'edit', tripId: id }),
    };
  }
  if (passenger) {
    return {
      summary: getLabel(passenger),
      openEditor: () => navigation.navigate('PassengerEditor', { passengerId: id }),
    };
  }
  if (source)
    return { summary: source.name, openEditor: () => navigation.navigate('SourceEditor', { sourceId: id }) };
  return collection === 'settings'
    ? { openEditor: () => navigation.popTo('Tabs', { screen: 'Settings' }) }
    : {};
}
