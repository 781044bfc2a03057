import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { Button, Checkbox } from '@/shared/ui';

import type { ReviewItem } from '../model/review-items';
import { useReviewLabels } from '../model/useReviewLabels';

interface ReviewFooterProps {
  selectedItems: readonly ReviewItem[];
  onSave: (isConfirmed: boolean) => Promise<void>;
  onFinish: () => Promise<void>;
}

export function ReviewFooter({ selectedItems, onSave, onFinish }: ReviewFooterProps) {
  const { t } = useTranslation(['orderReview', 'common']);
  const { formatSaveLabel } = useReviewLabels();
  const [isConfirmed, setIsConfirmed] = useState(true);
  const hasNewTrips = selectedItems.some(({ kind }) => kind === 'new');

  return (
    <View className="w-full gap-1">
      {hasNewTrips && (
        <Checkbox
          label={t('confirmToo')}
          isChecked={isConfirmed}
          onChange={setIsConfirmed}
          className="-mt-2"
        />
      )}
      {selectedItems.length > 0 ? (
        <Button
          label={formatSaveLabel(selectedItems, hasNewTrips && isConfirmed)}
          onPress={() => onSave(isConfirmed)}
        />
      ) : (
        <Button variant="secondary" label={t('common:done')} onPress={onFinish} />
      )}
    </View>
  );
}
