import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/services';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

export function PrivacyStatement(): ReactNode {
  const { device } = useServices();
  return (
    <View style={styles.statement}>
      <Icon icon={Lock} size={16} color="textSecondary" />
      <Text variant="footnote" color="textSecondary" isCentered>
        No account, no tracking, no network. Your log stays on this phone unless you export it or
        back it up.
      </Text>
      <Text
        variant="caption"
        color="textPlaceholder"
        isCentered
      >{`Time Log Tracker ${device.appVersion}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  statement: { alignItems: 'center', gap: 6, paddingHorizontal: 12 },
});
