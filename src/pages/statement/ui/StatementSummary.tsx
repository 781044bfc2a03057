import { View } from 'react-native';

import { useMoneyFormatter } from '@/entities/settings';
import type { Source } from '@/entities/source';
import { getEndAt, isTimed } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { useNow } from '@/shared/lib/time';
import { useAppNavigation } from '@/shared/navigation';
import { Banner, Button, Card, Divider, Text } from '@/shared/ui';

import type { Statement } from '../model/statement';
import { formatClosingLabel, listSummaryRows } from '../model/statement-labels';

/** Names the trips that make the statement incomplete; each banner opens the first of them. */
export function StatementWarnings({ statement }: { statement: Statement }) {
  const { t } = useTranslation('statement');
  const navigation = useAppNavigation();
  const now = useNow();
  const warnings = [
    { name: 'overdue', trips: statement.openTrips.filter((trip) => isTimed(trip) && getEndAt(trip) <= now) },
    {
      name: 'missingFare',
      trips: statement.lines
        .map(({ trip }) => trip)
        .filter(({ status, fare }) => status === 'completed' && fare === null),
    },
  ] as const;
  return warnings.map(
    ({ name, trips: [firstTrip, ...otherTrips] }) =>
      firstTrip && (
        <Banner
          key={name}
          icon="alert-circle"
          tone="warning"
          message={t(`warning.${name}`, { count: otherTrips.length + 1 })}
          onPress={() => navigation.navigate('TripDetail', { tripId: firstTrip.id })}
        />
      ),
  );
}

export function StatementSummary({ statement, source }: { statement: Statement; source: Source }) {
  const { t } = useTranslation('statement');
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const { month, closingBalance } = statement;
  return (
    <Card testID="statement-summary" className="gap-2">
      <View accessible>
        <Text variant="label" color="muted">
          {formatClosingLabel(statement, source.name)}
        </Text>
        <Text variant="amount">{formatMoney(Math.abs(closingBalance))}</Text>
      </View>
      <Divider className="my-1" />
      {listSummaryRows(statement).map(({ label, amount }) => (
        <View key={label} accessible className="flex-row gap-3">
          <Text variant="callout" color="secondary" className="flex-1">
            {label}
          </Text>
          <Text variant="callout" weight="semibold" isTabular>
            {formatAmount(amount)}
          </Text>
        </View>
      ))}
      {closingBalance !== 0 && (
        <Button
          variant="soft"
          size="small"
          label={t('settle')}
          onPress={() => navigation.navigate('Settlement', { sourceId: source.id, month })}
          className="mt-1.5"
        />
      )}
    </Card>
  );
}
