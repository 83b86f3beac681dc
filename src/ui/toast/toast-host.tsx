import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Text } from '../text';
import { createThemedStyles } from '../theme';
import { ANIMATION_DURATION_MS, FLOATING_SHADOW, RADII, SCREEN_MARGIN } from '../tokens';
import { Touchable } from '../touchable';
import { TOAST_DURATION_MS, useToast } from './toast-controller';

const ENTERING_ANIMATION = FadeInDown.duration(ANIMATION_DURATION_MS);

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { store, hideToast } = useToast();
  const { toast } = useStore(store);
  if (!toast) return null;

  const { onUndo } = toast;
  return (
    <Animated.View key={toast.id} entering={ENTERING_ANIMATION} style={styles.toast}>
      <Text
        role="alert"
        variant="label"
        weight="regular"
        color="textInverse"
        numberOfLines={onUndo ? 2 : undefined}
        isCompact
        style={styles.message}
      >
        {toast.message}
      </Text>
      {onUndo && (
        <>
          <Touchable
            onPress={() => {
              hideToast();
              onUndo();
            }}
            style={styles.undoButton}
          >
            <Text variant="label" color="textInverse" isCompact>
              Undo
            </Text>
          </Touchable>
          <CountdownBar expiresAtMs={toast.expiresAtMs} />
        </>
      )}
    </Animated.View>
  );
}

function CountdownBar({ expiresAtMs }: { expiresAtMs: number }): ReactNode {
  const styles = useStyles();
  const remainingRatio = useSharedValue(1);

  useEffect(() => {
    const remainingMs = Math.max(0, expiresAtMs - Date.now());
    remainingRatio.set(remainingMs / TOAST_DURATION_MS);
    remainingRatio.set(
      withTiming(0, {
        duration: remainingMs,
        easing: Easing.linear,
      }),
    );
  }, [expiresAtMs, remainingRatio]);

  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingRatio.get() }] }));
  return <Animated.View style={[styles.countdown, scaleStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 12,
    borderRadius: RADII.button,
    backgroundColor: colors.textPrimary,
    boxShadow: FLOATING_SHADOW,
    overflow: 'hidden',
  },
  message: { flex: 1, marginHorizontal: 18, marginVertical: 12 },
  undoButton: { alignSelf: 'stretch', justifyContent: 'center', paddingLeft: 8, paddingRight: 18 },
  countdown: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
    backgroundColor: colors.textPlaceholder,
  },
}));
