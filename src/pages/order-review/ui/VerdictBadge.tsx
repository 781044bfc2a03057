import { CONFLICT_STYLES, getOverlapMin, getSpareMin, useTrip, type Trip } from '@/entities/trip';
import { listConnectionLegs, listTripLegs, useRoutePrefetch, useTripConnections } from '@/features/schedule';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { useNow } from '@/shared/lib/time';
import { Badge } from '@/shared/ui';

import { getVerdict } from '../model/verdict';

interface VerdictBadgeProps {
  trip: Trip;
  /** The ticked orders, as they would be saved. */
  selectedTrips: readonly Trip[];
  isChange?: boolean;
}

/** Computed per card, so that a long list checks and fetches routes only for the cards on screen. */
export function VerdictBadge({ trip, selectedTrips, isChange }: VerdictBadgeProps) {
  const { t } = useTranslation(['orderReview', 'trip']);
  const { formatTime, formatDuration } = useFormatters();
  const connections = useTripConnections(trip, selectedTrips);
  const isLoading = useRoutePrefetch([...listTripLegs(trip), ...listConnectionLegs(connections, useNow())]);
  const verdict = getVerdict(trip, connections);
  const isOtherTripSaved = useTrip('otherTrip' in verdict ? verdict.otherTrip.id : null) !== undefined;

  if (isLoading && verdict.kind !== 'overlap')
    return <Badge icon="hourglass-outline" label={t('verdict.checking')} />;

  switch (verdict.kind) {
    case 'no_route':
    case 'no_end':
      return <Badge icon="help-circle" label={t(`verdict.${verdict.kind}`)} />;
    case 'fits': {
      const { spareMin } = verdict;
      const label =
        spareMin === null ? t('verdict.free') : t('verdict.fits', { duration: formatDuration(spareMin) });
      return (
        <Badge tone="success" icon="checkmark-circle" label={isChange ? t('verdict.stillFits') : label} />
      );
    }
    default: {
      const { kind, connection, otherTrip } = verdict;
      const other = t(isOtherTripSaved ? 'verdict.savedTrip' : 'verdict.otherOrder', {
        time: formatTime(otherTrip.pickupAt),
      });
      const duration = formatDuration(
        kind === 'overlap' ? getOverlapMin(connection) : getSpareMin(connection),
      );
      const label =
        kind !== 'overlap' && connection.basis === 'buffer'
          ? `${t(`trip:conflict.${kind}`)} · ${t('trip:connection.buffer')}`
          : t(`verdict.${kind}`, { other, duration });
      return <Badge {...CONFLICT_STYLES[kind]} label={label} />;
    }
  }
}
