import type { ComponentProps, ReactNode } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { createThemedStyles, useTheme } from './theme';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, TEXT_VARIANTS } from './tokens';

type TextInputProps = ComponentProps<typeof NativeTextInput> & {
  'aria-label': string;
  variant?: keyof typeof TEXT_VARIANTS;
};

export function TextInput({ variant = 'body', style, ...inputProps }: TextInputProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  // iOS misplaces the text of a single-line input that has a lineHeight.
  const { lineHeight, ...font } = TEXT_VARIANTS[variant];
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textPlaceholder}
      cursorColor={colors.textPrimary}
      {...inputProps}
      style={[styles.input, font, inputProps.multiline && { lineHeight }, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: { minHeight: MIN_TOUCH_SIZE, minWidth: 0, padding: 0, color: colors.textPrimary },
}));
