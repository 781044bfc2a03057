import { clsx } from 'clsx';
import { View } from 'react-native';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1; values outside that range are clamped. */
  fraction: number;
  className?: string;
}

export function ProgressBar({ label, fraction, className }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={clsx('h-1.5 overflow-hidden rounded-full bg-hairline', className)}
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
