import { useSource } from '@/entities/source';
import type { Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Card, ListRow } from '@/shared/ui';

export function SourceCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation(['tripDetail', 'trip']);
  const navigation = useAppNavigation();
  const source = useSource(trip.sourceId);
  const name = source?.name ?? trip.sourceName;
  const type = source?.type ?? trip.sourceType;
  const typeLabel = type && t(`trip:sourceType.${type}`);
  if (!name && !typeLabel) return null;
  return (
    <Card title={t('section.source')}>
      <ListRow
        title={name ?? typeLabel}
        subtitle={name && typeLabel}
        className="-my-2"
        onPress={source && (() => navigation.navigate('SourceDetail', { sourceId: source.id }))}
      />
    </Card>
  );
}
