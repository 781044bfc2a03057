import { z } from 'zod';

import { MAX_SOURCE_NAME_LENGTH, SOURCE_TYPES, type Source } from '@/entities/source';
import { createNameSchema, createNotesSchema, createPhoneSchema } from '@/features/customer-records';
import { PaymentMethod } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatMoneyInput, parseDecimal, parseMoney } from '@/shared/lib/money';
import { formatPhone } from '@/shared/lib/phone';
import { foldText } from '@/shared/lib/text';

export const COMMISSION_KINDS = ['none', 'percent', 'amount'] as const;

const commissionSchema = z
  .object({ kind: z.enum(COMMISSION_KINDS), percent: z.string(), amount: z.string() })
  .transform(({ kind, percent, amount }, context) => {
    if (kind === 'none') return { commissionPercent: null, commissionAmount: null };
    if (kind === 'percent') {
      const value = parseDecimal(percent.replace(/[%％]\s*$/, ''));
      if (value !== null && value >= 0 && value <= 100)
        return { commissionPercent: value, commissionAmount: null };
    } else {
      const value = parseMoney(amount);
      if (value !== null && value >= 0) return { commissionPercent: null, commissionAmount: value };
    }
    context.addIssue({
      code: 'custom',
      path: [kind],
      message: i18n.t(`source:editor.invalidCommission.${kind}`),
    });
    return z.NEVER;
  });

export function createSourceSchema(region: string | null) {
  return z
    .object({
      name: createNameSchema(MAX_SOURCE_NAME_LENGTH)
        .transform((name) => name ?? '')
        .refine((name) => foldText(name) !== '', i18n.t('source:editor.nameRequired')),
      type: z.enum(SOURCE_TYPES),
      phone: createPhoneSchema(region),
      payer: z.enum(['passenger', 'source']),
      paymentMethod: z.enum(PaymentMethod).nullable(),
      commission: commissionSchema,
      notes: createNotesSchema(),
    })
    .transform(({ commission, ...fields }) => ({ ...fields, ...commission }));
}

export type SourceFormValues = z.input<ReturnType<typeof createSourceSchema>>;
export type EditableSource = Omit<Source, 'id' | 'isArchived' | 'mergedIntoId' | 'updatedAt'>;

function getCommissionKind({
  commissionPercent,
  commissionAmount,
}: EditableSource): SourceFormValues['commission']['kind'] {
  if (commissionPercent !== null) return 'percent';
  return commissionAmount === null ? 'none' : 'amount';
}

export function toFormValues(source: EditableSource, region: string | null): SourceFormValues {
  return {
    name: source.name,
    type: source.type,
    phone: source.phone === null ? '' : formatPhone(source.phone, region),
    payer: source.payer,
    paymentMethod: source.paymentMethod,
    commission: {
      kind: getCommissionKind(source),
      percent: String(source.commissionPercent ?? ''),
      amount: formatMoneyInput(source.commissionAmount),
    },
    notes: source.notes ?? '',
  };
}
