import { MINUTE_MS } from '@/shared/lib/time';

const PICKUP_STEP_MS = 5 * MINUTE_MS;

/** The latest pick-up, on a multiple of five minutes, that reaches the airport in time for check-in. */
export function suggestPickupAt(flightAt: number, checkInLeadMin: number, driveMin: number): number {
  return Math.floor((flightAt - (checkInLeadMin + driveMin) * MINUTE_MS) / PICKUP_STEP_MS) * PICKUP_STEP_MS;
}
