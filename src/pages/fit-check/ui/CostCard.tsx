import { useState } from 'react';
import { View } from 'react-native';

import type { RouteEstimate } from '@/entities/route';
import { useMoneyFormatter, useSettings } from '@/entities/settings';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { Card, Pressable, StatRow, Text } from '@/shared/ui';

import type { AmountsControl } from '../model/amounts-form';
import { AmountField } from './AmountField';
import { CostPerKmSheet } from './CostPerKmSheet';

const UNKNOWN_VALUE = '–';

interface CostCardProps {
  estimate: RouteEstimate | null;
  cost: number | null;
  control: AmountsControl;
}

export function CostCard({ estimate, cost, control }: CostCardProps) {
  const { t } = useTranslation(['fitCheck', 'format']);
  const { formatDuration, formatNumber } = useFormatters();
  const formatMoney = useMoneyFormatter();
  const { costPerKm } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Unlike formatKm it keeps the decimal, so that the formula gives the cost above it.
  const formatDistance = (km: number) => t('format:km', { value: formatNumber(km) });

  function formatFormula(rate: string): string {
    if (!estimate) return t('cost.rate', { rate });
    return t('cost.formula', { distance: formatDistance(estimate.km), rate });
  }

  return (
    <Card className="gap-3">
      <StatRow
        stats={[
          { label: t('cost.distance'), value: estimate ? formatDistance(estimate.km) : UNKNOWN_VALUE },
          {
            label: t(estimate?.isApproximate ? 'cost.approximateDrive' : 'cost.drive'),
            value: estimate ? formatDuration(estimate.durationMin) : UNKNOWN_VALUE,
          },
          { label: t('cost.estimate'), value: cost === null ? UNKNOWN_VALUE : formatMoney(cost) },
        ]}
      />
      <View className="flex-row flex-wrap items-start gap-3 border-t border-hairline pt-3">
        <Pressable
          accessibilityHint={t('cost.setRate')}
          onPress={() => setIsSheetOpen(true)}
          className="min-h-12 flex-1 justify-center"
        >
          {costPerKm === null ? (
            <Text variant="callout" weight="semibold" color="accent">
              {t('cost.setRate')}
            </Text>
          ) : (
            <Text variant="footnote" color="muted">
              {formatFormula(formatMoney(costPerKm))}
            </Text>
          )}
        </Pressable>
        <AmountField control={control} name="tolls" />
      </View>
      <CostPerKmSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Card>
  );
}
