import { useEffectEvent, useLayoutEffect } from 'react';

import { containsTime } from '@/domain/time/time-range';

import { toAxisMin } from '../model/axis-span';
import type { TimelineDay } from '../model/timeline-data';
import type { ScrollRequest } from '../use-selected-date';
import { AXIS_PADDING, COVERED_HEIGHT } from './axis-metrics';
import type { AxisViewport } from './use-axis-viewport';

/** Points that stay visible below the current time or below the start of a saved entry. */
const BOTTOM_CLEARANCE = 40;

/** Scrolls to the requested time, else to now on today, else to the day's first entry. */
export function useOpeningScroll(
  { scrollViewRef, scrollY, liveHourHeight, visibleHeight }: AxisViewport,
  day: TimelineDay,
  request: ScrollRequest,
): void {
  const scrollToRequest = useEffectEvent(() => {
    const getOffset = (timeMs: number): number =>
      (toAxisMin(timeMs, day.range) / 60) * liveHourHeight.get();
    const lowestY = visibleHeight - BOTTOM_CLEARANCE - AXIS_PADDING.top;

    let offset: number;
    if (request.timeMs !== null) {
      const viewportY = getOffset(request.timeMs) - scrollY.get();
      const isVisible = viewportY >= 0 && viewportY <= lowestY;
      offset = isVisible ? scrollY.get() : getOffset(request.timeMs) - visibleHeight / 3;
    } else if (containsTime(day.range, Date.now())) {
      offset = getOffset(Date.now()) - lowestY;
    } else {
      offset = getOffset(day.entries[0]?.startMs ?? day.range.startMs);
    }

    const contentHeight = AXIS_PADDING.top + getOffset(day.range.endMs) + AXIS_PADDING.bottom;
    const y = Math.max(0, Math.min(offset, contentHeight - visibleHeight - COVERED_HEIGHT));
    // On mount, the scroll event can precede the registration of the handler that updates scrollY.
    scrollY.set(y);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  });

  useLayoutEffect(() => scrollToRequest(), [day.date, request, visibleHeight]);
}
