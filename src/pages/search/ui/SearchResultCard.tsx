import { View } from 'react-native';

import { usePassenger, usePhoneFormatter } from '@/entities/passenger';
import { useSource } from '@/entities/source';
import { getBilledAmount, StatusBadge, type Trip, useRouteFormatter } from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { joinParts } from '@/shared/lib/text';
import { useAppNavigation } from '@/shared/navigation';
import { Card, HighlightedText, Text } from '@/shared/ui';

import { findExcerpt, findMatches } from '../model/search-matches';
import type { SearchTerm } from '../model/search-trips';

export function SearchResultCard({ trip, terms }: { trip: Trip; terms: readonly SearchTerm[] }) {
  const { t } = useTranslation('search');
  const { formatDay, formatDayTime } = useFormatters();
  const formatRoute = useRouteFormatter();
  const navigation = useAppNavigation();
  const formatPhone = usePhoneFormatter();
  const passenger = usePassenger(trip.passengerId);
  const source = useSource(trip.sourceId);
  const amount = getBilledAmount(trip);
  const phone = passenger?.phone ?? '';
  const isPhoneMatch = terms.some(({ phoneDigits }) => phoneDigits !== null && phone.includes(phoneDigits));

  const route = formatRoute(trip);
  const details = joinParts([
    passenger?.name,
    isPhoneMatch && formatPhone(phone),
    trip.flightNo,
    source?.name ?? trip.sourceName,
  ]);
  const excerpt = findExcerpt(
    [...trip.stops.map(({ text }) => text), trip.notes, trip.specialNeeds, trip.signText],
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
      <HighlightedText text={route} ranges={findMatches(route, terms)} color="secondary" numberOfLines={2} />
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
