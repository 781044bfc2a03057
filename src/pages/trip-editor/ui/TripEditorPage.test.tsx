import { buildTrip, toInstant } from '@test/builders/trip';
import { enterAddress, searchAddress } from '@test/enter-address';
import { mockApi } from '@test/mocks/api';
import { setCurrentTime } from '@test/render-screen';
import { COMPLETE_PREFILL, renderEditor, renderNewTrip, renderStoredTrip } from '@test/trip-editor';
import { pressButton, typeText } from '@test/user-actions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTripChange, tripCollection } from '@/entities/trip';

const ROUTE = { km: 40, durationMin: 45, isApproximate: true, isSamePlace: false };

beforeEach(() => {
  setCurrentTime(toInstant('07:00'));
  mockApi();
});

async function saveTrip(label = 'Save') {
  await pressButton(label);
  await waitFor(() => expect(screen.queryByLabelText('Flight number')).toBeNull());
}

describe('saving', () => {
  it('saves an incomplete trip as pending', async () => {
    const { listTrips } = await renderNewTrip({ originText: 'Neihu' });
    await saveTrip();
    expect(listTrips()).toMatchObject([{ status: 'pending', originText: 'Neihu', paxCount: null }]);
  });

  it('blocks "Save and confirm" and names the missing field', async () => {
    const { listTrips } = await renderNewTrip({ ...COMPLETE_PREFILL, destText: null });
    await pressButton('Save and confirm');
    expect(await screen.findByText('Enter the destination.')).toBeOnTheScreen();
    expect(listTrips()).toEqual([]);
  });

  it('shows the missing field after a blocked confirmation, until it is filled', async () => {
    const trip = buildTrip({ status: 'pending', destText: null });
    await renderEditor({ mode: 'edit', tripId: trip.id, missingFields: ['destText'] }, { trips: [trip] });
    await screen.findByText('Enter the destination.');
    enterAddress('To', 'Tamsui');
    await waitFor(() => expect(screen.queryByText('Enter the destination.')).toBeNull());
  });

  it('keeps a confirmed trip from losing a required field', async () => {
    const { listTrips } = await renderStoredTrip(buildTrip());
    enterAddress('From', '');
    await pressButton('Save');
    expect(await screen.findByText('Enter the pick-up place.')).toBeOnTheScreen();
    expect(listTrips()[0]?.originText).toBe('Banqiao');
  });

  it('keeps the form and says so when the phone cannot write', async () => {
    const { services } = await renderNewTrip();
    services.crashReporting.captureError = jest.fn();
    await typeText('Notes', 'Gate 3');
    jest.spyOn(services.keyValueStore, 'set').mockRejectedValue(new Error('Disk full'));
    await pressButton('Save');
    expect(await screen.findByText('Couldn’t save. Please try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Gate 3');
  });

  it('saves the trip and opens its return trip', async () => {
    const { listTrips } = await renderNewTrip();
    await pressButton(/Add return trip/);
    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'From' })).toHaveAccessibilityValue({ text: 'Tamsui' }),
    );
    expect(listTrips()).toHaveLength(1);
  });
});

describe('another phone', () => {
  it('keeps an edit that arrives while the form is open', async () => {
    const trip = buildTrip({ fare: 100_000 });
    const { store, listTrips } = await renderStoredTrip(trip);
    await typeText('Notes', 'Gate 3');
    await act(() => store.commit([createTripChange(trip.id, { amountPaid: 50_000, notes: 'Old' })]));
    await saveTrip();
    expect(listTrips()).toMatchObject([{ amountPaid: 50_000, notes: 'Gate 3' }]);
  });

  it('saves a trip that was deleted meanwhile as a new one', async () => {
    const trip = buildTrip();
    const { store, listTrips } = await renderStoredTrip(trip);
    await typeText('Notes', 'Gate 3');
    await act(() => store.commitDeletion(tripCollection, trip.id));
    await saveTrip();
    expect(listTrips()).toMatchObject([{ originText: 'Banqiao', notes: 'Gate 3' }]);
  });
});

