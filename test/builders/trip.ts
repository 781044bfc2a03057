import {
  createTripIndex,
  createUnsavedTrip,
  type Schedule,
  type Trip,
  type TripFields,
} from '@/entities/trip';

let tripCount = 0;

/** `time` is HH:mm in the test time zone. */
export function toInstant(time: string, day = '2027-01-15'): number {
  return new Date(`${day}T${time}`).getTime();
}

/** A confirmed trip with both addresses and nothing else. */
export function buildTrip({ id, ...fields }: Partial<TripFields & { id: string }> = {}): Trip {
  return createUnsavedTrip(id ?? `trip-${++tripCount}`, {
    status: 'confirmed',
    pickupAt: toInstant('08:00'),
    originText: 'Banqiao',
    destText: 'Taoyuan Airport',
    ...fields,
  });
}

/** A schedule in which every drive takes 30 minutes and no trip is over. */
export function buildSchedule(trips: Trip[], overrides: Partial<Schedule> = {}): Schedule {
  return { index: createTripIndex(trips), bufferMin: 20, getRouteMin: () => 30, now: 0, ...overrides };
}
