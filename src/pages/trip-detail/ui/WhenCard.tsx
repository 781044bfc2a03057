import { getEndAt, isEndGuessed, isTimed, type TimedTrip, type Trip } from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { MINUTE_MS } from '@/shared/lib/time';
import { Card, Text } from '@/shared/ui';

import { RequiredFieldPrompt } from './RequiredFieldPrompt';
import { ValueGrid } from './ValueGrid';

function Times({ trip }: { trip: TimedTrip }) {
  const { t } = useTranslation('tripDetail');
  const { formatShortDay, formatTime, formatDuration } = useFormatters();
  const describeInstant = (instant: number) => ({
    value: formatTime(instant),
    detail: formatShortDay(instant),
  });
  const endAt = getEndAt(trip);
  return (
    <>
      <ValueGrid
        values={[
          { label: t('when.pickup'), ...describeInstant(trip.pickupAt) },
          {
            label: t(trip.dropoffAt === null ? 'when.estimatedEnd' : 'when.dropoff'),
            ...describeInstant(endAt),
          },
          { label: t('when.duration'), value: formatDuration((endAt - trip.pickupAt) / MINUTE_MS) },
        ]}
      />
      {isEndGuessed(trip) && (
        <Text variant="caption" color="muted" className="mt-2">
          {t('when.guessed')}
        </Text>
      )}
    </>
  );
}

export function WhenCard({ trip, isConfirmBlocked }: { trip: Trip; isConfirmBlocked: boolean }) {
  const { t } = useTranslation('tripDetail');
  return (
    <Card title={t('section.when')}>
      {isTimed(trip) ? (
        <Times trip={trip} />
      ) : (
        <RequiredFieldPrompt trip={trip} field="pickupAt" isConfirmBlocked={isConfirmBlocked} />
      )}
    </Card>
  );
}
