import { View } from 'react-native';

import { usePassengers } from '@/entities/passenger';
import { getLedgerTime, RouteText, type Trip } from '@/entities/trip';
import { useFormatters } from '@/shared/i18n';
import { resolveMergedRecord } from '@/shared/lib/merge';
import { formatAmount } from '@/shared/lib/money';
import { joinParts } from '@/shared/lib/text';
import { Icon, Pressable, Text } from '@/shared/ui';

import type { LedgerCaption } from '../model/ledger-caption';

interface LedgerRowProps {
  trip: Trip;
  /** Grey lines below the route; empty ones are skipped. */
  details: readonly string[];
  amount: number | null;
  caption?: LedgerCaption;
  /** When given, the row is a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

/** Returns a function that formats "Mr Chen · JL97". */
export function usePassengerLine(): (trip: Trip) => string {
  const passengers = usePassengers();
  return (trip) => joinParts([resolveMergedRecord(passengers, trip.passengerId)?.name, trip.flightNo]);
}

function LedgerDate({ time }: { time: number }) {
  const { formatShortMonth } = useFormatters();
  const date = new Date(time);
  return (
    <View className="min-w-7 items-center gap-0.5">
      <Text weight="semibold">{date.getDate()}</Text>
      <Text variant="caption" color="muted">
        {formatShortMonth(time)}
      </Text>
      {date.getFullYear() !== new Date().getFullYear() && (
        <Text variant="micro" color="muted">
          {date.getFullYear()}
        </Text>
      )}
    </View>
  );
}

/** A trip as one line of an account: date, route and amount. */
export function LedgerRow({ trip, details, amount, caption, isChecked, onPress }: LedgerRowProps) {
  return (
    <Pressable
      testID="ledger-row"
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={onPress}
      className="min-h-[52px] flex-row gap-3 py-3"
    >
      {isChecked !== undefined && (
        <View className="-mr-1 justify-center">
          <Icon
            name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isChecked ? 'accent' : 'muted'}
          />
        </View>
      )}
      <LedgerDate time={getLedgerTime(trip)} />
      <View className="flex-1 gap-0.5">
        <RouteText trip={trip} weight="semibold" />
        {details.filter(Boolean).map((detail, index) => (
          <Text key={index} variant="footnote" color="muted">
            {detail}
          </Text>
        ))}
      </View>
      <View className="max-w-[32%] items-end gap-0.5">
        <Text weight="semibold" color={amount === null ? 'muted' : 'primary'}>
          {amount === null ? '–' : formatAmount(amount)}
        </Text>
        {caption && (
          <Text variant="caption" weight="semibold" color={caption.color} className="text-right">
            {caption.text}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
