import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PickerButton } from '@/components/picker-button';
import type { ReminderSettings } from '@/domain/settings/reminder-settings';
import { useFormatter, usePicker } from '@/store/store-hooks';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';

const FIELDS = [
  { name: 'activeFrom', title: 'Active from' },
  { name: 'activeTo', title: 'Active until' },
] as const;

type ActiveHoursRowProps = {
  settings: ReminderSettings;
  onChange: (changes: Partial<ReminderSettings>) => void;
};

export function ActiveHoursRow({ settings, onChange }: ActiveHoursRowProps): ReactNode {
  const styles = useStyles();
  const picker = usePicker();
  const { formatClockTime } = useFormatter();

  const buttons = FIELDS.map(({ name, title }) => (
    <PickerButton
      key={name}
      picker={picker}
      title={title}
      aria-label={`${title}, ${formatClockTime(settings[name])}`}
      request={{ mode: 'time', value: settings[name] }}
      onChange={(clockTime) => onChange({ [name]: clockTime })}
      style={styles.target}
    >
      <View style={styles.time}>
        <Text variant="control" weight="semibold" isCompact>
          {formatClockTime(settings[name])}
        </Text>
      </View>
    </PickerButton>
  ));
  return (
    <ListRow
      icon={Clock}
      label="Active hours"
      trailing={<View style={styles.buttons}>{buttons}</View>}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  buttons: { flexDirection: 'row', gap: 6 },
  target: { paddingVertical: 3 },
  time: {
    minWidth: 81,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: 11,
    backgroundColor: colors.fill,
  },
}));
