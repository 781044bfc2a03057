import { View } from 'react-native';

import { usePhoneFormatter } from '@/entities/passenger';
import { useCustomerLabel } from '@/features/customer-records';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { findFoldedRanges, joinParts } from '@/shared/lib/text';
import { useAppNavigation } from '@/shared/navigation';
import { HighlightedText, IconTile, ListRow, Text } from '@/shared/ui';

import type { PassengerRow } from '../model/passenger-rows';
import { formatTripCounts } from '../model/trip-counts';

export function PassengerListRow({ row, query }: { row: PassengerRow; query: string }) {
  const { t } = useTranslation('customers');
  const { formatShortDay } = useFormatters();
  const navigation = useAppNavigation();
  const formatPhone = usePhoneFormatter();
  const getLabel = useCustomerLabel();
  const { passenger, latestTripAt, debt } = row;
  const label = getLabel(passenger);
  return (
    <ListRow
      leading={<IconTile icon="person" size={40} />}
      title={<HighlightedText text={label} ranges={findFoldedRanges(label, query)} />}
      subtitle={joinParts([
        passenger.name && passenger.phone && formatPhone(passenger.phone),
        latestTripAt > 0 && formatShortDay(latestTripAt),
      ])}
      accessory={
        <View className="items-end gap-0.5">
          <Text variant="callout" color="secondary">
            {formatTripCounts(row)}
          </Text>
          {debt > 0 && (
            <Text variant="caption" weight="semibold" color="warning">
              {t('owes', { amount: formatAmount(debt) })}
            </Text>
          )}
        </View>
      }
      onPress={() => navigation.navigate('PassengerDetail', { passengerId: passenger.id })}
    />
  );
}
