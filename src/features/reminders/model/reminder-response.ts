import * as v from 'valibot';

import { getDefaultCategoryId } from '@/domain/categories/category-queries';
import { findLatestEntry } from '@/domain/entries/default-range';
import type { Entry, EntryValues } from '@/domain/entries/entry';
import { findTimeError, FUTURE_TOLERANCE_MS, titleSchema } from '@/domain/entries/entry-rules';
import { SUGGESTION_HISTORY_MS } from '@/domain/entries/suggest-titles';
import { clockTimeSchema, intervalMinSchema } from '@/domain/settings/reminder-settings';
import { foldText } from '@/domain/text/fold-text';
import { toClockTime, type ClockTime } from '@/domain/time/clock-time';
import { addDays, combineDateAndTime, toLocalDate } from '@/domain/time/local-date';
import { floorToMinutes, MINUTE_MS } from '@/domain/time/time-range';
import type { NotificationAction, NotificationResponse } from '@/services/notifications';
import type { AppData } from '@/store/repository';

const REPEAT_ACTION_ID = 'repeat';

export const REMINDER_ACTIONS: readonly NotificationAction[] = [
  { id: REPEAT_ACTION_ID, label: 'Same as last' },
  {
    id: 'reply',
    label: 'Type it',
    textInput: { placeholder: 'What did you do?', submitButtonTitle: 'Log' },
  },
];

const reminderDataSchema = v.object({
  route: v.literal('/entry/new'),
  intervalMin: intervalMinSchema,
  /** The time in the reminder's text. A late delivery keeps it from being derived. */
  sinceTime: clockTimeSchema,
});

export type ReminderData = v.InferOutput<typeof reminderDataSchema>;

export type ResponseOutcome = {
  /** The entry to save at once. Null for a plain tap, and when the entry would be invalid. */
  values: EntryValues | null;
  /** For the editor, if nothing is saved. It uses the range when valid, else `intervalMin`. */
  editorParams: { intervalMin: number; title?: string; startMs?: number; endMs?: number };
};

/** Returns null when the notification's data is not that of a reminder. */
export function resolveResponse(
  response: NotificationResponse,
  data: AppData,
  nowMs: number,
  isZoneStale = false,
): ResponseOutcome | null {
  if (!v.is(reminderDataSchema, response.data)) return null;
  const { intervalMin, sinceTime } = response.data;
  if (response.actionId === null) return { values: null, editorParams: { intervalMin } };

  const history = data.entries.listStartingIn({
    startMs: nowMs - SUGGESTION_HISTORY_MS,
    endMs: nowMs + FUTURE_TOLERANCE_MS,
  });
  const latestEntry = findLatestEntry(history);
  const endMs = floorToMinutes(response.deliveredAtMs);
  // `sinceTime` is in the device's zone, so it cannot be read while `Date` has another.
  const sinceMs = isZoneStale
    ? endMs - intervalMin * MINUTE_MS
    : findLastOccurrence(sinceTime, endMs);
  const startMs = Math.max(sinceMs, latestEntry?.endMs ?? 0);
  const title =
    response.actionId === REPEAT_ACTION_ID ? (latestEntry?.title ?? '') : response.replyText.trim();

  const categoryId = chooseCategoryId(title, history, data);
  const isValid = v.is(titleSchema, title) && !findTimeError({ startMs, endMs }, nowMs);

  return {
    values: isValid ? { title, categoryId, startMs, endMs, notes: '', highImpact: false } : null,
    // The router decodes a parameter once more than it encodes it.
    editorParams: { intervalMin, title: title.replaceAll('%', '%25'), startMs, endMs },
  };
}

function findLastOccurrence(clockTime: ClockTime, beforeMs: number): number {
  const date = toLocalDate(beforeMs);
  return combineDateAndTime(
    clockTime < toClockTime(beforeMs) ? date : addDays(date, -1),
    clockTime,
  );
}

function chooseCategoryId(
  title: string,
  history: readonly Entry[],
  { categories, preferences }: AppData,
): string {
  const foldedTitle = foldText(title);
  const lastUse = history.findLast((entry) => foldText(entry.title) === foldedTitle);
  return getDefaultCategoryId(categories, lastUse?.categoryId ?? preferences.lastUsedCategoryId);
}
