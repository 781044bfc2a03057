import { useIsFocused } from '@react-navigation/native';

import { useAccount } from '@/entities/session';
import { useMoneyFormatter, useSettings } from '@/entities/settings';
import { useDeleteAccount, useSignOut } from '@/features/account';
import { useTripExport } from '@/features/csv-export';
import { useReminderPermission } from '@/features/reminders';
import { useSyncStatus } from '@/features/sync';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { useAppNavigation } from '@/shared/navigation';
import { Banner, LargeHeader, ListGroup, ListRow, Screen, SectionTitle, Text } from '@/shared/ui';

import { CurrencyRow } from './CurrencyRow';
import { PhoneSection } from './PhoneSection';
import { PlanningSection } from './PlanningSection';

function RemindersBanner() {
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

function DrivingSection() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useAppNavigation();
  const { homeText, costPerKm } = useSettings();
  const formatMoney = useMoneyFormatter();
  const openForm = () => navigation.navigate('HomeAndCost', { isFirstRun: false });
  return (
    <>
      <SectionTitle title={t('section.driving')} />
      <ListGroup>
        <ListRow
          title={t('homeBase')}
          icon="home-outline"
          value={homeText ?? t('common:notSet')}
          onPress={openForm}
        />
        <ListRow
          title={t('costPerKm')}
          icon="speedometer-outline"
          value={costPerKm === null ? t('common:notSet') : formatMoney(costPerKm)}
          onPress={openForm}
        />
        <CurrencyRow />
      </ListGroup>
    </>
  );
}

function DataSection() {
  const { t } = useTranslation(['settings', 'sync']);
  const navigation = useAppNavigation();
  const syncStatus = useSyncStatus();
  const exportTrips = useTripExport();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  return (
    <>
      <SectionTitle title={t('section.data')} />
      <ListGroup>
        <ListRow
          title={t('sync')}
          icon="cloud-outline"
          value={t(`sync:status.${syncStatus.kind}`)}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <ListRow title={t('exportCsv')} icon="share-outline" hasChevron={false} onPress={exportTrips} />
        <ListRow title={t('signOut')} icon="log-out-outline" hasChevron={false} onPress={signOut} />
        <ListRow title={t('deleteAccount')} icon="trash-outline" isDestructive onPress={deleteAccount} />
      </ListGroup>
    </>
  );
}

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
