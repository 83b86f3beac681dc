import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from './theme';
import {
  COMPACT_FONT_SCALE,
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type ColorName,
} from './tokens';

export type TextProps = NativeTextProps & {
  variant?: keyof typeof TEXT_VARIANTS;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  /** Gives all digits one width, for numbers in columns. */
  isTabular?: boolean;
  isCentered?: boolean;
  /** Limits the system text size to COMPACT_FONT_SCALE, where the container cannot grow. */
  isCompact?: boolean;
};

export function Text({
  variant = 'body',
  weight,
  color = 'textPrimary',
  isTabular,
  isCentered,
  isCompact,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
