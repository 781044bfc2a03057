import { useFormatters, useTranslation } from '@/shared/i18n';
import { Badge } from '@/shared/ui';

import type { DelayTolerance } from '../model/delay-tolerance';

const COMFORTABLE_TOLERANCE_MIN = 60;

/** Returns a function that formats "Safe up to 10 min late". */
export function useToleranceFormatter(): (tolerance: DelayTolerance) => string {
  const { t } = useTranslation('trip');
  const { formatDuration } = useFormatters();
  return ({ toleranceMin, isApproximate }) => {
    if (toleranceMin < 0) return t('delay.exceeded');
    if (toleranceMin === 0) return t('delay.none');
    return t(isApproximate ? 'delay.approximate' : 'delay.safe', { duration: formatDuration(toleranceMin) });
  };
}

/** Never green without a route estimate. */
export function DelayToleranceBadge({ tolerance }: { tolerance: DelayTolerance }) {
  const label = useToleranceFormatter()(tolerance);
  const { toleranceMin, isApproximate } = tolerance;
  if (toleranceMin < 0) return <Badge label={label} tone="danger" icon="warning" />;
  if (toleranceMin < COMFORTABLE_TOLERANCE_MIN) return <Badge label={label} tone="warning" icon="time" />;
  if (isApproximate) return <Badge label={label} icon="time" />;
  return <Badge label={label} tone="success" icon="checkmark-circle" />;
}
