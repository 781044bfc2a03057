import { View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import type { DayKey } from '@/shared/lib/time';
import { useAppNavigation } from '@/shared/navigation';
import { Button } from '@/shared/ui';

/** The buttons below a day's trips, which start a fit check or a new trip on that day. */
export function DayActions({ day }: { day: DayKey }) {
  const { t } = useTranslation('calendar');
  const navigation = useAppNavigation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="soft"
        size="small"
        icon="checkmark-circle-outline"
        label={t('fitCheck')}
        onPress={() => navigation.navigate('FitCheck', { day })}
        className="grow"
      />
      <Button
        variant="soft"
        size="small"
        icon="add"
        label={t('addTrip')}
        onPress={() => navigation.navigate('Capture', { day })}
        className="grow"
      />
    </View>
  );
}
