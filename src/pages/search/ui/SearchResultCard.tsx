import { View } from 'react-native';

import { usePassenger, usePhoneFormatter } from '@/entities/passenger';
import { useSource } from '@/entities/source';
import { getBilledAmount, StatusBadge, type Trip, RouteMarkers } from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { joinParts } from '@/shared/lib/text';
import { useAppNavigation } from '@/shared/navigation';
import { Card, HighlightedText, Text } from '@/shared/ui';

import { findExcerpt, findMatches } from '../model/search-matches';
import type { SearchTerm } from '../model/search-trips';

interface SearchResultProps {
  trip: Trip;
  terms: readonly SearchTerm[];
}

function HighlightedRoute({ trip, terms }: SearchResultProps) {
  const { t } = useTranslation('trip');
  const places = [trip.originText ?? t('unknownOrigin'), trip.destText ?? t('unknownDestination')];
  return (
    <View className="flex-row gap-2.5">
      <RouteMarkers className="gap-0.5 py-1.5" />
      <View className="flex-1 gap-1">
        {places.map((place, index) => (
          <HighlightedText
            key={index}
            text={place}
            ranges={findMatches(place, terms)}
            color="secondary"
            numberOfLines={2}
          />
        ))}
      </View>
    </View>
  );
}

export function SearchResultCard({ trip, terms }: SearchResultProps) {
  const { t } = useTranslation(['search', 'tripDetail']);
  const { formatDay, formatDayTime } = useFormatters();
  const navigation = useAppNavigation();
  const formatPhone = usePhoneFormatter();
  const passenger = usePassenger(trip.passengerId);
  const source = useSource(trip.sourceId);
  const amount = getBilledAmount(trip);
  const phone = passenger?.phone ?? '';
  const isPhoneMatch = terms.some(({ phoneDigits }) => phoneDigits !== null && phone.includes(phoneDigits));

  const details = joinParts([
    passenger?.name,
    isPhoneMatch && formatPhone(phone),
    trip.flightNo,
    source?.name ?? trip.sourceName,
  ]);
  const childSeats = trip.childSeats ? `${t('tripDetail:needs.childSeats')} × ${trip.childSeats}` : null;
  const excerpt = findExcerpt(
    [...trip.stops.map(({ text }) => text), trip.notes, trip.specialNeeds, trip.signText, childSeats],
    terms,
  );
  const untimedDate = trip.pickupDate === null ? t('noDate') : formatDay(trip.pickupDate);

  return (
    <Card
      testID="search-result"
      onPress={() => navigation.push('TripDetail', { tripId: trip.id })}
      className="gap-1.5"
    >
      <View className="flex-row gap-3">
        <Text weight="bold" className="flex-1">
          {trip.pickupAt === null ? untimedDate : formatDayTime(trip.pickupAt)}
        </Text>
        {amount !== null && <Text weight="semibold">{formatAmount(amount)}</Text>}
      </View>
      <HighlightedRoute trip={trip} terms={terms} />
      {excerpt && (
        <HighlightedText
          text={excerpt}
          ranges={findMatches(excerpt, terms)}
          variant="footnote"
          color="muted"
          numberOfLines={2}
        />
      )}
      <View className="flex-row items-center gap-3">
        <HighlightedText
          text={details}
          ranges={findMatches(details, terms)}
          variant="footnote"
          color="muted"
          numberOfLines={2}
          className="flex-1"
        />
        <StatusBadge status={trip.status} />
      </View>
    </Card>
  );
}
