import { useDraftItems, type DraftItem } from '@/features/drafts';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Card, EmptyState, ListScreen, StackHeader } from '@/shared/ui';

import { CapturePreview } from './CapturePreview';
import { DraftCard } from './DraftCard';

export function DraftsPage() {
  const { t } = useTranslation('drafts');
  const navigation = useAppNavigation();
  const items = useDraftItems();

  function renderItem({ item }: { item: DraftItem }) {
    if (item.kind === 'trip') return <DraftCard trip={item.trip} capture={item.capture} />;
    return (
      <Card onPress={() => navigation.navigate('OrderReview', { captureId: item.capture.id })}>
        <CapturePreview capture={item.capture} title={t('toReview', { count: item.orders.length })} />
      </Card>
    );
  }

  return (
    <ListScreen
      header={<StackHeader title={t('title')} onBack={() => navigation.goBack()} />}
      data={items}
      keyExtractor={(item) => (item.kind === 'trip' ? item.trip.id : item.capture.id)}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      ListEmptyComponent={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('addOrder'), onPress: () => navigation.navigate('Capture', {}) }}
        />
      }
    />
  );
}
