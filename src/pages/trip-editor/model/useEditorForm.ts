import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useSettings } from '@/entities/settings';
import { useSources } from '@/entities/source';
import { useDeviceServices } from '@/shared/device';
import { isDeepEqual } from '@/shared/storage';

import { addDependentValues } from './dependent-values';
import { createFormSchema } from './form-schema';
import { toFormValues, type FieldName, type FormPatch, type FormValues } from './form-values';
import type { Highlights } from './highlights';
import type { EditorSubject } from './useEditorSubject';

export interface EditorForm {
  form: UseFormReturn<FormValues>;
  region: string | null;
  /** The fields that the driver has set or cleared, and those that followed from them. */
  editedFields: ReadonlySet<FieldName>;
  /** The highlights that the driver has not touched yet. */
  highlights: Highlights;
  changeValues: (patch: FormPatch) => void;
  dismissHighlights: (fields: readonly FieldName[]) => void;
  /** Shows every error and resolves to the fields that have one. */
  validateForm: (options: { isConfirming: boolean }) => Promise<FieldName[]>;
}

function useFieldSet(): [ReadonlySet<FieldName>, (fields: readonly FieldName[]) => void] {
  const [fieldSet, setFieldSet] = useState<ReadonlySet<FieldName>>(new Set());
  function addFields(fields: readonly FieldName[]): void {
    // Typing on in a field must not render the whole form again.
    if (fields.some((field) => !fieldSet.has(field)))
      setFieldSet((current) => new Set([...current, ...fields]));
  }
  return [fieldSet, addFields];
}

function listFields(values: FormPatch | Highlights): FieldName[] {
  return Object.keys(values) as FieldName[];
}

export function useEditorForm(subject: EditorSubject): EditorForm {
  const region = useDeviceServices().getLocale().regionCode;
  const sources = useSources();
  const { airportWaitMin } = useSettings();
  const [editedFields, addEditedFields] = useFieldSet();
  const [checkedFields, dismissHighlights] = useFieldSet();
  const isConfirmingRef = useRef(false);
  const storedValues = toFormValues(subject.input, region);

  const form = useForm<FormValues>({
    defaultValues: storedValues,
    resolver: (...resolverArguments) => {
      const schema = createFormSchema(isConfirmingRef.current ? 'confirmed' : subject.input.status, region);
      return zodResolver(schema)(...resolverArguments);
    },
  });
  const listInvalidFields = () =>
    listFields(storedValues).filter((field) => form.getFieldState(field).invalid);

  /** Returns the fields whose value changed. */
  function writeValues(patch: FormPatch): FieldName[] {
    const changedFields = listFields(patch).filter(
      (field) => !isDeepEqual(patch[field], form.getValues(field)),
    );
    for (const field of changedFields) form.setValue(field, patch[field] as FormValues[FieldName]);
    const invalidFields = listInvalidFields();
    if (changedFields.length > 0 && invalidFields.length > 0) void form.trigger(invalidFields);
    return changedFields;
  }

  function changeValues(patch: FormPatch): void {
    const fullPatch = addDependentValues(form.getValues(), patch, { sources, airportWaitMin });
    const followingFields = listFields(fullPatch).filter((field) => !(field in patch));
    addEditedFields([...writeValues(fullPatch), ...followingFields]);
    dismissHighlights(listFields(patch));
  }

  // A sync or a late extraction result updates only the fields that the driver has not edited.
  const applyStoredValues = useEffectEvent(() => {
    writeValues(
      Object.fromEntries(
        Object.entries(storedValues).filter(([field]) => !editedFields.has(field as FieldName)),
      ),
    );
  });
  const storedValuesJson = JSON.stringify(storedValues);
  useEffect(() => applyStoredValues(), [storedValuesJson]);

  async function validateForm({ isConfirming }: { isConfirming: boolean }): Promise<FieldName[]> {
    isConfirmingRef.current = isConfirming;
    await form.trigger();
    return listInvalidFields();
  }

  const highlights = Object.fromEntries(
    Object.entries(subject.highlights).filter(([field]) => !checkedFields.has(field as FieldName)),
  );
  return { form, region, editedFields, highlights, changeValues, dismissHighlights, validateForm };
}
