import { useState } from 'react';

import { CAPTURE_DEFAULTS, type Capture, type ParsedOrder } from '@/entities/capture';
import { useFailureText, useOrderExtraction } from '@/features/order-extraction';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';

export type PasteState =
  | { kind: 'idle' }
  | { kind: 'failed'; title: string; message: string }
  | { kind: 'pasted'; capture: Capture; orders: ParsedOrder[]; index: number };

/** The order that the page was last filled from, and its message as a capture that is not stored yet. */
export interface PastedOrder {
  order: ParsedOrder;
  capture: Capture;
}

/** Reads the new orders of the message on the clipboard and passes them to `onOrder` one at a time. */
export function usePastedOrders(onOrder: (pastedOrder: PastedOrder) => void) {
  const { t } = useTranslation('fitCheck');
  const { clipboard, createId, getLocale } = useDeviceServices();
  const { extract } = useOrderExtraction();
  const getFailureText = useFailureText();
  const [state, setState] = useState<PasteState>({ kind: 'idle' });
  const showFailure = (title: string, message: string) => setState({ kind: 'failed', title, message });

  function showOrder(capture: Capture, orders: ParsedOrder[], index: number): void {
    const order = orders[index];
    if (!order) return showFailure(t('paste.notNewTitle'), t('paste.notNewMessage'));
    setState({ kind: 'pasted', capture, orders, index });
    onOrder({ order, capture });
  }

  async function pasteOrders(): Promise<void> {
    const text = await clipboard.readText();
    if (text.trim() === '') return showFailure(t('paste.emptyTitle'), t('paste.emptyMessage'));
    const result = await extract({ kind: 'text', text });
    if (result.kind === 'failed') showFailure(getFailureText(result.failure).title, t('paste.failedMessage'));
    if (result.kind !== 'extracted') return;
    const capture: Capture = {
      ...CAPTURE_DEFAULTS,
      id: createId(),
      kind: 'text',
      text,
      capturedAt: Date.now(),
      timeZone: getLocale().timeZone,
      extractionStatus: 'done',
      recognizedText: result.recognizedText,
    };
    const newOrders = result.orders.filter(({ intent }) => intent === 'create');
    showOrder(capture, newOrders, 0);
  }

  function showNextOrder(): void {
    if (state.kind === 'pasted')
      showOrder(state.capture, state.orders, (state.index + 1) % state.orders.length);
  }

  return { state, pasteOrders, showNextOrder };
}
