import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from './text';
import { useTheme, type Theme } from './theme';
import { MIN_TOUCH_SIZE, RADII } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

export type ChipProps = TouchableProps & {
  label: string;
  leading?: ReactNode;
  isSelected?: boolean;
  /** Use `fill` on a card and `surface` on the screen's background. */
  background?: 'fill' | 'surface';
  /** A selected chip is tinted and outlined in this color. Without it, the chip is inverted. */
  accentColor?: string;
};

/** The touch target adds 4 points above and below the pill, so wrapped rows need no row gap. */
export function Chip({
  label,
  leading,
  isSelected,
  background = 'fill',
  accentColor,
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const theme = useTheme();
  const colorStyle = isSelected
    ? getSelectedStyle(theme, accentColor)
    : { backgroundColor: theme.colors[background] };
  // A radio or a checkbox is checked. A button, the default role, is selected.
  const selectionProps = { [touchableProps.role ? 'aria-checked' : 'aria-selected']: isSelected };
  return (
    <Touchable
      aria-label={label}
      {...selectionProps}
      {...touchableProps}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, leading !== undefined && styles.pillWithLeading, colorStyle]}>
        {leading}
        <Text
          variant="control"
          color={isSelected && !accentColor ? 'textInverse' : 'textPrimary'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

function getSelectedStyle(theme: Theme, accentColor: string | undefined): ViewStyle {
  return accentColor
    ? { backgroundColor: theme.getTint(accentColor), borderColor: accentColor }
    : { backgroundColor: theme.colors.textPrimary };
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, maxWidth: 280, paddingVertical: 4 },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    paddingHorizontal: 12,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  pillWithLeading: { paddingLeft: 8 },
  label: { flexShrink: 1 },
});
