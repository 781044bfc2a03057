import { useAccount, useSession } from '@/entities/session';
import { signOut, useApiClient } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useLocalStore } from '@/shared/storage';
import { showErrorToast, useConfirm } from '@/shared/ui';

const SIGN_OUT_TIMEOUT_MS = 4000;

/** Returns a function that asks for confirmation, with a warning about unsynced changes, and signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const confirm = useConfirm();
  const session = useSession();
  const client = useApiClient();
  const store = useLocalStore();
  const { email } = useAccount();

  return async () => {
    const count = store.state.getState().queuedEntryCount;
    const isConfirmed = await confirm({
      title: t('title'),
      message: count > 0 ? t('unsyncedMessage', { count, email }) : t('message'),
      confirmLabel: count > 0 ? t('confirmUnsynced') : t('confirm'),
      isDestructive: count > 0,
    });
    if (!isConfirmed) return;
    // Signing out must work offline. The server's session then expires unused, since its token is dropped.
    await signOut({ client, timeoutMs: SIGN_OUT_TIMEOUT_MS }).catch(() => undefined);
    await session.signOut().catch(() => showErrorToast(t('failed')));
  };
}
