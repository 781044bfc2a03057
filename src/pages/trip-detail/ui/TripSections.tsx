import {
  ConflictBadge,
  ConnectionList,
  getWorstConnection,
  isActiveConflict,
  isDraft,
  isTimed,
  type Trip,
} from '@/entities/trip';
import { useTripConnections } from '@/features/schedule';
import { useTranslation } from '@/shared/i18n';
import { useNow } from '@/shared/lib/time';
import { Card, Text } from '@/shared/ui';
import { OrderSource } from '@/widgets/order-source';

import { ContactTiles } from './ContactTiles';
import { FlightCard } from './FlightCard';
import { MoneyCard } from './MoneyCard';
import { NeedsCard } from './NeedsCard';
import { PassengerCard } from './PassengerCard';
import { SourceCard } from './SourceCard';
import { TripHeading } from './TripHeading';
import { TripNotices } from './TripNotices';
import { WhenCard } from './WhenCard';
import { WhereCard } from './WhereCard';

export function TripSections({ trip, isConfirmBlocked }: { trip: Trip; isConfirmBlocked: boolean }) {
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
