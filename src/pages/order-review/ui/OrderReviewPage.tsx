import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { Button, Checkbox, EmptyState, ListScreen, StackHeader } from '@/shared/ui';
import { OrderSource } from '@/widgets/order-source';

import { isAlreadySaved, isSelectable } from '../model/review-items';
import { useFeeCancellation } from '../model/useFeeCancellation';
import { useOrderReview } from '../model/useOrderReview';
import { useReviewExit } from '../model/useReviewExit';
import { useReviewLabels } from '../model/useReviewLabels';
import { useReviewSave } from '../model/useReviewSave';
import { ReviewCard } from './ReviewCard';

const MIN_SELECT_ALL_COUNT = 5;

export function OrderReviewPage() {
  const { t } = useTranslation(['orderReview', 'common']);
  const navigation = useAppNavigation();
  const { captureId } = useRouteParams<'OrderReview'>();
  const { capture, rows, setSelected, chooseTrip } = useOrderReview(captureId);
  const { formatTitle, formatSaveLabel } = useReviewLabels();
  const [isConfirmed, setIsConfirmed] = useState(true);
  const items = rows.map(({ item }) => item);
  const selectedRows = rows.filter(({ isSelected }) => isSelected);
  const selectedItems = selectedRows.map(({ item }) => item);
  const selectedTrips = selectedRows.flatMap(({ trip }) => trip ?? []);
  const saveRows = useReviewSave(captureId);
  const finishReview = useReviewExit(captureId, items);
  const { openFeeSheet, feeSheet } = useFeeCancellation(captureId);
  const hasSelection = selectedRows.length > 0;
  const hasNewTrips = selectedItems.some(({ kind }) => kind === 'new');

  function toggleAll(): void {
    const toggledItems = hasSelection
      ? selectedItems
      : items.filter((item) => isSelectable(item) && !isAlreadySaved(item));
    setSelected(
      toggledItems.map(({ orderIndex }) => orderIndex),
      !hasSelection,
    );
  }

  async function save(): Promise<void> {
    if (await saveRows(rows, isConfirmed)) await finishReview();
  }

  const header = (
    <StackHeader
      title={formatTitle(items)}
      onBack={() => navigation.goBack()}
      actions={
        rows.length >= MIN_SELECT_ALL_COUNT && (
          <Button variant="text" label={t(hasSelection ? 'deselectAll' : 'selectAll')} onPress={toggleAll} />
        )
      }
    />
  );

  const footer = (
    <View className="w-full gap-1">
      {hasNewTrips && (
        <Checkbox
          label={t('confirmToo')}
          isChecked={isConfirmed}
          onChange={setIsConfirmed}
          className="-mt-2"
        />
      )}
      <Button
        variant={hasSelection ? 'primary' : 'secondary'}
        label={hasSelection ? formatSaveLabel(selectedItems, hasNewTrips && isConfirmed) : t('common:done')}
        onPress={hasSelection ? save : finishReview}
      />
    </View>
  );

  const sourceName = capture?.source?.sourceName;
  return (
    <>
      <ListScreen
        header={header}
        footer={footer}
        data={rows}
        keyExtractor={({ item }) => String(item.orderIndex)}
        getItemType={({ item }) => item.kind}
        renderItem={({ item: row }) => (
          <ReviewCard
            {...{ captureId, row, selectedTrips }}
            onSelect={setSelected}
            onChooseTrip={chooseTrip}
            onAddFee={openFeeSheet}
          />
        )}
        ListHeaderComponent={
          <View className="pb-3">
            <OrderSource
              isCollapsible
              captureId={captureId}
              title={sourceName && joinParts([sourceName, t('originalMessage')])}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
      {feeSheet}
    </>
  );
}
