import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { RADII } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import type { ExportFormat } from './model/export-job';

const FORMAT_OPTIONS = [
  { value: 'csv', label: 'CSV', description: 'For spreadsheets', icon: Table },
  { value: 'pdf', label: 'PDF', description: 'To share or print', icon: FileText },
] as const;

type FormatSelectorProps = { format: ExportFormat; onChange: (format: ExportFormat) => void };

export function FormatSelector({ format, onChange }: FormatSelectorProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Format" style={styles.options}>
      {FORMAT_OPTIONS.map(({ value, label, description, icon }) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={label}
          accessibilityHint={description}
          aria-checked={value === format}
          onPress={() => onChange(value)}
          style={[styles.option, value === format && styles.selectedOption]}
        >
          <Icon icon={icon} size={22} />
          <Text variant="heading" style={styles.label}>
            {label}
          </Text>
          <Text variant="footnote" color="textSecondary" isCompact>
            {description}
          </Text>
          {value === format && (
            <View style={styles.checkmark}>
              <Icon icon={Check} size={12} color="textInverse" strokeWidth={3} />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', gap: 12 },
  option: {
    flex: 1,
    padding: 12,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.textPrimary },
  label: { marginTop: 10 },
  checkmark: {
    position: 'absolute',
    top: 12,
    right: 12,
    padding: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.textPrimary,
  },
}));
