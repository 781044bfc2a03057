import { useState } from 'react';

import { setOrderOutcomes } from '@/entities/capture';
import { useDeviceServices } from '@/shared/device';
import { useLocalStore } from '@/shared/storage';
import { useCancellationSheet } from '@/widgets/trip-status';

import type { MatchedItem } from './review-items';

/** Applies one cancellation through the sheet that asks for a fee. Render `feeSheet` once. */
export function useFeeCancellation(captureId: string) {
  const store = useLocalStore();
  const { crashReporting } = useDeviceServices();
  const [orderIndex, setOrderIndex] = useState(0);
  // An order that stayed in the review could next match another trip of the same passenger.
  const { openSheet, sheet } = useCancellationSheet(() =>
    setOrderOutcomes(store, captureId, { [orderIndex]: 'saved' }).catch(crashReporting.captureError),
  );

  function openFeeSheet(item: MatchedItem): void {
    setOrderIndex(item.orderIndex);
    openSheet(item.trip);
  }

  return { openFeeSheet, feeSheet: sheet };
}
