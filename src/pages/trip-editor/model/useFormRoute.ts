import { useRoutes } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { EMPTY_TRIP_FIELDS, listWaypoints } from '@/entities/trip';
import { getRouteFields, useRouteEstimate } from '@/features/schedule';

import { useFormValues, useTimeValues } from './editor-context';
import { toTripTimes } from './form-times';
import { toTripAddresses } from './form-values';

/** The drive through the form's addresses, and the estimates that an empty field is saved with. */
export function useFormRoute() {
  const { direction, ...addresses } = useFormValues('origin', 'stops', 'destination', 'direction');
  const trip = {
    ...EMPTY_TRIP_FIELDS,
    ...toTripTimes(useTimeValues()),
    ...toTripAddresses(addresses),
    direction,
  };
  const waypoints = listWaypoints(trip);
  const { airportWaitMin } = useSettings();
  return {
    hasBothEnds: waypoints.length > 0,
    ...useRouteEstimate(waypoints),
    ...getRouteFields(trip, useRoutes(), airportWaitMin),
  };
}
