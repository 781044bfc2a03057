import { tripCollection, type TripFields } from '@/entities/trip';

import { buildTrip } from './builders/trip';
import { renderScreen } from './render-screen';

/** Renders Trip detail for a confirmed trip with `fields`, whose passenger has a phone number. */
export async function openTripDetail(
  fields: Partial<TripFields> = {},
  setup: Parameters<typeof renderScreen>[1] = {},
) {
  const trip = buildTrip({ passengerId: 'passenger', ...fields });
  const { services, store } = await renderScreen(
    { name: 'TripDetail', params: { tripId: trip.id } },
    {
      passengers: [{ id: 'passenger', name: 'Ms Okafor', phone: '+886912345678' }],
      ...setup,
      trips: [trip, ...(setup.trips ?? [])],
    },
  );
  return { services, store, getTrip: () => store.getRecords(tripCollection).get(trip.id) };
}
