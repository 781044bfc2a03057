import { createSettingsChange, type Settings } from '@/entities/settings';
import { useCommit } from '@/shared/commit';
import { useLocalStore } from '@/shared/storage';

/** Returns a function that resolves to whether `fields` were stored, and shows a failure. */
export function useSaveSettings(): (fields: Partial<Settings>) => Promise<boolean> {
  const { accountId } = useLocalStore();
  const commit = useCommit();
  return (fields) => commit([createSettingsChange(accountId, fields)]);
}
