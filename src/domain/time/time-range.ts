/** A span of epoch milliseconds. `endMs` is excluded. */
export type TimeRange = { startMs: number; endMs: number };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** 24 elapsed hours. A calendar day can be shorter or longer: use `getDayRange` for that. */
export const DAY_MS = 24 * HOUR_MS;

export function getDurationMin(range: TimeRange): number {
  return Math.round((range.endMs - range.startMs) / MINUTE_MS);
}

export function isSameRange(first: TimeRange, second: TimeRange): boolean {
  return first.startMs === second.startMs && first.endMs === second.endMs;
}

export function containsTime(range: TimeRange, timeMs: number): boolean {
  return range.startMs <= timeMs && timeMs < range.endMs;
}

/** Ranges that only touch do not overlap. */
export function hasOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

/** Returns the part of `range` inside `bounds`, with zero length when they do not overlap. */
export function clipRange(range: TimeRange, bounds: TimeRange): TimeRange {
  if (bounds.startMs <= range.startMs && range.endMs <= bounds.endMs) return range;
  const startMs = Math.max(range.startMs, bounds.startMs);
  return { startMs, endMs: Math.max(startMs, Math.min(range.endMs, bounds.endMs)) };
}

/** `stepMin` must divide 15, the granularity of UTC offsets, to align with the local clock. */
export function floorToMinutes(timeMs: number, stepMin = 1): number {
  const stepMs = stepMin * MINUTE_MS;
  return Math.floor(timeMs / stepMs) * stepMs;
}
