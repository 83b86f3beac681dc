import * as v from 'valibot';

import { fitsCodePoints } from '../text/code-points';
import { getDurationMin, type TimeRange } from '../time/time-range';
import { formatTimestamp, parseTimestamp } from '../time/timestamp';
import { MAX_DURATION_MIN, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from './entry-rules';

const storedEntrySchema = v.object({
  id: v.string(),
  title: v.string(),
  notes: v.string(),
  categoryId: v.string(),
  startAt: v.string(),
  endAt: v.string(),
  highImpact: v.boolean(),
  createdAt: v.string(),
  updatedAt: v.string(),
});

/** An entry as storage and backups hold it. `durationMin` is derived again on every read. */
export type StoredEntry = v.InferOutput<typeof storedEntrySchema> & { durationMin: number };

/** One logged activity, with `startAt` and `endAt` also parsed into a `TimeRange`. */
export type Entry = StoredEntry & TimeRange;

/** The fields that the user controls. The other fields are derived. */
export type EntryValues = Pick<Entry, 'title' | 'notes' | 'categoryId' | 'highImpact'> & TimeRange;

/**
 * Validates a stored record, and returns null when it is invalid. Most entries start where
 * `previousEntry` ends, so passing it avoids parsing that timestamp twice.
 */
export function parseEntry(record: unknown, previousEntry?: Entry): Entry | null {
  const result = v.safeParse(storedEntrySchema, record);
  if (!result.success) return null;

  // The output is valibot's own copy. Extending it in place avoids a second copy of every entry.
  const entry = result.output as Entry;
  entry.title = entry.title.trim();
  entry.startMs =
    entry.startAt === previousEntry?.endAt ? previousEntry.endMs : parseTimestamp(entry.startAt);
  entry.endMs = parseTimestamp(entry.endAt);
  entry.durationMin = getDurationMin(entry);
  return isWithinLimits(entry) ? entry : null;
}

/** Plain checks, because valibot pipes make reading a month about a fifth slower. */
function isWithinLimits({ id, title, notes, durationMin }: Entry): boolean {
  return (
    id !== '' &&
    title !== '' &&
    fitsCodePoints(title, MAX_TITLE_LENGTH) &&
    fitsCodePoints(notes, MAX_NOTES_LENGTH) &&
    durationMin >= 1 &&
    durationMin <= MAX_DURATION_MIN
  );
}

export function toStoredEntry(entry: Entry): StoredEntry {
  return {
    id: entry.id,
    title: entry.title,
    notes: entry.notes,
    categoryId: entry.categoryId,
    startAt: entry.startAt,
    endAt: entry.endAt,
    durationMin: entry.durationMin,
    highImpact: entry.highImpact,
    createdAt: entry.createdAt,
    updatedAt: entry.updatedAt,
  };
}

export function createEntry(id: string, values: EntryValues, nowMs: number): Entry {
  const createdAt = new Date(nowMs).toISOString();
  return {
    id,
    title: values.title,
    notes: values.notes,
    categoryId: values.categoryId,
    startAt: formatTimestamp(values.startMs),
    endAt: formatTimestamp(values.endMs),
    durationMin: getDurationMin(values),
    highImpact: values.highImpact,
    createdAt,
    updatedAt: createdAt,
    startMs: values.startMs,
    endMs: values.endMs,
  };
}

/** An unchanged time keeps its stored string, and with it the offset it was logged in. */
export function updateEntry(entry: Entry, changes: Partial<EntryValues>, nowMs: number): Entry {
  const updatedEntry = createEntry(entry.id, { ...entry, ...changes }, nowMs);
  return {
    ...updatedEntry,
    startAt: updatedEntry.startMs === entry.startMs ? entry.startAt : updatedEntry.startAt,
    endAt: updatedEntry.endMs === entry.endMs ? entry.endAt : updatedEntry.endAt,
    createdAt: entry.createdAt,
  };
}

export function compareByStart(first: TimeRange, second: TimeRange): number {
  return first.startMs - second.startMs || first.endMs - second.endMs;
}
