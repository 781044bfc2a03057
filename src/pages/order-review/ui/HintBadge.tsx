import { useTranslation } from '@/shared/i18n';
import { Badge } from '@/shared/ui';

/** The number of values that the driver should check. */
export function HintBadge({ count }: { count: number }) {
  const { t } = useTranslation('orderReview');
  return count > 0 && <Badge tone="warning" icon="alert-circle" label={t('toCheck', { count })} />;
}
