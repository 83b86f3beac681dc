import type { ViewStyle } from 'react-native';

import { SCREEN_MARGIN } from '@/ui/tokens';

import type { AxisSpan } from '../model/axis-span';

/** Points for one hour. At `max`, a 5-minute block is a full touch target. */
export const HOUR_HEIGHTS = { min: 32, default: 64, zoomed: 288, max: 576 };

export const AXIS_PADDING = { top: 14, right: SCREEN_MARGIN, bottom: 132 };

/** The width of the hour labels at the default text size. */
export const GUTTER_WIDTHS = { '24h': 58, '12h': 70 };

/** The floating button and the quick log bar cover this much of the viewport's bottom. */
export const COVERED_HEIGHT = 88;

export function toPercent(part: number, whole: number): `${number}%` {
  return `${(part / whole) * 100}%`;
}

/** Positions by percentage, so that a pinch resizes the axis without rendering its children. */
export function getSpanStyle({ startMin, endMin }: AxisSpan, dayLengthMin: number): ViewStyle {
  return {
    position: 'absolute',
    top: toPercent(startMin, dayLengthMin),
    height: toPercent(endMin - startMin, dayLengthMin),
  };
}
