import { useMemo } from 'react';
import { View } from 'react-native';

import { useMoneyFormatter } from '@/entities/settings';
import { useTrips } from '@/entities/trip';
import { usePaymentSheet } from '@/features/payment';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import {
  EmptyState,
  HeroCard,
  ListGroupItem,
  ListScreen,
  SegmentedControl,
  StackHeader,
  Text,
} from '@/shared/ui';

import { listReceivables } from '../model/receivables';
import { UnpaidTripRow } from './UnpaidTripRow';

const KINDS = ['due', 'upcoming'] as const;

export function UnpaidPage() {
  const { t } = useTranslation(['earnings', 'common']);
  const formatMoney = useMoneyFormatter();
  const navigation = useAppNavigation();
  const { kind } = useRouteParams<'Unpaid'>();
  const { openPaymentSheet, paymentSheet } = usePaymentSheet();
  const allTrips = useTrips();
  const { trips, total } = useMemo(() => listReceivables(allTrips), [allTrips])[kind];

  return (
    <>
      <ListScreen
        header={<StackHeader title={t('unpaid')} onBack={navigation.goBack} />}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <SegmentedControl
              role="tab"
              label={t('unpaid')}
              options={KINDS.map((value) => ({ value, label: t(`receivable.${value}`) }))}
              value={kind}
              onChange={(value) => navigation.setParams({ kind: value })}
            />
            {trips.length > 0 && (
              <HeroCard accessible>
                <Text variant="label" color="hero-muted">
                  {t('common:tripCount', { count: trips.length })}
                </Text>
                <Text variant="amount" color="on-hero">
                  {formatMoney(total)}
                </Text>
              </HeroCard>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon="checkmark-circle-outline" tone="success" title={t('nothingUnpaid')} />
        }
        ItemSeparatorComponent={null}
        data={trips}
        keyExtractor={(trip) => trip.id}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === trips.length - 1}>
            <UnpaidTripRow trip={item} onMarkPaid={openPaymentSheet} />
          </ListGroupItem>
        )}
      />
      {paymentSheet}
    </>
  );
}
