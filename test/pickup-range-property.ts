import fc from 'fast-check';

import { listTripConnections, type Schedule, type Stop, type TimedTrip } from '@/entities/trip';
import { findPickupAdvice, type PickupAdvice } from '@/pages/fit-check/model/pickup-range';
import { getDayRange, MINUTE_MS, type DayKey, type TimeRange } from '@/shared/lib/time';

import { buildSchedule, buildTrip } from './builders/trip';

function getRouteMin(origin: Stop, destination: Stop): number | null {
  return origin.lat === null || destination.lat === null
    ? null
    : 7 + 43 * Math.abs(origin.lat - destination.lat);
}

function createTripArbitrary(day: TimeRange, firstMin: number, lastMin: number): fc.Arbitrary<TimedTrip> {
  const placeIndex = fc.option(fc.integer({ min: 0, max: 4 }), { freq: 4 });
  return fc
    .record({
      startMin: fc.noBias(fc.integer({ min: firstMin, max: lastMin })),
      estDurationMin: fc.integer({ min: 1, max: 200 }),
      originLat: placeIndex,
      destLat: placeIndex,
    })
    .map(({ startMin, ...fields }) => {
      const places = { originText: `place ${fields.originLat}`, destText: `place ${fields.destLat}` };
      return buildTrip({ ...fields, ...places, pickupAt: day.start + startMin * MINUTE_MS }) as TimedTrip;
    });
}

/** Runs the conflict check for one minute after another, in both directions, until its result changes. */
function findAdviceByBruteForce(schedule: Schedule, trip: TimedTrip, day: TimeRange): PickupAdvice {
  const isFitting = (pickupAt: number) =>
    listTripConnections(schedule, { ...trip, pickupAt }).every(({ kind }) => kind === null);
  const isFittingNow = isFitting(trip.pickupAt);
  const [before = null, after = null] = [-MINUTE_MS, MINUTE_MS].map((stepMs) => {
    for (let instant = trip.pickupAt; instant >= day.start && instant < day.end; instant += stepMs) {
      if (isFitting(instant) !== isFittingNow) return instant;
    }
    return null;
  });

  if (isFittingNow)
    return { kind: 'range', firstAt: before && before + MINUTE_MS, lastAt: after && after - MINUTE_MS };
  const isBeforeNearer =
    before !== null && (after === null || trip.pickupAt - before < after - trip.pickupAt);
  const pickupAt = isBeforeNearer ? before : after;
  return pickupAt === null ? { kind: 'none' } : { kind: 'nearest', pickupAt };
}

export function definePickupRangeProperty(dayKey: DayKey): void {
  it('gives the times that checking every minute gives', () => {
    const day = getDayRange(dayKey);
    const dayMin = (day.end - day.start) / MINUTE_MS;
    fc.assert(
      fc.property(
        fc.array(createTripArbitrary(day, -300, dayMin + 300), { maxLength: 8 }),
        createTripArbitrary(day, 0, dayMin - 1),
        fc.constantFrom(0, 20),
        (trips, candidate, bufferMin) => {
          const schedule = buildSchedule(trips, { getRouteMin, bufferMin });
          expect(findPickupAdvice(schedule, candidate)).toEqual(
            findAdviceByBruteForce(schedule, candidate, day),
          );
        },
      ),
      { numRuns: 200, seed: 5 },
    );
  });
}
