import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { RADII } from './tokens';

type EmptyStateProps = {
  title: string;
  message: string;
  icon?: LucideIcon;
  /** Shown in place of `icon`. */
  illustration?: ReactNode;
  action?: ReactNode;
};

/** Fills and centers in its parent. Put it in a scroll view, since large text can overflow. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  action,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={styles.iconTile}>
          <Icon icon={icon} size={30} color="textSecondary" strokeWidth={1.75} />
        </View>
      ) : (
        illustration
      )}
      <View style={styles.text}>
        <Text role="heading" variant="subtitle" isCentered>
          {title}
        </Text>
        <Text variant="label" weight="regular" color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: 16,
    paddingVertical: 24,
  },
  iconTile: { padding: 20, borderRadius: RADII.sheet, backgroundColor: colors.fill },
  text: { maxWidth: 320, gap: 6 },
}));
