import type { ExtractedFields, ExtractedOrderIntent, HintReasonCode, MatchFields } from '@/shared/api';
import type { TextRange } from '@/shared/lib/text';

export type CaptureKind = 'image' | 'audio' | 'text';
export type OrderField = keyof ExtractedFields;

type AppValue<Field extends OrderField> = Field extends
  `${string}At` | `${string}Amount` | 'fare' | 'amountPaid'
  ? number
  : Field extends 'stops'
    ? { text: string; lat: number | null; lng: number | null }[]
    : NonNullable<ExtractedFields[Field]>;

/** The values that were read, in the formats of a trip. It is assignable to `Partial<TripInput>`. */
export type OrderFields = { [Field in OrderField]?: AppValue<Field> };

export interface OrderHint {
  reasonCode: HintReasonCode;
  /** The next most likely value, in the field's format. */
  alternativeValue: string | number | null;
}

/** A change such as "one hour later", which names no time. */
export interface TimeShift {
  field: 'pickupAt' | 'flightAt';
  /** Negative for an earlier time. */
  minutes: number;
}

/** One order of a message, as the server read it. */
export interface ParsedOrder {
  intent: ExtractedOrderIntent;
  fields: OrderFields;
  /** Identifies the existing trip of an update or a cancellation. */
  matchFields: Pick<OrderFields, keyof MatchFields>;
  timeShift?: TimeShift;
  confidence: Partial<Record<OrderField, number>>;
  /** Has an entry for each field that the driver should check. */
  hints: Partial<Record<OrderField, OrderHint>>;
  /** Ranges of `recognizedText`. `pickupDate` marks the written date and `pickupAt` the written time. */
  spans: Partial<Record<OrderField, TextRange>>;
}

/** `filled` means that the order was written into a draft, which the driver has not checked since. */
export type OrderOutcome = 'waiting' | 'filled' | 'saved' | 'dismissed';

export interface Order extends ParsedOrder {
  /** The id of the trip that this order creates. It is fixed in advance, so saving twice creates one trip. */
  tripId: string;
  /** The `TripInput` values that the driver changed during review; null clears a value. */
  edits: Record<string, unknown>;
  outcome: OrderOutcome;
  /** The former `fields` of a change that the driver turned into a new order. */
  changeFields?: OrderFields;
}

export type CaptureSource = Pick<OrderFields, 'sourceName' | 'sourceType'> & { sourceId?: string };

export interface Capture {
  id: string;
  kind: CaptureKind;
  /** The typed, pasted or dictated message. When there is also a file, the text is what gets extracted. */
  text: string | null;
  /** The name that `Files.persist` returned for the image or the recording. */
  fileName: string | null;
  /** Relative dates resolve against this instant and zone, however late the extraction runs. */
  capturedAt: number;
  timeZone: string;
  /** The driver's "Order from" choice, which takes precedence over a source named in the message. */
  source: CaptureSource | null;

  /** `pending` captures are extracted in the background; `none` ones never are. */
  extractionStatus: 'none' | 'pending' | 'done' | 'failed';
  failureCode: string | null;
  failedAttemptCount: number;
  /** The message, the text of the image or the transcript. */
  recognizedText: string | null;
  orders: Order[];

  /** The pending trip that was saved in place of an extraction result. */
  draftTripId: string | null;
  /** The `TripInput` fields of the draft that the driver has set or cleared. */
  touchedFields: string[];
}

export const CAPTURE_DEFAULTS = {
  text: null,
  fileName: null,
  source: null,
  extractionStatus: 'none',
  failureCode: null,
  failedAttemptCount: 0,
  recognizedText: null,
  orders: [],
  draftTripId: null,
  touchedFields: [],
} satisfies Partial<Capture>;

export function createOrder(parsedOrder: ParsedOrder, tripId: string): Order {
  return { ...parsedOrder, tripId, edits: {}, outcome: 'waiting' };
}

/** What was read, then the chosen source, then the driver's edits. Assignable to `Partial<TripInput>`. */
export function getOrderValues(
  capture: Pick<Capture, 'id' | 'source'>,
  order: Order,
): Omit<OrderFields, 'sourceName' | 'sourceType'> & CaptureSource & { captureId: string } {
  return { ...order.fields, ...capture.source, captureId: capture.id, ...order.edits };
}

/** The hints of the fields that the driver has not edited. */
export function getOpenHints({ hints, edits }: Order): Order['hints'] {
  return Object.fromEntries(Object.entries(hints).filter(([field]) => !(field in edits)));
}

export function findOrderByTripId(capture: Capture | undefined, tripId: string): Order | undefined {
  return capture?.orders.find((order) => order.tripId === tripId);
}

export interface IndexedOrder {
  order: Order;
  orderIndex: number;
}

/** An order whose trip exists was saved, even if the app exited before it stored that outcome. */
export function listWaitingOrders(capture: Capture, trips: ReadonlyMap<string, unknown>): IndexedOrder[] {
  return capture.orders
    .map((order, orderIndex) => ({ order, orderIndex }))
    .filter(({ order }) => order.outcome === 'waiting' && !trips.has(order.tripId));
}
