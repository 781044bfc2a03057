import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { usePassengers } from '@/entities/passenger';
import { useTrips } from '@/entities/trip';
import { createCustomerFilter } from '@/features/customer-records';
import { ListGroupItem, ListScreen } from '@/shared/ui';

import {
  buildPassengerRows,
  PASSENGER_SORTS,
  sortPassengerRows,
  type PassengerRow,
  type PassengerSort,
} from '../model/passenger-rows';
import type { CustomerListProps } from './customer-list';
import { EmptyCustomerList } from './EmptyCustomerList';
import { PassengerListRow } from './PassengerListRow';
import { SortChips } from './SortChips';

export function PassengerList({ header, query, addAction }: CustomerListProps) {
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
            <SortChips sorts={PASSENGER_SORTS} value={sort} onChange={setSort} />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <EmptyCustomerList
          kind="passengers"
          totalCount={allRows.length}
          query={query}
          addAction={addAction}
        />
      }
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <PassengerListRow row={item} query={query} />
        </ListGroupItem>
      )}
    />
  );
}
