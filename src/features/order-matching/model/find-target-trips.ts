import type { ParsedOrder } from '@/entities/capture';
import type { Passengers } from '@/entities/passenger';
import { isTimed, isTripOver, type Trip, type TripIndex, type TripStatus } from '@/entities/trip';
import { DAY_MS, type DayKey } from '@/shared/lib/time';

import { compareIdentity, compareValues, getOrderDay, listTripsOnDay, type MatchContext } from './identity';

type MatchFields = ParsedOrder['matchFields'];

const SEARCH_PERIOD_MS = 400 * DAY_MS;
const OPEN_STATUSES: readonly TripStatus[] = ['pending', 'confirmed', 'in_progress'];

interface TargetTrips {
  /** The trips that the message can refer to, the likeliest first. */
  candidates: Trip[];
  /** Set when one candidate agrees with the message better than every other. */
  match: Trip | undefined;
}

function listSearchedTrips(index: TripIndex, day: DayKey | null, capturedAt: number): Trip[] {
  if (day) return listTripsOnDay(index, day);
  return [...index.listBetween(capturedAt - DAY_MS, capturedAt + SEARCH_PERIOD_MS), ...index.listUntimed()];
}

/** The number of values that agree, or null if one contradicts the trip. */
function countAgreements(matchFields: MatchFields, trip: Trip, passengers: Passengers): number | null {
  const { phone, passenger, flight } = compareIdentity(matchFields, trip, passengers);
  const direction = compareValues(matchFields.direction, trip.direction);
  if ([passenger, flight, direction].includes('different')) return null;
  const isSameTime = [trip.pickupAt, trip.flightAt].some((instant) => instant === matchFields.pickupAt);
  return [phone, passenger, flight].filter((comparison) => comparison === 'same').length + Number(isSameTime);
}

/** Finds the trip, among those with one of `statuses`, that a message received at `capturedAt` refers to. */
export function findTargetTrips(
  matchFields: MatchFields,
  capturedAt: number,
  { index, passengers }: MatchContext,
  statuses = OPEN_STATUSES,
): TargetTrips {
  const day = getOrderDay(matchFields);
  const ranking = listSearchedTrips(index, day, capturedAt)
    .filter(({ status }) => statuses.includes(status))
    .flatMap((trip) => {
      const agreementCount = countAgreements(matchFields, trip, passengers);
      return agreementCount === null || (agreementCount === 0 && !day) ? [] : [{ trip, agreementCount }];
    })
    .sort((first, second) => second.agreementCount - first.agreementCount);

  const [best, runnerUp] = ranking;
  const { passengerName, passengerPhone, flightNo, pickupAt } = matchFields;
  const isDayOnly = [passengerName, passengerPhone, flightNo, pickupAt].every((value) => value === undefined);
  const isCertain = best && (isDayOnly ? !runnerUp : best.agreementCount > (runnerUp?.agreementCount ?? 0));
  return { candidates: ranking.map(({ trip }) => trip), match: isCertain ? best.trip : undefined };
}

/**
 * The open trips to choose from when none matches: those of the message's day, or else the coming ones.
 * The message may name no trip ("make it 6:15"), or its name or flight may have been misread.
 */
export function listPossibleTrips(matchFields: MatchFields, capturedAt: number, index: TripIndex): Trip[] {
  const day = getOrderDay(matchFields);
  return listSearchedTrips(index, day, capturedAt)
    .filter(({ status }) => OPEN_STATUSES.includes(status))
    .filter((trip) => day !== null || !isTimed(trip) || !isTripOver(trip, capturedAt));
}
