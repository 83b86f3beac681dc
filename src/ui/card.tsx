import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from './theme';
import { RADII } from './tokens';

type CardProps = ViewProps & { isPadded?: boolean };

export function Card({ isPadded, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.surface, overflow: 'hidden' },
  padded: { padding: 16 },
}));
