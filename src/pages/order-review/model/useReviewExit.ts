import { useEffect, useEffectEvent, useRef } from 'react';

import { captureCollection, listWaitingOrders, setOrderOutcomes } from '@/entities/capture';
import { tripCollection } from '@/entities/trip';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useLocalStore } from '@/shared/storage';
import { showErrorToast, showToast, useConfirm } from '@/shared/ui';

import { assignOutcome, isAlreadySaved, type ReviewItem } from './review-items';

function countUnsavedItems(items: readonly ReviewItem[]): number {
  return items.filter((item) => !isAlreadySaved(item)).length;
}

/** Leaving keeps the unsaved orders in Drafts and says so. They go only when the driver discards them. */
export function useReviewExit(captureId: string, items: readonly ReviewItem[]) {
  const { t } = useTranslation(['orderReview', 'common']);
  const navigation = useAppNavigation();
  const store = useLocalStore();
  const { crashReporting } = useDeviceServices();
  const confirm = useConfirm();
  const wasAskedRef = useRef(false);

  const dismissItems = (dismissedItems: readonly ReviewItem[]) =>
    setOrderOutcomes(store, captureId, assignOutcome(dismissedItems, 'dismissed'));

  /** Reads the store, because a save may not have rendered yet. */
  function listWaitingItems(): ReviewItem[] {
    const capture = store.getRecords(captureCollection).get(captureId);
    const orders = capture ? listWaitingOrders(capture, store.getRecords(tripCollection)) : [];
    const orderIndexes = new Set(orders.map(({ orderIndex }) => orderIndex));
    return items.filter(({ orderIndex }) => orderIndexes.has(orderIndex));
  }

  const handleLeave = useEffectEvent(() => {
    const waitingItems = listWaitingItems();
    const count = countUnsavedItems(waitingItems);
    if (count > 0 && !wasAskedRef.current)
      showToast({ message: t('keptToast', { count }), icon: 'document-text' });
    if (count === 0 && waitingItems.length > 0) dismissItems(waitingItems).catch(crashReporting.captureError);
  });
  useEffect(() => navigation.addListener('beforeRemove', () => handleLeave()), [navigation]);

  /** Asks about the orders that are still unsaved, then leaves. */
  async function finishReview(): Promise<void> {
    const waitingItems = listWaitingItems();
    const count = countUnsavedItems(waitingItems);
    const isDiscarded =
      count > 0 &&
      (await confirm({
        title: t('unsaved.title', { count }),
        message: t('unsaved.message', { count }),
        confirmLabel: t('common:discard'),
        cancelLabel: t('unsaved.keep'),
        isDestructive: true,
      }));
    if (isDiscarded) await dismissItems(waitingItems).catch(() => showErrorToast(t('common:saveFailed')));
    wasAskedRef.current = true;
    navigation.goBack();
  }

  return finishReview;
}
