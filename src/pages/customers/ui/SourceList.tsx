import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useMoneyFormatter } from '@/entities/settings';
import { useSources } from '@/entities/source';
import { useTrips } from '@/entities/trip';
import { createCustomerFilter } from '@/features/customer-records';
import { useTranslation } from '@/shared/i18n';
import { useToday } from '@/shared/lib/time';
import {
  ActionSheet,
  Button,
  ChipRow,
  EmptyState,
  HeroCard,
  ListGroupItem,
  ListScreen,
  SectionTitle,
  Text,
} from '@/shared/ui';

import {
  buildSourceRows,
  getPeriodRange,
  groupTripsBySource,
  PERIODS,
  sortSourceRows,
  SOURCE_SORTS,
  type Period,
  type SourceRow,
  type SourceSort,
} from '../model/source-rows';
import type { CustomerListProps } from './customer-list';
import { NoMatchState } from './NoMatchState';
import { SortChips } from './SortChips';
import { SourceListRow } from './SourceListRow';

function BalanceOverview({ rows }: { rows: readonly SourceRow[] }) {
  const { t } = useTranslation('customers');
  const formatMoney = useMoneyFormatter();
  const totals = [
    {
      label: t('overview.theyOwe'),
      amount: rows.reduce((sum, { balance }) => sum + Math.max(balance, 0), 0),
    },
    {
      label: t('overview.youOwe'),
      amount: rows.reduce((sum, { balance }) => sum + Math.max(-balance, 0), 0),
    },
  ];
  return (
    <HeroCard testID="balance-overview" className="flex-row flex-wrap gap-3">
      {totals.map(({ label, amount }) => (
        <View key={label} accessible className="min-w-[45%] grow gap-0.5">
          <Text variant="label" color="hero-muted">
            {label}
          </Text>
          <Text variant="heading" color="on-hero">
            {formatMoney(amount)}
          </Text>
        </View>
      ))}
    </HeroCard>
  );
}

function PeriodButton({ value, onChange }: { value: Period; onChange: (period: Period) => void }) {
  const { t } = useTranslation('customers');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        label={t(`period.${value}`)}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        className="-my-2"
      />
      <ActionSheet
        title={t('periodTitle')}
        subtitle={t('periodHint')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={PERIODS.map((period) => ({
          label: t(`period.${period}`),
          isSelected: period === value,
          onPress: () => onChange(period),
        }))}
      />
    </>
  );
}

/** An archived source stays listed while it has a balance, and a search always finds it. */
function isHiddenByDefault({ source, balance }: SourceRow): boolean {
  return source !== null && source.isArchived && balance === 0;
}

export function SourceList({ header, query, addAction }: CustomerListProps) {
  const { t } = useTranslation(['customers', 'trip']);
  const sources = useSources();
  const trips = useTrips();
  const today = useToday();
  const [sort, setSort] = useState<SourceSort>('net');
  const [period, setPeriod] = useState<Period>('allTime');
  const [isArchiveShown, setIsArchiveShown] = useState(false);
  const groups = useMemo(() => groupTripsBySource(sources, trips.values()), [sources, trips]);
  const allRows = useMemo(
    () => buildSourceRows(groups, getPeriodRange(period, today)),
    [groups, period, today],
  );

  const isSearching = query.trim() !== '';
  const isMatch = createCustomerFilter(query);
  const matchesQuery = ({ source, type }: SourceRow) =>
    (source !== null && isMatch(source)) ||
    isMatch({ name: type ? t(`trip:sourceType.${type}`) : t('unlinked.noSource'), phone: null });
  const rows = sortSourceRows(
    allRows.filter((row) => (isSearching ? matchesQuery(row) : isArchiveShown || !isHiddenByDefault(row))),
    sort,
  );
  const hiddenCount = isSearching ? 0 : allRows.filter(isHiddenByDefault).length;

  return (
    <ListScreen
      header={header}
      data={rows}
      keyExtractor={({ key }) => key}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        rows.length > 0 ? (
          <View className="gap-1 pb-2">
            {!isSearching && <BalanceOverview rows={allRows} />}
            <SectionTitle
              title={t('netBySource')}
              trailing={<PeriodButton value={period} onChange={setPeriod} />}
              className={isSearching ? undefined : 'mt-2'}
            />
            <ChipRow>
              <SortChips sorts={SOURCE_SORTS} value={sort} onChange={setSort} />
            </ChipRow>
          </View>
        ) : null
      }
      ListEmptyComponent={
        isSearching && allRows.length > 0 ? (
          <NoMatchState query={query} />
        ) : (
          <EmptyState
            icon="business-outline"
            title={t('empty.sources.title')}
            message={t('empty.sources.message')}
            action={addAction}
          />
        )
      }
      ListFooterComponent={
        hiddenCount > 0 ? (
          <Button
            variant="text"
            icon="archive-outline"
            label={isArchiveShown ? t('hideArchived') : t('showArchived', { count: hiddenCount })}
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
