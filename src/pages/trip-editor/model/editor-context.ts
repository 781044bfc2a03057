import { createContext, useContext } from 'react';
import { useWatch } from 'react-hook-form';

import type { FieldName, FormValues } from './form-values';
import type { EditorForm } from './useEditorForm';
import type { EditorSubject } from './useEditorSubject';
import type { FieldScroll } from './useFieldScroll';

interface Editor extends EditorForm, Pick<FieldScroll, 'getAnchorRef'> {
  subject: EditorSubject;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('useEditor requires an EditorContext provider');
  return editor;
}

/** Renders again only when one of `fields` changes. */
export function useFormValues<Field extends FieldName>(...fields: Field[]): Pick<FormValues, Field> {
  const values: unknown[] = useWatch({
    control: useEditor().form.control,
    name: fields as FieldName[],
    exact: true,
  });
  return Object.fromEntries(fields.map((field, index) => [field, values[index]])) as Pick<FormValues, Field>;
}

export function useTimeValues() {
  return useFormValues(
    'pickupDay',
    'pickupMinute',
    'dropoffDay',
    'dropoffMinute',
    'flightDay',
    'flightMinute',
  );
}
