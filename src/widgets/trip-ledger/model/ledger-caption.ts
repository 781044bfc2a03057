import {
  getAmountToCollect,
  getBilledAmount,
  getPaymentStatus,
  getUnpaidCommission,
  isEarned,
  PAYMENT_TONES,
  type Trip,
} from '@/entities/trip';
import { i18n } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import type { TextColor } from '@/shared/ui';

import type { LedgerOwner } from './ledger-rows';

export interface LedgerCaption {
  text: string;
  color: TextColor;
}

const t = i18n.getFixedT(null, ['customers', 'trip']);

/** The trip's status or payment status, or the open amount when it differs from the billed amount. */
export function getLedgerCaption(trip: Trip, owner: LedgerOwner): LedgerCaption {
  if (!isEarned(trip)) return { text: t(`trip:status.${trip.status}`), color: 'muted' };
  const status = getPaymentStatus(trip);
  if (status === null) return { text: t('trip:missing.fare'), color: 'warning' };
  const commission = getUnpaidCommission(trip);
  if (owner === 'source' && status === 'paid' && commission > 0) {
    return { text: t('ledger.commissionDue', { amount: formatAmount(commission) }), color: 'warning' };
  }
  const debt = getAmountToCollect(trip);
  if (owner === 'passenger' && debt > 0 && debt !== getBilledAmount(trip)) {
    return { text: t('owes', { amount: formatAmount(debt) }), color: 'warning' };
  }
  return { text: t(`trip:paymentStatus.${status}`), color: PAYMENT_TONES[status] };
}
