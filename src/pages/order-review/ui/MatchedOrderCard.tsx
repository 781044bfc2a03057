import { View } from 'react-native';

import { useRouteFormatter, type Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { Badge, Button, Text } from '@/shared/ui';

import { isAlreadySaved, type MatchedItem } from '../model/review-items';
import { useValueFormatters, type ValueChange } from '../model/useValueFormatters';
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
  const { formatWhen, listValueChanges } = useValueFormatters();
  const formatRoute = useRouteFormatter();
  const { kind, current, update, order, candidates } = item;
  const title = current.passengerName
    ? t(`${kind}.named`, { name: current.passengerName })
    : t(`${kind}.unnamed`);
  const changes = listValueChanges(current, update);
  const isUpToDate = isAlreadySaved(item);
  const isCancellation = kind === 'cancellation';
  const canAddFee = isCancellation && !isUpToDate;
  const hasOtherTrips = candidates.length > 1;
  const hintCount = changes.filter(
    ({ field }) => (order.hints[field]?.reasonCode ?? 'inferred') !== 'inferred',
  ).length;

  return (
    <ReviewCardFrame
      label={title}
      selection={isUpToDate ? undefined : selection}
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
      {isCancellation && <Text className="line-through">{formatWhen(current) ?? t('noDate')}</Text>}
      <Text variant="footnote" color="muted">
        {joinParts([
          !isCancellation && changes[0]?.field !== 'pickupAt' && formatWhen(current),
          formatRoute(current),
          current.flightNo,
        ])}
      </Text>
      <BadgeRow>
        {isCancellation && !isUpToDate && (
          <Badge tone="danger" icon="close-circle" label={t('cancellation.badge')} />
        )}
        {isUpToDate && <Badge icon="copy" label={t(`${kind}.upToDate`)} />}
        {!isCancellation && !isUpToDate && trip.pickupAt !== null && (
          <VerdictBadge isChange trip={trip} selectedTrips={selectedTrips} />
        )}
        {hintCount > 0 && (
          <Badge tone="warning" icon="alert-circle" label={t('toCheck', { count: hintCount })} />
        )}
      </BadgeRow>
    </ReviewCardFrame>
  );
}
