import { z } from 'zod';

import type { Passenger } from '@/entities/passenger';
import { createNameSchema, createNotesSchema, createPhoneSchema } from '@/features/customer-records';
import { i18n } from '@/shared/i18n';
import { formatPhone } from '@/shared/lib/phone';

const MAX_NAME_LENGTH = 1000;

export function createPassengerSchema(region: string | null) {
  return z
    .object({
      name: createNameSchema(MAX_NAME_LENGTH),
      phone: createPhoneSchema(region),
      notes: createNotesSchema(),
    })
    .refine(({ name, phone }) => name !== null || phone !== null, {
      path: ['name'],
      message: i18n.t('passenger:editor.contactRequired'),
    });
}

export function toFormValues(
  passenger: Passenger | undefined,
  region: string | null,
): Record<'name' | 'phone' | 'notes', string> {
  return {
    name: passenger?.name ?? '',
    phone: passenger?.phone ? formatPhone(passenger.phone, region) : '',
    notes: passenger?.notes ?? '',
  };
}
