import type { Entry } from '@/domain/entries/entry';
import type { Formatter } from '@/domain/formatting/formatter';
import { formatDuration } from '@/domain/formatting/quantities';
import { groupItems } from '@/domain/group-items';
import { toLocalDate } from '@/domain/time/local-date';

/** Formats `entries` as a plain-text list under date headings, with their notes. */
export function formatResultsAsText(entries: readonly Entry[], formatter: Formatter): string {
  const entriesByDate = groupItems(entries, (entry) => toLocalDate(entry.startMs));
  return [...entriesByDate]
    .map(([date, dayEntries]) => {
      const heading = formatter.formatDate(date, { weekday: 'long', month: 'long', year: true });
      return [heading, ...dayEntries.map(formatListItem)].join('\n');
    })
    .join('\n\n');
}

function formatListItem({ title, notes, durationMin, highImpact }: Entry): string {
  const line = `- ${title} (${formatDuration(durationMin)})${highImpact ? ' ★' : ''}`;
  return notes.trim() === '' ? line : `${line}\n${notes.trim().replace(/^/gm, '  ')}`;
}
