import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { getDestination, getOrigin, RouteMarkers } from '@/entities/trip';
import { AddressSearch } from '@/features/place-search';
import { useTranslation } from '@/shared/i18n';
import { FieldMessage, IconButton, Pressable, Text } from '@/shared/ui';

import { changePlace, swapPlaces, type Candidate, type RouteEnd } from '../model/candidate';

interface RouteFieldsProps {
  candidate: Candidate;
  onChange: (candidate: Candidate) => void;
  warning?: string;
}

/** The origin and the destination in one frame, with a button that swaps them. */
export function RouteFields({ candidate, onChange, warning }: RouteFieldsProps) {
  const { t } = useTranslation(['fitCheck', 'common']);
  const [searchedEnd, setSearchedEnd] = useState<RouteEnd | null>(null);
  const places = { origin: getOrigin(candidate), destination: getDestination(candidate) };
  const stops = candidate.stops.map(({ text }) => text).join(' → ');

  const renderPlace = (end: RouteEnd) => (
    <Pressable
      aria-label={t(end)}
      accessibilityValue={{ text: places[end]?.text ?? t('common:notSet') }}
      onPress={() => setSearchedEnd(end)}
      className="min-h-[46px] justify-center py-2"
    >
      <Text color={places[end] ? 'primary' : 'muted'} numberOfLines={2}>
        {places[end]?.text ?? t(end)}
      </Text>
    </Pressable>
  );

  return (
    <View>
      <View
        className={clsx(
          'flex-row rounded-control border pl-4',
          warning ? 'border-warning-dot bg-warning-tint' : 'border-border bg-card',
        )}
      >
        <RouteMarkers className="gap-1 py-[19px]" />
        <View className="flex-1 pl-3.5">
          {renderPlace('origin')}
          <View className="h-px bg-hairline" />
          {renderPlace('destination')}
        </View>
        <IconButton
          variant="plain"
          icon="swap-vertical-outline"
          color="muted"
          label={t('swap')}
          onPress={() => onChange(swapPlaces(candidate))}
          className="self-center"
        />
      </View>
      <FieldMessage warning={warning} />
      <FieldMessage hint={stops && t('via', { stops })} />
      {searchedEnd && (
        <AddressSearch
          label={t(searchedEnd)}
          initialAddress={places[searchedEnd]}
          passengerId={null}
          onDone={(place, airportLocation) => {
            setSearchedEnd(null);
            onChange(changePlace(candidate, searchedEnd, place, airportLocation));
          }}
        />
      )}
    </View>
  );
}
