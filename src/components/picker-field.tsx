import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { RADII } from '@/ui/tokens';

import { PickerButton, type PickerButtonProps } from './picker-button';

type PickerFieldProps = Pick<PickerButtonProps, 'picker' | 'request' | 'onChange'> & {
  label: string;
  /** The formatted value. */
  text: string;
  /** Shown beside the label. */
  annotation?: string;
  isInvalid?: boolean;
};

/** A labelled date or time, for a `PickerFieldRow` on a card. */
export function PickerField({
  label,
  text,
  annotation,
  isInvalid,
  ...pickerProps
}: PickerFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <PickerButton
      {...pickerProps}
      title={label}
      aria-label={[label, text, annotation].filter(Boolean).join(', ')}
      style={[styles.field, isInvalid && styles.invalid]}
    >
      <View style={styles.labels}>
        <Text variant="caption" weight="medium" color="textSecondary">
          {label}
        </Text>
        {annotation !== undefined && (
          <Text variant="caption" weight="semibold">
            {annotation}
          </Text>
        )}
      </View>
      <Text variant="heading">{text}</Text>
    </PickerButton>
  );
}

export function PickerFieldRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  field: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: RADII.block,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.background,
  },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerBackground },
  labels: { flexDirection: 'row', gap: 6 },
}));
