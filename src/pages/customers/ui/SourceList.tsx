import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { Button, ListGroupItem, ListScreen, SectionTitle } from '@/shared/ui';

import { SOURCE_SORTS, type Period, type SourceSort } from '../model/source-rows';
import { useSourceRows } from '../model/useSourceRows';
import { BalanceOverview } from './BalanceOverview';
import type { CustomerListProps } from './customer-list';
import { EmptyCustomerList } from './EmptyCustomerList';
import { PeriodButton } from './PeriodButton';
import { SortChips } from './SortChips';
import { SourceListRow } from './SourceListRow';

export function SourceList({ header, query, addAction }: CustomerListProps) {
  const { t } = useTranslation('customers');
  const [sort, setSort] = useState<SourceSort>('net');
  const [period, setPeriod] = useState<Period>('allTime');
  const [isArchiveShown, setIsArchiveShown] = useState(false);
  const { allRows, rows, archivedCount } = useSourceRows({ query, period, sort, isArchiveShown });

  return (
    <ListScreen
      header={header}
      data={rows}
      keyExtractor={({ key }) => key}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        rows.length > 0 ? (
          <View className="gap-1 pb-2">
            {query === '' && <BalanceOverview rows={allRows} />}
            <SectionTitle
              title={t('netBySource')}
              trailing={<PeriodButton value={period} onChange={setPeriod} />}
              className={query === '' ? 'mt-2' : undefined}
            />
            <SortChips sorts={SOURCE_SORTS} value={sort} onChange={setSort} />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <EmptyCustomerList kind="sources" totalCount={allRows.length} query={query} addAction={addAction} />
      }
      ListFooterComponent={
        archivedCount > 0 ? (
          <Button
            variant="text"
            icon="archive-outline"
            label={isArchiveShown ? t('hideArchived') : t('showArchived', { count: archivedCount })}
            onPress={() => setIsArchiveShown(!isArchiveShown)}
            className="mt-2"
          />
        ) : null
      }
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <SourceListRow row={item} query={query} />
        </ListGroupItem>
      )}
    />
  );
}
