/**
 * @jest-environment ./test/time-zone-environment.js
 * @time-zone Europe/London
 */
import { buildTrip, toInstant } from '@test/builders/trip';
import { renderScreen } from '@test/render-screen';
import { screen } from '@testing-library/react-native';

it.each([
  ['skips the hour that is lost in spring', '2027-03-28', 0],
  ['repeats the hour that is gained in autumn', '2027-10-31', 2],
])('%s', async (_name, day, labelCount) => {
  await renderScreen(
    { name: 'Day', params: { day } },
    { trips: [buildTrip({ pickupAt: toInstant('08:00', day) })] },
  );
  expect(screen.getByTestId('timeline-trip')).toBeOnTheScreen();
  expect(screen.queryAllByText('01:00', { includeHiddenElements: true })).toHaveLength(labelCount);
});
