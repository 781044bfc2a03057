import { useTranslation } from '@/shared/i18n';
import { EmptyState } from '@/shared/ui';

import type { CustomerListProps } from './customer-list';

const ICONS = { sources: 'business-outline', passengers: 'people-outline' } as const;

interface EmptyCustomerListProps extends Omit<CustomerListProps, 'header'> {
  kind: keyof typeof ICONS;
  /** The number of rows before `query` is applied. */
  totalCount: number;
}

export function EmptyCustomerList({ kind, totalCount, query, addAction }: EmptyCustomerListProps) {
  const { t } = useTranslation('customers');
  if (totalCount > 0 && query !== '') {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('noMatch.title', { query })}
        message={t('noMatch.message')}
      />
    );
  }
  return (
    <EmptyState
      icon={ICONS[kind]}
      title={t(`empty.${kind}.title`)}
      message={t(`empty.${kind}.message`)}
      action={addAction}
    />
  );
}
