import { useFormatters } from '@/shared/i18n';
import { addMonthsToKey, type DayKey } from '@/shared/lib/time';
import { PeriodStepper } from '@/shared/ui';

export function MonthStepper({ month, onChange }: { month: DayKey; onChange: (month: DayKey) => void }) {
  const { formatMonth } = useFormatters();
  return (
    <PeriodStepper
      title={formatMonth(month)}
      onPrevious={() => onChange(addMonthsToKey(month, -1))}
      onNext={() => onChange(addMonthsToKey(month, 1))}
    />
  );
}
