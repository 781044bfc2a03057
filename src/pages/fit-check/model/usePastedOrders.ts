import { useState } from 'react';

import type { ParsedOrder } from '@/entities/capture';
import { useFailureText, useOrderExtraction } from '@/features/order-extraction';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';

export type PasteState =
  | { kind: 'idle' }
  | { kind: 'failed'; title: string; message: string }
  | { kind: 'pasted'; orders: ParsedOrder[]; index: number };

/** Reads the new orders of the message on the clipboard and passes them to `onOrder` one at a time. */
export function usePastedOrders(onOrder: (order: ParsedOrder) => void) {
  const { t } = useTranslation('fitCheck');
  const { clipboard } = useDeviceServices();
  const { extract } = useOrderExtraction();
  const getFailureText = useFailureText();
  const [state, setState] = useState<PasteState>({ kind: 'idle' });
  const showFailure = (title: string, message: string) => setState({ kind: 'failed', title, message });

  function showOrder(orders: ParsedOrder[], index: number): void {
    const order = orders[index];
    if (!order) return showFailure(t('paste.notNewTitle'), t('paste.notNewMessage'));
    setState({ kind: 'pasted', orders, index });
    onOrder(order);
  }

  async function pasteOrders(): Promise<void> {
    const text = await clipboard.readText();
    if (text.trim() === '') return showFailure(t('paste.emptyTitle'), t('paste.emptyMessage'));
    const result = await extract({ kind: 'text', text });
    if (result.kind === 'failed') showFailure(getFailureText(result.failure).title, t('paste.failedMessage'));
    if (result.kind === 'extracted')
      showOrder(
        result.orders.filter(({ intent }) => intent === 'create'),
        0,
      );
  }

  function showNextOrder(): void {
    if (state.kind === 'pasted') showOrder(state.orders, (state.index + 1) % state.orders.length);
  }

  return { state, pasteOrders, showNextOrder };
}
