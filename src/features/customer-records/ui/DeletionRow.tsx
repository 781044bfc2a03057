import { useTranslation } from '@/shared/i18n';
import { ListRow, Text } from '@/shared/ui';

interface DeletionRowProps {
  /** Undefined while the history is loading. */
  tripCount: number | undefined;
  onDelete: () => Promise<void>;
}

/** Deletion is available only for a customer without trips. */
export function DeletionRow({ tripCount, onDelete }: DeletionRowProps) {
  const { t } = useTranslation(['customers', 'common']);
  if (tripCount === 0)
    return <ListRow icon="trash-outline" title={t('common:delete')} isDestructive onPress={onDelete} />;
  return (
    <ListRow
      icon="trash-outline"
      title={<Text color="muted">{t('common:delete')}</Text>}
      subtitle={tripCount === undefined ? t('common:loading') : t('deletion.hasTrips', { count: tripCount })}
    />
  );
}
