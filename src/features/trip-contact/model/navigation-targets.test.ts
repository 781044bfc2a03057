import { buildTrip } from '@test/builders/trip';

import type { TripFields } from '@/entities/trip';

import { listNavigationTargets } from './navigation-targets';

function listAddresses(fields: Partial<TripFields>): string[] {
  return listNavigationTargets(buildTrip(fields)).map(({ address }) => address);
}

it.each([
  ['confirmed', ['Banqiao']],
  ['in_progress', ['Linkou', 'Taoyuan Airport']],
  ['completed', ['Banqiao', 'Linkou', 'Taoyuan Airport']],
] as const)('leads a %s trip to %j', (status, expectedAddresses) => {
  expect(listAddresses({ status, stops: [{ text: 'Linkou', lat: null, lng: null }] })).toEqual(
    expectedAddresses,
  );
});

it.each([
  ['Taoyuan Airport', '2', 'Taoyuan Airport Terminal 2'],
  ['桃園機場', 'T1', '桃園機場 第1航廈'],
  ['桃機Ｔ２', '2', '桃機Ｔ２'],
  ['桃園機場第二航廈', '2', '桃園機場第二航廈'],
  ['Gatwick Airport', 'N', 'Gatwick Airport Terminal N'],
])('navigates to %s, terminal %s, as "%s"', (originText, terminal, expectedAddress) => {
  expect(listAddresses({ direction: 'from_airport', originText, terminal })).toEqual([expectedAddress]);
});

it('does not add the terminal to the pick-up of a departure', () => {
  expect(listAddresses({ direction: 'to_airport', terminal: '2' })).toEqual(['Banqiao']);
});
