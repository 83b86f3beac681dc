import type { Category } from '../categories/category';
import type { Entry } from '../entries/entry';
import type { Formatter } from './formatter';
import { formatDuration } from './quantities';

/** The screen reader label of an entry: `Draft report, Work, 10:00–11:15, 1 h 15 min`. */
export function describeEntry(entry: Entry, category: Category, formatter: Formatter): string {
  const parts = [
    entry.title,
    category.name,
    formatter.formatTimeRange(entry),
    formatDuration(entry.durationMin),
  ];
  if (entry.highImpact) parts.push('High Impact');
  return parts.join(', ');
}
