import { buildPassenger } from '@test/builders/customers';
import { buildTrip, toInstant } from '@test/builders/trip';
import Papa from 'papaparse';

import type { TripFields } from '@/entities/trip';

import { formatTripsCsv } from './trips-csv';

const passenger = buildPassenger({
  id: 'wang',
  name: '王小明',
  phone: '+886912345678',
});

function exportRow(fields: Partial<TripFields>) {
  const context = {
    passengers: new Map([[passenger.id, passenger]]),
    sources: new Map(),
    currency: 'TWD',
    regionCode: 'TW',
  };
  return Papa.parse<Record<string, string>>(formatTripsCsv([buildTrip(fields)], context), { header: true })
    .data[0];
}

it('writes an early pick-up in local time', () => {
  expect(exportRow({ pickupAt: toInstant('05:30') })).toMatchObject({
    Date: '2027-01-15',
    'Pick-up time': '2027-01-15 05:30',
  });
});

it('keeps Chinese names and the leading zero of a phone number', () => {
  expect(exportRow({ passengerId: 'wang' })).toMatchObject({ Passenger: '王小明', Phone: '0912 345 678' });
});

it('writes a loss as a number', () => {
  expect(exportRow({ status: 'completed', fare: 100_00, costs: 300_50 })).toMatchObject({ Net: '-200.5' });
});

it('keeps notes that look like a formula as text', () => {
  expect(exportRow({ notes: '=SUM(A1:A9),\n"x"' })).toMatchObject({ Notes: '\'=SUM(A1:A9),\n"x"' });
});
