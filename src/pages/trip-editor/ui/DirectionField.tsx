import { DIRECTIONS } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { FieldMessage, SegmentedControl } from '@/shared/ui';

import { useEditor, useFormValues } from '../model/editor-context';
import { FieldAnchor } from './FormFields';
import { useFieldStatus } from './useFieldStatus';

export function DirectionField() {
  const { t } = useTranslation(['editor', 'trip']);
  const { changeValues } = useEditor();
  return (
    <FieldAnchor name="direction">
      <SegmentedControl
        label={t('field.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`trip:direction.${value}`) }))}
        value={useFormValues('direction').direction}
        onChange={(direction) => changeValues({ direction })}
      />
      <FieldMessage {...useFieldStatus('direction')} />
    </FieldAnchor>
  );
}
