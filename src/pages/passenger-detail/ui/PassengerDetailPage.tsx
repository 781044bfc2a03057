import { usePassenger } from '@/entities/passenger';
import { useSources } from '@/entities/source';
import type { Trip } from '@/entities/trip';
import { UnavailableCustomerScreen, usePassengerTrips } from '@/features/customer-records';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { resolveMergedRecord } from '@/shared/lib/merge';
import { joinParts } from '@/shared/lib/text';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { EmptyState, IconButton, StackHeader } from '@/shared/ui';
import { TripLedgerScreen } from '@/widgets/trip-ledger';

import { BookingButton } from './BookingButton';
import { PassengerSummary } from './PassengerSummary';

export function PassengerDetailPage() {
  const { t } = useTranslation(['passenger', 'common']);
  const { formatTime } = useFormatters();
  const navigation = useAppNavigation();
  const sources = useSources();
  const passenger = usePassenger(useRouteParams<'PassengerDetail'>().passengerId);
  const trips = usePassengerTrips(passenger?.id);
  if (!passenger || !trips) return <UnavailableCustomerScreen />;

  const formatDetail = ({ pickupAt, flightNo, sourceId }: Trip) =>
    joinParts([
      pickupAt !== null && formatTime(pickupAt),
      flightNo,
      resolveMergedRecord(sources, sourceId)?.name,
    ]);
  const openEditor = () => navigation.navigate('PassengerEditor', { passengerId: passenger.id });

  return (
    <TripLedgerScreen
      trips={trips}
      owner="passenger"
      formatDetail={formatDetail}
      header={
        <StackHeader
          onBack={navigation.goBack}
          actions={<IconButton icon="create-outline" label={t('common:edit')} onPress={openEditor} />}
        />
      }
      summary={<PassengerSummary passenger={passenger} trips={trips} />}
      emptyState={
        <EmptyState icon="car-sport-outline" title={t('empty.title')} message={t('empty.message')} />
      }
      footer={<BookingButton passengerId={passenger.id} trips={trips} />}
    />
  );
}
