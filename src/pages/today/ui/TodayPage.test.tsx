import { buildTrip, toInstant } from '@test/builders/trip';
import { mockApi } from '@test/mocks/api';
import { pressButton } from '@test/user-actions';
import { renderScreen, setCurrentTime } from '@test/render-screen';
import { screen, within } from '@testing-library/react-native';

const TOMORROW = '2027-01-16';

beforeEach(() => setCurrentTime(toInstant('07:18')));

function getFeaturedCard() {
  return within(screen.getByTestId('featured-trip'));
}

it('invites the driver to add a trip on an empty day', async () => {
  await renderScreen('Today');
  expect(screen.getByText('No trips today — add one')).toBeOnTheScreen();
});

it('does not call the day empty during the first download', async () => {
  mockApi({ 'POST /sync/push': () => new Promise(() => {}) });
  await renderScreen('Today');
  expect(screen.queryByText('No trips today — add one')).toBeNull();
});

it('leaves cancelled trips out of the count', async () => {
  await renderScreen('Today', { trips: [buildTrip(), buildTrip({ status: 'cancelled' })] });
  expect(screen.getByText('Fri 15 Jan · 1 trip')).toBeOnTheScreen();
});

it('counts down to the next pick-up', async () => {
  await renderScreen('Today', { trips: [buildTrip()] });
  expect(getFeaturedCard().getByText('in 42 min')).toBeOnTheScreen();
});

it('shows when to leave home for the next pick-up', async () => {
  mockApi({ 'POST /route': () => ({ km: 9, durationMin: 15, isApproximate: true }) });
  await renderScreen('Today', { trips: [buildTrip()], settings: { homeText: 'Xinzhuang' } });
  expect(await getFeaturedCard().findByText('Leave by 07:25')).toBeOnTheScreen();
});

it('leads with the trip in progress', async () => {
  const inProgress = buildTrip({ status: 'in_progress', pickupAt: toInstant('06:40'), destText: 'Jiufen' });
  await renderScreen('Today', { trips: [inProgress, buildTrip({ pickupAt: toInstant('11:00') })] });
  expect(getFeaturedCard().getByText('Jiufen')).toBeOnTheScreen();
});

it('asks about a confirmed trip that should have ended', async () => {
  await renderScreen('Today', { trips: [buildTrip({ pickupAt: toInstant('20:00', '2027-01-14') })] });
  expect(screen.getByText('Did this trip happen?')).toBeOnTheScreen();
});

it('offers to complete a pending trip that should have ended once it is confirmed', async () => {
  const trip = buildTrip({ status: 'pending', pickupAt: toInstant('20:00', '2027-01-14') });
  await renderScreen('Today', { trips: [trip] });
  await pressButton('Yes, confirm it');
  expect(await screen.findByRole('button', { name: 'Yes, complete it' })).toBeOnTheScreen();
});

it('ignores the second tap of a double tap on an overdue trip', async () => {
  const trip = buildTrip({ status: 'pending', pickupAt: toInstant('20:00', '2027-01-14') });
  await renderScreen('Today', { trips: [trip] });
  jest.useFakeTimers({ now: toInstant('07:18') });
  await pressButton('Yes, confirm it');
  await pressButton('Yes, complete it');
  expect(screen.queryByText('Complete this trip')).toBeNull();
});

it('badges both trips of an overlapping pair', async () => {
  await renderScreen('Today', { trips: [buildTrip(), buildTrip({ pickupAt: toInstant('08:30') })] });
  expect(screen.getAllByText('Overlap')).toHaveLength(2);
});

it('names the missing field of a trip', async () => {
  await renderScreen('Today', { trips: [buildTrip({ fare: 90_000, paxCount: 1 })] });
  expect(screen.getByLabelText('Missing info: No phone')).toBeOnTheScreen();
});

it('says that a gap is unchecked while no route is known', async () => {
  await renderScreen('Today', { trips: [buildTrip(), buildTrip({ pickupAt: toInstant('11:00') })] });
  expect(screen.getByText('2 h gap · route estimate unavailable')).toBeOnTheScreen();
});

it("shows tomorrow's early trips and not its later ones", async () => {
  const trips = [
    buildTrip({ pickupAt: toInstant('04:50', TOMORROW) }),
    buildTrip({ pickupAt: toInstant('15:00', TOMORROW) }),
  ];
  await renderScreen('Today', { trips });
  expect(screen.getAllByTestId('trip-card')).toHaveLength(1);
});

it('warns about a short night', async () => {
  const trips = [
    buildTrip({ pickupAt: toInstant('22:30') }),
    buildTrip({ pickupAt: toInstant('04:50', TOMORROW) }),
  ];
  await renderScreen('Today', { trips });
  expect(screen.getByText('Short night: 5 h 20 min between trips')).toBeOnTheScreen();
});
