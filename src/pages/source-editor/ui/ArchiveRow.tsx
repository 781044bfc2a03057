import { sourceCollection, type Source } from '@/entities/source';
import { useCommit } from '@/shared/commit';
import { useTranslation } from '@/shared/i18n';
import { createChange } from '@/shared/storage';
import { ListRow } from '@/shared/ui';

export function ArchiveRow({ source }: { source: Source }) {
  const { t } = useTranslation('source');
  const commit = useCommit();
  const action = source.isArchived ? 'restore' : 'archive';

  function toggleArchived(): Promise<boolean> {
    const change = createChange(sourceCollection, source.id, { isArchived: !source.isArchived });
    return commit([change], t(`editor.${action}.done`, { name: source.name }));
  }

  return (
    <ListRow
      icon="archive-outline"
      title={t(`editor.${action}.label`)}
      subtitle={t(`editor.${action}.hint`)}
      hasChevron={false}
      onPress={toggleArchived}
    />
  );
}
