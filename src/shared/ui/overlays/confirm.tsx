import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';
import { Keyboard } from 'react-native';

import { useTranslation } from '@/shared/i18n';

import { Button } from '../controls/Button';
import { Dialog } from './Dialog';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type ConfirmRequest = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const [request] = requests;

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequests((queue) => [...queue, { ...options, resolve }]));
  }, []);

  function answerRequest(isConfirmed: boolean): void {
    setRequests((queue) => queue.filter((queued) => queued !== request));
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog title={request.title} message={request.message} onClose={() => answerRequest(false)}>
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => answerRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={() => answerRequest(false)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm must be called inside UiProvider');
  return confirm;
}

/** Returns a function that asks whether to leave an edited form, and resolves to true to discard. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation(['ui', 'common']);
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common:discard'),
      cancelLabel: t('discard.keepEditing'),
      isDestructive: true,
    });
}
