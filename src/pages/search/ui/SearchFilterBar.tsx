import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { SOURCE_TYPES, useSources } from '@/entities/source';
import { TRIP_STATUSES } from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { listDistinctRecords } from '@/shared/lib/merge';
import { ActionSheet, Button, Chip, ChipRow, Sheet, type SheetAction } from '@/shared/ui';

import type { SearchFilters } from '../model/search-trips';
import { DateRangeFields } from './DateRangeFields';

type FilterName = 'status' | 'source' | 'dates';

interface SearchFilterBarProps {
  filters: SearchFilters;
  onChange: (update: Partial<SearchFilters>) => void;
}

/** All trips, then each named source, then each source type. */
function useSourceChoices({ filters, onChange }: SearchFilterBarProps): SheetAction[] {
  const { t } = useTranslation(['search', 'trip', 'common']);
  const sources = useSources();
  const noSourceFilter = { sourceId: null, sourceType: null };
  const choices = [
    { ...noSourceFilter, label: t('common:all') },
    ...listDistinctRecords(sources).map(({ id, name }) => ({ ...noSourceFilter, sourceId: id, label: name })),
    ...SOURCE_TYPES.map((sourceType) => ({
      ...noSourceFilter,
      sourceType,
      label: t('anyOfType', { type: t(`trip:sourceType.${sourceType}`) }),
    })),
  ];
  return choices.map(({ label, sourceId, sourceType }) => ({
    label,
    isSelected: sourceId === filters.sourceId && sourceType === filters.sourceType,
    onPress: () => onChange({ sourceId, sourceType }),
  }));
}

export function SearchFilterBar({ filters, onChange }: SearchFilterBarProps) {
  const { t } = useTranslation(['search', 'trip', 'common']);
  const { formatDayRange, formatShortDay } = useFormatters();
  const sourceChoices = useSourceChoices({ filters, onChange });
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);
  const { status, sourceId, sourceType, firstDay, lastDay } = filters;
  const sourceLabel = sourceChoices.find(({ isSelected }) => isSelected)?.label;

  function formatDates(): string | null {
    if (firstDay && lastDay) return formatDayRange(firstDay, lastDay);
    if (firstDay) return t('since', { day: formatShortDay(firstDay) });
    return lastDay && t('until', { day: formatShortDay(lastDay) });
  }

  const renderChip = (name: FilterName, valueText: string | null | undefined) => (
    <Chip
      role="button"
      label={valueText ?? t(`filter.${name}`)}
      isSelected={Boolean(valueText)}
      trailingIcon="chevron-down"
      onPress={() => {
        Keyboard.dismiss();
        setOpenFilter(name);
      }}
    />
  );
  const getSheetProps = (name: FilterName) => ({
    title: t(`filter.${name}`),
    isOpen: openFilter === name,
    onClose: () => setOpenFilter(null),
  });

  return (
    <View className="px-4 pb-2">
      <ChipRow>
        {renderChip('status', status && t(`trip:status.${status}`))}
        <View className="max-w-44">{renderChip('source', (sourceId ?? sourceType) && sourceLabel)}</View>
        {renderChip('dates', formatDates())}
      </ChipRow>
      <ActionSheet
        {...getSheetProps('status')}
        actions={[null, ...TRIP_STATUSES].map((value) => ({
          label: value ? t(`trip:status.${value}`) : t('common:all'),
          isSelected: value === status,
          onPress: () => onChange({ status: value }),
        }))}
      />
      <ActionSheet {...getSheetProps('source')} actions={sourceChoices} />
      <Sheet
        {...getSheetProps('dates')}
        footer={<Button label={t('common:done')} onPress={() => setOpenFilter(null)} className="grow" />}
      >
        <DateRangeFields range={filters} onChange={onChange} />
      </Sheet>
    </View>
  );
}
