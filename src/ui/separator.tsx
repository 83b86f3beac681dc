import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme';

/** The default `inset` aligns with the label of a `ListRow` that has an icon. */
export function Separator({ inset = 48 }: { inset?: number }): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginLeft: inset, backgroundColor: colors.separator }} />;
}
