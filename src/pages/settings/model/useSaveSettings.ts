import { createSettingsChange, type Settings } from '@/entities/settings';
import { useTranslation } from '@/shared/i18n';
import { useLocalStore } from '@/shared/storage';
import { showErrorToast } from '@/shared/ui';

/** Returns a function that resolves to whether `fields` were stored, and shows a failure. */
export function useSaveSettings(): (fields: Partial<Settings>) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useLocalStore();
  return async (fields) => {
    try {
      await store.commit([createSettingsChange(store.accountId, fields)]);
      return true;
    } catch {
      showErrorToast(t('saveFailed'));
      return false;
    }
  };
}
