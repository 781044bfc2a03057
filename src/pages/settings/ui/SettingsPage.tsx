import { useAccount } from '@/entities/session';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { LargeHeader, Screen, Text } from '@/shared/ui';

import { DataSection } from './DataSection';
import { DrivingSection } from './DrivingSection';
import { PhoneSection } from './PhoneSection';
import { PlanningSection } from './PlanningSection';
import { RemindersBanner } from './RemindersBanner';

export function SettingsPage() {
  const { t } = useTranslation('settings');
  const { email } = useAccount();
  const { appVersion } = useDeviceServices();
  return (
    <Screen header={<LargeHeader title={t('title')} subtitle={email} />}>
      <RemindersBanner />
      <DrivingSection />
      <PlanningSection />
      <PhoneSection />
      <DataSection />
      <Text variant="caption" color="muted" className="text-center">
        {joinParts(['Landside', appVersion])}
      </Text>
    </Screen>
  );
}
