import {
  DelayToleranceBadge,
  getDelayTolerance,
  getPickupDay,
  isAirportTrip,
  isDelayable,
  type Connection,
  type Trip,
} from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { toDayKey } from '@/shared/lib/time';
import { Card } from '@/shared/ui';

import { DelayControls } from './DelayControls';
import { ValueGrid } from './ValueGrid';

function getTimeLabelKey({ direction }: Trip): 'lands' | 'departs' | 'time' {
  if (direction === 'from_airport') return 'lands';
  return direction === 'to_airport' ? 'departs' : 'time';
}

export function FlightCard({ trip, connections }: { trip: Trip; connections: readonly Connection[] }) {
  const { t } = useTranslation(['tripDetail', 'common']);
  const { formatTime, formatShortDay } = useFormatters();
  const { flightNo, flightAt, terminal, airport } = trip;
  const hasFlightDetails = [flightNo, flightAt, terminal, airport].some((value) => value !== null);
  if (!isAirportTrip(trip) && !hasFlightDetails) return null;

  const tolerance = getDelayTolerance(trip, connections);
  const flightTime =
    flightAt === null
      ? null
      : joinParts([
          toDayKey(flightAt) !== getPickupDay(trip) && formatShortDay(flightAt),
          formatTime(flightAt),
        ]);
  const describeValue = (label: string, value: string | null) =>
    value ? { label, value } : { label, value: t('common:notSet'), color: 'muted' as const };

  return (
    <Card
      title={t('section.flight')}
      titleAccessory={tolerance && <DelayToleranceBadge tolerance={tolerance} />}
    >
      <ValueGrid
        values={[
          describeValue(t('flight.number'), flightNo),
          describeValue(t(`flight.${getTimeLabelKey(trip)}`), flightTime),
          describeValue(t('flight.terminal'), terminal),
          // The Where card names the airport of an airport transfer.
          { label: t('flight.airport'), value: !isAirportTrip(trip) && airport },
        ]}
      />
      {isDelayable(trip) && <DelayControls trip={trip} />}
    </Card>
  );
}
