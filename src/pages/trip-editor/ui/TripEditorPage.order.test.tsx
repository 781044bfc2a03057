import { buildTrip, toInstant } from '@test/builders/trip';
import { setCurrentTime } from '@test/render-screen';
import { buildOrderCapture, renderOrder, renderStoredTrip } from '@test/trip-editor';
import { pressButton, typeText } from '@test/user-actions';
import { act, screen, waitFor } from '@testing-library/react-native';

import { captureCollection } from '@/entities/capture';
import { createTripChange } from '@/entities/trip';
import type { LocalStore } from '@/shared/storage';

const HALF_DAY_HINTS = {
  pickupAt: { reasonCode: 'half_day_guessed', alternativeValue: toInstant('21:00') },
} as const;

beforeEach(() => setCurrentTime(toInstant('07:00')));

function getCapture(store: LocalStore) {
  return store.getRecords(captureCollection).get('capture');
}

it('says why a field is highlighted and counts it', async () => {
  await renderOrder({ hints: HALF_DAY_HINTS });
  expect(screen.getByText('Morning or evening?')).toBeOnTheScreen();
  expect(screen.getByText('1 to check')).toBeOnTheScreen();
});

it('questions a past date without blaming its year', async () => {
  await renderOrder({ hints: { pickupAt: { reasonCode: 'date_in_past', alternativeValue: null } } });
  expect(screen.getByText('That date is in the past. Is it right?')).toBeOnTheScreen();
});

it('takes the other reading in one tap', async () => {
  await renderOrder({ hints: HALF_DAY_HINTS });
  await pressButton('Use 21:00');
  expect(screen.getByRole('button', { name: 'Pick-up time' })).toHaveAccessibilityValue({ text: '21:00' });
});

it('clears a highlight when the same value is picked again', async () => {
  const { pickInstant } = await renderOrder({ hints: HALF_DAY_HINTS });
  await pickInstant('Pick-up time', toInstant('09:00'));
  expect(screen.queryByText('1 to check')).toBeNull();
});

it('confirms the order under its trip id and marks it saved', async () => {
  const { store, listTrips } = await renderOrder({});
  await pressButton('Save and confirm');
  await waitFor(() => expect(getCapture(store)?.orders[0]?.outcome).toBe('saved'));
  expect(listTrips()).toMatchObject([{ id: 'order-trip', status: 'confirmed', captureId: 'capture' }]);
});

it('dismisses an order that the driver discards', async () => {
  const { store } = await renderOrder({});
  await pressButton('Back');
  await pressButton('Discard');
  await waitFor(() => expect(getCapture(store)?.orders[0]?.outcome).toBe('dismissed'));
});

it('keeps a review edit in the capture and creates no trip', async () => {
  const { store, listTrips } = await renderOrder({}, { isReview: true });
  await typeText('Fare', '900');
  await pressButton('Done');
  await waitFor(() => expect(getCapture(store)?.orders[0]?.edits).toEqual({ fare: 90_000 }));
  expect(listTrips()).toEqual([]);
});

describe('a draft', () => {
  async function renderEditedDraft() {
    const draft = buildTrip({ status: 'pending', captureId: 'capture', pickupAt: null });
    const capture = buildOrderCapture({}, { extractionStatus: 'none', orders: [], draftTripId: draft.id });
    const rendered = await renderStoredTrip(draft, {
      prepareStore: (store) => store.put(captureCollection, capture),
    });
    await typeText('Fare', '900');
    await typeText('Flight number', 'B');
    await typeText('Flight number', '');
    return { ...rendered, draft };
  }

  it('takes a late result only into fields that were neither typed nor cleared', async () => {
    const { store, draft, listTrips } = await renderEditedDraft();
    await act(() =>
      store.commit([createTripChange(draft.id, { fare: 120_000, flightNo: 'BR198', paxCount: 3 })]),
    );
    expect(screen.getByLabelText('Passengers: 3')).toBeOnTheScreen();
    await pressButton('Save');
    await waitFor(() => expect(listTrips()).toMatchObject([{ fare: 90_000, flightNo: null, paxCount: 3 }]));
  });

  it('records the typed and the cleared fields on its capture', async () => {
    const { store } = await renderEditedDraft();
    await pressButton('Save');
    await waitFor(() => expect(getCapture(store)?.touchedFields).toEqual(['fare', 'flightNo']));
  });
});
