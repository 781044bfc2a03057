import { View } from 'react-native';

import { useMoneyFormatter } from '@/entities/settings';
import { useTranslation } from '@/shared/i18n';
import { HeroCard, Text } from '@/shared/ui';

import type { SourceRow } from '../model/source-rows';

export function BalanceOverview({ rows }: { rows: readonly SourceRow[] }) {
  const { t } = useTranslation('customers');
  const formatMoney = useMoneyFormatter();
  const totals = [
    {
      label: t('overview.theyOwe'),
      amount: rows.reduce((sum, { balance }) => sum + Math.max(balance, 0), 0),
    },
    {
      label: t('overview.youOwe'),
      amount: rows.reduce((sum, { balance }) => sum + Math.max(-balance, 0), 0),
    },
  ];
  return (
    <HeroCard testID="balance-overview" className="flex-row flex-wrap gap-3">
      {totals.map(({ label, amount }) => (
        <View key={label} accessible className="min-w-[45%] grow gap-0.5">
          <Text variant="label" color="hero-muted">
            {label}
          </Text>
          <Text variant="heading" color="on-hero">
            {formatMoney(amount)}
          </Text>
        </View>
      ))}
    </HeroCard>
  );
}
