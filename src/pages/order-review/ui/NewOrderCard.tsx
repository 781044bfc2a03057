import { View } from 'react-native';

import { getOpenHints } from '@/entities/capture';
import { listMissingRequiredFields, MissingInfoBadge, useRouteFormatter, type Trip } from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { joinParts } from '@/shared/lib/text';
import { Badge, Button, Text } from '@/shared/ui';

import type { NewItem } from '../model/review-items';
import { usePickupFormatter } from '../model/usePickupFormatter';
import { HintBadge } from './HintBadge';
import { BadgeRow, ReviewCardFrame, type Selection } from './ReviewCardFrame';
import { VerdictBadge } from './VerdictBadge';

interface NewOrderCardProps {
  item: NewItem;
  trip: Trip;
  selectedTrips: readonly Trip[];
  selection: Selection;
  onPress: () => void;
  onConvertToChange: () => unknown;
}

export function NewOrderCard({
  item,
  trip,
  selectedTrips,
  selection,
  onPress,
  onConvertToChange,
}: NewOrderCardProps) {
  const { t } = useTranslation(['orderReview', 'trip']);
  const { formatTime } = useFormatters();
  const formatPickup = usePickupFormatter();
  const formatRoute = useRouteFormatter();
  const { duplicate, values, order } = item;
  const pickupText = formatPickup(trip) ?? t('noDate');
  const summary = joinParts([
    trip.direction === 'charter' && t('trip:direction.charter'),
    trip.vehicleType,
    trip.flightNo,
    trip.paxCount !== null && t('trip:paxCount', { count: trip.paxCount }),
    trip.stops.length > 0 && t('trip:stopCount', { count: trip.stops.length }),
    values.passengerName,
  ]);

  return (
    <ReviewCardFrame
      label={`${pickupText}, ${formatRoute(trip)}`}
      selection={selection}
      onPress={onPress}
      actions={
        order.changeFields && (
          <Button
            variant="text"
            label={t('convertToChange')}
            onPress={onConvertToChange}
            className="-mt-3 self-start"
          />
        )
      }
    >
      <View className="flex-row gap-3">
        <Text weight="bold" className="flex-1">
          {pickupText}
        </Text>
        {trip.fare !== null && <Text weight="semibold">{formatAmount(trip.fare)}</Text>}
      </View>
      <Text>{formatRoute(trip)}</Text>
      {summary !== '' && (
        <Text variant="footnote" color="muted">
          {summary}
        </Text>
      )}
      <BadgeRow>
        {duplicate && (
          <Badge
            icon="copy"
            label={
              duplicate.pickupAt === null
                ? t('duplicateOfDraft')
                : t('duplicate', { time: formatTime(duplicate.pickupAt) })
            }
          />
        )}
        {trip.pickupAt !== null && (!duplicate || selection.isSelected) && (
          <VerdictBadge trip={trip} selectedTrips={selectedTrips} />
        )}
        <MissingInfoBadge fields={listMissingRequiredFields(trip)} />
        {!duplicate && <HintBadge count={Object.keys(getOpenHints(order)).length} />}
      </BadgeRow>
    </ReviewCardFrame>
  );
}
