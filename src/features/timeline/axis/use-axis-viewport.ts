import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';

import { usePreference } from '@/store/store-hooks';
import { useCompactFontScale } from '@/ui/use-compact-font-scale';

import { AXIS_PADDING, COVERED_HEIGHT, GUTTER_WIDTHS } from './axis-metrics';

/** The geometry that the axis and its gestures share. Lengths are in points. */
export type AxisViewport = {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  scrollY: SharedValue<number>;
  /** Follows a pinch on the UI thread. The React state takes its value when the pinch ends. */
  liveHourHeight: SharedValue<number>;
  gutterWidth: number;
  blockAreaWidth: number;
  /** Excludes the part that floating controls cover. */
  visibleHeight: number;
  onLayout: (event: LayoutChangeEvent) => void;
};

export function useAxisViewport(initialHourHeight: number): AxisViewport {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState({ width: windowSize.width, height: windowSize.height / 2 });
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const gutterWidth = GUTTER_WIDTHS[usePreference('clock')] * useCompactFontScale();

  return {
    scrollViewRef,
    scrollY: useScrollOffset(scrollViewRef),
    liveHourHeight: useSharedValue(initialHourHeight),
    gutterWidth,
    blockAreaWidth: size.width - gutterWidth - AXIS_PADDING.right,
    visibleHeight: size.height - COVERED_HEIGHT,
    onLayout: ({ nativeEvent: { layout } }) => {
      // A navigator can give a hidden screen no size.
      if (layout.height > 0) setSize(layout);
    },
  };
}
