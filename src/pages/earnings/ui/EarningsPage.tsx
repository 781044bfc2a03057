import { useMemo, useState } from 'react';

import { useSources } from '@/entities/source';
import { sumTrips, useTripIndex } from '@/entities/trip';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { addDaysToKey, useToday, type DayKey } from '@/shared/lib/time';
import { useAppNavigation } from '@/shared/navigation';
import { useIsHistoryLoaded } from '@/shared/storage';
import { Banner, LargeHeader, Screen, SegmentedControl, SkeletonList } from '@/shared/ui';

import { listEarnedTrips, summarizeEarnings } from '../model/earnings';
import { getComparisonPeriod, getPeriod, type PeriodKind } from '../model/period';
import { SourceBreakdown } from './SourceBreakdown';
import { SummaryCard } from './SummaryCard';
import { UnpaidSection } from './UnpaidSection';

const PERIOD_KINDS = ['week', 'month'] as const;

function EarningsContent({ kind }: { kind: PeriodKind }) {
  const { t } = useTranslation('earnings');
  const navigation = useAppNavigation();
  const { weekStartsOn } = useDeviceServices().getLocale();
  const index = useTripIndex();
  const sources = useSources();
  const today = useToday();
  // Null follows today, also past midnight.
  const [chosenDay, setChosenDay] = useState<DayKey | null>(null);

  const { period, earnings, comparison } = useMemo(() => {
    const period = getPeriod(kind, chosenDay ?? today, weekStartsOn);
    const previous = getComparisonPeriod(kind, period, today, weekStartsOn);
    const comparison = { ...previous, net: sumTrips(listEarnedTrips(index, previous)).net };
    return { period, earnings: summarizeEarnings(index, sources, period), comparison };
  }, [kind, chosenDay, today, weekStartsOn, index, sources]);
  const [firstTripWithoutFare] = earnings.tripsWithoutFare;

  return (
    <>
      <SummaryCard
        {...{ kind, period, earnings, comparison }}
        isCurrentPeriod={period.lastDay >= today}
        onStep={(direction) =>
          setChosenDay(addDaysToKey(direction < 0 ? period.firstDay : period.lastDay, direction))
        }
      />
      {firstTripWithoutFare && (
        <Banner
          tone="warning"
          icon="alert-circle"
          title={t('missingFare', { count: earnings.tripsWithoutFare.length })}
          onPress={() => navigation.navigate('TripDetail', { tripId: firstTripWithoutFare.id })}
        />
      )}
      <UnpaidSection />
      {!earnings.isEmpty && <SourceBreakdown earnings={earnings} month={period.firstDay} />}
    </>
  );
}

export function EarningsPage() {
  const { t } = useTranslation('earnings');
  const isHistoryLoaded = useIsHistoryLoaded();
  const [kind, setKind] = useState<PeriodKind>('month');
  return (
    <Screen
      header={
        <LargeHeader
          title={t('title')}
          actions={
            <SegmentedControl
              label={t('period')}
              options={PERIOD_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
              value={kind}
              onChange={setKind}
              className="min-w-40"
            />
          }
        />
      }
    >
      {isHistoryLoaded ? <EarningsContent kind={kind} /> : <SkeletonList />}
    </Screen>
  );
}
