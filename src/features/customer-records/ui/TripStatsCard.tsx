import type { ComponentProps } from 'react';

import type { TripTotals } from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { Card, StatRow, Text } from '@/shared/ui';

interface TripStatsCardProps {
  testID: string;
  totals: TripTotals;
  /** Shown after the number of completed trips. */
  stats: ComponentProps<typeof StatRow>['stats'];
}

export function TripStatsCard({ testID, totals, stats }: TripStatsCardProps) {
  const { t } = useTranslation('source', { keyPrefix: 'stats' });
  const { formatNumber } = useFormatters();
  return (
    <Card testID={testID} variant="outlined" isFlush className="gap-2.5 px-1.5 py-3.5">
      <StatRow stats={[{ label: t('completed'), value: formatNumber(totals.completedCount) }, ...stats]} />
      {totals.cancelledCount > 0 && (
        <Text variant="caption" color="muted" className="mx-2 border-t border-hairline pt-2.5 text-center">
          {t('cancelled', { count: totals.cancelledCount })}
        </Text>
      )}
    </Card>
  );
}