describe('route', () => {
  it('estimates the drive through every stop', async () => {
    mockApi({ 'POST /route': () => ROUTE });
    const { listTrips } = await renderNewTrip();
    await pressButton('Add stop');
    enterAddress('Stop 1', 'Shilin');
    await screen.findByText('About 80 km · 1 h 30 min');
    await saveTrip();
    expect(listTrips()).toMatchObject([{ estKm: 80, estDurationMin: 90 }]);
  });

  it('adds the wait for an arrival to its duration', async () => {
    mockApi({ 'POST /route': () => ROUTE });
    const arrival = { direction: 'from_airport', flightAt: COMPLETE_PREFILL.pickupAt } as const;
    const { listTrips } = await renderNewTrip({ ...COMPLETE_PREFILL, ...arrival });
    await saveTrip();
    expect(listTrips()).toMatchObject([{ estDurationMin: 45 + 40 }]);
  });

  it('drops the coordinates and the estimate of an address that is retyped offline', async () => {
    const { listTrips } = await renderStoredTrip(buildTrip({ originLat: 25, originLng: 121, estKm: 40 }));
    enterAddress('From', 'Keelung');
    await saveTrip();
    expect(listTrips()).toMatchObject([{ originText: 'Keelung', originLat: null, estKm: null }]);
  });

  it('saves while the route request hangs', async () => {
    mockApi({ 'POST /route': () => new Promise(() => {}) });
    const { listTrips } = await renderNewTrip();
    await pressButton('Save');
    await act(() => jest.advanceTimersByTimeAsync(1500));
    expect(listTrips()).toHaveLength(1);
  });

  it('suggests a pick-up for a departure with only a flight time', async () => {
    mockApi({ 'POST /route': () => ROUTE });
    const flightAt = toInstant('02:00', '2027-01-19');
    const departure = {
      direction: 'to_airport',
      pickupAt: null,
      pickupDate: '2027-01-19',
      flightAt,
    } as const;
    const { listTrips } = await renderNewTrip({ ...COMPLETE_PREFILL, ...departure });
    fireEvent.press(await screen.findByRole('button', { name: 'Use' }));
    await saveTrip();
    expect(listTrips()).toMatchObject([{ pickupAt: toInstant('22:15', '2027-01-18'), flightAt }]);
  });

  it('fills the flight details from an airport suggestion', async () => {
    const terminal = {
      text: 'Taoyuan T2',
      lat: 25,
      lng: 121,
      kind: 'terminal',
      detail: 'TPE',
      terminal: '2',
    };
    mockApi({ 'GET /places': () => ({ places: [terminal] }) });
    const { listTrips } = await renderNewTrip({});
    searchAddress('To', 'tpe');
    fireEvent.press(await screen.findByText('Taoyuan T2'));
    await saveTrip();
    expect(listTrips()).toMatchObject([
      { direction: 'to_airport', airport: 'TPE', terminal: '2', destLat: 25 },
    ]);
  });

  it('asks a charter for its end', async () => {
    const { pickInstant, listTrips } = await renderNewTrip({ ...COMPLETE_PREFILL, direction: 'charter' });
    expect(screen.getByText('When does the charter end?')).toBeOnTheScreen();
    await pickInstant('Drop-off date', toInstant('12:00', '2027-01-17'));
    await pickInstant('Drop-off time', toInstant('18:00'));
    await pressButton('Save');
    await waitFor(() => expect(listTrips()).toMatchObject([{ dropoffAt: toInstant('18:00', '2027-01-17') }]));
  });
});

describe('conflicts', () => {
  const otherTrip = buildTrip({ pickupAt: toInstant('08:30'), dropoffAt: toInstant('09:30') });

  it('saves nothing when the driver chooses Edit', async () => {
    const { listTrips } = await renderNewTrip(COMPLETE_PREFILL, { trips: [otherTrip] });
    await pressButton('Save');
    await screen.findByText('1 schedule conflict');
    await pressButton('Edit');
    expect(listTrips()).toHaveLength(1);
  });

  it('does not ask again about a conflict that was accepted', async () => {
    const { listTrips } = await renderStoredTrip(buildTrip(COMPLETE_PREFILL), { trips: [otherTrip] });
    await typeText('Notes', 'Gate 3');
    await saveTrip();
    expect(listTrips().map(({ notes }) => notes)).toContain('Gate 3');
  });

  it('asks again when an accepted conflict gets worse', async () => {
    const tightTrip = buildTrip({ pickupAt: toInstant('10:00') });
    const { pickInstant } = await renderStoredTrip(tightTrip, { trips: [otherTrip] });
    await pickInstant('Pick-up time', toInstant('09:15'));
    await pressButton('Save');
    expect(await screen.findByText('Overlaps by 15 min')).toBeOnTheScreen();
  });

  it('points to a saved trip that the new one repeats', async () => {
    await renderNewTrip(COMPLETE_PREFILL, { trips: [buildTrip(COMPLETE_PREFILL)] });
    expect(screen.getByText('This trip may already be saved')).toBeOnTheScreen();
  });
});

describe('passenger and source', () => {
  it('offers a known passenger’s addresses before more common ones', async () => {
    const trips = [
      buildTrip(),
      buildTrip(),
      buildTrip({ passengerId: 'chen', originText: '12 Minsheng Rd' }),
    ];
    await renderNewTrip({}, { trips, passengers: [{ id: 'chen', name: 'Mr Chen', phone: '+886912345678' }] });
    await typeText('Phone', '０９１２ ３４５ ６７８');
    expect(screen.getByText('Saved passenger: Mr Chen')).toBeOnTheScreen();
    searchAddress('From', '');
    expect(screen.getAllByText(/^(Banqiao|12 Minsheng Rd)$/)[0]).toHaveTextContent('12 Minsheng Rd');
  });

  it('fills the terms of a chosen source, with a commission that follows the fare', async () => {
    const agency = {
      id: 'sunrise',
      name: 'Sunrise',
      type: 'agency',
      payer: 'source',
      commissionPercent: 10,
    } as const;
    const { listTrips } = await renderNewTrip(undefined, {
      sources: [{ ...agency, paymentMethod: 'transfer' }],
    });
    fireEvent.press(screen.getByRole('checkbox', { name: 'Sunrise' }));
    await typeText('Fare', '1,200');
    await saveTrip();
    expect(listTrips()).toMatchObject([
      {
        sourceType: 'agency',
        paymentMethod: 'transfer',
        passengerPayableAmount: 0,
        commissionAmount: 12_000,
      },
    ]);
  });

  it('creates a source without leaving the editor', async () => {
    const { listTrips } = await renderNewTrip();
    await pressButton('Add a source');
    await typeText('Find or add a source', 'North Fleet');
    fireEvent.press(screen.getByRole('radio', { name: 'Fleet' }));
    await pressButton('Add “North Fleet”');
    await screen.findByRole('checkbox', { name: 'North Fleet', checked: true });
    await saveTrip();
    expect(listTrips()).toMatchObject([{ sourceName: 'North Fleet', sourceType: 'fleet' }]);
  });
});
