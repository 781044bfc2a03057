import { isThisYear } from 'date-fns/isThisYear';

import { useDeviceServices } from '@/shared/device';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { getDayStart, toDayKey, type DayKey } from '@/shared/lib/time';
import { Icon, Pressable, Text } from '@/shared/ui';

/** Opens the date picker when pressed. */
export function DayTitle({ day, onChange }: { day: DayKey; onChange: (day: DayKey) => void }) {
  const { t } = useTranslation('calendar');
  const { formatDay, formatShortDay } = useFormatters();
  const { dateTimePicker } = useDeviceServices();
  const hasYear = !isThisYear(getDayStart(day));

  async function pickDay(): Promise<void> {
    const result = await dateTimePicker.pick({
      mode: 'date',
      value: new Date(getDayStart(day)),
      title: t('day.choose'),
    });
    if (result.kind === 'picked') onChange(toDayKey(result.value));
  }

  return (
    <Pressable
      accessibilityHint={t('day.choose')}
      onPress={pickDay}
      className="min-h-11 flex-row items-center gap-1"
    >
      <Text variant={hasYear ? 'callout' : 'subheading'} weight="bold" className="shrink">
        {hasYear ? formatShortDay(day) : formatDay(day)}
      </Text>
      <Icon name="chevron-down" size={14} color="muted" />
    </Pressable>
  );
}
