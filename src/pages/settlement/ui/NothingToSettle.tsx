import { useMoneyFormatter } from '@/entities/settings';
import type { Trip } from '@/entities/trip';
import { sumPassengerDebt } from '@/features/customer-records';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { EmptyState } from '@/shared/ui';

/** The source's balance is zero, although the passengers of `trips` may still owe their part. */
export function NothingToSettle({ trips }: { trips: readonly Trip[] }) {
  const { t } = useTranslation(['settlement', 'common']);
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const debt = sumPassengerDebt(trips);
  const key = debt > 0 ? 'passengerDebt' : 'empty';
  return (
    <EmptyState
      icon={debt > 0 ? 'people-outline' : 'checkmark-done'}
      tone={debt > 0 ? 'neutral' : 'success'}
      title={t(`${key}.title`)}
      message={t(`${key}.message`, { amount: formatMoney(debt) })}
      secondaryAction={{ label: t('common:done'), onPress: navigation.goBack }}
    />
  );
}
