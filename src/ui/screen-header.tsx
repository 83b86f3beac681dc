import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_BUTTON_INSET, IconButton } from './icon-button';
import { Text } from './text';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from './tokens';

const CLOSE_BUTTONS = {
  close: { icon: X, label: 'Close' },
  cancel: { icon: X, label: 'Cancel' },
  back: { icon: ChevronLeft, label: 'Back' },
};

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  closeButton?: keyof typeof CLOSE_BUTTONS;
  onClose: () => void;
  action?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  closeButton = 'close',
  onClose,
  action,
}: ScreenHeaderProps): ReactNode {
  const { icon, label } = CLOSE_BUTTONS[closeButton];
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={icon}
          aria-label={label}
          onPress={() => onClose()}
          style={styles.closeButton}
        />
      </View>
      <View style={styles.title}>
        <Text role="heading" variant="heading" numberOfLines={1} isCentered isCompact>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="footnote" color="textSecondary" isCentered isCompact>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.side, Boolean(action) && styles.action]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE },
  closeButton: { marginLeft: -ICON_BUTTON_INSET },
  title: { flexShrink: 1 },
  action: { minWidth: 84, alignItems: 'flex-end' },
});
