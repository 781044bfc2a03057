import { useMemo } from 'react';

import { useTripIndex } from '@/entities/trip';
import { useDraftCount } from '@/features/drafts';
import { SyncBanner, useSyncStatus } from '@/features/sync';
import { useTranslation } from '@/shared/i18n';
import { useNow, useToday } from '@/shared/lib/time';
import { useAppNavigation } from '@/shared/navigation';
import { Banner, EmptyState, FloatingButton, Screen, SkeletonList } from '@/shared/ui';
import { DayRowItem, useDayTrips } from '@/widgets/trip-list';
import { useStatusActions } from '@/widgets/trip-status';

import { findFeaturedTrip, listOverdueTrips } from '../model/day-plan';
import { useFirstRun } from '../model/useFirstRun';
import { FeaturedTripCard } from './FeaturedTripCard';
import { OverdueCard } from './OverdueCard';
import { TodayHeader } from './TodayHeader';
import { TomorrowSection } from './TomorrowSection';

function DraftsBanner() {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const count = useDraftCount();
  if (count === 0) return null;
  return (
    <Banner
      icon="file-tray-outline"
      title={t('draftCount', { count })}
      onPress={() => navigation.navigate('Drafts')}
    />
  );
}

function EmptyDay({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation('today');
  if (useSyncStatus().kind === 'downloading') return <SkeletonList />;
  return (
    <EmptyState
      icon="car-sport-outline"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{ label: t('addTrip'), onPress: onAdd }}
    />
  );
}

export function TodayPage() {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const index = useTripIndex();
  const now = useNow();
  const { rows, activeTrips } = useDayTrips(useToday());
  const { runStatusAction, statusSheets } = useStatusActions();
  const featuredTrip = useMemo(() => findFeaturedTrip(index, now), [index, now]);
  const overdueTrips = useMemo(() => listOverdueTrips(index, now, featuredTrip), [index, now, featuredTrip]);
  const openCapture = () => navigation.navigate('Capture', {});
  useFirstRun();

  return (
    <Screen
      header={<TodayHeader tripCount={activeTrips.length} />}
      floatingButton={rows.length > 0 && <FloatingButton label={t('addTrip')} onPress={openCapture} />}
    >
      <SyncBanner />
      {featuredTrip && (
        <FeaturedTripCard
          trip={featuredTrip}
          dayTrips={activeTrips}
          onComplete={() => runStatusAction(featuredTrip, 'complete')}
        />
      )}
      <OverdueCard trips={overdueTrips} onAction={runStatusAction} />
      <DraftsBanner />
      {rows.length === 0 && <EmptyDay onAdd={openCapture} />}
      {rows.map((row) => (
        <DayRowItem key={row.key} row={row} />
      ))}
      <TomorrowSection isTodayDone={!featuredTrip} />
      {statusSheets}
    </Screen>
  );
}
