import { buildTrip, toInstant } from '@test/builders/trip';
import { mockApi } from '@test/mocks/api';
import { renderScreen, setCurrentTime } from '@test/render-screen';
import { act, waitFor } from '@testing-library/react-native';

import { tripCollection, type TripFields } from '@/entities/trip';
import { MINUTE_MS } from '@/shared/lib/time';

/** Launches offline with a trip that has no estimates, and then lets the server answer. */
async function reconnectWithTrip(fields: Partial<TripFields>) {
  setCurrentTime(toInstant('07:00'));
  const api = mockApi();
  const trip = buildTrip({ pickupAt: toInstant('09:00'), estKm: null, estDurationMin: null, ...fields });
  const { store } = await renderScreen({ name: 'Drafts' }, { trips: [trip] });
  api.routes['POST /route'] = () => ({ km: 40, durationMin: 90, isApproximate: false });
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
  return () => store.getRecords(tripCollection).get(trip.id);
}

describe('a trip that was saved offline', () => {
  it('gets its estimates when the route arrives', async () => {
    const getTrip = await reconnectWithTrip({});
    await waitFor(() => expect(getTrip()).toMatchObject({ estKm: 40, estDurationMin: 90 }));
  });

  it('keeps the duration that the driver entered', async () => {
    const getTrip = await reconnectWithTrip({ estDurationMin: 45 });
    await waitFor(() => expect(getTrip()).toMatchObject({ estKm: 40, estDurationMin: 45 }));
  });
});
