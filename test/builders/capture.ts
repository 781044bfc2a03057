import {
  CAPTURE_DEFAULTS,
  createOrder,
  type Capture,
  type Order,
  type ParsedOrder,
} from '@/entities/capture';
import type { ExtractedOrder, ExtractResponse } from '@/shared/api';

import { toInstant } from './trip';

let orderCount = 0;

const EMPTY_ORDER = { intent: 'create', matchFields: {}, confidence: {}, hints: {}, spans: {} } as const;

export function buildOrder(overrides: Partial<ParsedOrder> = {}): Order {
  return createOrder({ ...EMPTY_ORDER, fields: {}, ...overrides }, `order-trip-${++orderCount}`);
}

/** A new order from Beitou to the airport at `time` (HH:mm). */
export function buildNewOrder(time: string, fields: ParsedOrder['fields'] = {}): Order {
  return buildOrder({
    fields: { pickupAt: toInstant(time), originText: 'Beitou', destText: 'Taoyuan Airport', ...fields },
  });
}

export function buildCapture(overrides: Partial<Capture> = {}): Capture {
  return {
    ...CAPTURE_DEFAULTS,
    id: 'capture',
    kind: 'text',
    text: 'the message',
    capturedAt: toInstant('06:00'),
    timeZone: 'Asia/Taipei',
    extractionStatus: 'done',
    ...overrides,
  };
}

/** Without arguments, the answer to a message that holds no order. */
export function buildExtractResponse(...orders: Partial<ExtractedOrder>[]): ExtractResponse {
  const completeOrder = (order: Partial<ExtractedOrder> = {}) => ({
    ...EMPTY_ORDER,
    extracted: {},
    ...order,
  });
  return {
    ...completeOrder(orders[0]),
    additionalOrders: orders.slice(1).map(completeOrder),
    text: 'the message',
  };
}
