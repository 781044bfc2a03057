import { useFormState } from 'react-hook-form';

import type { Stop } from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { formatPhone } from '@/shared/lib/phone';
import type { FieldStatus } from '@/shared/ui';

import { useEditor } from '../model/editor-context';
import { getReversePatch } from '../model/form-patches';
import type { FieldName, FormPatch } from '../model/form-values';

function useAlternativeFormatter(): (field: FieldName, patch: FormPatch) => string {
  const { t } = useTranslation('trip');
  const { formatDay, formatMinuteOfDay } = useFormatters();
  const { region } = useEditor();
  return (field, patch) => {
    const value = patch[field];
    if (patch.direction) return t(`direction.${patch.direction}`);
    if (patch.paymentMethod) return t(`paymentMethod.${patch.paymentMethod}`);
    if (patch.passengerPhone) return formatPhone(patch.passengerPhone, region);
    if (field.endsWith('Day')) return formatDay(value as string);
    if (field.endsWith('Minute')) return formatMinuteOfDay(value as number);
    return typeof value === 'object' ? (value as Stop).text : String(value);
  };
}

/** The field's error, or else why it is highlighted, with the other reading as an action. */
export function useFieldStatus(field: FieldName): FieldStatus {
  const { t } = useTranslation('editor');
  const { form, highlights, changeValues } = useEditor();
  const formatAlternative = useAlternativeFormatter();
  const error = useFormState({ control: form.control, name: field, exact: true }).errors[field]?.message;
  const highlight = highlights[field];
  if (error) return { error };
  if (!highlight) return {};

  const warning = t(`reason.${highlight.reason}`);
  const { alternative } = highlight;
  if (!alternative) return { warning };

  function applyAlternative(patch: FormPatch): void {
    // The opposite direction means that the airport was put at the wrong end.
    const reversePatch = getReversePatch(form.getValues());
    changeValues(patch.direction && patch.direction === reversePatch.direction ? reversePatch : patch);
  }
  const label = t('useAlternative', { value: formatAlternative(field, alternative) });
  return { warning, action: { label, onPress: () => applyAlternative(alternative) } };
}
