import type { ReactNode } from 'react';

import { getReceivable, useTripSheet, type Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';

import { PaymentForm } from './PaymentForm';

/** Records a full or partial payment for a trip with a receivable. Render `paymentSheet` once. */
export function usePaymentSheet(): { openPaymentSheet: (trip: Trip) => void; paymentSheet: ReactNode } {
  const { t } = useTranslation('payment');
  const { openSheet, sheet } = useTripSheet({
    title: t('title'),
    icon: 'wallet',
    tone: 'success',
    isAvailable: (trip) => getReceivable(trip) > 0,
    renderForm: (trip, closeSheet) => <PaymentForm trip={trip} onSaved={closeSheet} />,
  });
  return { openPaymentSheet: openSheet, paymentSheet: sheet };
}
