import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from './theme';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS, type ColorName } from './tokens';

export type TextProps = NativeTextProps & {
  variant?: keyof typeof TEXT_VARIANTS;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  /** Gives all digits one width, for numbers in columns. */
  isTabular?: boolean;
  isCentered?: boolean;
};

export function Text({
  variant = 'body',
  weight,
  color = 'textPrimary',
  isTabular,
  isCentered,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
