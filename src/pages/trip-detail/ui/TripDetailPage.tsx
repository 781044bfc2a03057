import { useRef, useState } from 'react';

import { isDraft, UnavailableTripScreen, useTrip, type StatusAction, type Trip } from '@/entities/trip';
import { usePaymentSheet } from '@/features/payment';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { IconButton, Screen, StackHeader, type ScreenScrollRef } from '@/shared/ui';
import { useStatusActions } from '@/widgets/trip-status';

import { useEditorLink } from '../model/useEditorLink';
import { TripFooter } from './TripFooter';
import { TripMenu } from './TripMenu';
import { TripSections } from './TripSections';

function TripDetail({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScreenScrollRef>(null);
  const [wasConfirmBlocked, setWasConfirmBlocked] = useState(false);
  const isConfirmBlocked = wasConfirmBlocked && isDraft(trip);
  const openEditor = useEditorLink(trip, isConfirmBlocked);
  const { openPaymentSheet, paymentSheet } = usePaymentSheet();
  const { runStatusAction, statusSheets } = useStatusActions(() => {
    setWasConfirmBlocked(true);
    scrollRef.current?.scrollTo({ y: 0 });
  });
  const handleStatusAction = (action: StatusAction) => runStatusAction(trip, action);

  const headerActions = (
    <>
      <IconButton icon="create-outline" label={t('edit')} onPress={openEditor} />
      <TripMenu trip={trip} onStatusAction={handleStatusAction} />
    </>
  );
  return (
    <Screen
      scrollRef={scrollRef}
      header={<StackHeader onBack={navigation.goBack} actions={headerActions} />}
      footer={
        <TripFooter
          trip={trip}
          onStatusAction={handleStatusAction}
          onMarkPaid={() => openPaymentSheet(trip)}
        />
      }
    >
      <TripSections trip={trip} isConfirmBlocked={isConfirmBlocked} />
      {paymentSheet}
      {statusSheets}
    </Screen>
  );
}

export function TripDetailPage() {
  const trip = useTrip(useRouteParams<'TripDetail'>().tripId);
  return trip ? <TripDetail key={trip.id} trip={trip} /> : <UnavailableTripScreen />;
}
