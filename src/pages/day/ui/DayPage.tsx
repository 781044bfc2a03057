import { useState } from 'react';
import { View } from 'react-native';

import { isTimed } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { getDayStart, type DayKey } from '@/shared/lib/time';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { useIsLoadedSince } from '@/shared/storage';
import {
  Banner,
  EmptyState,
  FloatingButton,
  Screen,
  SegmentedControl,
  SkeletonList,
  StackHeader,
} from '@/shared/ui';
import { DayActions, DayRowItem, useDayTrips } from '@/widgets/trip-list';

import { DaySummary } from './DaySummary';
import { DayTitle } from './DayTitle';
import { Timeline } from './Timeline';
import { WeekStrip } from './WeekStrip';

const VIEWS = ['list', 'timeline'] as const;

export function DayPage() {
  const { t } = useTranslation('calendar');
  const navigation = useAppNavigation();
  const { day } = useRouteParams<'Day'>();
  const [view, setView] = useState<(typeof VIEWS)[number]>('timeline');
  const { range, rows, activeTrips } = useDayTrips(day);
  const isLoaded = useIsLoadedSince(getDayStart(day));
  const untimedCount = activeTrips.filter((trip) => !isTimed(trip)).length;
  const hasTimeline = isLoaded && view === 'timeline' && activeTrips.length > untimedCount;
  const showDay = (nextDay: DayKey) => navigation.setParams({ day: nextDay });

  const header = (
    <View className="border-b border-hairline">
      <StackHeader
        onBack={navigation.goBack}
        actions={
          <SegmentedControl
            role="tab"
            label={t('day.view')}
            options={VIEWS.map((value) => ({ value, label: t(`day.${value}`) }))}
            value={view}
            onChange={setView}
            className="min-w-[156px] max-w-[60%]"
          />
        }
      >
        <DayTitle day={day} onChange={showDay} />
      </StackHeader>
      <WeekStrip selectedDay={day} onSelect={showDay} />
      {isLoaded && activeTrips.length > 0 && <DaySummary day={day} trips={activeTrips} />}
    </View>
  );

  return (
    <Screen
      header={header}
      isScrollable={!hasTimeline}
      isFlush
      floatingButton={
        hasTimeline && (
          <FloatingButton label={t('addTrip')} onPress={() => navigation.navigate('Capture', { day })} />
        )
      }
    >
      {hasTimeline ? (
        <>
          {untimedCount > 0 && (
            <Banner
              tone="warning"
              icon="alert-circle"
              title={t('day.untimed', { count: untimedCount })}
              onPress={() => setView('list')}
              className="mx-4 my-2"
            />
          )}
          <Timeline key={day} dayKey={day} range={range} />
        </>
      ) : (
        <View className="gap-3 px-4 pt-3">
          {isLoaded ? rows.map((row) => <DayRowItem key={row.key} row={row} />) : <SkeletonList />}
          {isLoaded && rows.length === 0 && (
            <EmptyState icon="calendar-clear-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
          )}
          <DayActions day={day} />
        </View>
      )}
    </Screen>
  );
}
