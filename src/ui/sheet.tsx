import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from './screen-header';
import { createThemedStyles } from './theme';
import { RADII, SCREEN_MARGIN } from './tokens';

type SheetProps = { title: string; action?: ReactNode; onClose: () => void; children: ReactNode };

/** A bottom sheet for one short choice. It is open while mounted. */
export function Sheet({ title, action, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top + SCREEN_MARGIN }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View onAccessibilityEscape={onClose} style={styles.sheet}>
          <ScreenHeader title={title} closeButton="cancel" onClose={onClose} action={action} />
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + SCREEN_MARGIN },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
}));
