import { useSettings } from '@/entities/settings';
import { useRouteEstimate } from '@/features/schedule';

import { useFormValues, useTimeValues } from './editor-context';
import { toTripTimes } from './form-times';
import { getRouteFields } from './route-fields';

/** The drive through the form's addresses, and the estimates that an empty field is saved with. */
export function useFormRoute() {
  const { origin, stops, destination, direction } = useFormValues(
    'origin',
    'stops',
    'destination',
    'direction',
  );
  const times = toTripTimes(useTimeValues());
  const { airportWaitMin } = useSettings();
  const waypoints =
    origin && destination ? [origin, ...stops.filter(({ text }) => text !== ''), destination] : [];
  const { estimate, isLoading } = useRouteEstimate(waypoints);
  const trip = { ...times, direction, estKm: null, estDurationMin: null };
  return {
    hasBothEnds: waypoints.length > 0,
    estimate,
    isLoading,
    ...getRouteFields(trip, estimate, airportWaitMin),
  };
}
