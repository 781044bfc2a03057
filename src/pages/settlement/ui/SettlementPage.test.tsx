import { AGENCY, buildAgencyTrip } from '@test/builders/source-trips';
import { renderScreen } from '@test/render-screen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { tripCollection, type Trip } from '@/entities/trip';
import { sumBalance } from '@/features/customer-records';

const DECEMBER_TRIP = buildAgencyTrip('2026-12-20', {
  fare: 1000_00,
  commissionAmount: 100_00,
  flightNo: 'BR87',
});
const JANUARY_TRIP = buildAgencyTrip('2027-01-09', { fare: 2000_00 });
const SHARED_FARE_TRIP = buildAgencyTrip('2027-01-10', { fare: 1100_00, passengerPayableAmount: 900_00 });

async function renderSettlement(trips: Trip[], month?: string) {
  const route = { name: 'Settlement', params: { sourceId: AGENCY.id, month } } as const;
  const { store } = await renderScreen(route, { sources: [AGENCY], trips });
  const getBalance = () => sumBalance([...store.getRecords(tripCollection).values()]).balance;
  return { store, expectBalance: (balance: number) => waitFor(() => expect(getBalance()).toBe(balance)) };
}

function typeAmount(text: string): void {
  fireEvent.changeText(screen.getByLabelText(/^Amount (they|you) paid/), text);
}

function pressSave(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Record settlement' }));
}

it('leaves the shortfall of a typed amount due', async () => {
  const { expectBalance } = await renderSettlement([DECEMBER_TRIP, JANUARY_TRIP]);
  typeAmount('１,５００');
  pressSave();
  await expectBalance(1400_00);
});

it('saves all trips in one commit', async () => {
  const { store, expectBalance } = await renderSettlement([DECEMBER_TRIP, JANUARY_TRIP]);
  const entryCount = store.state.getState().queuedEntryCount;
  pressSave();
  await expectBalance(0);
  expect(store.state.getState().queuedEntryCount).toBe(entryCount + 1);
});

it('restores the balance on Undo', async () => {
  const { expectBalance } = await renderSettlement([DECEMBER_TRIP, JANUARY_TRIP]);
  pressSave();
  await expectBalance(0);
  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));
  await expectBalance(2900_00);
});

it('refuses more than is owed', async () => {
  await renderSettlement([DECEMBER_TRIP]);
  typeAmount('901');
  expect(screen.getByText('That’s more than the NT$900 owed on the selected trips.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record settlement' })).toBeDisabled();
});

it('leaves a deselected trip due', async () => {
  const { expectBalance } = await renderSettlement([DECEMBER_TRIP, JANUARY_TRIP]);
  fireEvent.press(screen.getByRole('checkbox', { name: /BR87/ }));
  pressSave();
  await expectBalance(900_00);
});

it('selects only the trips of a statement and earlier ones', async () => {
  await renderSettlement([DECEMBER_TRIP, JANUARY_TRIP], '2026-12-01');
  expect(screen.getByLabelText('Amount they paid you')).toHaveDisplayValue('900');
});

it('asks what the driver paid when the commission is larger', async () => {
  await renderSettlement([{ ...DECEMBER_TRIP, amountPaid: 1000_00 }]);
  expect(screen.getByLabelText('Amount you paid them')).toHaveDisplayValue('100');
});

it('leaves out a shared fare that the passenger has not paid', async () => {
  await renderSettlement([JANUARY_TRIP, SHARED_FARE_TRIP]);
  expect(screen.getByText('A passenger still owes you for 1 trip')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount they paid you')).toHaveDisplayValue('2000');
});

it('includes a shared fare once the passenger has paid', async () => {
  await renderSettlement([JANUARY_TRIP, SHARED_FARE_TRIP]);
  fireEvent.press(screen.getByRole('button', { name: 'Record the passenger’s payment' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Save payment' }));
  await waitFor(() => expect(screen.getByLabelText('Amount they paid you')).toHaveDisplayValue('2200'));
});

it('names the passengers’ debt when the source owes nothing', async () => {
  await renderSettlement([{ ...JANUARY_TRIP, passengerPayableAmount: null }]);
  expect(screen.getByText(/Passengers still owe you NT\$2,000/)).toBeOnTheScreen();
});

it('keeps the amount when the save fails', async () => {
  const { store } = await renderSettlement([JANUARY_TRIP]);
  jest.spyOn(store, 'commit').mockRejectedValue(new Error('disk full'));
  typeAmount('500');
  pressSave();
  expect(await screen.findByText('Couldn’t save. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount they paid you')).toHaveDisplayValue('500');
});
