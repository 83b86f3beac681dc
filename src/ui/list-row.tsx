import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export type ListRowProps = {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  value?: string;
  /** A control at the end of the row. It wraps below the label when the row is too narrow. */
  trailing?: ReactNode;
  isDanger?: boolean;
  /** Makes the row a button, with a chevron unless `isDanger` is set. */
  onPress?: () => void;
};

export function ListRow({
  label,
  description,
  icon,
  leading,
  value,
  trailing,
  isDanger,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <Icon icon={icon} color={isDanger ? 'danger' : 'textSecondary'} /> : leading}
      <View style={styles.body}>
        <View style={[styles.labels, description !== undefined && styles.labelsWithDescription]}>
          <Text color={isDanger ? 'danger' : 'textPrimary'}>{label}</Text>
          {description !== undefined && (
            <Text variant="footnote" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="label" weight="regular" color="textSecondary" style={styles.value}>
            {value}
          </Text>
        )}
        {trailing}
      </View>
    </>
  );

  const fullLabel = value ? `${label}, ${value}` : label;
  if (!onPress) {
    const groupProps = value !== undefined && { accessible: true, 'aria-label': fullLabel };
    return (
      <View {...groupProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={fullLabel}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {!isDanger && <Icon icon={ChevronRight} size={18} color="textPlaceholder" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 16,
    paddingRight: 14,
    paddingVertical: 5,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  // With flexShrink too, Yoga would give the labels a basis of 0 and never wrap the row.
  labels: { maxWidth: '100%', flexGrow: 1, paddingVertical: 6 },
  value: { paddingVertical: 4 },
  labelsWithDescription: { flexBasis: 120 },
});
