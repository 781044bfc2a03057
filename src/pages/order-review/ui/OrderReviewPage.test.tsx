import { buildCapture, buildNewOrder, buildOrder } from '@test/builders/capture';
import { buildTrip, toInstant } from '@test/builders/trip';
import { mockApi } from '@test/mocks/api';
import { renderScreen, setCurrentTime } from '@test/render-screen';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { captureCollection, type Order } from '@/entities/capture';
import { tripCollection, type Trip } from '@/entities/trip';

const ROUTE = { km: 40, durationMin: 30, isApproximate: true, isSamePlace: false };
const WANG_TRIP = buildTrip({ id: 'wang-trip', passengerId: 'wang', estDurationMin: 50 });
const WANG = { passengerName: 'Ms Wang' };

async function renderReview(orders: Order[], trips: Trip[] = []) {
  const { store } = await renderScreen(
    { name: 'OrderReview', params: { captureId: 'capture' } },
    {
      trips,
      passengers: [{ id: 'wang', name: 'Ms Wang' }],
      prepareStore: (seedStore) => seedStore.put(captureCollection, buildCapture({ orders })),
    },
  );
  return { store, listTrips: () => [...store.getRecords(tripCollection).values()] };
}

const press = async (name: string | RegExp) => userEvent.press(await screen.findByRole('button', { name }));
const toggle = (name: string | RegExp) => userEvent.press(screen.getByRole('checkbox', { name }));

beforeEach(() => {
  setCurrentTime(toInstant('04:00'));
  mockApi({ 'POST /route': () => ROUTE });
});

async function cancelWithFee(fee: string) {
  await press('Charge a fee');
  await userEvent.paste(screen.getByLabelText('Cancellation fee (optional)'), fee);
  await press('Cancel trip');
}

