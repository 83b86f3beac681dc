import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { RADII } from './tokens';
import { useAnnouncement } from './use-announcement';

const SEVERITY_STYLES = {
  info: { icon: Info, content: 'textSecondary', background: 'fill' },
  warning: { icon: TriangleAlert, content: 'warning', background: 'warningBackground' },
  error: { icon: CircleAlert, content: 'danger', background: 'dangerBackground' },
} as const;

type NoticeProps = { severity: keyof typeof SEVERITY_STYLES; message: string };

export function Notice({ severity, message }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { icon, content, background } = SEVERITY_STYLES[severity];
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={16} color={content} />
      <Text variant="control" color={content} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: RADII.block,
  },
  message: { flex: 1 },
});
