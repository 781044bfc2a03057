import { useMemo } from 'react';

import { useMoneyFormatter } from '@/entities/settings';
import { useTrips } from '@/entities/trip';
import { usePaymentSheet } from '@/features/payment';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { ListGroup, ListRow, SectionTitle, Text } from '@/shared/ui';

import { listReceivables, type ReceivableKind } from '../model/receivables';
import { UnpaidTripRow } from './UnpaidTripRow';

const PREVIEW_COUNT = 3;

/** Independent of the chosen period, so that an old debt stays in sight. */
export function UnpaidSection() {
  const { t } = useTranslation(['earnings', 'common']);
  const formatMoney = useMoneyFormatter();
  const navigation = useAppNavigation();
  const { openPaymentSheet, paymentSheet } = usePaymentSheet();
  const trips = useTrips();
  const receivables = useMemo(() => listReceivables(trips), [trips]);
  const total = receivables.due.total + receivables.upcoming.total;

  const renderGroupRow = (kind: ReceivableKind) =>
    receivables[kind].trips.length > 0 && (
      <ListRow
        icon={kind === 'due' ? 'wallet-outline' : 'calendar-outline'}
        title={t(`receivable.${kind}`)}
        subtitle={t('common:tripCount', { count: receivables[kind].trips.length })}
        value={formatMoney(receivables[kind].total)}
        onPress={() => navigation.navigate('Unpaid', { kind })}
      />
    );

  return (
    <>
      <SectionTitle
        title={t('unpaid')}
        trailing={
          <Text testID="receivable-total" weight="semibold" color={total > 0 ? 'warning' : 'muted'}>
            {formatMoney(total)}
          </Text>
        }
      />
      <ListGroup>
        {total === 0 && <ListRow icon="checkmark-circle-outline" title={t('nothingUnpaid')} />}
        {receivables.due.trips.slice(0, PREVIEW_COUNT).map((trip) => (
          <UnpaidTripRow key={trip.id} trip={trip} onMarkPaid={openPaymentSheet} />
        ))}
        {renderGroupRow('due')}
        {renderGroupRow('upcoming')}
      </ListGroup>
      {paymentSheet}
    </>
  );
}
