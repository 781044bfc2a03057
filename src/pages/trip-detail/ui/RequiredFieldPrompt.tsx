import type { RequiredField, Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { PickerField } from '@/shared/ui';

import { useEditorLink } from '../model/useEditorLink';

interface RequiredFieldPromptProps {
  trip: Trip;
  field: RequiredField;
  isConfirmBlocked: boolean;
}

/** Stands in for a required field that is empty, and turns into an error after a blocked confirmation. */
export function RequiredFieldPrompt({ trip, field, isConfirmBlocked }: RequiredFieldPromptProps) {
  const { t } = useTranslation('tripDetail');
  const openEditor = useEditorLink(trip, isConfirmBlocked);
  return (
    <PickerField
      label={t(`required.${field}.label`)}
      isLabelHidden
      icon="add-circle-outline"
      valueText={null}
      placeholder={t(`required.${field}.placeholder`)}
      error={isConfirmBlocked ? t(`required.${field}.error`) : undefined}
      onPress={openEditor}
    />
  );
}
