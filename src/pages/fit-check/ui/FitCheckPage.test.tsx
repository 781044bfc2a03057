import { buildTrip, toInstant } from '@test/builders/trip';
import { enterAddress } from '@test/enter-address';
import { mockApi, respondWithError } from '@test/mocks/api';
import { renderScreen, setCurrentTime } from '@test/render-screen';
import { pressButton } from '@test/user-actions';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/shared/lib/time';

type Setup = Parameters<typeof renderScreen>[1];

const ROUTE = { km: 40, durationMin: 30, isApproximate: false };
const trips = ['08:00', '14:00'].map((time) => buildTrip({ pickupAt: toInstant(time), estDurationMin: 60 }));
let api: ReturnType<typeof mockApi>;

async function checkTrip(time: string, setup: Setup = {}) {
  await renderScreen(
    { name: 'FitCheck', params: { pickupAt: toInstant(time) } },
    { trips, settings: { costPerKm: 500 }, ...setup },
  );
  enterAddress('Pick-up', 'Neihu');
  enterAddress('Drop-off', 'Beitou');
}

function buildOrder(extracted: object, overrides: object = {}) {
  const fields = {
    pickupAt: new Date(toInstant('11:00')).toISOString(),
    originText: 'Neihu',
    destText: 'Beitou',
  };
  return {
    intent: 'create',
    extracted: { ...fields, ...extracted },
    confidence: {},
    matchFields: {},
    spans: {},
    hints: {},
    ...overrides,
  };
}

/** The pick-up is 40 minutes after `landingTime`. */
function buildArrival(landingTime: string) {
  return buildOrder({
    direction: 'from_airport',
    flightAt: new Date(toInstant(landingTime)).toISOString(),
    pickupAt: new Date(toInstant(landingTime) + 40 * MINUTE_MS).toISOString(),
  });
}

async function pasteOrders(order: object, ...additionalOrders: object[]) {
  api.routes['POST /extract'] = () => ({ ...order, additionalOrders, text: 'message' });
  const { services } = await renderScreen(
    { name: 'FitCheck', params: {} },
    { trips, settings: { costPerKm: 500 } },
  );
  services.device.clipboardText = 'message';
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Paste order' })));
}

beforeEach(() => {
  setCurrentTime(toInstant('07:00'));
  api = mockApi({ 'POST /route': () => ROUTE });
});

describe('verdict', () => {
  it('gives the range of pick-up times of a trip that fits', async () => {
    await checkTrip('11:00');
    expect(await screen.findByText('Any pick-up from 09:50 to 12:40 works')).toBeOnTheScreen();
  });

  it('moves an overlapping trip to the nearest time that fits', async () => {
    await checkTrip('08:45');
    fireEvent.press(await screen.findByRole('button', { name: 'Try 09:50' }));
    expect(await screen.findByText('This trip fits')).toBeOnTheScreen();
  });

  it('leaves out a trip without a conflict when another one is nearer', async () => {
    await checkTrip('10:30', {
      trips: [...trips, buildTrip({ pickupAt: toInstant('10:00'), estDurationMin: 60 })],
    });
    await screen.findByText('Overlaps another trip');
    expect(screen.getByText(/^10:00/)).toBeOnTheScreen();
    expect(screen.queryByText(/^08:00/)).toBeNull();
  });

  it('gives the range of an arrival in landing times', async () => {
    await pasteOrders(buildArrival('10:20'));
    expect(await screen.findByText('Any landing from 09:10 to 12:00 works')).toBeOnTheScreen();
  });

  it('does not offer to move an arrival away from its flight', async () => {
    await pasteOrders(buildArrival('08:00'));
    await screen.findByText('It would fit if the flight landed at 09:10');
    expect(screen.queryByRole('button', { name: /^Try/ })).toBeNull();
  });

  it('is not green when a place has no route', async () => {
    api.routes['POST /route'] = respondWithError(422, 'place_not_found');
    await checkTrip('11:00', { trips: [] });
    expect(await screen.findByText('No clash found')).toBeOnTheScreen();
  });

  it('is not green when only the drive to the next trip is unknown', async () => {
    api.routes['POST /route'] = (request) =>
      request.body.dest.text === 'Banqiao' ? respondWithError(422, 'no_road')(request) : ROUTE;
    await checkTrip('11:00');
    expect(await screen.findByText('No clash found')).toBeOnTheScreen();
  });

  it('is not green for a charter without an end', async () => {
    await pasteOrders(buildOrder({ direction: 'charter' }));
    expect(await screen.findByText(/end time is unknown/)).toBeOnTheScreen();
  });
});

