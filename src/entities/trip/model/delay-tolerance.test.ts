import { buildSchedule, buildTrip, toInstant } from '@test/builders/trip';
import fc from 'fast-check';

import { MINUTE_MS } from '@/shared/lib/time';

import { getDelayTolerance } from './delay-tolerance';
import { shiftTimes } from './interval';
import { listTripConnections, type Schedule } from './schedule';
import type { Trip } from './trip';

const arrival = buildTrip({ direction: 'from_airport', dropoffAt: toInstant('09:00') });
const nextTrip = buildTrip({ pickupAt: toInstant('09:40') });

function findTolerance(schedule: Schedule, trip: Trip = arrival) {
  return getDelayTolerance(trip, listTripConnections(schedule, trip));
}

it('is the gap minus the drive to the next pick-up', () => {
  expect(findTolerance(buildSchedule([nextTrip]))).toEqual({ toleranceMin: 10, isApproximate: false });
});

it('is approximate without a route estimate', () => {
  const schedule = buildSchedule([nextTrip], { getRouteMin: () => null });
  expect(findTolerance(schedule)).toEqual({ toleranceMin: 20, isApproximate: true });
});

it('is null without a later trip', () => {
  expect(findTolerance(buildSchedule([buildTrip({ pickupAt: toInstant('05:00') })]))).toBeNull();
});

it('is null for a completed arrival', () => {
  expect(findTolerance(buildSchedule([nextTrip]), { ...arrival, status: 'completed' })).toBeNull();
});

it('is the longest delay that leaves the next trip reachable', () => {
  fc.assert(
    fc.property(fc.nat(120), fc.nat(300), (routeMin, spareMin) => {
      const laterTrip = buildTrip({ pickupAt: arrival.dropoffAt! + (routeMin + spareMin) * MINUTE_MS });
      const schedule = buildSchedule([laterTrip], { getRouteMin: () => routeMin });
      const isBroken = (delayMin: number) =>
        listTripConnections(schedule, { ...arrival, ...shiftTimes(arrival, delayMin) }).some(
          ({ kind }) => kind === 'overlap' || kind === 'unreachable',
        );
      const { toleranceMin } = findTolerance(schedule)!;
      expect([isBroken(toleranceMin), isBroken(toleranceMin + 1)]).toEqual([false, true]);
    }),
    { seed: 1 },
  );
});
