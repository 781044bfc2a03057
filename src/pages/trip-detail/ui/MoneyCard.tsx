import { useMoneyFormatter } from '@/entities/settings';
import {
  getAmountToCollect,
  getBilledAmount,
  getNetAmount,
  getPaymentStatus,
  getReceivable,
  getTotalCosts,
  PaymentBadge,
  type Trip,
} from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { Card } from '@/shared/ui';

import { ValueGrid } from './ValueGrid';

export function MoneyCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation(['tripDetail', 'trip', 'common']);
  const formatMoney = useMoneyFormatter();
  const formatNonZero = (amount: number | null) => (amount ? formatMoney(amount) : null);
  const paymentStatus = getPaymentStatus(trip);
  const billedAmount = getBilledAmount(trip);
  const amountToCollect = getAmountToCollect(trip);
  const amountPaid = trip.amountPaid ?? 0;
  const isCancelled = trip.status === 'cancelled';
  const isBilled = billedAmount !== null;
  const excessAmount = isBilled || isCancelled ? Math.max(amountPaid - (billedAmount ?? 0), 0) : 0;

  return (
    <Card
      title={t('section.money')}
      titleAccessory={paymentStatus && <PaymentBadge status={paymentStatus} />}
    >
      <ValueGrid
        values={[
          {
            label: t('money.fare'),
            value: trip.fare === null ? t('common:notSet') : formatMoney(trip.fare),
            color: trip.fare === null || isCancelled ? 'muted' : undefined,
          },
          { label: t('money.cancellationFee'), value: isCancelled && formatMoney(billedAmount ?? 0) },
          { label: t('money.paid'), value: isBilled ? formatMoney(amountPaid) : formatNonZero(amountPaid) },
          { label: t('money.toCollect'), value: isBilled && formatMoney(amountToCollect) },
          {
            label: t(isCancelled ? 'money.refund' : 'money.excess'),
            value: formatNonZero(excessAmount),
            color: 'danger',
          },
          { label: t('money.owedBySource'), value: formatNonZero(getReceivable(trip) - amountToCollect) },
          {
            label: t('money.method'),
            value: trip.paymentMethod && t(`trip:paymentMethod.${trip.paymentMethod}`),
          },
          { label: t('money.costs'), value: !isCancelled && formatNonZero(trip.costs) },
          { label: t('money.commission'), value: !isCancelled && formatNonZero(trip.commissionAmount) },
          { label: t('money.commissionPaid'), value: formatNonZero(trip.commissionPaidAmount) },
          {
            label: t('money.net'),
            value: isBilled && getTotalCosts(trip) > 0 && formatMoney(getNetAmount(trip)),
          },
        ]}
      />
    </Card>
  );
}
