import { View } from 'react-native';

import type { Trip } from '@/entities/trip';
import { useTripContact } from '@/features/trip-contact';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { ActionTile } from '@/shared/ui';

export function ContactTiles({ trip }: { trip: Trip }) {
  const { t } = useTranslation('tripContact');
  const navigation = useAppNavigation();
  const { canNavigate, hasPhone, startNavigation, callPassenger, openMessageSheet, contactSheets } =
    useTripContact(trip);
  return (
    <View className="flex-row gap-2">
      <ActionTile icon="navigate" label={t('navigate')} isDisabled={!canNavigate} onPress={startNavigation} />
      <ActionTile icon="call" label={t('call')} isDisabled={!hasPhone} onPress={callPassenger} />
      <ActionTile icon="chatbubble" label={t('message')} isDisabled={!hasPhone} onPress={openMessageSheet} />
      <ActionTile
        icon="tablet-landscape"
        label={t('showSign')}
        onPress={() => navigation.navigate('PickupSign', { tripId: trip.id })}
      />
      {contactSheets}
    </View>
  );
}
