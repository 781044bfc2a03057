import { useMemo, useState } from 'react';
import { z } from 'zod';

import { useMoneyFormatter } from '@/entities/settings';
import { createTripChange, type Trip } from '@/entities/trip';
import { sumBalance, type BalanceTotals } from '@/features/customer-records';
import { createAmountSchema } from '@/features/payment';
import { useCommit } from '@/shared/commit';
import { useTranslation } from '@/shared/i18n';
import { formatMoneyInput } from '@/shared/lib/money';
import { useAppNavigation } from '@/shared/navigation';
import { useLeaveGuard } from '@/shared/ui';

import { allocatePayment } from './settlement';

export interface SettlementForm {
  totals: BalanceTotals;
  direction: 'received' | 'paid' | 'offset';
  amountText: string;
  setAmountText: (text: string) => void;
  /** Makes the amount follow the selection again. */
  resetAmount: () => void;
  /** Null when the text is not a valid amount. */
  amount: number | null;
  error: string | undefined;
  /** What would stay due on each selected trip, by trip id; empty when `amount` is null. */
  remainders: ReadonlyMap<string, number>;
  saveSettlement: () => Promise<void>;
}

function getDirection(balance: number): SettlementForm['direction'] {
  if (balance === 0) return 'offset';
  return balance > 0 ? 'received' : 'paid';
}

/** The amount is the whole balance of `selectedTrips` until the driver types another. */
export function useSettlementForm(selectedTrips: readonly Trip[]): SettlementForm {
  const { t } = useTranslation('settlement');
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const commit = useCommit();
  const [typedText, setTypedText] = useState<string | null>(null);
  const { allowLeave } = useLeaveGuard(typedText !== null);

  const totals = useMemo(() => sumBalance(selectedTrips), [selectedTrips]);
  const direction = getDirection(totals.balance);
  const dueAmount = Math.abs(totals.balance);
  const canOffset = totals.unpaidFare > 0 && totals.unpaidCommission > 0;
  const amountText = typedText === null || direction === 'offset' ? formatMoneyInput(dueAmount) : typedText;
  const result = createAmountSchema()
    .pipe(
      z
        .number(t('error.required'))
        .min(canOffset ? 0 : 1, t('error.required'))
        .max(dueAmount, t('error.aboveDue', { amount: formatMoney(dueAmount) })),
    )
    .safeParse(amountText);
  const amount = result.data ?? null;
  const allocations = useMemo(
    () => (amount === null ? [] : allocatePayment(selectedTrips, amount)),
    [selectedTrips, amount],
  );

  async function saveSettlement(): Promise<void> {
    if (amount === null) return;
    const changes = allocations.map(({ tripId, fields }) => createTripChange(tripId, fields));
    const message = t(`done.${amount === 0 ? 'offset' : direction}`, { amount: formatMoney(amount) });
    if (!(await commit(changes, message))) return;
    allowLeave();
    navigation.goBack();
  }

  return {
    totals,
    direction,
    amountText,
    setAmountText: setTypedText,
    resetAmount: () => setTypedText(null),
    amount,
    error: result.error?.issues[0]?.message,
    remainders: new Map(allocations.map(({ tripId, remainder }) => [tripId, remainder])),
    saveSettlement,
  };
}
