import { clsx } from 'clsx';
import { View } from 'react-native';

/** The origin's ring and the destination's square, joined by a line. `className` sets the spacing. */
export function RouteMarkers({ className }: { className: string }) {
  return (
    <View className={clsx('items-center', className)}>
      <View className="h-2 w-2 rounded-full border-2 border-muted" />
      <View className="w-0.5 flex-1 rounded-full bg-border" />
      <View className="h-2 w-2 rounded-sm bg-primary" />
    </View>
  );
}
