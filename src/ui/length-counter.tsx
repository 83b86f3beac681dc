import type { ReactNode } from 'react';

import { Text, type TextProps } from './text';

const VISIBLE_FROM_RATIO = 0.8;

type LengthCounterProps = Pick<TextProps, 'style'> & { length: number; maxLength: number };

/** Renders nothing until `length` is near `maxLength`. */
export function LengthCounter({ length, maxLength, style }: LengthCounterProps): ReactNode {
  if (length < maxLength * VISIBLE_FROM_RATIO) return null;
  return (
    <Text
      aria-label={`${length} of ${maxLength} characters`}
      variant="caption"
      color={length > maxLength ? 'danger' : 'textSecondary'}
      isTabular
      style={style}
    >
      {`${length}/${maxLength}`}
    </Text>
  );
}
