import { useEffect, useMemo } from 'react';

import { useRoutes } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { createTripChange, useTripIndex, type Trip } from '@/entities/trip';
import { useDeviceServices } from '@/shared/device';
import { useLocalStore } from '@/shared/storage';

import { useRoutePrefetch } from './route-queries';
import { getRouteFields, listTripLegs } from './trip-route';

function isDistanceMissing({ status, estKm, actualKm }: Trip): boolean {
  return status !== 'cancelled' && estKm === null && actualKm === null;
}

/** Stores the estimates of the trips in `[startAt, endAt)` that were saved before their routes arrived. */
export function useEstimateBackfill(startAt: number, endAt: number): void {
  const store = useLocalStore();
  const { crashReporting } = useDeviceServices();
  const { airportWaitMin } = useSettings();
  const routes = useRoutes();
  const index = useTripIndex();
  const trips = useMemo(
    () => index.listBetween(startAt, endAt).filter(isDistanceMissing),
    [index, startAt, endAt],
  );
  useRoutePrefetch(trips.flatMap(listTripLegs));

  useEffect(() => {
    const changes = trips.flatMap((trip) => {
      const estimates = getRouteFields(trip, routes, airportWaitMin);
      const { estKm } = estimates;
      if (estKm === undefined) return [];
      return createTripChange(trip.id, trip.estDurationMin === null ? estimates : { estKm });
    });
    if (changes.length > 0) store.commit(changes).catch(crashReporting.captureError);
  }, [trips, routes, airportWaitMin, store, crashReporting]);
}
