import { useTranslation } from '@/shared/i18n';
import { EmptyState } from '@/shared/ui';

export function NoMatchState({ query }: { query: string }) {
  const { t } = useTranslation('customers');
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('noMatch.title', { query: query.trim() })}
      message={t('noMatch.message')}
    />
  );
}
