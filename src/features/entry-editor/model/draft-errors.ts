import {
  findTimeError,
  notesSchema,
  titleSchema,
  type TimeError,
} from '@/domain/entries/entry-rules';
import { findSchemaError } from '@/domain/find-schema-error';

import { shiftByDays, type EntryDraft } from './entry-draft';

export type DraftErrors = { title: string | null; time: TimeError | null; notes: string | null };

export type TimeCorrection = { label: string; draft: EntryDraft };

export function findDraftErrors(draft: EntryDraft, nowMs: number): DraftErrors {
  return {
    title: findSchemaError(titleSchema, draft.title),
    time: findTimeError(draft, nowMs),
    notes: findSchemaError(notesSchema, draft.notes),
  };
}

/** For a draft with invalid times, returns the first one-day shift that makes them valid. */
export function findTimeCorrection(draft: EntryDraft, nowMs: number): TimeCorrection | null {
  const { startMs, endMs } = draft;
  const corrections = [
    { label: 'Ends next day', draft: { ...draft, endMs: shiftByDays(endMs, 1) } },
    { label: 'Started the day before', draft: { ...draft, startMs: shiftByDays(startMs, -1) } },
    { label: 'Started the day after', draft: { ...draft, startMs: shiftByDays(startMs, 1) } },
  ];
  return corrections.find((correction) => !findTimeError(correction.draft, nowMs)) ?? null;
}
