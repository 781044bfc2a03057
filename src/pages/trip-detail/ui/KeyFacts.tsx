import { View } from 'react-native';

import { useMoneyFormatter } from '@/entities/settings';
import { ConflictBadge, type ConflictKind, getAmountToCollect, isClosed, type Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { Badge } from '@/shared/ui';

function CollectionBadge({ trip }: { trip: Trip }) {
  const { t } = useTranslation('tripDetail');
  const formatMoney = useMoneyFormatter();
  const amountToCollect = getAmountToCollect(trip);
  if (amountToCollect === 0) return <Badge label={t('collectNothing')} icon="wallet" />;
  return <Badge label={t('collect', { amount: formatMoney(amountToCollect) })} icon="wallet" tone="accent" />;
}

/** What the driver must not overlook before driving off. */
export function KeyFacts({ trip, conflictKind }: { trip: Trip; conflictKind: ConflictKind | null }) {
  const { t } = useTranslation('tripDetail');
  const hasOpenFacts = !isClosed(trip) && Boolean(trip.fare !== null || trip.childSeats || trip.specialNeeds);
  if (!conflictKind && !hasOpenFacts) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1.5">
      {conflictKind && <ConflictBadge kind={conflictKind} />}
      {hasOpenFacts && (
        <>
          {trip.fare !== null && <CollectionBadge trip={trip} />}
          {trip.childSeats ? (
            <Badge label={t('childSeatCount', { count: trip.childSeats })} icon="happy" tone="warning" />
          ) : null}
          {trip.specialNeeds ? (
            <Badge label={trip.specialNeeds} icon="accessibility" tone="warning" numberOfLines={1} />
          ) : null}
        </>
      )}
    </View>
  );
}
