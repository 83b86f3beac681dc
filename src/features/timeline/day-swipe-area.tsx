import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '@/ui/tokens';

const MIN_SWIPE_DISTANCE = 64;
/** A flick counts with the distance that it would travel in this time. */
const PROJECTION_SECONDS = 0.1;
/** The fraction of the finger's travel that the content follows. */
const FOLLOW_RATIOS = { allowed: 0.5, blocked: 0.12 };
/** The content is fully transparent at this offset, from which the next day slides in. */
const FADE_DISTANCE = 120;

type DaySwipeAreaProps = {
  canGoForward: boolean;
  onSwipe: (dayCount: number) => void;
  children: ReactNode;
};

export function DaySwipeArea({ canGoForward, onSwipe, children }: DaySwipeAreaProps): ReactNode {
  const offsetX = useSharedValue(0);

  const gesture = usePanGesture({
    activeOffsetX: [-16, 16],
    failOffsetY: [-12, 12],
    maxPointers: 1,
    onUpdate: ({ translationX }) => {
      const isAllowed = translationX > 0 || canGoForward;
      offsetX.set(translationX * (isAllowed ? FOLLOW_RATIOS.allowed : FOLLOW_RATIOS.blocked));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const dayCount = distance > 0 ? -1 : 1;
      if (!canceled && Math.abs(distance) >= MIN_SWIPE_DISTANCE && (dayCount < 0 || canGoForward)) {
        scheduleOnRN(onSwipe, dayCount);
        offsetX.set(dayCount * FADE_DISTANCE);
      }
      offsetX.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    },
  });

  const offsetStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - (offsetX.get() / FADE_DISTANCE) ** 2),
    transform: [{ translateX: offsetX.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.area}>
        <Animated.View style={[styles.area, offsetStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
