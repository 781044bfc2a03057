import { buildTrip } from '@test/builders/trip';

import type { Trip } from '@/entities/trip';

import { listPastAddresses, searchPastAddresses } from './past-addresses';

function search(trips: Trip[], query: string) {
  return searchPastAddresses(listPastAddresses(trips), query, { limit: 5, kind: 'past' });
}

it('puts the most used address first', () => {
  const trips = ['1 Park Rd', '2 Park Rd', '2 Park Rd'].map((originText) => buildTrip({ originText }));
  expect(search(trips, 'park').map(({ address }) => address.text)).toEqual(['2 Park Rd', '1 Park Rd']);
});

it('lists two spellings of an address once', () => {
  const trips = ['臺北車站', '台北 車站'].map((originText) => buildTrip({ originText }));
  expect(search(trips, '台北')).toHaveLength(1);
});

it('matches words in any order', () => {
  expect(search([buildTrip({ originText: 'Grand Hyatt Taipei' })], 'taipei hyatt')).toHaveLength(1);
});

it.each([
  ['桃機', '桃園國際機場 T2'],
  ['北車', '台北車站'],
])('finds the short name %s', (query, originText) => {
  expect(search([buildTrip({ originText })], query)).toMatchObject([{ address: { text: originText } }]);
});

it('leaves out short-name matches when an address contains the query', () => {
  const trips = ['台北車站', '台中市北區'].map((originText) => buildTrip({ originText }));
  expect(search(trips, '台北')).toHaveLength(1);
});

it('finds a stop with its coordinates', () => {
  const stop = { text: 'Jiufen', lat: 25.1, lng: 121.8 };
  expect(search([buildTrip({ stops: [stop] })], 'jiu')).toMatchObject([{ address: stop }]);
});

it('remembers the airport and terminal of an address', () => {
  const trip = buildTrip({ direction: 'to_airport', airport: 'TPE', terminal: '2' });
  expect(search([trip], 'taoyuan')).toMatchObject([{ airportLocation: { airport: 'TPE', terminal: '2' } }]);
});
