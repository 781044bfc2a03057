import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useSource, type Source } from '@/entities/source';
import { getSourceBalance, type Trip } from '@/entities/trip';
import { listTripsUpToMonth, UnavailableCustomerScreen, useSourceTrips } from '@/features/customer-records';
import { usePaymentSheet } from '@/features/payment';
import { useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { joinParts } from '@/shared/lib/text';
import type { DayKey } from '@/shared/lib/time';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import {
  Banner,
  Button,
  EmptyState,
  ListGroupItem,
  ListScreen,
  SectionTitle,
  StackHeader,
} from '@/shared/ui';
import { LedgerRow, usePassengerLine } from '@/widgets/trip-ledger';

import { canSettle, isWaitingForPassenger } from '../model/settlement';
import { useSettlementForm } from '../model/useSettlementForm';
import { AmountCard } from './AmountCard';
import { MonthChips } from './MonthChips';
import { WaitingTripRow } from './WaitingTripRow';

const toIdSet = (trips: readonly Trip[]) => new Set(trips.map(({ id }) => id));

function SettlementScreen({ source, trips, month }: { source: Source; trips: Trip[]; month?: DayKey }) {
  const { t } = useTranslation(['settlement', 'source', 'common']);
  const navigation = useAppNavigation();
  const formatPassengerLine = usePassengerLine();
  const { openPaymentSheet, paymentSheet } = usePaymentSheet();
  // Waiting trips start selected too, so that one joins the settlement as soon as its passenger has paid.
  const [selectedIds, setSelectedIds] = useState(() =>
    toIdSet(month ? listTripsUpToMonth(trips, month) : trips),
  );
  const waitingTrips = useMemo(() => trips.filter(isWaitingForPassenger), [trips]);
  const unsettledTrips = useMemo(() => trips.filter(canSettle), [trips]);
  const selectedTrips = useMemo(
    () => unsettledTrips.filter(({ id }) => selectedIds.has(id)),
    [unsettledTrips, selectedIds],
  );
  const form = useSettlementForm(selectedTrips);

  function toggleTrip(tripId: string): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(tripId)) nextIds.add(tripId);
    setSelectedIds(nextIds);
  }

  function getCaption(trip: Trip) {
    const remainder = form.remainders.get(trip.id);
    if (remainder === undefined) return undefined;
    if (remainder === 0) return { text: t('row.cleared'), color: 'success' } as const;
    return { text: t('row.remainder', { amount: formatAmount(remainder) }), color: 'warning' } as const;
  }

  const listHeader = (
    <View className="gap-3 pb-2">
      {selectedTrips.length > 0 && <AmountCard form={form} />}
      {selectedTrips.length === 0 && unsettledTrips.length > 0 && (
        <Banner icon="information-circle" tone="accent" message={t('selectPrompt')} />
      )}
      {waitingTrips.length > 0 && (
        <Banner
          icon="alert-circle"
          tone="warning"
          title={t('waiting.title', { count: waitingTrips.length })}
          message={t('waiting.message')}
        />
      )}
      {unsettledTrips.length > 0 && (
        <View className="gap-1">
          <SectionTitle
            title={t('trips')}
            detail={t('selectedCount', { selected: selectedTrips.length, total: unsettledTrips.length })}
          />
          <MonthChips
            trips={unsettledTrips}
            selectedTrips={selectedTrips}
            onSelect={(preset) => setSelectedIds(toIdSet(preset))}
          />
        </View>
      )}
    </View>
  );

  return (
    <>
      <ListScreen
        header={
          <StackHeader
            title={joinParts([t('source:settleUp'), source.name])}
            backKind="close"
            onBack={navigation.goBack}
          />
        }
        footer={
          unsettledTrips.length > 0 && (
            <Button
              label={t('save')}
              isDisabled={form.amount === null}
              onPress={form.saveSettlement}
              className="grow"
            />
          )
        }
        data={unsettledTrips.concat(waitingTrips)}
        keyExtractor={({ id }) => id}
        getItemType={(_, index) => (index < unsettledTrips.length ? 'unsettled' : 'waiting')}
        ItemSeparatorComponent={null}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('empty.title')}
            message={t('empty.message')}
            secondaryAction={{ label: t('common:done'), onPress: navigation.goBack }}
          />
        }
        renderItem={({ item: trip, index }) =>
          index < unsettledTrips.length ? (
            <ListGroupItem isFirst={index === 0} isLast={index === unsettledTrips.length - 1}>
              <LedgerRow
                trip={trip}
                details={[formatPassengerLine(trip)]}
                amount={getSourceBalance(trip)}
                caption={getCaption(trip)}
                isChecked={selectedIds.has(trip.id)}
                onPress={() => toggleTrip(trip.id)}
              />
            </ListGroupItem>
          ) : (
            <WaitingTripRow trip={trip} onMarkPaid={() => openPaymentSheet(trip)} />
          )
        }
      />
      {paymentSheet}
    </>
  );
}

export function SettlementPage() {
  const { sourceId, month } = useRouteParams<'Settlement'>();
  const source = useSource(sourceId);
  const trips = useSourceTrips(source?.id);
  if (!source || !trips) return <UnavailableCustomerScreen />;
  return <SettlementScreen source={source} trips={trips} month={month} />;
}
