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

describe('the amounts', () => {
  const amounts = { fare: 1300_00, costs: 200_00, commissionAmount: 130_00 };

  it.each<[string, Partial<TripFields>, string[]]>([
    ['a completed trip by its fare', { status: 'completed' }, ['1300', '330', '970']],
    ['a cancelled trip by its fee', { status: 'cancelled', cancellationFee: 300_00 }, ['300', '0', '300']],
    ['nothing for a trip cancelled without a fee', { status: 'cancelled' }, ['', '', '']],
    ['nothing for an upcoming trip', { status: 'confirmed' }, ['', '', '']],
  ])('count %s', (_description, fields, [fare, costs, net]) => {
    expect(exportRow({ ...amounts, ...fields })).toMatchObject({
      Fare: fare,
      'Costs with commission': costs,
      Net: net,
    });
  });

  it('include what was entered for a cancelled trip', () => {
    expect(exportRow({ ...amounts, status: 'cancelled' })).toMatchObject({
      'Agreed fare': '1300',
      'Recorded costs': '200',
      'Agreed commission': '130',
    });
  });
});

it('keeps notes that look like a formula as text', () => {
  expect(exportRow({ notes: '=SUM(A1:A9),\n"x"' })).toMatchObject({ Notes: '\'=SUM(A1:A9),\n"x"' });
});
