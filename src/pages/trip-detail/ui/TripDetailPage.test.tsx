import { buildCapture } from '@test/builders/capture';
import { buildTrip, toInstant } from '@test/builders/trip';
import { openTripDetail } from '@test/trip-detail';
import { renderScreen, setCurrentTime } from '@test/render-screen';
import { pressButton } from '@test/user-actions';
import { act, screen } from '@testing-library/react-native';

import { captureCollection } from '@/entities/capture';
import { tripCollection } from '@/entities/trip';
import { i18n } from '@/shared/i18n';

const ARRIVAL = {
  direction: 'from_airport',
  flightAt: toInstant('07:50'),
  pickupAt: toInstant('08:30'),
  dropoffAt: toInstant('09:20'),
} as const;

beforeEach(() => setCurrentTime(toInstant('07:48')));

describe('details', () => {
  it('names the day, the countdown and the current name of the source', async () => {
    await openTripDetail(
      { ...ARRIVAL, sourceId: 'source', sourceName: 'Old name' },
      { sources: [{ id: 'source', name: 'Sunrise Travel' }] },
    );
    expect(screen.getByText('Fri 15 Jan · in 42 min · from Sunrise Travel')).toBeOnTheScreen();
  });

  it("asks the driver to collect only the passenger's unpaid part", async () => {
    await openTripDetail({ fare: 1100_00, passengerPayableAmount: 900_00, amountPaid: 100_00 });
    expect(screen.getByText('Collect NT$800')).toBeOnTheScreen();
  });

  it('shows child seats in the heading', async () => {
    await openTripDetail({ childSeats: 2 });
    expect(screen.getByText('2 child seats')).toBeOnTheScreen();
  });

  it('lists the missing info of a confirmed trip', async () => {
    await openTripDetail({ direction: 'to_airport', paxCount: 2 });
    expect(screen.getByText('No fare · No flight')).toBeOnTheScreen();
  });

  it('shows the trip that it overlaps', async () => {
    await openTripDetail(ARRIVAL, { trips: [buildTrip({ pickupAt: toInstant('09:00') })] });
    expect(screen.getByText('Overlaps by 20 min')).toBeOnTheScreen();
  });

  describe('during a charter of several days', () => {
    const charter = buildTrip({
      pickupAt: toInstant('09:00', '2027-01-14'),
      dropoffAt: toInstant('18:00', '2027-01-16'),
    });

    it('counts only the time that both trips run as the overlap', async () => {
      await openTripDetail(ARRIVAL, { trips: [charter] });
      expect(screen.getByText('Overlaps by 50 min')).toBeOnTheScreen();
    });

    it('names the first and last day of the charter', async () => {
      await openTripDetail(ARRIVAL, { trips: [charter] });
      expect(screen.getByText('14–16 Jan')).toBeOnTheScreen();
    });
  });

  it('copies an address', async () => {
    const { services } = await openTripDetail({ originText: '台北市信義區松壽路2號' });
    await pressButton(/松壽路2號.*Copy address/);
    expect(services.device.clipboardText).toBe('台北市信義區松壽路2號');
  });

  it('says so when the trip is deleted while it is open', async () => {
    const { store, getTrip } = await openTripDetail();
    await act(() => store.commitDeletion(tripCollection, getTrip()!.id));
    expect(await screen.findByText('This trip was deleted')).toBeOnTheScreen();
  });

  it('says so when the trip does not exist', async () => {
    await renderScreen({ name: 'TripDetail', params: { tripId: 'unknown' } });
    expect(await screen.findByText('This trip was deleted')).toBeOnTheScreen();
  });
});

describe('original order', () => {
  it('shows the order text when the capture is on another phone', async () => {
    await openTripDetail({ captureId: 'other-phone', orderText: 'CI5 T2 to Xinyi' });
    await pressButton(/Original message/);
    expect(screen.getByText('CI5 T2 to Xinyi')).toBeOnTheScreen();
  });

  it.each([
    ['pending', 'Waiting to read this order'],
    ['failed', 'This order couldn’t be read'],
  ] as const)('explains a draft whose extraction is %s', async (extractionStatus, expectedTitle) => {
    const capture = buildCapture({ extractionStatus, draftTripId: 'draft' });
    await renderScreen(
      { name: 'TripDetail', params: { tripId: 'draft' } },
      {
        trips: [buildTrip({ id: 'draft', status: 'pending', pickupAt: null, captureId: capture.id })],
        prepareStore: (store) => store.put(captureCollection, capture),
      },
    );
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

it.each([
  ['Duplicate', 'Banqiao'],
  ['Add return trip', 'Taoyuan Airport'],
])('opens the editor on "%s" with the pick-up %s', async (label, expectedOrigin) => {
  await openTripDetail();
  await pressButton('More');
  await pressButton(label);
  const originField = await screen.findByRole('button', { name: i18n.t('editor:field.origin') });
  expect(originField).toHaveTextContent(expectedOrigin, { exact: false });
});

describe('flight delay', () => {
  it('shifts the landing, pick-up and drop-off equally', async () => {
    const { getTrip } = await openTripDetail(ARRIVAL);
    await pressButton('Delay by 30 minutes');
    expect(getTrip()).toMatchObject({
      flightAt: toInstant('08:20'),
      pickupAt: toInstant('09:00'),
      dropoffAt: toInstant('09:50'),
    });
  });

  it('moves the trip to the next day for a landing after midnight', async () => {
    const { services, getTrip } = await openTripDetail({
      direction: 'from_airport',
      flightAt: toInstant('23:10'),
      pickupAt: toInstant('23:50'),
    });
    services.device.dateTimeSelections.push(new Date(toInstant('00:40')));
    await pressButton('New landing time');
    expect(getTrip()?.pickupAt).toBe(toInstant('01:20', '2027-01-16'));
  });

  it('keeps the times when the driver declines the conflict', async () => {
    const { getTrip } = await openTripDetail(ARRIVAL, {
      trips: [buildTrip({ pickupAt: toInstant('10:10') })],
    });
    await pressButton('Delay by 60 minutes');
    await pressButton('Keep old times');
    expect(getTrip()?.pickupAt).toBe(ARRIVAL.pickupAt);
  });

  it('is not offered for a departure', async () => {
    await openTripDetail({ ...ARRIVAL, direction: 'to_airport' });
    expect(screen.queryByText('Delayed?')).toBeNull();
  });
});

describe('deletion', () => {
  it('keeps the trip when the confirmation is declined', async () => {
    const { getTrip } = await openTripDetail();
    await pressButton('More');
    await pressButton('Delete trip');
    await pressButton('Cancel');
    expect(getTrip()).toBeDefined();
  });

  it('reports a failed deletion', async () => {
    const { store } = await openTripDetail();
    jest.spyOn(store, 'commitDeletion').mockRejectedValue(new Error('Disk full'));
    await pressButton('More');
    await pressButton('Delete trip');
    await pressButton('Delete');
    expect(await screen.findByText(/Couldn’t delete the trip/)).toBeOnTheScreen();
  });
});

describe('links', () => {
  it('opens the page of the passenger', async () => {
    await openTripDetail();
    await pressButton(/^Ms Okafor/);
    expect(await screen.findByRole('button', { name: 'Book again' })).toBeOnTheScreen();
  });

  it('opens the page of the source', async () => {
    await openTripDetail({ sourceId: 'source' }, { sources: [{ id: 'source', name: 'Sunrise Travel' }] });
    await pressButton(/^Sunrise Travel/);
    expect(await screen.findByTestId('source-balance')).toBeOnTheScreen();
  });
});
