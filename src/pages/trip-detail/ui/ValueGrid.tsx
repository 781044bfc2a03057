import { View } from 'react-native';

import { LabelledValue, type TextColor } from '@/shared/ui';

interface GridValue {
  label: string;
  /** A value that is null or false is left out. */
  value: string | null | false;
  detail?: string;
  color?: TextColor;
}

/** Three labelled values to a row. */
export function ValueGrid({ values }: { values: readonly GridValue[] }) {
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {values.map(({ label, value, detail, color }) =>
        value ? (
          <LabelledValue
            key={label}
            label={label}
            value={value}
            detail={detail}
            color={color}
            className="min-w-[33%] max-w-full pr-2"
          />
        ) : null,
      )}
    </View>
  );
}
