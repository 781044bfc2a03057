import { buildDuplicatePrefill, buildReturnPrefill } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { Button, ListGroup, ListRow } from '@/shared/ui';

import { useEditor } from '../model/editor-context';
import type { SaveOptions } from '../model/useEditorSave';

interface SaveActionsProps {
  onSave: (options?: SaveOptions) => Promise<void>;
}

export function SaveButtons({ onSave }: SaveActionsProps) {
  const { t } = useTranslation(['editor', 'common']);
  const { isReview, input } = useEditor().subject;
  if (isReview || input.status !== 'pending') {
    return (
      <Button label={t(isReview ? 'common:done' : 'common:save')} onPress={() => onSave()} className="grow" />
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        label={t('common:save')}
        onPress={() => onSave()}
        className="min-w-[104px] grow"
      />
      <Button
        label={t('saveAndConfirm')}
        onPress={() => onSave({ isConfirming: true })}
        className="grow-[3]"
      />
    </>
  );
}

export function NextTripActions({ onSave }: SaveActionsProps) {
  const { t } = useTranslation('editor');
  return (
    <ListGroup className="mt-2">
      <ListRow
        icon="return-down-back-outline"
        title={t('next.returnTrip')}
        subtitle={t('next.returnTripDetail')}
        onPress={() => onSave({ buildNextPrefill: buildReturnPrefill })}
      />
      <ListRow
        icon="copy-outline"
        title={t('next.duplicate')}
        subtitle={t('next.duplicateDetail')}
        onPress={() => onSave({ buildNextPrefill: buildDuplicatePrefill })}
      />
    </ListGroup>
  );
}
