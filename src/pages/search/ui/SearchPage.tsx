import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';

import type { Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { EmptyState, ListScreen, SearchField, SkeletonList, StackHeader, Text } from '@/shared/ui';

import { NO_FILTERS, searchTrips } from '../model/search-trips';
import { useSearchIndex } from '../model/useSearchIndex';
import { SearchFilterBar } from './SearchFilterBar';
import { SearchResultCard } from './SearchResultCard';

export function SearchPage() {
  const { t } = useTranslation(['search', 'common']);
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<Trip>>(null);
  const entries = useSearchIndex();
  const [typedQuery, setTypedQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = useDeferredValue(typedQuery);
  const { trips, terms } = useMemo(
    () => searchTrips(entries ?? [], query, filters),
    [entries, query, filters],
  );
  const hasFilters = Object.values(filters).some((value) => value !== null);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query, filters]);

  function renderEmptyState() {
    if (entries === null) return <SkeletonList />;
    if (entries.length === 0)
      return <EmptyState icon="time-outline" title={t('emptyTitle')} message={t('emptyMessage')} />;
    const action = hasFilters
      ? { label: t('clearFilters'), onPress: () => setFilters(NO_FILTERS) }
      : undefined;
    return (
      <EmptyState
        icon="search-outline"
        title={t('noResultTitle')}
        message={t('noResultMessage')}
        action={action}
      />
    );
  }

  return (
    <ListScreen
      listRef={listRef}
      header={
        <>
          <StackHeader onBack={navigation.goBack}>
            <SearchField
              label={t('common:search')}
              placeholder={t('placeholder')}
              value={typedQuery}
              onChangeText={setTypedQuery}
              autoFocus
            />
          </StackHeader>
          <SearchFilterBar
            filters={filters}
            onChange={(update) => setFilters((current) => ({ ...current, ...update }))}
          />
        </>
      }
      ListHeaderComponent={
        trips.length > 0 ? (
          <Text variant="label" color="muted" className="pb-2">
            {t(terms.length > 0 || hasFilters ? 'resultCount' : 'historyCount', { count: trips.length })}
          </Text>
        ) : null
      }
      ListEmptyComponent={renderEmptyState()}
      data={trips}
      extraData={terms}
      keyExtractor={(trip) => trip.id}
      renderItem={({ item }) => <SearchResultCard trip={item} terms={terms} />}
    />
  );
}
