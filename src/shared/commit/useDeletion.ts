import { useTranslation } from '@/shared/i18n';
import { UNDO_WINDOW_MS, useLocalStore, type Change } from '@/shared/storage';
import { showErrorToast, showToast, useConfirm } from '@/shared/ui';

interface Deletion {
  collection: Change['collection'];
  ids: readonly string[];
  messages: Record<'title' | 'message' | 'done' | 'failed' | 'undoFailed', string>;
  /** Runs before the records disappear, so that a page can leave first. */
  onConfirmed?: () => void;
}

type UndoDeletion = () => Promise<boolean>;

/** Returns a function that asks for confirmation, deletes the records in order and offers Undo. */
export function useDeletion(): (deletion: Deletion) => Promise<void> {
  const { t } = useTranslation();
  const store = useLocalStore();
  const confirm = useConfirm();

  async function restoreRecords(undoFunctions: UndoDeletion[], failureMessage: string): Promise<void> {
    const results = await Promise.all(undoFunctions.map((undoDeletion) => undoDeletion().catch(() => false)));
    if (results.includes(false)) showErrorToast(failureMessage);
  }

  return async ({ collection, ids, messages, onConfirmed }) => {
    const { title, message } = messages;
    if (!(await confirm({ title, message, confirmLabel: t('delete'), isDestructive: true }))) return;
    onConfirmed?.();
    try {
      const undoFunctions: UndoDeletion[] = [];
      for (const id of ids) undoFunctions.unshift(await store.commitDeletion(collection, id));
      showToast({
        message: messages.done,
        icon: 'trash-outline',
        durationMs: UNDO_WINDOW_MS,
        action: { label: t('undo'), onPress: () => restoreRecords(undoFunctions, messages.undoFailed) },
      });
    } catch {
      showErrorToast(messages.failed);
    }
  };
}
