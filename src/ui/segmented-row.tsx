import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow, type ListRowProps } from './list-row';
import { SegmentedControl, type SegmentedControlProps } from './segmented-control';

type SegmentedRowProps<Value> = Pick<ListRowProps, 'icon' | 'label'> &
  Pick<SegmentedControlProps<Value>, 'options' | 'value' | 'onChange'>;

export function SegmentedRow<Value extends string | number>({
  icon,
  label,
  ...controlProps
}: SegmentedRowProps<Value>): ReactNode {
  return (
    <ListRow
      icon={icon}
      label={label}
      trailing={<SegmentedControl aria-label={label} style={styles.control} {...controlProps} />}
    />
  );
}

const styles = StyleSheet.create({
  control: { minWidth: 168 },
});
