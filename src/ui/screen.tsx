import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from './theme';
import { ToastHost } from './toast/toast-host';
import { SCREEN_MARGIN } from './tokens';

type ScreenProps = {
  /** How the navigator presents the screen, which decides the safe-area edges that it touches. */
  presentation: 'tab' | 'card' | 'modal';
  children: ReactNode;
  /** Pinned below the content, for the screen's main button. */
  footer?: ReactNode;
  /** Floats over the bottom of the content. A toast pushes it up. */
  floatingContent?: ReactNode;
};

/** Each screen hosts the toast itself, because a native modal covers the root's views. */
export function Screen({
  presentation,
  children,
  footer,
  floatingContent,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // An iOS modal is a sheet that starts below the status bar. The tab bar covers the bottom inset.
  const paddingTop = presentation === 'modal' && Platform.OS === 'ios' ? 0 : insets.top;
  const paddingBottom = presentation === 'tab' ? 0 : insets.bottom;

  return (
    <View aria-hidden={!isFocused} style={[styles.screen, { paddingTop, paddingBottom }]}>
      <View style={styles.content}>
        {children}
        <KeyboardStickyView
          enabled={presentation !== 'tab'}
          offset={{ opened: paddingBottom }}
          style={styles.overlay}
        >
          {floatingContent}
          {isFocused && <ToastHost />}
        </KeyboardStickyView>
      </View>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 16 },
}));
