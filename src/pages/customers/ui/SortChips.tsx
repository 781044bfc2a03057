import { useTranslation } from '@/shared/i18n';
import { Chip, ChipRow } from '@/shared/ui';

import type { PassengerSort } from '../model/passenger-rows';
import type { SourceSort } from '../model/source-rows';

interface SortChipsProps<Sort> {
  sorts: readonly Sort[];
  value: Sort;
  onChange: (sort: Sort) => void;
}

export function SortChips<Sort extends PassengerSort | SourceSort>({
  sorts,
  value,
  onChange,
}: SortChipsProps<Sort>) {
  const { t } = useTranslation('customers');
  const getLabel = (sort: PassengerSort | SourceSort) => t(`sort.${sort}`);
  return (
    <ChipRow>
      {sorts.map((sort) => (
        <Chip
          key={sort}
          role="radio"
          label={getLabel(sort)}
          aria-label={t('sortBy', { label: getLabel(sort) })}
          icon={sort === value ? 'swap-vertical' : undefined}
          isSelected={sort === value}
          onPress={() => onChange(sort)}
        />
      ))}
    </ChipRow>
  );
}
