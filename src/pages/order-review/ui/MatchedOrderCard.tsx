import { View } from 'react-native';

import { useRouteFormatter, type Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { Badge, Button, Text } from '@/shared/ui';

import { isAlreadySaved, isUpToDate, type MatchedItem } from '../model/review-items';
import { usePickupFormatter } from '../model/usePickupFormatter';
import { useReviewLabels } from '../model/useReviewLabels';
import { useValueChanges, type ValueChange } from '../model/useValueChanges';
import { HintBadge } from './HintBadge';
import { BadgeRow, ReviewCardFrame, type Selection } from './ReviewCardFrame';
import { VerdictBadge } from './VerdictBadge';

interface MatchedOrderCardProps {
  item: MatchedItem;
  trip: Trip;
  selectedTrips: readonly Trip[];
  selection: Selection;
  onPress: () => void;
  onChooseTrip: () => void;
  onAddFee: () => void;
}

function ChangeLine({ change: { field, prefix, oldText, newText } }: { change: ValueChange }) {
  const { t } = useTranslation('orderReview');
  const label = joinParts([field === 'pickupAt' && t('fields.pickupAt'), prefix]);
  return (
    <Text accessibilityLabel={t('changeDescription', { label, oldText: oldText ?? t('empty'), newText })}>
      {prefix !== null && <Text variant="footnote" color="muted">{`${prefix}  `}</Text>}
      <Text color="muted" className={oldText === null ? undefined : 'line-through'}>
        {oldText ?? t('empty')}
      </Text>
      {' → '}
      <Text weight="bold">{newText}</Text>
    </Text>
  );
}

function OutcomeBadges({
  item,
  trip,
  selectedTrips,
}: Pick<MatchedOrderCardProps, 'item' | 'trip' | 'selectedTrips'>) {
  const { t } = useTranslation('orderReview');
  if (isUpToDate(item)) return <Badge icon="copy" label={t(`${item.kind}.upToDate`)} />;
  if (item.kind === 'cancellation')
    return <Badge tone="danger" icon="close-circle" label={t('cancellation.badge')} />;
  return (
    <>
      {isAlreadySaved(item) && <Badge icon="copy" label={t('change.repeated')} />}
      {trip.pickupAt !== null && <VerdictBadge isChange trip={trip} selectedTrips={selectedTrips} />}
    </>
  );
}

export function MatchedOrderCard({
  item,
  trip,
  selectedTrips,
  selection,
  onPress,
  onChooseTrip,
  onAddFee,
}: MatchedOrderCardProps) {
  const { t } = useTranslation('orderReview');
  const { formatCardTitle } = useReviewLabels();
  const listValueChanges = useValueChanges();
  const formatPickup = usePickupFormatter();
  const formatRoute = useRouteFormatter();
  const { kind, current, update, order, choices } = item;
  const title = formatCardTitle(item, current.passengerName);
  const changes = listValueChanges(current, update);
  const isCancellation = kind === 'cancellation';
  const canAddFee = isCancellation && !isUpToDate(item);
  const hasOtherTrips = choices.some(({ id }) => id !== trip.id);
  // What the parser inferred, such as the day, comes from the trip instead.
  const hintCount = changes.filter(
    ({ field }) => (order.hints[field]?.reasonCode ?? 'inferred') !== 'inferred',
  ).length;

  return (
    <ReviewCardFrame
      label={title}
      selection={isUpToDate(item) ? undefined : selection}
      onPress={onPress}
      actions={
        (canAddFee || hasOtherTrips) && (
          <View className="-mt-3 flex-row flex-wrap gap-x-4">
            {canAddFee && <Button variant="text" label={t('cancellation.addFee')} onPress={onAddFee} />}
            {hasOtherTrips && <Button variant="text" label={t('otherTrip')} onPress={onChooseTrip} />}
          </View>
        )
      }
    >
      <Text weight="bold">{title}</Text>
      {changes.map((change) => (
        <ChangeLine key={change.field} change={change} />
      ))}
      {isCancellation && <Text className="line-through">{formatPickup(current) ?? t('noDate')}</Text>}
      <Text variant="footnote" color="muted">
        {joinParts([
          !isCancellation && changes[0]?.field !== 'pickupAt' && formatPickup(current),
          formatRoute(current),
          current.flightNo,
        ])}
      </Text>
      <BadgeRow>
        <OutcomeBadges item={item} trip={trip} selectedTrips={selectedTrips} />
        <HintBadge count={hintCount} />
      </BadgeRow>
    </ReviewCardFrame>
  );
}
