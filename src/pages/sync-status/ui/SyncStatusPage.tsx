import { View } from 'react-native';

import { useAccount, useSession } from '@/entities/session';
import { SYNC_STATUS_APPEARANCE, useSyncEngine, useSyncStatus } from '@/features/sync';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Button, IconTile, ListGroup, ListRow, ListScreen, StackHeader, Text } from '@/shared/ui';

import { RejectionCard } from './RejectionCard';

function SyncSummary() {
  const { t } = useTranslation('sync');
  const { kind } = useSyncStatus();
  return (
    <View role="status" className="items-center gap-1.5 px-6 py-5">
      <IconTile {...SYNC_STATUS_APPEARANCE[kind]} size={72} />
      <Text role="heading" variant="heading" className="mt-1.5 text-center">
        {t(`status.${kind}`)}
      </Text>
      <Text variant="callout" color="muted" className="text-center">
        {t(`explanation.${kind}`)}
      </Text>
    </View>
  );
}

function SyncDetails() {
  const { t } = useTranslation(['sync', 'common']);
  const { formatDayTime, formatNumber } = useFormatters();
  const { email } = useAccount();
  const { unsyncedCount, lastSyncedAt } = useSyncStatus();
  return (
    <View className="gap-3 pt-3">
      <ListGroup>
        <ListRow icon="person-circle-outline" title={t('account')} subtitle={email} />
        <ListRow
          icon="time-outline"
          title={t('lastSynced')}
          subtitle={lastSyncedAt === null ? t('never') : formatDayTime(lastSyncedAt)}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t('waiting')}
          value={unsyncedCount > 0 ? formatNumber(unsyncedCount) : t('common:none')}
        />
      </ListGroup>
      <Text variant="footnote" color="muted" className="px-3.5">
        {t('capturesNote')}
      </Text>
    </View>
  );
}

export function SyncStatusPage() {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const session = useSession();
  const engine = useSyncEngine();
  const { kind, rejections } = useSyncStatus();
  const action =
    kind === 'signedOut'
      ? { label: t('signIn'), onPress: () => session.setSignInRequested(true) }
      : { label: t('syncNow'), onPress: () => engine.retryRejections() };

  return (
    <ListScreen
      header={<StackHeader title={t('title')} onBack={() => navigation.goBack()} />}
      footer={<Button className="grow" {...action} />}
      ListHeaderComponent={SyncSummary}
      ListFooterComponent={SyncDetails}
      data={rejections}
      keyExtractor={({ change }) => change.id}
      renderItem={({ item }) => <RejectionCard rejection={item} />}
    />
  );
}
