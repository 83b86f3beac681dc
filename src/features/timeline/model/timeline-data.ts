import type { Entry } from '@/domain/entries/entry';
import { calculateTotals, type Totals } from '@/domain/entries/totals';
import { listDates, toTimeRange } from '@/domain/time/date-range';
import { addDays, getDayRange, type LocalDate } from '@/domain/time/local-date';
import { hasOverlap, type TimeRange } from '@/domain/time/time-range';
import type { EntryReader } from '@/store/entry-reader';

export type TimelineDay = { date: LocalDate; range: TimeRange; entries: Entry[]; totals: Totals };

/** Loads the seven days from `firstDate`: the week strip, and the displayed day among them. */
export function loadWeek(entryReader: EntryReader, firstDate: LocalDate): TimelineDay[] {
  const week = { from: firstDate, to: addDays(firstDate, 6) };
  const weekEntries = entryReader.listOverlapping(toTimeRange(week));
  return listDates(week).map((date) => {
    const range = getDayRange(date);
    const entries = weekEntries.filter((entry) => hasOverlap(entry, range));
    return { date, range, entries, totals: calculateTotals(entries, range) };
  });
}