describe('verdicts', () => {
  it('gives the time to spare before the next trip', async () => {
    await renderReview([buildNewOrder('06:00')], [WANG_TRIP]);
    expect(await screen.findByText('Fits · 1 h to spare')).toBeOnTheScreen();
  });

  it('names the saved trip that an order overlaps', async () => {
    await renderReview([buildNewOrder('08:25')], [WANG_TRIP]);
    expect(await screen.findByText('Overlaps your 08:00 trip by 25 min')).toBeOnTheScreen();
  });

  it('gives the order’s own length as its overlap with a longer trip', async () => {
    await renderReview([buildNewOrder('10:00')], [{ ...WANG_TRIP, dropoffAt: toInstant('20:00') }]);
    expect(await screen.findByText('Overlaps your 08:00 trip by 30 min')).toBeOnTheScreen();
  });

  it('checks an order against the other orders only while they are ticked', async () => {
    await renderReview([buildNewOrder('10:00'), buildNewOrder('10:20')]);
    await screen.findByText('Overlaps the 10:20 order by 10 min');
    await toggle(/10:20/);
    expect(await screen.findByText('Fits · no other trip near')).toBeOnTheScreen();
  });

  it('is not green without a route estimate', async () => {
    mockApi();
    await renderReview([buildNewOrder('14:00')]);
    expect(
      await screen.findByText('No overlap · route estimate unavailable', {}, { timeout: 10_000 }),
    ).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('saves the ticked orders with their estimates', async () => {
    const { listTrips } = await renderReview([buildNewOrder('10:00'), buildNewOrder('14:00')]);
    await press('Save and confirm 2 trips');
    const savedTrip = { estKm: 40, estDurationMin: 30, captureId: 'capture' };
    await waitFor(() => expect(listTrips()).toMatchObject([savedTrip, savedTrip]));
  });

  it('saves all orders in one commit', async () => {
    const { store, listTrips } = await renderReview([buildNewOrder('10:00'), buildNewOrder('14:00')]);
    const commit = jest.spyOn(store, 'commit');
    await press('Save and confirm 2 trips');
    await waitFor(() => expect(listTrips()).toHaveLength(2));
    expect(commit).toHaveBeenCalledTimes(1);
  });

  it('confirms only complete trips', async () => {
    const { listTrips } = await renderReview([
      buildNewOrder('10:00'),
      buildOrder({ fields: { originText: 'Neihu' } }),
    ]);
    await press('Save and confirm 2 trips');
    await waitFor(() => expect(listTrips().map(({ status }) => status)).toEqual(['confirmed', 'pending']));
  });

  it('saves the trips as pending when confirming is unticked', async () => {
    const { listTrips } = await renderReview([buildNewOrder('10:00')]);
    await toggle('Confirm the new trips too');
    await press('Save 1 trip');
    await waitFor(() => expect(listTrips()).toMatchObject([{ status: 'pending' }]));
  });

  it('asks before it saves a conflict', async () => {
    const { listTrips } = await renderReview([buildNewOrder('08:25')], [WANG_TRIP]);
    await press('Save and confirm 1 trip');
    expect(await screen.findByText('1 trip has a conflict')).toBeOnTheScreen();
    expect(listTrips()).toHaveLength(1);
  });

  it('ticks every order again after Untick all', async () => {
    await renderReview(['06:00', '09:00', '12:00', '15:00', '18:00'].map((time) => buildNewOrder(time)));
    await press('Untick all');
    await press('Tick all');
    expect(screen.getByRole('button', { name: 'Save and confirm 5 trips' })).toBeOnTheScreen();
  });

  it('keeps an unticked order in Drafts', async () => {
    await renderReview([buildNewOrder('10:00'), buildNewOrder('14:00')]);
    await toggle(/14:00/);
    await press('Save and confirm 1 trip');
    await press('Keep in Drafts');
    expect(await screen.findByText('1 draft to finish')).toBeOnTheScreen();
  });

  it('keeps unreviewed orders in Drafts after going back', async () => {
    await renderReview([buildNewOrder('10:00'), buildNewOrder('14:00')]);
    await press('Back');
    expect(await screen.findByText('2 drafts to finish')).toBeOnTheScreen();
  });

  it('marks a duplicate and leaves it unticked', async () => {
    await renderReview([buildNewOrder('08:00', { originText: 'Banqiao' })], [WANG_TRIP]);
    expect(screen.getByText('Duplicate of your 08:00 trip')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /08:00/ })).not.toBeChecked();
  });
});

