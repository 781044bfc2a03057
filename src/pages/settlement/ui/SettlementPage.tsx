import { useSource, type Source } from '@/entities/source';
import { getSourceBalance, type Trip } from '@/entities/trip';
import { UnavailableCustomerScreen, useSourceTrips } from '@/features/customer-records';
import { usePaymentSheet } from '@/features/payment';
import { useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { joinParts } from '@/shared/lib/text';
import type { DayKey } from '@/shared/lib/time';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { Button, ListGroupItem, ListScreen, StackHeader } from '@/shared/ui';
import { LedgerRow, usePassengerLine } from '@/widgets/trip-ledger';

import { useSettlementForm } from '../model/useSettlementForm';
import { useTripSelection } from '../model/useTripSelection';
import { NothingToSettle } from './NothingToSettle';
import { SettlementSummary } from './SettlementSummary';
import { WaitingTripRow } from './WaitingTripRow';

function SettlementScreen({ source, trips, month }: { source: Source; trips: Trip[]; month?: DayKey }) {
  const { t } = useTranslation(['settlement', 'source']);
  const navigation = useAppNavigation();
  const formatPassengerLine = usePassengerLine();
  const { openPaymentSheet, paymentSheet } = usePaymentSheet();
  const selection = useTripSelection(trips, month);
  const { unsettledTrips, waitingTrips, selectedIds, toggleTrip } = selection;
  const form = useSettlementForm(selection.selectedTrips);

  function getCaption(trip: Trip) {
    const remainder = form.remainders.get(trip.id);
    if (remainder === undefined) return undefined;
    if (remainder === 0) return { text: t('row.cleared'), color: 'success' } as const;
    return { text: t('row.remainder', { amount: formatAmount(remainder) }), color: 'warning' } as const;
  }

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
        ListHeaderComponent={<SettlementSummary selection={selection} form={form} />}
        ListEmptyComponent={<NothingToSettle trips={trips} />}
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
