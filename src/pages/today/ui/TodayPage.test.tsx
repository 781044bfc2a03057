import { buildTrip, toInstant } from '@test/builders/trip';
import { renderScreen, setCurrentTime } from '@test/render-screen';
import { screen } from '@testing-library/react-native';

beforeEach(() => setCurrentTime(toInstant('07:00')));

it('invites the driver to add a trip on an empty day', async () => {
  await renderScreen('Today');
  expect(screen.getByText('No trips today — add one')).toBeOnTheScreen();
});

it('badges both trips of an overlapping pair', async () => {
  await renderScreen('Today', { trips: [buildTrip(), buildTrip({ pickupAt: toInstant('08:30') })] });
  expect(screen.getAllByText('Overlap')).toHaveLength(2);
});
