import { CONFLICT_STYLES, ConnectionList, getWorstConnection } from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { Button, Sheet } from '@/shared/ui';

import type { ConflictSheetProps } from '../model/useConflictCheck';

/** `editLabel` replaces "Edit" where there is no form to return to. */
export function ConflictSheet({
  isOpen,
  report,
  onSaveAnyway,
  onEdit,
  editLabel,
}: ConflictSheetProps & { editLabel?: string }) {
  const { t } = useTranslation(['conflictSheet', 'common']);
  const { formatDay } = useFormatters();
  if (!report) return null;
  const { trip, conflicts, isNew } = report;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onEdit}
      title={t('title', { count: conflicts.length })}
      subtitle={formatDay(trip.pickupAt)}
      {...CONFLICT_STYLES[getWorstConnection(conflicts)?.kind ?? 'overlap']}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('saveAnyway')}
            onPress={onSaveAnyway}
            className="grow basis-32"
          />
          <Button label={editLabel ?? t('common:edit')} onPress={onEdit} className="grow basis-32" />
        </>
      }
    >
      <ConnectionList trip={trip} connections={conflicts} isNew={isNew} />
    </Sheet>
  );
}
