import { useDeleteAccount, useSignOut } from '@/features/account';
import { useTripExport } from '@/features/csv-export';
import { useSyncStatus } from '@/features/sync';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { ListGroup, ListRow, SectionTitle } from '@/shared/ui';

export function DataSection() {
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
