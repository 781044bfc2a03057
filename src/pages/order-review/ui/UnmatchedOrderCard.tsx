import { useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { Badge, Button, Text } from '@/shared/ui';

import type { UnmatchedItem } from '../model/review-items';
import { usePickupFormatter } from '../model/usePickupFormatter';
import { useReviewLabels } from '../model/useReviewLabels';
import { BadgeRow, ReviewCardFrame } from './ReviewCardFrame';

interface UnmatchedOrderCardProps {
  item: UnmatchedItem;
  onChooseTrip: () => void;
  /** Absent for a cancellation. */
  onAddAsNew: (() => unknown) | undefined;
}

export function UnmatchedOrderCard({ item, onChooseTrip, onAddAsNew }: UnmatchedOrderCardProps) {
  const { t } = useTranslation('orderReview');
  const { formatCardTitle } = useReviewLabels();
  const formatPickup = usePickupFormatter();
  const { order, choices, matchCount } = item;
  const { matchFields, fields } = order;
  const title = formatCardTitle(item, matchFields.passengerName);
  const summary = joinParts([formatPickup(matchFields), matchFields.flightNo]);
  const isTripNamed = Object.keys(matchFields).length > 0;
  const action =
    choices.length > 0
      ? { label: t('chooseTrip'), onPress: onChooseTrip }
      : onAddAsNew && { label: t('addAsNew'), onPress: onAddAsNew };

  return (
    <ReviewCardFrame
      label={title}
      icon="help-circle-outline"
      actions={action && <Button variant="soft" size="small" {...action} className="mb-3.5" />}
    >
      <Text weight="bold">{title}</Text>
      {summary !== '' && <Text>{summary}</Text>}
      {fields.orderText ? (
        <Text variant="footnote" color="muted" numberOfLines={3}>
          {fields.orderText}
        </Text>
      ) : null}
      <BadgeRow>
        <Badge
          tone="warning"
          icon="search"
          label={
            matchCount > 0
              ? t('candidateCount', { count: matchCount })
              : t(isTripNamed ? 'noMatch' : 'unknownTrip')
          }
        />
      </BadgeRow>
    </ReviewCardFrame>
  );
}
