import { buildTrip, toInstant } from '@test/builders/trip';
import { mockApi } from '@test/mocks/api';
import { renderScreen, setCurrentTime } from '@test/render-screen';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Trip } from '@/entities/trip';

function renderDay(trips: Trip[]) {
  const hourLongTrips = trips.map((trip) => ({ ...trip, estDurationMin: 60 }));
  return renderScreen({ name: 'Day', params: { day: '2027-01-15' } }, { trips: hourLongTrips });
}

beforeEach(() => {
  setCurrentTime(toInstant('07:00'));
  mockApi({ 'POST /route': () => ({ km: 20, durationMin: 30, isApproximate: false }) });
});

it('names the next departure, skipping a trip that is over', async () => {
  await renderDay([buildTrip({ pickupAt: toInstant('05:00') }), buildTrip({ originText: 'Neihu' })]);
  expect(screen.getByText('2 trips · Next 08:00, Neihu')).toBeOnTheScreen();
});

it('shows how late an arrival can be', async () => {
  await renderDay([buildTrip({ direction: 'from_airport' }), buildTrip({ pickupAt: toInstant('09:40') })]);
  expect(await screen.findByText(/Safe up to 10 min late/)).toBeOnTheScreen();
});

it('opens Fit check at the start of a free window', async () => {
  await renderDay([buildTrip()]);
  fireEvent.press(screen.getByText('Free 09:00–24:00 · check a trip'));
  expect(await screen.findByRole('button', { name: 'Time' })).toHaveTextContent(/09:20/);
});

it('lists the verdict of a connection across midnight', async () => {
  await renderDay([
    buildTrip({ pickupAt: toInstant('23:00') }),
    buildTrip({ pickupAt: toInstant('00:10', '2027-01-16') }),
  ]);
  fireEvent.press(screen.getByRole('tab', { name: 'List' }));
  expect(await screen.findByText('10 min gap · 30 min drive · 20 min short')).toBeOnTheScreen();
});

it('points out a trip that the timeline cannot place', async () => {
  await renderDay([buildTrip(), buildTrip({ status: 'pending', pickupAt: null, pickupDate: '2027-01-15' })]);
  fireEvent.press(screen.getByText('1 trip has no time yet'));
  expect(screen.getByText('No time')).toBeOnTheScreen();
});

it('moves to the day that is chosen in the week strip', async () => {
  await renderDay([buildTrip()]);
  fireEvent.press(screen.getByRole('radio', { name: 'Sat 16 Jan' }));
  expect(screen.getByText('Nothing booked')).toBeOnTheScreen();
});
