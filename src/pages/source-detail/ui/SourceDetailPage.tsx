import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useSource, type Source } from '@/entities/source';
import { getLedgerTime, type Trip } from '@/entities/trip';
import {
  splitByMonth,
  MonthStepper,
  UnavailableCustomerScreen,
  useSourceTrips,
} from '@/features/customer-records';
import { useLinkActions } from '@/features/trip-contact';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { getMonthStart, toDayKey, useToday, type DayKey } from '@/shared/lib/time';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { Button, EmptyState, IconButton, StackHeader } from '@/shared/ui';
import { TripLedgerScreen, usePassengerLine } from '@/widgets/trip-ledger';

import { MonthStats } from './MonthStats';
import { SourceSummary } from './SourceSummary';

interface SourceLedgerProps {
  source: Source;
  trips: Trip[];
  initialMonth: DayKey;
}

function SourceLedger({ source, trips, initialMonth }: SourceLedgerProps) {
  const { t } = useTranslation(['source', 'common', 'tripContact']);
  const { formatMonth } = useFormatters();
  const navigation = useAppNavigation();
  const { startCall } = useLinkActions();
  const formatPassengerLine = usePassengerLine();
  const [month, setMonth] = useState(initialMonth);
  const { monthTrips } = useMemo(() => splitByMonth(trips, month), [trips, month]);
  const { id: sourceId, phone } = source;
  const latestTrip = trips.at(-1);
  const latestMonth = latestTrip && getMonthStart(toDayKey(getLedgerTime(latestTrip)));
  const openEditor = () => navigation.navigate('SourceEditor', { sourceId });

  return (
    <TripLedgerScreen
      trips={monthTrips}
      owner="source"
      formatDetail={formatPassengerLine}
      header={
        <StackHeader
          onBack={navigation.goBack}
          actions={
            <>
              {phone ? (
                <IconButton
                  icon="call-outline"
                  label={t('tripContact:call')}
                  onPress={() => startCall(phone)}
                />
              ) : null}
              <IconButton icon="create-outline" label={t('common:edit')} onPress={openEditor} />
            </>
          }
        />
      }
      summary={
        <>
          <SourceSummary source={source} trips={trips} onEdit={openEditor} />
          <View className="-mx-3 -my-2">
            <MonthStepper month={month} onChange={setMonth} />
          </View>
          {monthTrips.length > 0 && <MonthStats trips={monthTrips} />}
        </>
      }
      emptyState={
        latestMonth ? (
          <EmptyState
            icon="calendar-clear-outline"
            tone="neutral"
            title={t('empty.month')}
            secondaryAction={{
              label: t('empty.showMonth', { month: formatMonth(latestMonth) }),
              onPress: () => setMonth(latestMonth),
            }}
          />
        ) : (
          <EmptyState icon="car-sport-outline" title={t('empty.title')} message={t('empty.message')} />
        )
      }
      footer={
        latestTrip ? (
          <>
            <Button
              variant="secondary"
              icon="share-outline"
              label={t('statement')}
              onPress={() => navigation.navigate('Statement', { sourceId, month })}
              className="min-w-[45%] grow"
            />
            <Button
              label={t('settleUp')}
              onPress={() => navigation.navigate('Settlement', { sourceId })}
              className="min-w-[45%] grow"
            />
          </>
        ) : (
          <Button
            icon="add"
            label={t('addTrip')}
            onPress={() => navigation.navigate('TripEditor', { mode: 'create', prefill: { sourceId } })}
            className="grow"
          />
        )
      }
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
