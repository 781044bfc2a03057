import { usePassenger } from '@/entities/passenger';
import { UnavailableTripScreen, useTrip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { EmptyState, Screen, StackHeader } from '@/shared/ui';

import { Sign } from './Sign';

export function PickupSignPage() {
  const { t } = useTranslation('tripDetail');
  const navigation = useAppNavigation();
  const { tripId } = useRouteParams<'PickupSign'>();
  const trip = useTrip(tripId);
  const passenger = usePassenger(trip?.passengerId ?? null);
  if (!trip) return <UnavailableTripScreen />;

  const text = trip.signText?.trim() || passenger?.name?.trim();
  if (text) return <Sign text={text} onClose={navigation.goBack} />;
  return (
    <Screen header={<StackHeader backKind="close" onBack={navigation.goBack} />}>
      <EmptyState
        icon="tablet-landscape-outline"
        title={t('sign.emptyTitle')}
        message={t('sign.emptyMessage')}
        action={{
          label: t('sign.emptyAction'),
          onPress: () => navigation.navigate('TripEditor', { mode: 'edit', tripId }),
        }}
      />
    </Screen>
  );
}
