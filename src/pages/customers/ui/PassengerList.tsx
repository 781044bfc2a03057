import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { usePassengers, usePhoneFormatter } from '@/entities/passenger';
import { useTrips } from '@/entities/trip';
import { createCustomerFilter, usePassengerLabel } from '@/features/customer-records';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { findFoldedRanges, joinParts } from '@/shared/lib/text';
import { useAppNavigation } from '@/shared/navigation';
import {
  ChipRow,
  EmptyState,
  HighlightedText,
  IconTile,
  ListGroupItem,
  ListRow,
  ListScreen,
  Text,
} from '@/shared/ui';

import {
  buildPassengerRows,
  PASSENGER_SORTS,
  sortPassengerRows,
  type PassengerRow,
  type PassengerSort,
} from '../model/passenger-rows';
import type { CustomerListProps } from './customer-list';
import { NoMatchState } from './NoMatchState';
import { SortChips } from './SortChips';

function PassengerListRow({ row, query }: { row: PassengerRow; query: string }) {
  const { t } = useTranslation(['customers', 'common']);
  const { formatShortDay } = useFormatters();
  const navigation = useAppNavigation();
  const formatPhone = usePhoneFormatter();
  const { passenger, tripCount, latestTripAt, debt } = row;
  const label = usePassengerLabel()(passenger);
  return (
    <ListRow
      leading={<IconTile icon="person" size={40} />}
      title={<HighlightedText text={label} ranges={findFoldedRanges(label, query)} />}
      subtitle={joinParts([
        passenger.name && passenger.phone && formatPhone(passenger.phone),
        tripCount > 0 && formatShortDay(latestTripAt),
      ])}
      accessory={
        <View className="items-end gap-0.5">
          <Text variant="callout" color="secondary">
            {t('common:tripCount', { count: tripCount })}
          </Text>
          {debt > 0 && (
            <Text variant="caption" weight="semibold" color="warning">
              {t('owes', { amount: formatAmount(debt) })}
            </Text>
          )}
        </View>
      }
      onPress={() => navigation.navigate('PassengerDetail', { passengerId: passenger.id })}
    />
  );
}

export function PassengerList({ header, query, addAction }: CustomerListProps) {
  const { t } = useTranslation('customers');
  const passengers = usePassengers();
  const trips = useTrips();
  const [sort, setSort] = useState<PassengerSort>('recent');
  const allRows = useMemo(() => buildPassengerRows(passengers, trips.values()), [passengers, trips]);
  const sortedRows = useMemo(() => sortPassengerRows(allRows, sort), [allRows, sort]);
  const rows = useMemo(() => {
    const isMatch = createCustomerFilter(query);
    return sortedRows.filter(({ passenger }) => isMatch(passenger));
  }, [sortedRows, query]);
  const listRef = useRef<FlashListRef<PassengerRow>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query]);

  return (
    <ListScreen
      listRef={listRef}
      header={header}
      data={rows}
      keyExtractor={({ passenger }) => passenger.id}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        rows.length > 0 ? (
          <View className="-mt-1 pb-2">
            <ChipRow>
              <SortChips sorts={PASSENGER_SORTS} value={sort} onChange={setSort} />
            </ChipRow>
          </View>
        ) : null
      }
      ListEmptyComponent={
        allRows.length > 0 ? (
          <NoMatchState query={query} />
        ) : (
          <EmptyState
            icon="people-outline"
            title={t('empty.passengers.title')}
            message={t('empty.passengers.message')}
            action={addAction}
          />
        )
      }
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <PassengerListRow row={item} query={query} />
        </ListGroupItem>
      )}
    />
  );
}
