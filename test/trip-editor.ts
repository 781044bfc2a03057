import type { StackRoutes } from '@/app/navigation/routes';
import {
  CAPTURE_DEFAULTS,
  captureCollection,
  createOrder,
  type Capture,
  type ParsedOrder,
} from '@/entities/capture';
import { tripCollection, type Trip, type TripInput } from '@/entities/trip';

import { toInstant } from './builders/trip';
import { renderScreen } from './render-screen';
import { pressButton } from './user-actions';

type Setup = NonNullable<Parameters<typeof renderScreen>[1]>;

export const COMPLETE_PREFILL = { pickupAt: toInstant('09:00'), originText: 'Neihu', destText: 'Tamsui' };

export async function renderEditor(params: StackRoutes['TripEditor'], setup?: Setup) {
  const { store, services } = await renderScreen({ name: 'TripEditor', params }, setup);
  return {
    store,
    services,
    listTrips: () => [...store.getRecords(tripCollection).values()],
    /** Presses the date or time field named `label` and picks `instant`. */
    pickInstant: async (label: string, instant: number) => {
      services.device.dateTimeSelections.push(new Date(instant));
      await pressButton(label);
    },
  };
}

export function renderNewTrip(prefill: Partial<TripInput> = COMPLETE_PREFILL, setup?: Setup) {
  return renderEditor({ mode: 'create', prefill }, setup);
}

export function renderStoredTrip(trip: Trip, setup?: Setup) {
  return renderEditor(
    { mode: 'edit', tripId: trip.id },
    { ...setup, trips: [trip, ...(setup?.trips ?? [])] },
  );
}

export function buildOrderCapture(order: Partial<ParsedOrder>, overrides: Partial<Capture> = {}): Capture {
  const parsedOrder = { intent: 'create' as const, matchFields: {}, confidence: {}, hints: {}, spans: {} };
  return {
    ...CAPTURE_DEFAULTS,
    id: 'capture',
    kind: 'text',
    capturedAt: Date.now(),
    timeZone: 'Asia/Taipei',
    extractionStatus: 'done',
    recognizedText: '9:00 Neihu to Tamsui',
    orders: [createOrder({ ...parsedOrder, fields: COMPLETE_PREFILL, ...order }, 'order-trip')],
    ...overrides,
  };
}

export function renderOrder(
  order: Partial<ParsedOrder>,
  { isReview = false, ...setup }: Setup & { isReview?: boolean } = {},
) {
  return renderEditor(
    { mode: 'order', captureId: 'capture', orderIndex: 0, isReview },
    { ...setup, prepareStore: (store) => store.put(captureCollection, buildOrderCapture(order)) },
  );
}
