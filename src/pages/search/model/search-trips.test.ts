import { buildPassenger, buildSource } from '@test/builders/customers';
import { buildTrip, toInstant } from '@test/builders/trip';
import fc from 'fast-check';

import type { Trip } from '@/entities/trip';

import { buildSearchIndex } from './search-index';
import { NO_FILTERS, searchTrips, type SearchFilters } from './search-trips';

const passenger = buildPassenger({
  id: 'wang',
  name: '王小明',
  phone: '+886912345678',
});
const source = buildSource({ id: 'sunrise', name: 'Sunrise Travel', type: 'agency' });
const target = buildTrip({
  id: 'target',
  status: 'completed',
  flightNo: 'CI4',
  originText: '臺北市信義區松仁路 88 號',
  stops: [{ text: 'Jiufen Old Street', lat: null, lng: null }],
  destText: '臺灣桃園國際機場第二航廈',
  notes: 'Needs a receipt',
  specialNeeds: 'Folding wheelchair',
  childSeats: 1,
  passengerId: passenger.id,
  sourceId: source.id,
  sourceName: 'Former name',
});
const other = buildTrip({
  id: 'other',
  pickupAt: toInstant('09:00', '2027-01-20'),
  flightNo: 'CI912',
  notes: 'Gate 4',
  childSeats: 0,
});

function searchIds(
  query: string,
  filters: Partial<SearchFilters> = {},
  trips: Trip[] = [target, other],
): string[] {
  const step = buildSearchIndex(
    trips,
    new Map([[passenger.id, passenger]]),
    new Map([[source.id, source]]),
  ).next();
  return searchTrips(step.value!, query, { ...NO_FILTERS, ...filters }).trips.map(({ id }) => id);
}

it.each([
  ['a passenger', '小明'],
  ['a national phone number', '0912-345-678'],
  ['the start of a national phone number', '0912'],
  ['an international phone number', '+886 912 345 678'],
  ['a flight with a space', 'ci 4'],
  ['a flight with leading zeros', 'CI004'],
  ['full-width text', 'ＣＩ４'],
  ['台 for 臺', '台北市信義'],
  ['an address without its spaces', '松仁路88號'],
  ["an airport's short name", '桃機'],
  ["an airport's short name and a passenger", '桃機 小明'],
  ['special needs', 'wheelchair'],
  ['child seats in English', 'child seat'],
  ['child seats in Chinese', '安全座椅'],
  ['a stop', 'jiufen'],
  ['notes', 'RECEIPT'],
  ["the source's current name", 'sunrise'],
  ['words from different fields', '王 receipt'],
])('finds a trip by %s', (_description, query) => {
  expect(searchIds(query)).toEqual(['target']);
});

it("finds an airport's full name although another trip has its short name", () => {
  const trips = [target, buildTrip({ id: 'short', originText: '桃機' })];
  expect(searchIds('桃機', {}, trips).sort()).toEqual(['short', 'target']);
});

it('does not match a short name against a street address', () => {
  expect(searchIds('台北', {}, [buildTrip({ originText: '台中市北區' })])).toEqual([]);
});

it('lists every trip, newest first, without a query', () => {
  expect(searchIds(' ')).toEqual(['other', 'target']);
});

it.each<Partial<SearchFilters>>([
  { status: 'completed' },
  { sourceId: 'sunrise' },
  { sourceType: 'agency' },
  { firstDay: '2027-01-15', lastDay: '2027-01-15' },
])('filters by %j', (filters) => {
  expect(searchIds('', filters)).toEqual(['target']);
});

it('finds a trip by any part of its notes', () => {
  fc.assert(
    fc.property(fc.string({ minLength: 1 }), fc.nat(), (notes, offset) => {
      expect(searchIds(notes.slice(offset % notes.length), {}, [buildTrip({ id: 'noted', notes })])).toEqual([
        'noted',
      ]);
    }),
  );
});
