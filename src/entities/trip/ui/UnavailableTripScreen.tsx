import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useIsHistoryLoaded } from '@/shared/storage';
import { EmptyState, Screen, SkeletonList, StackHeader } from '@/shared/ui';

/** Replaces a page whose trip is still loading with the history, or has been deleted. */
export function UnavailableTripScreen({ title, message }: { title?: string; message?: string }) {
  const { t } = useTranslation('tripDetail');
  const { goBack } = useAppNavigation();
  const isHistoryLoaded = useIsHistoryLoaded();
  return (
    <Screen header={<StackHeader onBack={goBack} />}>
      {isHistoryLoaded ? (
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={title ?? t('gone.title')}
          message={message ?? t('gone.message')}
          action={{ label: t('gone.action'), onPress: goBack }}
        />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
