import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useEditor, useFormValues } from '../model/editor-context';
import type { FieldName } from '../model/form-values';

/**
 * The state of a group of rarely used fields. It opens when one of `fields` gets a value or any of them or of
 * `prefilledFields` an error, and then stays open, so that clearing a field never removes it.
 */
export function useDisclosure(fields: FieldName[], prefilledFields: FieldName[] = []) {
  const { form } = useEditor();
  const allFields = [...fields, ...prefilledFields];
  const values = useFormValues(...fields);
  const { errors } = useFormState({ control: form.control, name: allFields, exact: true });
  const [isOpen, setIsOpen] = useState(false);
  const hasContent =
    fields.some((field) => values[field] !== null && values[field] !== '') ||
    allFields.some((field) => errors[field]);
  if (hasContent && !isOpen) setIsOpen(true);
  return { isOpen, open: () => setIsOpen(true) };
}
