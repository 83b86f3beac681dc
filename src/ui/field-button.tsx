import type { ReactNode } from 'react';

import { Text } from './text';
import { createThemedStyles } from './theme';
import { RADII } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

type FieldButtonProps = TouchableProps & { label: string; value: string; isInvalid?: boolean };

/** A labelled value, inside a card, that opens a picker. */
export function FieldButton({
  label,
  value,
  isInvalid,
  style,
  ...touchableProps
}: FieldButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      {...touchableProps}
      style={[styles.field, isInvalid && styles.invalid, style]}
    >
      <Text variant="caption" weight="medium" color="textSecondary">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexGrow: 1,
    paddingHorizontal: 11,
    paddingVertical: 8,
    borderRadius: RADII.block,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.background,
  },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerBackground },
}));
