import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, RADII, type ColorName } from './tokens';

const VARIANT_COLORS = {
  primary: { background: 'textPrimary', content: 'textInverse' },
  secondary: { background: 'fill', content: 'textPrimary' },
  danger: { background: 'surface', content: 'danger' },
  dangerFilled: { background: 'danger', content: 'textInverse' },
  disabled: { background: 'fill', content: 'textSecondary' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

type ButtonProps = Pick<ViewProps, 'style' | 'aria-label'> & {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANT_COLORS, 'disabled'>;
  icon?: LucideIcon;
  /** A small pill, for headers and inline actions. */
  isCompact?: boolean;
  /** Replaces the icon with a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
};

/** A disabled button keeps a readable label, because the label can give the reason. */
export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  disabled,
  style,
  ...pressableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[disabled ? 'disabled' : variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...pressableProps}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, style]}
    >
      <View
        style={[
          styles.content,
          isCompact && styles.compact,
          { backgroundColor: colors[background] },
        ]}
      >
        {isBusy && <ActivityIndicator color={colors[content]} />}
        {!isBusy && icon && <Icon icon={icon} size={isCompact ? 16 : 19} color={content} />}
        <Text
          variant={isCompact ? 'label' : 'heading'}
          color={content}
          isCentered
          isCompact={isCompact}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  content: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  compact: {
    minHeight: 36,
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
