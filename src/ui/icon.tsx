import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';

import { useTheme } from './theme';
import type { ColorName } from './tokens';

type IconProps = { icon: LucideIcon; size?: number; color?: ColorName; strokeWidth?: number };

/** A decorative icon. The control that contains it carries the accessibility label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  strokeWidth = 2,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Glyph aria-hidden size={size} color={colors[color]} strokeWidth={strokeWidth} />;
});
