import type { EntryValues } from '@/domain/entries/entry';
import type { TitleSuggestion } from '@/domain/entries/suggest-titles';
import { toClockTime, type ClockTime } from '@/domain/time/clock-time';
import {
  addDays,
  combineDateAndTime,
  getDayOffset,
  toLocalDate,
  type LocalDate,
} from '@/domain/time/local-date';
import { MINUTE_MS } from '@/domain/time/time-range';

/** The editor's unsaved values. */
export type EntryDraft = EntryValues & {
  /** Decides which end a duration preset moves. */
  isStartEdited: boolean;
  /** Keeps a suggestion from replacing the category. */
  isCategoryEdited: boolean;
};

const VALUE_FIELDS = ['title', 'notes', 'categoryId', 'highImpact', 'startMs', 'endMs'] as const;

export function hasChanges(draft: EntryDraft, initialDraft: EntryDraft): boolean {
  return VALUE_FIELDS.some((field) => draft[field] !== initialDraft[field]);
}

export function applyDurationPreset(draft: EntryDraft, durationMin: number): EntryDraft {
  const durationMs = durationMin * MINUTE_MS;
  return draft.isStartEdited
    ? { ...draft, endMs: draft.startMs + durationMs }
    : { ...draft, startMs: draft.endMs - durationMs };
}

export function applySuggestion(draft: EntryDraft, suggestion: TitleSuggestion): EntryDraft {
  const categoryId = draft.isCategoryEdited ? draft.categoryId : suggestion.categoryId;
  return { ...draft, title: suggestion.title, categoryId };
}

export function setCategory(draft: EntryDraft, categoryId: string): EntryDraft {
  return { ...draft, categoryId, isCategoryEdited: true };
}

/** Moves the start to `date` and the end by as many days. Both keep their clock times. */
export function setDate(draft: EntryDraft, date: LocalDate): EntryDraft {
  const dayCount = getDayOffset(toLocalDate(draft.startMs), date);
  return {
    ...draft,
    startMs: shiftByDays(draft.startMs, dayCount),
    endMs: shiftByDays(draft.endMs, dayCount),
  };
}

/**
 * The start keeps its date, with one exception: just after midnight the default start is on the
 * previous day, and a first pick before the end's clock time means the end's date.
 */
export function setStartTime(draft: EntryDraft, clockTime: ClockTime): EntryDraft {
  const usesEndDate = !draft.isStartEdited && clockTime < toClockTime(draft.endMs);
  const date = toLocalDate(usesEndDate ? draft.endMs : draft.startMs);
  const startMs = moveTime(draft.startMs, date, clockTime);
  return { ...draft, startMs, isStartEdited: true };
}

/** An end later than the start's clock time is on the start's date. Any other keeps its date. */
export function setEndTime(draft: EntryDraft, clockTime: ClockTime): EntryDraft {
  const date = toLocalDate(clockTime > toClockTime(draft.startMs) ? draft.startMs : draft.endMs);
  return { ...draft, endMs: moveTime(draft.endMs, date, clockTime) };
}

/** Keeps the clock time, also across a clock change. */
export function shiftByDays(timeMs: number, dayCount: number): number {
  return moveTime(timeMs, addDays(toLocalDate(timeMs), dayCount), toClockTime(timeMs));
}

/** Returns `timeMs` itself when nothing changes, since it can be the later of two equal times. */
function moveTime(timeMs: number, date: LocalDate, clockTime: ClockTime): number {
  const isUnchanged = date === toLocalDate(timeMs) && clockTime === toClockTime(timeMs);
  return isUnchanged ? timeMs : combineDateAndTime(date, clockTime);
}
