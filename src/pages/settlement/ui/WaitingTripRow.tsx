import { View } from 'react-native';

import { useMoneyFormatter } from '@/entities/settings';
import { getAmountToCollect, getSourceBalance, type Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Button, Card } from '@/shared/ui';
import { LedgerRow, usePassengerLine } from '@/widgets/trip-ledger';

/** A trip that cannot be settled until its passenger has paid. */
export function WaitingTripRow({ trip, onMarkPaid }: { trip: Trip; onMarkPaid: () => void }) {
  const { t } = useTranslation('settlement');
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const formatPassengerLine = usePassengerLine();
  return (
    <View className="pt-3">
      <Card variant="outlined" isFlush className="px-3.5 pb-3.5">
        <LedgerRow
          trip={trip}
          details={[
            formatPassengerLine(trip),
            t('waiting.passengerOwes', { amount: formatMoney(getAmountToCollect(trip)) }),
          ]}
          amount={getSourceBalance(trip)}
          caption={{ text: t('waiting.caption'), color: 'warning' }}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        />
        <Button variant="soft" size="small" label={t('waiting.action')} onPress={onMarkPaid} />
      </Card>
    </View>
  );
}
