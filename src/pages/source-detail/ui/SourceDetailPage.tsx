import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useSource, type Source } from '@/entities/source';
import type { Trip } from '@/entities/trip';
import {
  MonthStepper,
  splitByMonth,
  UnavailableCustomerScreen,
  useSourceTrips,
} from '@/features/customer-records';
import { getMonthStart, useToday, type DayKey } from '@/shared/lib/time';
import { useRouteParams } from '@/shared/navigation';
import { TripLedgerScreen, usePassengerLine } from '@/widgets/trip-ledger';

import { EmptyMonth } from './EmptyMonth';
import { MonthStats } from './MonthStats';
import { SourceFooter } from './SourceFooter';
import { SourceHeader } from './SourceHeader';
import { SourceSummary } from './SourceSummary';

interface SourceLedgerProps {
  source: Source;
  /** Oldest first. */
  trips: Trip[];
  initialMonth: DayKey;
}

function SourceLedger({ source, trips, initialMonth }: SourceLedgerProps) {
  const formatPassengerLine = usePassengerLine();
  const [month, setMonth] = useState(initialMonth);
  const { monthTrips } = useMemo(() => splitByMonth(trips, month), [trips, month]);

  return (
    <TripLedgerScreen
      trips={monthTrips}
      owner="source"
      formatDetail={formatPassengerLine}
      header={<SourceHeader source={source} />}
      summary={
        <>
          <SourceSummary source={source} trips={trips} />
          {trips.length > 0 && (
            <View className="-mx-3 -my-2">
              <MonthStepper month={month} onChange={setMonth} />
            </View>
          )}
          {monthTrips.length > 0 && <MonthStats trips={monthTrips} />}
        </>
      }
      emptyState={<EmptyMonth latestTrip={trips.at(-1)} onChangeMonth={setMonth} />}
      footer={<SourceFooter sourceId={source.id} month={month} hasTrips={trips.length > 0} />}
    />
  );
}

export function SourceDetailPage() {
  const { sourceId, month } = useRouteParams<'SourceDetail'>();
  const today = useToday();
  const source = useSource(sourceId);
  const trips = useSourceTrips(source?.id);
  if (!source || !trips) return <UnavailableCustomerScreen />;
  return <SourceLedger source={source} trips={trips} initialMonth={getMonthStart(month ?? today)} />;
}
