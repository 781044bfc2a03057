import { sourceCollection, type Source } from '@/entities/source';
import { DeletionRow, useSourceTrips } from '@/features/customer-records';
import { useCommit } from '@/shared/commit';
import { useTranslation } from '@/shared/i18n';
import { createChange } from '@/shared/storage';
import { ListGroup, ListRow } from '@/shared/ui';

interface SourceActionsProps {
  source: Source;
  onMerge: () => void;
  onDelete: () => Promise<void>;
}

export function SourceActions({ source, onMerge, onDelete }: SourceActionsProps) {
  const { t } = useTranslation('source');
  const commit = useCommit();
  const trips = useSourceTrips(source.id);
  const action = source.isArchived ? 'restore' : 'archive';

  function toggleArchived(): Promise<boolean> {
    const change = createChange(sourceCollection, source.id, { isArchived: !source.isArchived });
    return commit([change], t(`editor.${action}.done`, { name: source.name }));
  }

  return (
    <ListGroup className="mt-2">
      <ListRow
        icon="git-merge-outline"
        title={t('editor.merge')}
        subtitle={t('editor.mergeHint')}
        onPress={onMerge}
      />
      <ListRow
        icon="archive-outline"
        title={t(`editor.${action}.label`)}
        subtitle={t(`editor.${action}.hint`)}
        hasChevron={false}
        onPress={toggleArchived}
      />
      <DeletionRow tripCount={trips?.length} onDelete={onDelete} />
    </ListGroup>
  );
}
