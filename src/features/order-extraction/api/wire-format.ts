import type { OrderFields, ParsedOrder } from '@/entities/capture';
import type { ExtractedFields, ExtractedOrder, ExtractResponse, Hint } from '@/shared/api';
import { fromDecimalString } from '@/shared/lib/money';

export interface Extraction {
  recognizedText: string;
  orders: ParsedOrder[];
}

/** The fields that are numbers in the app. An `alternativeValue` is a string whatever its field. */
const NUMBER_PARSERS: Record<string, (value: string) => number> = {
  pickupAt: Date.parse,
  dropoffAt: Date.parse,
  flightAt: Date.parse,
  fare: fromDecimalString,
  passengerPayableAmount: fromDecimalString,
  commissionAmount: fromDecimalString,
  amountPaid: fromDecimalString,
  paxCount: Number,
  luggageCount: Number,
  childSeats: Number,
};

function parseValue(field: string, value: string): string | number {
  return NUMBER_PARSERS[field]?.(value) ?? value;
}

function fromWireFields({ stops, ...scalars }: ExtractedFields): OrderFields {
  const entries = Object.entries(scalars)
    .filter(([, value]) => value !== null)
    .map(([field, value]) => [field, typeof value === 'string' ? parseValue(field, value) : value]);
  return {
    ...Object.fromEntries(entries),
    ...(stops && { stops: stops.map(({ text, lat = null, lng = null }) => ({ text, lat, lng })) }),
  };
}

function fromWireHints(hints: Record<string, Hint>): ParsedOrder['hints'] {
  return Object.fromEntries(
    Object.entries(hints).map(([field, { reasonCode, alternativeValue }]) => [
      field,
      { reasonCode, alternativeValue: alternativeValue ? parseValue(field, alternativeValue) : null },
    ]),
  );
}

function fromWireOrder(order: ExtractedOrder): ParsedOrder {
  return {
    intent: order.intent,
    fields: fromWireFields(order.extracted),
    matchFields: fromWireFields(order.matchFields),
    ...(order.timeShift && { timeShift: order.timeShift }),
    confidence: order.confidence,
    hints: fromWireHints(order.hints),
    spans: order.spans,
  };
}

export function fromExtractResponse(response: ExtractResponse): Extraction {
  const orders = [response, ...response.additionalOrders]
    .map(fromWireOrder)
    .filter(({ intent, fields }) => intent !== 'create' || Object.keys(fields).length > 0);
  return { recognizedText: response.text, orders };
}
