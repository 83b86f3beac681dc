import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { createThemedStyles } from './theme';
import { MIN_TOUCH_SIZE, RADII } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

type IconButtonProps = TouchableProps & { icon: LucideIcon; 'aria-label': string };

/** The touch target extends this far beyond the visible circle on each side. */
export const ICON_BUTTON_INSET = 4;

export function IconButton({ icon, style, ...touchableProps }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={[styles.target, style]}>
      <View style={styles.circle}>
        <Icon icon={icon} size={18} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: ICON_BUTTON_INSET },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
}));
