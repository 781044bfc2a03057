import { useAccount, useSession } from '@/entities/session';
import { ApiError, deleteAccount, isConnectionError, useApiClient } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { showErrorToast, useConfirm } from '@/shared/ui';

const DELETION_TIMEOUT_MS = 60_000;

function getFailureKey(error: unknown) {
  if (isConnectionError(error)) return 'offline';
  return error instanceof ApiError && error.status === 401 ? 'signedOut' : 'failed';
}

/** Returns a function that asks for confirmation, deletes the account on the server, then wipes this phone. */
export function useDeleteAccount(): () => Promise<void> {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const confirm = useConfirm();
  const session = useSession();
  const client = useApiClient();
  const { accountId, email } = useAccount();

  return async () => {
    const isConfirmed = await confirm({
      title: t('title'),
      message: t('message', { email }),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteAccount({ client, timeoutMs: DELETION_TIMEOUT_MS });
      await session.markDeleted(accountId);
    } catch (error) {
      // The client has already started the wipe if an earlier attempt had deleted the account.
      if (error instanceof ApiError && error.code === 'account_deleted') return;
      const failureKey = getFailureKey(error);
      if (failureKey === 'signedOut') session.setSignInRequested(true);
      showErrorToast(t(failureKey));
    }
  };
}
