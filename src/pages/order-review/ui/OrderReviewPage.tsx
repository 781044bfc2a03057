import { View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { useRouteParams } from '@/shared/navigation';
import { EmptyState, ListScreen } from '@/shared/ui';
import { OrderSource } from '@/widgets/order-source';

import { useFeeCancellation } from '../model/useFeeCancellation';
import { useOrderReview } from '../model/useOrderReview';
import { useReviewExit } from '../model/useReviewExit';
import { useReviewSave } from '../model/useReviewSave';
import { ReviewCard } from './ReviewCard';
import { ReviewFooter } from './ReviewFooter';
import { ReviewHeader } from './ReviewHeader';

export function OrderReviewPage() {
  const { t } = useTranslation('orderReview');
  const { captureId } = useRouteParams<'OrderReview'>();
  const { capture, items, rows, setSelected, toggleAll, chooseTrip } = useOrderReview(captureId);
  const saveRows = useReviewSave(captureId);
  const finishReview = useReviewExit(captureId, items);
  const { openFeeSheet, feeSheet } = useFeeCancellation(captureId);
  const selectedRows = rows.filter(({ isSelected }) => isSelected);
  const selectedTrips = selectedRows.flatMap(({ trip }) => trip ?? []);
  const sourceName = capture?.source?.sourceName;

  async function saveSelection(isConfirmed: boolean): Promise<void> {
    if (await saveRows(rows, isConfirmed)) await finishReview();
  }

  return (
    <>
      <ListScreen
        header={<ReviewHeader items={items} hasSelection={selectedRows.length > 0} onToggleAll={toggleAll} />}
        footer={
          <ReviewFooter
            selectedItems={selectedRows.map(({ item }) => item)}
            onSave={saveSelection}
            onFinish={finishReview}
          />
        }
        data={rows}
        keyExtractor={({ item }) => String(item.orderIndex)}
        getItemType={({ item }) => item.kind}
        renderItem={({ item: row }) => (
          <ReviewCard
            captureId={captureId}
            row={row}
            selectedTrips={selectedTrips}
            onSelect={(isSelected) => setSelected([row.item], isSelected)}
            onChooseTrip={(tripId) => chooseTrip(row.item.orderIndex, tripId)}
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
