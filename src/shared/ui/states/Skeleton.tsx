import { clsx } from 'clsx';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTranslation } from '@/shared/i18n';

import { Card } from '../content/Card';
import { useThemeColors } from '../theme/theme';

/** A placeholder block; className gives its size, such as "h-4 w-32". */
export function Skeleton({ className }: { className: string }) {
  const { hairline } = useThemeColors();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <View aria-hidden className={clsx('overflow-hidden rounded-lg', className)}>
      <Animated.View style={[{ flex: 1, backgroundColor: hairline }, style]} />
    </View>
  );
}

/** The loading state of a list or a page. */
export function SkeletonList({ cardCount = 3 }: { cardCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} aria-busy className="gap-3">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} variant="outlined" className="gap-3">
          <Skeleton className="h-4 w-3/4" />
          <Skeleton className="h-4 w-1/2" />
          <Skeleton className="h-3 w-1/3" />
        </Card>
      ))}
    </View>
  );
}
