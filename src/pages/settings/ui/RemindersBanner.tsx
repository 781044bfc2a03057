import { useIsFocused } from '@react-navigation/native';

import { useReminderPermission } from '@/features/reminders';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { Banner } from '@/shared/ui';

export function RemindersBanner() {
  const { t } = useTranslation(['settings', 'common']);
  const { links } = useDeviceServices();
  if (useReminderPermission(useIsFocused()) !== 'denied') return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title={t('remindersOff')}
      message={t('remindersOffMessage')}
      action={{ label: t('common:openSettings'), onPress: () => links.openAppSettings() }}
    />
  );
}