describe('money', () => {
  it('adds the tolls to the cost of the distance', async () => {
    await checkTrip('11:00');
    fireEvent.changeText(screen.getByLabelText('Tolls'), '４０');
    expect(await screen.findByText('NT$240')).toBeOnTheScreen();
  });

  it.each([
    [451, 'NT$180'],
    [31, 'NT$12.40'],
  ])('at %i hundredths per km shows the cost as %s', async (costPerKm, expected) => {
    await checkTrip('11:00', { settings: { costPerKm } });
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('shows no cost while the tolls are not an amount', async () => {
    await checkTrip('11:00');
    await screen.findByText('NT$200');
    fireEvent.changeText(screen.getByLabelText('Tolls'), '4o');
    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.queryByText('NT$200')).toBeNull();
  });

  it('takes a cost per km when none is set', async () => {
    await checkTrip('11:00', { settings: {} });
    fireEvent.press(screen.getByText('Set cost per km'));
    fireEvent.changeText(screen.getAllByLabelText('Cost per km').at(-1)!, '4.5');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(await screen.findByText('NT$180')).toBeOnTheScreen();
  });

  it('deducts the cost, the empty drive and the commission from the fare', async () => {
    await pasteOrders(buildOrder({ fare: '1300.00', commissionAmount: '150.00' }));
    expect(await screen.findByText('NT$750')).toBeOnTheScreen();
  });

  it('starts the empty drive at home when no trip comes before', async () => {
    await checkTrip('11:00', { trips: [], settings: { costPerKm: 500, homeText: 'Linkou' } });
    fireEvent.changeText(screen.getByLabelText('Fare'), '1000');
    expect(await screen.findByText('Empty drive from home · 40 km')).toBeOnTheScreen();
  });
});

describe('Paste order', () => {
  it('steps through a message with several orders', async () => {
    await pasteOrders(buildOrder({}), buildOrder({ originText: 'Tamsui' }));
    await screen.findByText('This message has 2 orders');
    fireEvent.press(screen.getByRole('button', { name: 'Next order' }));
    expect(await screen.findByRole('button', { name: 'Pick-up' })).toHaveTextContent('Tamsui');
  });

  it('does not check a cancellation as a new order', async () => {
    await pasteOrders(buildOrder({}, { intent: 'cancel' }));
    expect(await screen.findByText('This isn’t a new order')).toBeOnTheScreen();
  });

  it('points out a time that was read with low confidence', async () => {
    await pasteOrders(
      buildOrder({}, { hints: { pickupAt: { reasonCode: 'inferred' } }, confidence: { pickupAt: 0.5 } }),
    );
    expect(await screen.findByText('Check this against the message')).toBeOnTheScreen();
  });

  it('says so when the clipboard is empty', async () => {
    await renderScreen({ name: 'FitCheck', params: {} });
    fireEvent.press(screen.getByRole('button', { name: 'Paste order' }));
    expect(await screen.findByText('Nothing to paste')).toBeOnTheScreen();
  });
});

describe('Create trip from a pasted order', () => {
  const LOW_CONFIDENCE_FARE = { hints: { fare: { reasonCode: 'inferred' } }, confidence: { fare: 0.5 } };

  it('shows the message in the editor', async () => {
    await pasteOrders(buildOrder({}));
    await pressButton('Create trip');
    expect(await screen.findByText('message')).toBeOnTheScreen();
  });

  it('highlights a value that was read with low confidence', async () => {
    await pasteOrders(buildOrder({ fare: '1300.00' }, LOW_CONFIDENCE_FARE));
    await pressButton('Create trip');
    expect(await screen.findByText(/^1 to check/)).toBeOnTheScreen();
  });

  it('keeps a value that the driver corrected', async () => {
    await pasteOrders(buildOrder({ fare: '1300.00' }, LOW_CONFIDENCE_FARE));
    fireEvent.changeText(screen.getByLabelText('Fare'), '1500');
    await pressButton('Create trip');
    await screen.findByRole('button', { name: 'Save and confirm' });
    expect(screen.getByLabelText('Fare')).toHaveDisplayValue('1500');
  });
});
