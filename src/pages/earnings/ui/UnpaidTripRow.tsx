import { usePassenger } from '@/entities/passenger';
import { useMoneyFormatter } from '@/entities/settings';
import { useSource } from '@/entities/source';
import { getPaymentStatus, getPickupDay, getReceivable, useRouteFormatter, type Trip } from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { useAppNavigation } from '@/shared/navigation';
import { Button, ListRow } from '@/shared/ui';

export function UnpaidTripRow({ trip, onMarkPaid }: { trip: Trip; onMarkPaid: (trip: Trip) => void }) {
  const { t } = useTranslation(['payment', 'trip']);
  const { formatDay } = useFormatters();
  const formatMoney = useMoneyFormatter();
  const formatRoute = useRouteFormatter();
  const navigation = useAppNavigation();
  const passenger = usePassenger(trip.passengerId);
  const source = useSource(trip.sourceId);
  const day = getPickupDay(trip);

  return (
    <ListRow
      title={joinParts([passenger?.name, formatMoney(getReceivable(trip))])}
      subtitle={joinParts([
        day && formatDay(day),
        source?.name,
        !passenger?.name && formatRoute(trip),
        trip.status === 'cancelled' && t('trip:status.cancelled'),
        getPaymentStatus(trip) === 'partial' && t('trip:paymentStatus.partial'),
      ])}
      onPress={() => navigation.push('TripDetail', { tripId: trip.id })}
      trailing={
        <Button variant="secondary" size="pill" label={t('markPaid')} onPress={() => onMarkPaid(trip)} />
      }
    />
  );
}
