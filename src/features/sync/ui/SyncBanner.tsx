import { useSession } from '@/entities/session';
import { useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { useAppNavigation } from '@/shared/navigation';
import { Banner } from '@/shared/ui';

import { useSyncStatus } from '../model/sync-status';
import { SYNC_STATUS_APPEARANCE } from './status-appearance';

/** Renders nothing while sync works, so that an ordinary save does not move the page. */
export function SyncBanner({ className }: { className?: string }) {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const session = useSession();
  const { kind, unsyncedCount, rejections } = useSyncStatus();
  if (kind === 'synced' || kind === 'syncing') return null;

  const bannerProps = { ...SYNC_STATUS_APPEARANCE[kind], className };
  const openSyncStatus = () => navigation.navigate('SyncStatus');
  const message = joinParts([
    t(`status.${kind}`),
    unsyncedCount > 0 && t('savedOnPhone', { count: unsyncedCount }),
  ]);

  if (kind === 'signedOut') {
    const action = { label: t('signIn'), onPress: () => session.setSignInRequested(true) };
    return <Banner {...bannerProps} message={message} action={action} />;
  }
  if (kind === 'rejected') {
    return (
      <Banner
        {...bannerProps}
        title={t('rejectedCount', { count: rejections.length })}
        onPress={openSyncStatus}
      />
    );
  }
  return <Banner {...bannerProps} message={message} onPress={openSyncStatus} />;
}
