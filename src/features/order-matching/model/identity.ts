import type { Passengers } from '@/entities/passenger';
import { getPickupDay, isSameFlight, type Trip, type TripIndex, type TripInput } from '@/entities/trip';
import { resolveMergedRecord } from '@/shared/lib/merge';
import { containsChinese, isSameText } from '@/shared/lib/text';
import { DAY_MS, getDayRange, toDayKey, type DayKey } from '@/shared/lib/time';

export interface MatchContext {
  index: TripIndex;
  passengers: Passengers;
}

/** `unknown` means that at least one side has no value. */
type Comparison = 'same' | 'different' | 'unknown';

type Identity = Partial<Pick<TripInput, 'passengerName' | 'passengerPhone' | 'flightNo'>>;

const ENGLISH_TITLE = /^(mr|mrs|ms|miss|mister|missus|dr|doctor)\b\.?/;
const CHINESE_TITLE = /(先生|小姐|女士|太太|經理|老師|醫師|董事長|總經理|董|總|姐|哥)$/;
const MALE_TITLE = /^\s*(mr|mister)\b|先生\s*$/i;
const FEMALE_TITLE = /^\s*(mrs|ms|miss|missus)\b|(小姐|女士|太太)\s*$/i;

function listNameWords(name: string): string[] {
  const bareName = name.normalize('NFKC').toLowerCase().trim().replace(ENGLISH_TITLE, '');
  return bareName
    .replace(CHINESE_TITLE, '')
    .split(/[\s,./-]+/)
    .filter(Boolean);
}

/** A title with a surname ("Ms Wang", "王小姐") agrees with any full name that has that surname. */
export function isSameName(firstName: string, secondName: string): boolean {
  const names = [firstName, secondName];
  if ([MALE_TITLE, FEMALE_TITLE].every((title) => names.some((name) => title.test(name)))) return false;
  const [firstWords, secondWords] = [listNameWords(firstName), listNameWords(secondName)];
  if (firstWords.length === 0 || secondWords.length === 0) return isSameText(firstName, secondName);
  if (containsChinese(firstName) && containsChinese(secondName)) {
    const [first, second] = [firstWords.join(''), secondWords.join('')];
    return first.startsWith(second) || second.startsWith(first);
  }
  return (
    firstWords.every((word) => secondWords.includes(word)) ||
    secondWords.every((word) => firstWords.includes(word))
  );
}

export function compareValues<Value>(
  first: Value | null | undefined,
  second: Value | null | undefined,
  isSame: (first: Value, second: Value) => boolean = Object.is,
): Comparison {
  if (first === null || first === undefined || second === null || second === undefined) return 'unknown';
  return isSame(first, second) ? 'same' : 'different';
}

export function compareIdentity(
  identity: Identity,
  trip: Trip,
  passengers: Passengers,
): Record<'phone' | 'passenger' | 'flight', Comparison> {
  const passenger = resolveMergedRecord(passengers, trip.passengerId);
  const phone = compareValues(identity.passengerPhone, passenger?.phone);
  const name = compareValues(identity.passengerName, passenger?.name, isSameName);
  return {
    phone,
    passenger: phone === 'unknown' ? name : phone,
    flight: compareValues(identity.flightNo, trip.flightNo, isSameFlight),
  };
}

/** Includes a trip whose flight is on `day`: a 23:30 pick-up for a 02:30 flight is named by either day. */
export function listTripsOnDay(index: TripIndex, day: DayKey): Trip[] {
  const { start, end } = getDayRange(day);
  return [...index.listBetween(start - DAY_MS, end + DAY_MS), ...index.listUntimed()].filter(
    (trip) => getPickupDay(trip) === day || (trip.flightAt !== null && toDayKey(trip.flightAt) === day),
  );
}

export function getOrderDay({ pickupAt = null, pickupDate = null }: Partial<TripInput>): DayKey | null {
  return getPickupDay({ pickupAt, pickupDate });
}
