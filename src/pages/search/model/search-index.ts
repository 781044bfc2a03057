import type { Passengers } from '@/entities/passenger';
import type { Sources } from '@/entities/source';
import { stripFlightZeros, type Trip } from '@/entities/trip';
import { getFoldedName } from '@/features/customer-records';
import type { SourceType } from '@/shared/api';
import { i18n, LANGUAGES } from '@/shared/i18n';
import { resolveMergedRecord } from '@/shared/lib/merge';
import { foldText } from '@/shared/lib/text';
import { getDayStart } from '@/shared/lib/time';

export interface SearchEntry {
  trip: Trip;
  /** The pick-up time, or the start of the pick-up day. */
  dateAt: number | null;
  /** The folded text of every searchable field. */
  text: string;
  /** E.164, or empty. */
  phone: string;
  /** After merges. */
  sourceId: string | null;
  sourceType: SourceType | null;
}

/** Survives folding and cannot be typed, so no match spans two fields. */
const FIELD_SEPARATOR = '\u0000';
const CHUNK_SIZE = 2000;
/** In every language, so that the index does not depend on the current one. */
const CHILD_SEAT_LABELS = LANGUAGES.map((lng) => i18n.t('tripDetail:needs.childSeats', { lng })).join(
  FIELD_SEPARATOR,
);

const foldedTextByTrip = new WeakMap<Trip, string>();

function foldTripText(trip: Trip): string {
  let text = foldedTextByTrip.get(trip);
  if (text === undefined) {
    const { flightNo, originText, destText, airport, notes, specialNeeds, signText } = trip;
    const stopTexts = trip.stops.map((stop) => stop.text);
    const shortFlightNo = flightNo && stripFlightZeros(flightNo);
    const fields = [
      flightNo,
      shortFlightNo,
      originText,
      destText,
      airport,
      notes,
      specialNeeds,
      signText,
      trip.childSeats ? CHILD_SEAT_LABELS : null,
      ...stopTexts,
    ];
    text = foldText(fields.join(FIELD_SEPARATOR));
    foldedTextByTrip.set(trip, text);
  }
  return text;
}

function createEntry(trip: Trip, passengers: Passengers, sources: Sources): SearchEntry {
  const passenger = resolveMergedRecord(passengers, trip.passengerId);
  const source = resolveMergedRecord(sources, trip.sourceId);
  const passengerName = passenger ? getFoldedName(passenger) : '';
  const sourceName = source ? getFoldedName(source) : foldText(trip.sourceName ?? '');
  return {
    trip,
    dateAt: trip.pickupAt ?? (trip.pickupDate === null ? null : getDayStart(trip.pickupDate)),
    text: [foldTripText(trip), passengerName, sourceName].join(FIELD_SEPARATOR),
    phone: passenger?.phone ?? '',
    sourceId: source?.id ?? null,
    sourceType: source?.type ?? trip.sourceType,
  };
}

/** Returns the entries newest first. It yields after each chunk, so that the caller can let the UI run. */
export function* buildSearchIndex(
  trips: Iterable<Trip>,
  passengers: Passengers,
  sources: Sources,
): Generator<void, SearchEntry[]> {
  const entries: SearchEntry[] = [];
  for (const trip of trips) {
    entries.push(createEntry(trip, passengers, sources));
    if (entries.length % CHUNK_SIZE === 0) yield;
  }
  return entries.sort((first, second) => (second.dateAt ?? 0) - (first.dateAt ?? 0));
}
