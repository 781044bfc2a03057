import { buildTrip, toInstant } from '@test/builders/trip';
import { renderScreen, setCurrentTime } from '@test/render-screen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TripFields } from '@/entities/trip';

beforeEach(() => setCurrentTime(toInstant('20:00')));

function buildCompletedTrip(day: string, fields: Partial<TripFields> = {}) {
  return buildTrip({
    status: 'completed',
    pickupAt: toInstant('08:00', day),
    fare: 1000_00,
    amountPaid: 1000_00,
    ...fields,
  });
}

it('shows zeros and a prompt without completed trips', async () => {
  await renderScreen('Earnings');
  expect(screen.getByTestId('net-amount')).toHaveTextContent('NT$0');
  expect(screen.getByText('Complete a trip to see what you earned.')).toBeOnTheScreen();
});

it('limits the totals to the week', async () => {
  await renderScreen('Earnings', {
    trips: [buildCompletedTrip('2027-01-04'), buildCompletedTrip('2027-01-14')],
  });
  fireEvent.press(screen.getByRole('radio', { name: 'Week' }));
  expect(screen.getByTestId('net-amount')).toHaveTextContent('NT$1,000');
});

it('steps to the previous month', async () => {
  await renderScreen('Earnings', { trips: [buildCompletedTrip('2026-12-24')] });
  fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));
  expect(screen.getByTestId('net-amount')).toHaveTextContent('NT$1,000');
});

it('compares a month under way with the same days of the one before', async () => {
  const days = ['2026-12-10', '2026-12-24', '2027-01-04', '2027-01-05'];
  await renderScreen('Earnings', { trips: days.map((day) => buildCompletedTrip(day)) });
  expect(screen.getByText('NT$1,000 more than 1–15 Dec 2026')).toBeOnTheScreen();
});

it('shows the loss of a tapped day', async () => {
  await renderScreen('Earnings', { trips: [buildCompletedTrip('2027-01-04', { costs: 1300_00 })] });
  fireEvent.press(screen.getByRole('button', { name: 'Mon 4 Jan: −NT$300' }));
  expect(screen.getByText('4 Jan · −300')).toBeOnTheScreen();
});

it('marks an unpaid trip of an earlier period as paid', async () => {
  await renderScreen('Earnings', { trips: [buildCompletedTrip('2026-10-04', { amountPaid: null })] });
  fireEvent.press(await screen.findByRole('button', { name: 'Mark paid' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Save payment' }));
  await waitFor(() => expect(screen.getByTestId('receivable-total')).toHaveTextContent('NT$0'));
});

it('points out a completed trip without a fare', async () => {
  await renderScreen('Earnings', { trips: [buildCompletedTrip('2027-01-04', { fare: null })] });
  expect(screen.getByText('1 completed trip has no fare')).toBeOnTheScreen();
});

it('breaks the net down by source type', async () => {
  await renderScreen('Earnings', {
    trips: [buildCompletedTrip('2027-01-04', { sourceId: 'sunrise' })],
    sources: [{ id: 'sunrise', name: 'Sunrise Travel', type: 'agency' }],
  });
  fireEvent.press(screen.getByRole('tab', { name: 'By type' }));
  expect(screen.getByText('Travel agency · 1 trip')).toBeOnTheScreen();
});
