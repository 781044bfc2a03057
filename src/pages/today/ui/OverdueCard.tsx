import { View } from 'react-native';

import { RouteText, type StatusAction, type TimedTrip } from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { useDebouncedValue } from '@/shared/lib/time';
import { useAppNavigation } from '@/shared/navigation';
import { Badge, Button, Card, IconText, Pressable, Text } from '@/shared/ui';

const DOUBLE_TAP_MS = 500;

interface OverdueCardProps {
  trips: readonly TimedTrip[];
  onAction: (trip: TimedTrip, action: StatusAction) => Promise<void>;
}

/** Asks about one overdue trip at a time. */
export function OverdueCard({ trips, onAction }: OverdueCardProps) {
  const { t } = useTranslation('today');
  const { formatDayTime } = useFormatters();
  const navigation = useAppNavigation();
  const [trip, ...otherTrips] = trips;
  // The second tap of a double tap would otherwise answer the question that has replaced the first one.
  const questionKey = `${trip?.id}:${trip?.status}`;
  const isQuestionNew = useDebouncedValue(questionKey, DOUBLE_TAP_MS) !== questionKey;
  if (!trip) return null;
  const isPending = trip.status === 'pending';

  return (
    <Card variant="outlined" className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <IconText icon="help-circle" tone="warning" text={t('overdueTitle')} />
        {otherTrips.length > 0 && <Badge label={t('overdueOthers', { count: otherTrips.length })} />}
      </View>
      <Pressable
        onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        className="min-h-11 gap-0.5"
      >
        <Text weight="semibold">{formatDayTime(trip.pickupAt)}</Text>
        <RouteText trip={trip} />
      </Pressable>
      <View className="flex-row flex-wrap gap-2" style={{ pointerEvents: isQuestionNew ? 'none' : 'auto' }}>
        <Button
          variant="secondary"
          size="small"
          label={t('overdueCancel')}
          onPress={() => onAction(trip, 'cancel')}
          className="grow"
        />
        <Button
          size="small"
          label={t(isPending ? 'overdueConfirm' : 'overdueComplete')}
          onPress={() => onAction(trip, isPending ? 'confirm' : 'complete')}
          className="grow"
        />
      </View>
    </Card>
  );
}
