import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/icon';
import { ICON_BUTTON_INSET, IconButton } from '@/ui/icon-button';
import { TextInput } from '@/ui/text-input';
import { createThemedStyles } from '@/ui/theme';
import { RADII } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

type SearchFieldProps = { text: string; onChange: (text: string) => void };

export function SearchField({ text, onChange }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} aria-label="Back" onPress={() => router.back()} />
      <View style={styles.field}>
        <Icon icon={Search} size={18} color="textSecondary" />
        <TextInput
          aria-label="Search titles and notes"
          placeholder="Search"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={text}
          onChangeText={onChange}
          style={styles.input}
        />
        {text !== '' && (
          <Touchable
            aria-label="Clear search"
            onPress={() => onChange('')}
            style={styles.clearButton}
          >
            <Icon icon={X} size={18} color="textSecondary" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: -ICON_BUTTON_INSET },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  input: { flex: 1 },
  clearButton: { padding: 13 },
}));