describe('changes and cancellations', () => {
  const change = buildOrder({
    intent: 'update',
    matchFields: WANG,
    fields: { pickupAt: toInstant('07:30') },
  });
  const cancellation = buildOrder({ intent: 'cancel', matchFields: WANG });

  it('shows the old and the new value', async () => {
    await renderReview([change], [WANG_TRIP]);
    expect(await screen.findByText('Fri 15 Jan  08:00 → 07:30')).toBeOnTheScreen();
  });

  it('changes nothing before the tap', async () => {
    const { listTrips } = await renderReview([change], [WANG_TRIP]);
    await screen.findByRole('button', { name: 'Apply change' });
    expect(listTrips()).toMatchObject([{ pickupAt: toInstant('08:00') }]);
  });

  describe('a message that only shifts the time', () => {
    const shift = buildOrder({
      intent: 'update',
      matchFields: WANG,
      fields: { orderText: 'Ms Wang one hour later' },
      timeShift: { field: 'pickupAt', minutes: 60 },
    });

    it('shows the old and the new time', async () => {
      await renderReview([shift], [WANG_TRIP]);
      expect(await screen.findByText('Fri 15 Jan  08:00 → 09:00')).toBeOnTheScreen();
    });

    it('starts unticked when the trip already holds it', async () => {
      await renderReview([shift], [{ ...WANG_TRIP, orderText: 'the order\nMs Wang one hour later' }]);
      expect(screen.getByRole('checkbox', { name: 'Change to Ms Wang’s trip' })).not.toBeChecked();
    });

    it('moves the trip that the driver chooses when it names none', async () => {
      const { listTrips } = await renderReview([{ ...shift, matchFields: {} }], [WANG_TRIP]);
      await press('Choose the trip');
      await userEvent.press(screen.getByRole('radio', { name: /08:00/ }));
      await press('Apply change');
      await waitFor(() => expect(listTrips()).toMatchObject([{ pickupAt: toInstant('09:00') }]));
    });
  });

  it('keeps the duration of a moved trip', async () => {
    const { listTrips } = await renderReview([change], [WANG_TRIP]);
    await press('Apply change');
    await waitFor(() =>
      expect(listTrips()).toMatchObject([{ pickupAt: toInstant('07:30'), estDurationMin: 50 }]),
    );
  });

  it('estimates the route again for a new address', async () => {
    const { listTrips } = await renderReview([{ ...change, fields: { originText: 'Neihu' } }], [WANG_TRIP]);
    await press('Apply change');
    await waitFor(() => expect(listTrips()).toMatchObject([{ originText: 'Neihu', estDurationMin: 30 }]));
  });

  it('cancels the trip that the driver chooses among several', async () => {
    const laterTrip = { ...WANG_TRIP, id: 'later', pickupAt: toInstant('18:00') };
    const { listTrips } = await renderReview([cancellation], [WANG_TRIP, laterTrip]);
    await press('Choose the trip');
    await userEvent.press(screen.getByRole('radio', { name: /18:00/ }));
    await press('Cancel this trip');
    await waitFor(() => expect(listTrips().map(({ status }) => status)).toEqual(['confirmed', 'cancelled']));
  });

  it('cancels a trip with a fee', async () => {
    const { listTrips } = await renderReview([cancellation], [WANG_TRIP]);
    await cancelWithFee('300');
    await waitFor(() =>
      expect(listTrips()).toMatchObject([{ status: 'cancelled', cancellationFee: 30_000 }]),
    );
  });

  it('does not offer the other trip of the passenger after cancelling one with a fee', async () => {
    const laterTrip = { ...WANG_TRIP, id: 'later', pickupAt: toInstant('18:00') };
    await renderReview([cancellation], [WANG_TRIP, laterTrip]);
    await press('Choose the trip');
    await userEvent.press(screen.getByRole('radio', { name: /18:00/ }));
    await cancelWithFee('300');
    expect(await screen.findByText('Nothing left to review')).toBeOnTheScreen();
  });

  it('restores a cancelled trip on Undo', async () => {
    const { listTrips } = await renderReview([cancellation], [WANG_TRIP]);
    await press('Cancel this trip');
    await press('Undo');
    await waitFor(() => expect(listTrips()).toMatchObject([{ status: 'confirmed' }]));
  });

  it('marks the cancellation of a trip that is already cancelled', async () => {
    await renderReview([cancellation], [{ ...WANG_TRIP, status: 'cancelled' }]);
    expect(screen.getByText('Already cancelled')).toBeOnTheScreen();
  });

  it('turns an order that was added as new back into a change', async () => {
    await renderReview([change]);
    await press('Add as a new trip');
    await screen.findByDisplayValue('Ms Wang');
    await press('Done');
    await press('Change a saved trip instead');
    expect(await screen.findByText('Change to Ms Wang’s trip')).toBeOnTheScreen();
  });

  it('does not offer to add a cancellation as a new trip', async () => {
    await renderReview([cancellation]);
    await screen.findByText('No open trip matches');
    expect(screen.queryByRole('button', { name: 'Add as a new trip' })).toBeNull();
  });

  it('opens a change that matches no trip as a new one', async () => {
    await renderReview([change]);
    await press('Add as a new trip');
    expect(await screen.findByDisplayValue('Ms Wang')).toBeOnTheScreen();
  });
});
