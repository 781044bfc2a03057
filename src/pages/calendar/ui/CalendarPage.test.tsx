import { buildTrip, toInstant } from '@test/builders/trip';
import { createFakeServices } from '@test/fakes';
import { renderScreen, setCurrentTime } from '@test/render-screen';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

const getCell = (day: string) => screen.getByRole('radio', { name: new RegExp(`^${day}`) });
const listMarks = (day: string) =>
  within(getCell(day))
    .queryAllByTestId(/^(dot|band)-/)
    .map(({ props }) => props.testID);
const pressButton = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));
const buildOverlap = () => [buildTrip(), buildTrip({ status: 'pending', pickupAt: toInstant('08:30') })];

beforeEach(() => setCurrentTime(toInstant('07:00')));

it('marks each trip with its own worst conflict', async () => {
  await renderScreen('Calendar', { trips: [...buildOverlap(), buildTrip({ pickupAt: toInstant('18:00') })] });
  expect(listMarks('Fri 15 Jan')).toEqual(['dot-clash', 'dot-clash', 'dot-upcoming']);
});

it('counts the trips and the conflicting pairs of the month', async () => {
  await renderScreen('Calendar', { trips: [...buildOverlap(), buildTrip({ status: 'cancelled' })] });
  expect(screen.getByText('2 trips · 1 clash')).toBeOnTheScreen();
});

it('keeps a conflict visible when the dots are capped', async () => {
  const times = ['08:00', '11:00', '14:00', '17:00', '20:00', '20:30'];
  await renderScreen('Calendar', { trips: times.map((time) => buildTrip({ pickupAt: toInstant(time) })) });
  expect(listMarks('Fri 15 Jan')).toEqual(['dot-clash', 'dot-clash', 'dot-upcoming', 'dot-upcoming']);
  expect(within(getCell('Fri 15 Jan')).getByText('+2')).toBeOnTheScreen();
});

it('keeps the verdict when the filter hides the other trip', async () => {
  await renderScreen('Calendar', { trips: buildOverlap() });
  fireEvent.press(screen.getByRole('radio', { name: 'Pending' }));
  expect(listMarks('Fri 15 Jan')).toEqual(['dot-clash']);
  expect(within(screen.getByTestId('trip-card')).getByText('Overlap')).toBeOnTheScreen();
});

it('continues the band of a charter in the next month', async () => {
  const charter = buildTrip({
    pickupAt: toInstant('09:00', '2027-01-31'),
    dropoffAt: toInstant('00:00', '2027-02-02'),
  });
  await renderScreen('Calendar', { trips: [charter] });
  pressButton('Next month');
  expect([listMarks('Mon 1 Feb'), listMarks('Tue 2 Feb')]).toEqual([['band-upcoming'], []]);
});

it('marks a short trip across midnight only on its pick-up day', async () => {
  await renderScreen('Calendar', { trips: [buildTrip({ pickupAt: toInstant('23:30') })] });
  expect([listMarks('Fri 15 Jan'), listMarks('Sat 16 Jan')]).toEqual([['dot-upcoming'], []]);
});

it('marks a trip that has only a date', async () => {
  await renderScreen('Calendar', {
    trips: [buildTrip({ status: 'pending', pickupAt: null, pickupDate: '2027-01-20' })],
  });
  expect(listMarks('Wed 20 Jan')).toEqual(['dot-untimed']);
});

it('jumps to a month of another year', async () => {
  await renderScreen('Calendar');
  pressButton(/January 2027/);
  pressButton('Next year');
  pressButton('March 2028');
  expect(getCell('Wed 1 Mar 2028')).toBeChecked();
});

it('returns to today', async () => {
  await renderScreen('Calendar');
  pressButton('Previous month');
  pressButton('Go to today');
  expect(getCell('Fri 15 Jan')).toBeChecked();
});

it.each([
  [0, 'Sun'],
  [1, 'Mon'],
] as const)('starts the week on weekday %i when the device does', async (weekStartsOn, label) => {
  const services = createFakeServices();
  const locale = { ...services.getLocale(), weekStartsOn };
  await renderScreen('Calendar', { services: { ...services, getLocale: () => locale } });
  expect(screen.getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true })[0]).toHaveTextContent(label);
});

it('shows an old month as loading until the history has been read', async () => {
  const { store } = await renderScreen('Calendar');
  act(() => store.state.setState({ isHistoryLoaded: false }));
  expect(screen.queryByText('Loading')).toBeNull();
  pressButton('Previous month');
  pressButton('Previous month');
  expect(screen.getByText('Loading')).toBeOnTheScreen();
});
