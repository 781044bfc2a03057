import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useSource, type Source } from '@/entities/source';
import type { Trip } from '@/entities/trip';
import { MonthStepper, UnavailableCustomerScreen, useSourceTrips } from '@/features/customer-records';
import { useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { getMonthStart, type DayKey } from '@/shared/lib/time';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { Button, EmptyState, ListGroupItem, ListScreen, StackHeader } from '@/shared/ui';
import { LedgerRow, usePassengerLine } from '@/widgets/trip-ledger';

import { buildStatement } from '../model/statement';
import { formatBreakdown, preventWordBreaks } from '../model/statement-labels';
import { useStatementSharing } from '../model/useStatementSharing';
import { StatementSummary, StatementWarnings } from './StatementSummary';

interface StatementPreviewProps {
  source: Source;
  trips: Trip[];
  initialMonth: DayKey;
}

function StatementPreview({ source, trips, initialMonth }: StatementPreviewProps) {
  const { t } = useTranslation('statement');
  const navigation = useAppNavigation();
  const formatPassengerLine = usePassengerLine();
  const [month, setMonth] = useState(initialMonth);
  const statement = useMemo(() => buildStatement(trips, month), [trips, month]);
  const { shareText, shareCsv } = useStatementSharing(statement, source.name);
  const { lines } = statement;
  const isEmpty = lines.length === 0 && statement.carriedBalance === 0;

  return (
    <ListScreen
      header={
        <>
          <StackHeader title={joinParts([t('title'), source.name])} onBack={navigation.goBack} />
          <View className="px-1">
            <MonthStepper month={month} onChange={setMonth} />
          </View>
        </>
      }
      footer={
        <>
          <Button
            variant="secondary"
            icon="document-text-outline"
            label={t('shareCsv')}
            isDisabled={isEmpty}
            onPress={shareCsv}
            className="grow"
          />
          <Button
            icon="share-outline"
            label={t('shareText')}
            isDisabled={isEmpty}
            onPress={shareText}
            className="grow"
          />
        </>
      }
      data={lines}
      keyExtractor={({ trip }) => trip.id}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <StatementWarnings statement={statement} />
          {!isEmpty && <StatementSummary statement={statement} source={source} />}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="receipt-outline"
          tone="neutral"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      }
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === lines.length - 1}>
          <LedgerRow
            trip={item.trip}
            details={[formatPassengerLine(item.trip), preventWordBreaks(formatBreakdown(item))]}
            amount={item.balance}
            onPress={() => navigation.navigate('TripDetail', { tripId: item.trip.id })}
          />
        </ListGroupItem>
      )}
    />
  );
}

export function StatementPage() {
  const { sourceId, month } = useRouteParams<'Statement'>();
  const source = useSource(sourceId);
  const trips = useSourceTrips(source?.id);
  if (!source || !trips) return <UnavailableCustomerScreen />;
  return <StatementPreview source={source} trips={trips} initialMonth={getMonthStart(month)} />;
}
