import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { useLocalStore, type Change, type Fields, type LocalStore } from '@/shared/storage';
import { showErrorToast, showToast } from '@/shared/ui';

function invertChange(store: LocalStore, change: Change): Change {
  const record = store.getRecords(change.collection).get(change.id) as Fields | undefined;
  const previousEntries = Object.keys(change.fields).map((name) => [name, record?.[name]]);
  return { ...change, fields: Object.fromEntries(previousEntries) };
}

/**
 * Returns a function that commits `changes`, reports a failure to the driver and resolves to whether it saved.
 * With `undoMessage`, which requires existing records, it shows a toast whose Undo restores the changed fields.
 */
export function useCommit(): (changes: Change[], undoMessage?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useLocalStore();
  const { haptics } = useDeviceServices();

  async function saveChanges(changes: Change[]): Promise<boolean> {
    try {
      await store.commit(changes);
      return true;
    } catch {
      showErrorToast(t('saveFailed'));
      return false;
    }
  }

  return async (changes, undoMessage) => {
    const inverseChanges = changes.map((change) => invertChange(store, change));
    if (!(await saveChanges(changes))) return false;
    haptics.play('success');
    if (undoMessage) {
      showToast({
        message: undoMessage,
        icon: 'checkmark-circle',
        tone: 'success',
        action: { label: t('undo'), onPress: () => saveChanges(inverseChanges) },
      });
    }
    return true;
  };
}
