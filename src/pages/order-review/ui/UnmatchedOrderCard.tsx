import { useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { Badge, Button, Text } from '@/shared/ui';

import type { UnmatchedItem } from '../model/review-items';
import { useValueFormatters } from '../model/useValueFormatters';
import { BadgeRow, ReviewCardFrame } from './ReviewCardFrame';

interface UnmatchedOrderCardProps {
  item: UnmatchedItem;
  onChooseTrip: () => void;
  onAddAsNew: () => unknown;
}

export function UnmatchedOrderCard({
  item: { order, candidates },
  onChooseTrip,
  onAddAsNew,
}: UnmatchedOrderCardProps) {
  const { t } = useTranslation('orderReview');
  const { formatWhen } = useValueFormatters();
  const { matchFields, fields, intent } = order;
  const kind = intent === 'cancel' ? 'cancellation' : 'change';
  const title = matchFields.passengerName
    ? t(`${kind}.named`, { name: matchFields.passengerName })
    : t(`${kind}.unnamed`);
  const summary = joinParts([formatWhen(matchFields), matchFields.flightNo]);
  const count = candidates.length;
  const action =
    count > 0
      ? { label: t('chooseTrip'), onPress: onChooseTrip }
      : { label: t('addAsNew'), onPress: onAddAsNew };

  return (
    <ReviewCardFrame
      label={title}
      icon="help-circle-outline"
      actions={<Button variant="soft" size="small" {...action} className="mb-3.5" />}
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
          label={count > 0 ? t('candidateCount', { count }) : t('noMatch')}
        />
      </BadgeRow>
    </ReviewCardFrame>
  );
}
