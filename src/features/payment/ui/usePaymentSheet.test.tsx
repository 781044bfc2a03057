import { toInstant } from '@test/builders/trip';
import { setCurrentTime } from '@test/render-screen';
import { openTripDetail } from '@test/trip-detail';
import { pressButton } from '@test/user-actions';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTripChange } from '@/entities/trip';

async function savePayment(amount?: string): Promise<void> {
  await pressButton('Mark paid');
  if (amount !== undefined) fireEvent.changeText(screen.getByLabelText('Amount received'), amount);
  await pressButton('Save payment');
}

beforeEach(() => setCurrentTime(toInstant('07:48')));

it('adds a typed amount to what was already paid', async () => {
  const { getTrip } = await openTripDetail({ fare: 1200_00, amountPaid: 200_00 });
  await savePayment('５００元');
  expect(getTrip()?.amountPaid).toBe(700_00);
});

it("offers the source's part, by transfer, once the passenger has paid", async () => {
  const { getTrip } = await openTripDetail({
    fare: 1100_00,
    passengerPayableAmount: 900_00,
    amountPaid: 900_00,
  });
  await savePayment();
  expect(getTrip()).toMatchObject({ amountPaid: 1100_00, paymentMethod: 'transfer' });
});

it.each([
  ['1201', 'That’s more than the 1,200 still due.'],
  ['-5', 'Enter an amount such as 1200.'],
  ['', 'Enter the amount you received.'],
])('rejects the amount "%s"', async (amount, expectedMessage) => {
  await openTripDetail({ fare: 1200_00 });
  await savePayment(amount);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('restores the amount and the method on Undo', async () => {
  const { getTrip } = await openTripDetail({ fare: 1200_00, amountPaid: 200_00 });
  await savePayment();
  await pressButton('Undo');
  expect(getTrip()).toMatchObject({ amountPaid: 200_00, paymentMethod: null });
});

it('closes when another phone records the whole fare', async () => {
  const { store, getTrip } = await openTripDetail({ fare: 1200_00 });
  await pressButton('Mark paid');
  await act(() => store.commit([createTripChange(getTrip()!.id, { amountPaid: 1200_00 })]));
  expect(screen.queryByText('Save payment')).toBeNull();
});
