import { stripFlightZeros, type Trip, type TripStatus } from '@/entities/trip';
import type { SourceType } from '@/shared/api';
import { parsePhoneQuery } from '@/shared/lib/phone';
import { foldText } from '@/shared/lib/text';
import { getDayRange, type DayKey } from '@/shared/lib/time';

import { createAirportMatcher } from './airport-matcher';
import { type SearchEntry } from './search-index';

export interface SearchFilters {
  status: TripStatus | null;
  sourceId: string | null;
  sourceType: SourceType | null;
  firstDay: DayKey | null;
  lastDay: DayKey | null;
}

export const NO_FILTERS: SearchFilters = {
  status: null,
  sourceId: null,
  sourceType: null,
  firstDay: null,
  lastDay: null,
};

/** One folded word or phrase of the query. */
export interface SearchTerm {
  text: string;
  /** Set when the term can be part of a phone number: its digits without the trunk prefix. */
  phoneDigits: string | null;
}

/** A shorter number would match most phone numbers. */
const MIN_PHONE_QUERY_LENGTH = 4;
const MIN_PHONE_DIGIT_COUNT = 3;

function createTerm(typedText: string): SearchTerm {
  const text = foldText(typedText);
  const digits = parsePhoneQuery(text) ?? '';
  const isPhoneQuery = text.length >= MIN_PHONE_QUERY_LENGTH && digits.length >= MIN_PHONE_DIGIT_COUNT;
  return { text, phoneDigits: isPhoneQuery ? digits : null };
}

function filterByTerm(entries: readonly SearchEntry[], { text, phoneDigits }: SearchTerm): SearchEntry[] {
  const flightText = stripFlightZeros(text);
  const matchesAirport = createAirportMatcher(text);
  return entries.filter(
    (entry) =>
      entry.text.includes(text) ||
      matchesAirport?.(entry.trip) ||
      (phoneDigits !== null && entry.phone.includes(phoneDigits)) ||
      (flightText !== text && entry.trip.flightNo?.toLowerCase() === flightText),
  );
}

function applyFilters(entries: readonly SearchEntry[], filters: SearchFilters): readonly SearchEntry[] {
  const { status, sourceId, sourceType, firstDay, lastDay } = filters;
  let matches = entries;
  if (status) matches = matches.filter((entry) => entry.trip.status === status);
  if (sourceId) matches = matches.filter((entry) => entry.sourceId === sourceId);
  if (sourceType) matches = matches.filter((entry) => entry.sourceType === sourceType);
  if (firstDay || lastDay) {
    const startAt = firstDay ? getDayRange(firstDay).start : -Infinity;
    const endAt = lastDay ? getDayRange(lastDay).end : Infinity;
    matches = matches.filter(({ dateAt }) => dateAt !== null && dateAt >= startAt && dateAt < endAt);
  }
  return matches;
}

/** Matches the query as one phrase, so that spaces never matter; if nothing has it, as separate words. */
export function searchTrips(
  entries: readonly SearchEntry[],
  query: string,
  filters: SearchFilters,
): { trips: Trip[]; terms: SearchTerm[] } {
  const candidates = applyFilters(entries, filters);
  const words = [...new Set(query.split(/\s+/))].map(createTerm).filter(({ text }) => text !== '');
  let terms = words.length > 0 ? [createTerm(query)] : [];
  let matches = terms.reduce(filterByTerm, candidates);
  if (matches.length === 0 && words.length > 1) {
    terms = words;
    matches = terms.reduce(filterByTerm, candidates);
  }
  return { trips: matches.map(({ trip }) => trip), terms };
}
