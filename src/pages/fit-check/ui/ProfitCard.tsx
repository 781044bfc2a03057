import { View } from 'react-native';

import { getHome, useMoneyFormatter, useSettings } from '@/entities/settings';
import { findApproach, type Connection, type Trip } from '@/entities/trip';
import { useRouteEstimate } from '@/features/schedule';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { Card, Text, TitleBlock } from '@/shared/ui';

import type { AmountsControl } from '../model/amounts-form';
import { estimateRoundedCost } from '../model/rounded-cost';
import { AmountField } from './AmountField';

interface BreakdownProps {
  trip: Trip;
  connections: readonly Connection[];
  fare: number;
  cost: number;
  costPerKm: number;
}

function Breakdown({ trip, connections, fare, cost, costPerKm }: BreakdownProps) {
  const { t } = useTranslation('fitCheck');
  const { formatKm } = useFormatters();
  const formatMoney = useMoneyFormatter();
  const home = getHome(useSettings());
  const approach = findApproach(trip, connections, home);
  const { estimate } = useRouteEstimate(approach ? [approach.origin, approach.destination] : []);
  const emptyDriveLabel = t(approach?.origin === home ? 'profit.emptyFrom.home' : 'profit.emptyFrom.trip');

  const deductions: { label: string; amount: number | null }[] = [
    { label: t('cost.estimate'), amount: cost },
    estimate
      ? {
          label: joinParts([emptyDriveLabel, formatKm(estimate.km)]),
          amount: estimateRoundedCost(estimate.km, costPerKm, 0),
        }
      : { label: t('profit.emptyUnknown'), amount: null },
    ...(trip.commissionAmount ? [{ label: t('profit.commission'), amount: trip.commissionAmount }] : []),
  ];
  const remainder = deductions.reduce((total, { amount }) => total - (amount ?? 0), fare);

  return (
    <View className="gap-2 border-t border-hairline pt-3">
      {deductions.map(({ label, amount }) => (
        <View key={label} accessible className="flex-row gap-3">
          <Text variant="footnote" color="muted" className="flex-1">
            {label}
          </Text>
          <Text variant="footnote" color="secondary" isTabular>
            {amount !== null && formatMoney(-amount)}
          </Text>
        </View>
      ))}
      <View accessible className="flex-row items-baseline gap-3">
        <Text weight="semibold" className="flex-1">
          {t('profit.left')}
        </Text>
        <Text variant="heading" color={remainder < 0 ? 'danger' : 'primary'}>
          {formatMoney(remainder)}
        </Text>
      </View>
    </View>
  );
}

interface ProfitCardProps extends Pick<BreakdownProps, 'trip' | 'connections'> {
  fare: number | null;
  cost: number | null;
  control: AmountsControl;
  fareWarning?: string;
}

export function ProfitCard({ trip, connections, fare, cost, control, fareWarning }: ProfitCardProps) {
  const { t } = useTranslation('fitCheck');
  const { costPerKm } = useSettings();

  function getMissingInput(): string | undefined {
    if (fare === null) return t('profit.prompt');
    if (costPerKm === null) return t('profit.needsRate');
    return cost === null ? t('profit.needsRoute') : undefined;
  }

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-3">
        <TitleBlock title={t('profit.title')} subtitle={getMissingInput()} weight="semibold" role="heading" />
        <AmountField control={control} name="fare" warning={fareWarning} />
      </View>
      {fare !== null && cost !== null && costPerKm !== null && (
        <Breakdown {...{ trip, connections, fare, cost, costPerKm }} />
      )}
    </Card>
  );
}
