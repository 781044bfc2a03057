import { useDeviceServices } from '@/shared/device';
import { useFormatters } from '@/shared/i18n';
import { combineDayAndTime, type DayKey, getMinuteOfDay, toDayKey } from '@/shared/lib/time';

import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

const NOON = 12 * 60;
// A day with no daylight-saving change, so that every time of day can be picked.
const TIME_PICKER_DAY = '2001-01-15';

interface DateTimeFieldProps<Value> extends FieldProps {
  value: Value | null;
  onChange: (value: Value) => void;
  /** When given, a field with a value shows a clear button. */
  onClear?: () => void;
  /** Where the picker opens while value is null. Defaults to the present. */
  initialValue?: Value | null;
  placeholder?: string;
}

export function DateField({ value, onChange, initialValue, ...field }: DateTimeFieldProps<DayKey>) {
  const { dateTimePicker } = useDeviceServices();
  const { formatDay } = useFormatters();

  async function pickDay(): Promise<void> {
    const initialDate = new Date(combineDayAndTime(value ?? initialValue ?? toDayKey(Date.now()), NOON));
    const result = await dateTimePicker.pick({ mode: 'date', value: initialDate, title: field.label });
    if (result.kind === 'picked') onChange(toDayKey(result.value));
  }

  return (
    <PickerField
      icon="calendar-outline"
      {...field}
      valueText={value === null ? null : formatDay(value)}
      onPress={pickDay}
    />
  );
}

/** The value is a minute of the day: 390 is 06:30. */
export function TimeField({ value, onChange, initialValue, ...field }: DateTimeFieldProps<number>) {
  const { dateTimePicker } = useDeviceServices();
  const { formatMinuteOfDay } = useFormatters();

  async function pickTime(): Promise<void> {
    const minuteOfDay = value ?? initialValue ?? getMinuteOfDay(Date.now());
    const initialDate = new Date(combineDayAndTime(TIME_PICKER_DAY, minuteOfDay));
    const result = await dateTimePicker.pick({ mode: 'time', value: initialDate, title: field.label });
    if (result.kind === 'picked') onChange(getMinuteOfDay(result.value.getTime()));
  }

  return (
    <PickerField
      icon="time-outline"
      {...field}
      valueText={value === null ? null : formatMinuteOfDay(value)}
      onPress={pickTime}
    />
  );
}
