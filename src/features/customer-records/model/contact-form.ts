import { z } from 'zod';

import { i18n } from '@/shared/i18n';
import { parsePhone } from '@/shared/lib/phone';

const MAX_NOTES_LENGTH = 5000;

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, i18n.t('customers:form.tooLong', { max: maxLength }));
}

/** Collapses whitespace, and parses blank text to null. */
export function createNameSchema(maxLength: number) {
  return createTextSchema(maxLength).transform((name) => name.replace(/\s+/g, ' ') || null);
}

export function createNotesSchema() {
  return createTextSchema(MAX_NOTES_LENGTH).transform((notes) => notes || null);
}

/** Parses to E.164, and blank text to null. */
export function createPhoneSchema(region: string | null) {
  return z
    .string()
    .refine((text) => text.trim() === '' || parsePhone(text, region), i18n.t('customers:form.invalidPhone'))
    .transform((text) => parsePhone(text, region));
}

/** Omits the fields that still have their initial value, so a save cannot overwrite another phone's edit. */
export function pickEditedFields<Fields extends object>(
  fields: Fields,
  initial: Fields | undefined,
): Partial<Fields> {
  const entries = Object.entries(fields).filter(([name, value]) => value !== initial?.[name as keyof Fields]);
  return Object.fromEntries(entries) as Partial<Fields>;
}
