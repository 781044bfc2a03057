import type { Capture, Order, OrderField } from '@/entities/capture';
import type { HighlightRange } from '@/shared/ui';

export interface MarkedMessage {
  text: string;
  ranges: HighlightRange[];
}

function listRanges({ spans }: Order, uncertainFields: readonly string[]): HighlightRange[] {
  return (Object.keys(spans) as OrderField[])
    .filter((field) => field !== 'orderText')
    .map((field): HighlightRange => ({
      ...spans[field]!,
      tone: uncertainFields.includes(field) ? 'warning' : 'accent',
    }))
    .sort((first, second) => Number(second.tone === 'warning') - Number(first.tone === 'warning'));
}

/** The capture's text with what was read marked in it. With `order`, a list is cut to that order's lines. */
export function getMarkedMessage(
  capture: Capture,
  order: Order | undefined,
  uncertainFields: readonly string[],
): MarkedMessage {
  const text = capture.recognizedText ?? capture.text ?? '';
  const ranges = (order ? [order] : capture.orders).flatMap((item) => listRanges(item, uncertainFields));
  const orderText = capture.orders.length > 1 ? order?.fields.orderText : undefined;
  const offset = orderText ? text.indexOf(orderText) : -1;
  if (!orderText || offset < 0) return { text, ranges };
  return {
    text: orderText,
    ranges: ranges
      .map((range) => ({ ...range, start: range.start - offset, end: range.end - offset }))
      .filter(({ start, end }) => start >= 0 && end <= orderText.length),
  };
}
