import { AGENCY, buildAgencyTrip } from '@test/builders/source-trips';
import { buildTrip, toInstant } from '@test/builders/trip';
import { renderScreen, setCurrentTime } from '@test/render-screen';
import { act, fireEvent, screen } from '@testing-library/react-native';

const FLEET = { id: 'fleet', name: 'Everglow Fleet', type: 'fleet' } as const;
const ARCHIVED_FLEET = { ...FLEET, isArchived: true };
const TRIPS = [
  buildAgencyTrip('2026-12-05', { fare: 3000_00, amountPaid: 3000_00 }),
  buildAgencyTrip('2027-01-05', { sourceId: FLEET.id, fare: 1000_00 }),
];
const PASSENGERS = [
  { id: 'chen', name: 'Mr Chen', phone: '+886912345678' },
  { id: 'park', name: 'Ms Park', phone: '+821012340000' },
  { id: 'merged', name: 'Park', mergedIntoId: 'park' },
];

const typeQuery = (text: string) =>
  fireEvent.changeText(screen.getByLabelText('Search by name or phone'), text);

async function renderPassengers(): Promise<void> {
  const trips = ['park', 'merged', 'chen'].map((passengerId) =>
    buildTrip({ passengerId, status: 'completed' }),
  );
  await renderScreen('Customers', { passengers: PASSENGERS, trips });
  fireEvent.press(screen.getByRole('tab', { name: 'Passengers' }));
  // FlashList finishes loading on the next frame.
  await act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}

it('compares the net of one month', async () => {
  setCurrentTime(toInstant('07:48'));
  await renderScreen('Customers', { sources: [FLEET, AGENCY], trips: TRIPS });
  fireEvent.press(screen.getByRole('button', { name: 'All time' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'This month' }));
  expect(screen.getByText('Travel agency · 0 trips')).toBeOnTheScreen();
});

it('counts the upcoming trips of a source that has no completed one', async () => {
  await renderScreen('Customers', { sources: [AGENCY], trips: [buildTrip({ sourceId: AGENCY.id })] });
  expect(screen.getByText('Travel agency · 1 upcoming')).toBeOnTheScreen();
});

it('shows an archived source on request', async () => {
  await renderScreen('Customers', { sources: [AGENCY, ARCHIVED_FLEET] });
  expect(screen.queryByText(FLEET.name)).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Show 1 archived' }));
  expect(screen.getByText(FLEET.name)).toBeOnTheScreen();
});

it('keeps listing an archived source that has a balance', async () => {
  await renderScreen('Customers', { sources: [ARCHIVED_FLEET], trips: TRIPS });
  expect(screen.getByText(FLEET.name)).toBeOnTheScreen();
});

it('opens the trips that have a source type but no source', async () => {
  await renderScreen('Customers', { trips: [buildTrip({ sourceType: 'referral' }), buildTrip()] });
  fireEvent.press(screen.getByRole('button', { name: /Peer referral/ }));
  expect(await screen.findAllByTestId('ledger-row')).toHaveLength(1);
});

it('counts the trips of a merged passenger once, under the kept name', async () => {
  await renderPassengers();
  expect(screen.getByRole('button', { name: /Park/ })).toHaveTextContent(/Ms Park.*2 trips/);
});

it.each(['ＭＲｃｈｅｎ', '0912-345', '+886 912'])('finds a passenger by %s', async (query) => {
  await renderPassengers();
  typeQuery(query);
  expect(screen.getByText('Mr Chen')).toBeOnTheScreen();
  expect(screen.queryByText('Ms Park')).toBeNull();
});

it('says when nothing matches', async () => {
  await renderPassengers();
  typeQuery('Okafor');
  expect(screen.getByText('Nothing matches “Okafor”')).toBeOnTheScreen();
});
