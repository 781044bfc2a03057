import { useTranslation } from '@/shared/i18n';

import type { ReviewItem } from './review-items';

export function useReviewLabels() {
  const { t } = useTranslation('orderReview');

  /** "3 orders, 1 change and 1 cancellation" */
  function formatCounts(items: readonly ReviewItem[], createKey: 'orderCount' | 'tripCount'): string {
    const keys = { create: createKey, update: 'changeCount', cancel: 'cancellationCount' } as const;
    const parts = Object.entries(keys).flatMap(([intent, key]) => {
      const count = items.filter(({ order }) => order.intent === intent).length;
      return count > 0 ? [t(key, { count })] : [];
    });
    const [first = '', second, third] = parts;
    if (second && third) return t('threeParts', { first, second, third });
    return second ? t('twoParts', { first, second }) : first;
  }

  function formatSaveLabel(items: readonly ReviewItem[], isConfirming: boolean): string {
    if (items.length === 1 && items[0]?.kind === 'change') return t('applyChange');
    if (items.length === 1 && items[0]?.kind === 'cancellation') return t('cancelTrip');
    return t(isConfirming ? 'saveAndConfirm' : 'save', { items: formatCounts(items, 'tripCount') });
  }

  /** "Change to Ms Wang’s trip" */
  function formatCardTitle({ order }: ReviewItem, passengerName: string | null | undefined): string {
    const kind = order.intent === 'cancel' ? 'cancellation' : 'change';
    return passengerName ? t(`${kind}.named`, { name: passengerName }) : t(`${kind}.unnamed`);
  }

  return {
    formatTitle: (items: readonly ReviewItem[]) => formatCounts(items, 'orderCount') || t('title'),
    formatSaveLabel,
    formatCardTitle,
  };
}
