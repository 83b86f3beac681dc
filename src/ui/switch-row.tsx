import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { ListRow, type ListRowProps } from './list-row';
import { useTheme } from './theme';

type SwitchRowProps = Pick<ListRowProps, 'label' | 'description' | 'icon' | 'leading'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <ListRow {...rowProps} />
      </View>
      <Switch
        accessible
        accessibilityState={{ checked: value }}
        // Switch passes its props to the native view unchanged, which ignores aria-label.
        accessibilityLabel={rowProps.label}
        value={value}
        onValueChange={onChange}
        hitSlop={8}
        thumbColor={colors.onColor}
        trackColor={{ false: colors.outline, true: colors.switchTrack }}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: 14 },
  label: { flex: 1 },
  control: { alignSelf: 'center' },
});
