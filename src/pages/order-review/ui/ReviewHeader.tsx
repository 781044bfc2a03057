import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Button, StackHeader } from '@/shared/ui';

import type { ReviewItem } from '../model/review-items';
import { useReviewLabels } from '../model/useReviewLabels';

const MIN_TOGGLE_ALL_COUNT = 5;

interface ReviewHeaderProps {
  items: readonly ReviewItem[];
  hasSelection: boolean;
  onToggleAll: () => void;
}

export function ReviewHeader({ items, hasSelection, onToggleAll }: ReviewHeaderProps) {
  const { t } = useTranslation('orderReview');
  const navigation = useAppNavigation();
  const { formatTitle } = useReviewLabels();
  return (
    <StackHeader
      title={formatTitle(items)}
      onBack={() => navigation.goBack()}
      actions={
        items.length >= MIN_TOGGLE_ALL_COUNT && (
          <Button
            variant="text"
            label={t(hasSelection ? 'deselectAll' : 'selectAll')}
            onPress={onToggleAll}
          />
        )
      }
    />
  );
}
