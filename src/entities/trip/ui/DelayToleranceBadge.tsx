import { useFormatters, useTranslation } from '@/shared/i18n';
import { Badge } from '@/shared/ui';

import type { DelayTolerance } from '../model/delay-tolerance';

const COMFORTABLE_TOLERANCE_MIN = 60;

/** "Safe up to 10 min late". Never green without a route estimate. */
export function DelayToleranceBadge({ tolerance }: { tolerance: DelayTolerance }) {
  const { t } = useTranslation('trip');
  const { formatDuration } = useFormatters();
  const { toleranceMin, isApproximate } = tolerance;
  if (toleranceMin < 0) return <Badge label={t('delay.exceeded')} tone="danger" icon="warning" />;
  if (toleranceMin === 0) return <Badge label={t('delay.none')} tone="warning" icon="time" />;

  const label = t(isApproximate ? 'delay.approximate' : 'delay.safe', {
    duration: formatDuration(toleranceMin),
  });
  if (toleranceMin < COMFORTABLE_TOLERANCE_MIN) return <Badge label={label} tone="warning" icon="time" />;
  if (isApproximate) return <Badge label={label} icon="time" />;
  return <Badge label={label} tone="success" icon="checkmark-circle" />;
}
