import { ApiError, computeRoute, type ApiClient } from '@/shared/api';

import { getRouteId, type Leg, type Route, type Waypoint } from '../model/route';

const ROUTE_TIMEOUT_MS = 8000;
const UNPROCESSABLE_STATUS = 422;

/** `near` decides between places of the same name. Rejects if the server gives no final answer. */
export async function fetchRoute(client: ApiClient, leg: Leg, near: Omit<Waypoint, 'text'>): Promise<Route> {
  const route = { id: getRouteId(leg), fetchedAt: Date.now() };
  try {
    const { km, durationMin, isApproximate } = await computeRoute(
      { origin: leg.origin, dest: leg.destination, near },
      { client, timeoutMs: ROUTE_TIMEOUT_MS },
    );
    return { ...route, estimate: { km, durationMin, isApproximate } };
  } catch (error) {
    if (error instanceof ApiError && error.status === UNPROCESSABLE_STATUS)
      return { ...route, estimate: null };
    throw error;
  }
}
