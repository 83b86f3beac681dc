import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { useTheme } from '@/ui/theme';

/** Decorative: the enclosing control's label must say "High Impact". */
export function HighImpactStar({ size = 18 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Star aria-hidden size={size} color={colors.highImpactStroke} fill={colors.highImpactFill} />
  );
}
