import { SyncBanner } from '@/features/sync';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { useToday } from '@/shared/lib/time';
import { useAppNavigation } from '@/shared/navigation';
import { Button, EmptyState, FloatingButton, IconButton, LargeHeader, Screen } from '@/shared/ui';
import { DayRowItem, useDayTrips } from '@/widgets/trip-list';

export function TodayPage() {
  const { t } = useTranslation(['today', 'common']);
  const { formatDay } = useFormatters();
  const navigation = useAppNavigation();
  const today = useToday();
  const { rows, activeTrips } = useDayTrips(today);
  const addTrip = { label: t('addTrip'), onPress: () => navigation.navigate('Capture', {}) };

  return (
    <Screen
      header={
        <LargeHeader
          title={t('common:today')}
          subtitle={joinParts([
            formatDay(today),
            activeTrips.length > 0 && t('common:tripCount', { count: activeTrips.length }),
          ])}
          actions={
            <>
              <Button
                variant="soft"
                size="pill"
                icon="checkmark-circle-outline"
                label={t('fitCheck')}
                onPress={() => navigation.navigate('FitCheck', {})}
              />
              <IconButton
                icon="search-outline"
                label={t('common:search')}
                onPress={() => navigation.navigate('Search')}
              />
            </>
          }
        />
      }
      floatingButton={rows.length > 0 && <FloatingButton {...addTrip} />}
    >
      <SyncBanner />
      {rows.length === 0 && (
        <EmptyState
          icon="car-sport-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={addTrip}
        />
      )}
      {rows.map((row) => (
        <DayRowItem key={row.key} row={row} />
      ))}
    </Screen>
  );
}
