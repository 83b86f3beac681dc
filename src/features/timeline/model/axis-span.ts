import { MINUTE_MS, type TimeRange } from '@/domain/time/time-range';

/** A position on the axis, in elapsed minutes from the start of the displayed day. */
export type AxisSpan = { startMin: number; endMin: number };

export function toAxisMin(timeMs: number, dayRange: TimeRange): number {
  return (timeMs - dayRange.startMs) / MINUTE_MS;
}

export function toAxisSpan(range: TimeRange, dayRange: TimeRange): AxisSpan {
  return { startMin: toAxisMin(range.startMs, dayRange), endMin: toAxisMin(range.endMs, dayRange) };
}

export function fromAxisSpan(span: AxisSpan, dayRange: TimeRange): TimeRange {
  return {
    startMs: dayRange.startMs + span.startMin * MINUTE_MS,
    endMs: dayRange.startMs + span.endMin * MINUTE_MS,
  };
}
