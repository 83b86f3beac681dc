import * as v from 'valibot';

import { fitsCodePoints } from '../text/code-points';
import { getDurationMin, MINUTE_MS, type TimeRange } from '../time/time-range';

export const MAX_TITLE_LENGTH = 100;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_DURATION_MIN = 1440;
export const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

export const titleSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Give it a title.'),
  v.check(
    (title) => fitsCodePoints(title, MAX_TITLE_LENGTH),
    'A title can have at most 100 characters.',
  ),
);

export const notesSchema = v.pipe(
  v.string(),
  v.check(
    (notes) => fitsCodePoints(notes, MAX_NOTES_LENGTH),
    'Notes can have at most 2,000 characters.',
  ),
);

export const TIME_ERROR_MESSAGES = {
  endNotAfterStart: 'End must be after start.',
  tooLong: 'An entry can last at most 24 hours.',
  inFuture: "Can't log the future.",
} as const;

export type TimeError = keyof typeof TIME_ERROR_MESSAGES;

/** Returns the first rule that `range` violates as an entry's times, or null. */
export function findTimeError(range: TimeRange, nowMs: number): TimeError | null {
  const durationMin = getDurationMin(range);
  if (durationMin < 1) return 'endNotAfterStart';
  if (durationMin > MAX_DURATION_MIN) return 'tooLong';
  if (range.endMs > nowMs + FUTURE_TOLERANCE_MS) return 'inFuture';
  return null;
}
