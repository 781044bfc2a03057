import { useRef, useState } from 'react';

import {
  ConflictBadge,
  ConnectionList,
  getWorstConnection,
  isActiveConflict,
  isDraft,
  isTimed,
  UnavailableTripScreen,
  useTrip,
  type StatusAction,
  type Trip,
} from '@/entities/trip';
import { usePaymentSheet } from '@/features/payment';
import { useTripConnections } from '@/features/schedule';
import { useTranslation } from '@/shared/i18n';
import { useNow } from '@/shared/lib/time';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { Card, IconButton, Screen, StackHeader, Text, type ScreenScrollRef } from '@/shared/ui';
import { OrderSource } from '@/widgets/order-source';
import { useStatusActions } from '@/widgets/trip-status';

import { useEditorLink } from '../model/useEditorLink';
import { ContactTiles } from './ContactTiles';
import { FlightCard } from './FlightCard';
import { MoneyCard } from './MoneyCard';
import { NeedsCard } from './NeedsCard';
import { PassengerCard } from './PassengerCard';
import { SourceCard } from './SourceCard';
import { TripFooter } from './TripFooter';
import { TripHeading } from './TripHeading';
import { TripMenu } from './TripMenu';
import { TripNotices } from './TripNotices';
import { WhenCard } from './WhenCard';
import { WhereCard } from './WhereCard';

function TripSections({ trip, isConfirmBlocked }: { trip: Trip; isConfirmBlocked: boolean }) {
  const { t } = useTranslation('tripDetail');
  const connections = useTripConnections(trip);
  const now = useNow();
  const conflicts = connections.filter((connection) => isActiveConflict(connection, now));
  const conflictKind = getWorstConnection(conflicts)?.kind ?? null;
  // The heading already shows a known time, so the card leads only while the time is missing.
  const whenCard = <WhenCard trip={trip} isConfirmBlocked={isConfirmBlocked} />;
  return (
    <>
      <TripHeading trip={trip} conflictKind={conflictKind} />
      <ContactTiles trip={trip} />
      <TripNotices trip={trip} isConfirmBlocked={isConfirmBlocked} />
      {!isTimed(trip) && whenCard}
      <WhereCard trip={trip} isConfirmBlocked={isConfirmBlocked} />
      <FlightCard trip={trip} connections={connections} />
      {conflictKind && isTimed(trip) && (
        <Card title={t('section.conflicts')} titleAccessory={<ConflictBadge kind={conflictKind} />}>
          <ConnectionList trip={trip} connections={conflicts} isNew={false} />
        </Card>
      )}
      <PassengerCard trip={trip} />
      <MoneyCard trip={trip} />
      <NeedsCard trip={trip} />
      {trip.notes ? (
        <Card title={t('section.notes')}>
          <Text selectable>{trip.notes}</Text>
        </Card>
      ) : null}
      {isTimed(trip) && whenCard}
      <SourceCard trip={trip} />
      <OrderSource
        captureId={trip.captureId}
        tripId={trip.id}
        orderText={trip.orderText}
        isCollapsible={!isDraft(trip)}
      />
    </>
  );
}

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
