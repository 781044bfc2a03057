import { buildTrip, toInstant } from '@test/builders/trip';
import { renderScreen } from '@test/render-screen';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Trip } from '@/entities/trip';

const CHEN = { id: 'chen', name: 'Mr Chen', phone: '+886912345678' };
const TRIP = buildTrip({
  status: 'completed',
  passengerId: CHEN.id,
  fare: 1100_00,
  passengerPayableAmount: 900_00,
});
const UPCOMING_TRIP = buildTrip({
  passengerId: CHEN.id,
  fare: 2000_00,
  pickupAt: toInstant('08:00', '2027-02-01'),
  originText: 'Beitou',
});

function renderPassenger(trips: Trip[]) {
  return renderScreen(
    { name: 'PassengerDetail', params: { passengerId: CHEN.id } },
    { passengers: [CHEN], trips },
  );
}

it('owes only the passenger’s part of completed trips', async () => {
  await renderPassenger([TRIP, UPCOMING_TRIP]);
  expect(screen.getByTestId('passenger-debt')).toHaveTextContent(/NT\$900/);
});

it('shows what is left to collect on a partly paid trip', async () => {
  await renderPassenger([{ ...TRIP, amountPaid: 400_00 }]);
  expect(screen.getByTestId('ledger-row')).toHaveTextContent(/Owes 500/);
});

it('totals the completed trips', async () => {
  await renderPassenger([TRIP, UPCOMING_TRIP]);
  expect(screen.getByTestId('passenger-totals')).toHaveTextContent(/^1Completed1,100Fares/);
});

it('books the latest trip again', async () => {
  await renderPassenger([TRIP, UPCOMING_TRIP]);
  fireEvent.press(screen.getByRole('button', { name: 'Book again' }));
  fireEvent.press(await screen.findByRole('button', { name: /Same trip/ }));
  await screen.findAllByText(/estimate unavailable/i);
  expect(screen.getByText('Beitou')).toBeOnTheScreen();
});

it('books a first trip with the passenger filled in', async () => {
  await renderPassenger([]);
  fireEvent.press(screen.getByRole('button', { name: 'Book a trip' }));
  expect(await screen.findByDisplayValue('Mr Chen')).toBeOnTheScreen();
});
