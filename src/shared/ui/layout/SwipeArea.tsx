import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;

interface SwipeAreaProps {
  /** Receives 1 for a swipe to the left (the next page) and -1 for a swipe to the right. */
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
}

/** Detects horizontal swipes and leaves vertical drags to the enclosing scroll view. */
export function SwipeArea({ onSwipe, children }: SwipeAreaProps) {
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
