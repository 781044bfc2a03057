import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';

import { createAmountSchema } from '@/features/payment';

export interface Amounts {
  tolls: number | null;
  fare: number | null;
}

type AmountTexts = Record<keyof Amounts, string>;
export type AmountsControl = Control<AmountTexts, unknown, Amounts>;

const amountSchema = createAmountSchema();
const amountsSchema = z.object({ tolls: amountSchema, fare: amountSchema });

/** `amounts` follows the typing, and is null while a field holds something that is not an amount. */
export function useAmountsForm() {
  const form = useForm<AmountTexts, unknown, Amounts>({
    resolver: zodResolver(amountsSchema),
    defaultValues: { tolls: '', fare: '' },
    mode: 'onChange',
  });
  const texts = useWatch({ control: form.control });
  return { form, amounts: amountsSchema.safeParse(texts).data ?? null };
}
