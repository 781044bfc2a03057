import { defineCollection, useRecords } from '@/shared/storage';

export interface Waypoint {
  text: string;
  lat: number | null;
  lng: number | null;
}

export interface Leg {
  origin: Waypoint;
  destination: Waypoint;
}

export interface RouteEstimate {
  km: number;
  durationMin: number;
  isApproximate: boolean;
}

/** The server's answer for one leg, kept on the phone so that verdicts hold offline. */
export interface Route {
  id: string;
  /** Null when the server could not place an end or found no road. */
  estimate: RouteEstimate | null;
  fetchedAt: number;
}

export type Routes = ReadonlyMap<string, Route>;

export const routeCollection = defineCollection<Route>(
  'routes',
  { estimate: null },
  { getEndTime: (route) => route.fetchedAt },
);

export function getRouteId({ origin, destination }: Leg): string {
  return `${origin.lat},${origin.lng},${origin.text}\n${destination.lat},${destination.lng},${destination.text}`;
}

export function listLegs(waypoints: readonly Waypoint[]): Leg[] {
  return waypoints.slice(1).map((destination, index) => ({ origin: waypoints[index]!, destination }));
}

/** The total over `legs`, or null unless every leg has an estimate. */
export function sumRouteEstimates(routes: Routes, legs: readonly Leg[]): RouteEstimate | null {
  const total = { km: 0, durationMin: 0, isApproximate: false };
  for (const leg of legs) {
    const estimate = routes.get(getRouteId(leg))?.estimate;
    if (!estimate) return null;
    total.km = Math.round((total.km + estimate.km) * 10) / 10;
    total.durationMin += estimate.durationMin;
    total.isApproximate ||= estimate.isApproximate;
  }
  return legs.length > 0 ? total : null;
}

export function useRoutes(): Routes {
  return useRecords(routeCollection);
}
