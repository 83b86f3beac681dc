import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './text';
import { createThemedStyles } from './theme';
import { MIN_TOUCH_SIZE } from './tokens';
import { Touchable } from './touchable';

type SegmentOption<Value> = { value: Value; label: string };

export type SegmentedControlProps<Value> = Pick<ViewProps, 'style'> & {
  'aria-label': string;
  options: readonly SegmentOption<Value>[];
  /** Null selects no segment. */
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  style,
  ...viewProps
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" {...viewProps} style={[styles.control, style]}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="control"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                isCentered
                isCompact
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: { maxWidth: '100%', flexDirection: 'row', paddingHorizontal: 3 },
  // The track is drawn inside the touch targets, which are taller than it.
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: 11,
    backgroundColor: colors.fill,
  },
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: 6,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 8,
  },
  selectedSegment: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)',
  },
}));
