import { useMemo } from 'react';

import { SOURCE_ICONS, useSources } from '@/entities/source';
import { useTrips } from '@/entities/trip';
import { CustomerHeading, sortOldestFirst } from '@/features/customer-records';
import { useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { Banner, EmptyState, StackHeader } from '@/shared/ui';
import { TripLedgerScreen, usePassengerLine } from '@/widgets/trip-ledger';

import { groupTripsBySource } from '../model/source-rows';

export function UnlinkedTripsPage() {
  const { t } = useTranslation(['customers', 'trip']);
  const { sourceType } = useRouteParams<'UnlinkedTrips'>();
  const navigation = useAppNavigation();
  const formatPassengerLine = usePassengerLine();
  const sources = useSources();
  const allTrips = useTrips();
  const trips = useMemo(() => {
    const groups = groupTripsBySource(sources, allTrips.values());
    return sortOldestFirst(
      groups.find(({ source, type }) => source === null && type === sourceType)?.trips ?? [],
    );
  }, [sources, allTrips, sourceType]);

  return (
    <TripLedgerScreen
      trips={trips}
      owner="source"
      formatDetail={(trip) => joinParts([formatPassengerLine(trip), trip.sourceName])}
      header={<StackHeader onBack={navigation.goBack} />}
      summary={
        <>
          <CustomerHeading
            icon={sourceType ? SOURCE_ICONS[sourceType] : 'help'}
            title={sourceType ? t(`trip:sourceType.${sourceType}`) : t('unlinked.noSource')}
            subtitle={sourceType ? t('unlinked.noName') : undefined}
          />
          {trips.length > 0 && (
            <Banner icon="information-circle" tone="accent" message={t('unlinked.message')} />
          )}
        </>
      }
      emptyState={<EmptyState icon="checkmark-done" tone="success" title={t('unlinked.empty')} />}
    />
  );
}
