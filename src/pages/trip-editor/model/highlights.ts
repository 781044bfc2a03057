import type { Order, OrderField, OrderHint } from '@/entities/capture';
import type { HintReasonCode } from '@/shared/api';
import { formatMoneyInput } from '@/shared/lib/money';
import { getMinuteOfDay, toDayKey } from '@/shared/lib/time';

import { COUNT_LIMITS } from './form-schema';
import { MONEY_FIELDS, TEXT_FIELDS, type FieldName, type FormPatch } from './form-values';

interface Highlight {
  reason: HintReasonCode | 'landing_time';
  /** The key of the words in the message. */
  spanField: OrderField;
  /** The other reading, as a value of the highlighted field. */
  alternative: FormPatch | null;
}

export type Highlights = Partial<Record<FieldName, Highlight>>;

const DATE_REASONS: readonly HintReasonCode[] = [
  'date_order_guessed',
  'date_rolled_over',
  'date_in_past',
  'weekday_mismatch',
];
const RECOGNITION_REASONS: readonly HintReasonCode[] = ['speech_recognition', 'text_recognition'];
const TIME_FIELDS = {
  pickupAt: { day: 'pickupDay', minute: 'pickupMinute' },
  dropoffAt: { day: 'dropoffDay', minute: 'dropoffMinute' },
  flightAt: { day: 'flightDay', minute: 'flightMinute' },
} as const;
const RENAMED_FIELDS: Partial<Record<OrderField, FieldName>> = {
  pickupDate: 'pickupDay',
  originText: 'origin',
  destText: 'destination',
  sourceName: 'sourceId',
  sourceType: 'sourceId',
};
const SAME_NAME_FIELDS: readonly string[] = [
  ...TEXT_FIELDS,
  ...MONEY_FIELDS,
  ...Object.keys(COUNT_LIMITS),
  'passengerPhone',
  'direction',
  'stops',
  'paymentMethod',
];

/** An instant is two fields, and the hint belongs to the one that is in doubt. */
function getTimeHighlights(field: keyof typeof TIME_FIELDS, hint: OrderHint, order: Order): Highlights {
  const { day, minute } = TIME_FIELDS[field];
  const { reasonCode, alternativeValue } = hint;
  const instant = order.fields[field];
  const other = typeof alternativeValue === 'number' ? alternativeValue : null;
  const isPickup = field === 'pickupAt';
  const isSameClockTime =
    other !== null && instant !== undefined && getMinuteOfDay(other) === getMinuteOfDay(instant);
  const isDayImplied = isPickup && reasonCode === 'inferred' && other === null && !order.spans.pickupDate;
  const dayHighlight: Highlight = {
    reason: reasonCode,
    spanField: isPickup ? 'pickupDate' : field,
    alternative: other === null ? null : { [day]: toDayKey(other) },
  };
  if (DATE_REASONS.includes(reasonCode) || isSameClockTime || isDayImplied) {
    // The drop-off and the flight follow the pick-up day, so the question is asked once.
    return isPickup || !(order.hints.pickupAt || order.hints.pickupDate) ? { [day]: dayHighlight } : {};
  }

  const isLandingTime = isPickup && reasonCode === 'inferred' && instant === order.fields.flightAt;
  const isOtherDay = other !== null && instant !== undefined && toDayKey(other) !== toDayKey(instant);
  return {
    ...(isPickup &&
      RECOGNITION_REASONS.includes(reasonCode) && { [day]: { ...dayHighlight, alternative: null } }),
    [minute]: {
      reason: isLandingTime ? 'landing_time' : reasonCode,
      spanField: field,
      alternative:
        other === null
          ? null
          : { [minute]: getMinuteOfDay(other), ...(isOtherDay && { [day]: toDayKey(other) }) },
    },
  };
}

function toFormValue(field: FieldName, value: string | number): unknown {
  if (field === 'origin' || field === 'destination') return { text: String(value), lat: null, lng: null };
  if (field in COUNT_LIMITS) return Number(value);
  return typeof value === 'number' ? formatMoneyInput(value) : value;
}

function getFieldHighlights(orderField: OrderField, hint: OrderHint, order: Order): Highlights {
  if (orderField in TIME_FIELDS)
    return getTimeHighlights(orderField as keyof typeof TIME_FIELDS, hint, order);
  const field = SAME_NAME_FIELDS.includes(orderField)
    ? (orderField as FieldName)
    : RENAMED_FIELDS[orderField];
  if (!field) return {};
  const { reasonCode, alternativeValue } = hint;
  const hasAlternative = alternativeValue !== null && field !== 'stops' && field !== 'sourceId';
  const alternative = hasAlternative ? { [field]: toFormValue(field, alternativeValue) } : null;
  return { [field]: { reason: reasonCode, spanField: orderField, alternative } };
}

/** The form fields that `hints` ask the driver to check. */
export function getHighlights(order: Order, hints: Order['hints']): Highlights {
  const entries = Object.entries(hints) as [OrderField, OrderHint][];
  return Object.assign({}, ...entries.map(([field, hint]) => getFieldHighlights(field, hint, order)));
}
