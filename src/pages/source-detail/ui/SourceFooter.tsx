import { useTranslation } from '@/shared/i18n';
import type { DayKey } from '@/shared/lib/time';
import { useAppNavigation } from '@/shared/navigation';
import { Button } from '@/shared/ui';

interface SourceFooterProps {
  sourceId: string;
  /** The month that the statement opens at. */
  month: DayKey;
  hasTrips: boolean;
}

export function SourceFooter({ sourceId, month, hasTrips }: SourceFooterProps) {
  const { t } = useTranslation('source');
  const navigation = useAppNavigation();
  if (!hasTrips) {
    const addTrip = () => navigation.navigate('TripEditor', { mode: 'create', prefill: { sourceId } });
    return <Button icon="add" label={t('addTrip')} onPress={addTrip} className="grow" />;
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('statement')}
        onPress={() => navigation.navigate('Statement', { sourceId, month })}
        className="min-w-[45%] grow"
      />
      <Button
        label={t('settleUp')}
        onPress={() => navigation.navigate('Settlement', { sourceId })}
        className="min-w-[45%] grow"
      />
    </>
  );
}
