import type { Category } from '@/domain/categories/category';
import type { Entry } from '@/domain/entries/entry';
import { calculateTotals } from '@/domain/entries/totals';
import { formatDuration } from '@/domain/formatting/quantities';
import { toLocalDate, type LocalDate } from '@/domain/time/local-date';

import type { ExportContent } from '../export-job';
import { buildMarkup, type Markup } from './markup';

/** With more lines than this, a row could be taller than a page, so the lines are joined. */
const MAX_NOTES_LINE_COUNT = 20;

const STAR = buildMarkup`<svg class="star" viewBox="0 0 24 24"><path d="M12 2l3 6.5 7 1-5 5 1.2 7-6.2-3.4-6.2 3.4 1.2-7-5-5 7-1z"/></svg>`;

export function renderCategoryName({ name, color }: Category): Markup {
  return buildMarkup`<span class="dot" style="color: ${color}"></span><bdi>${name}</bdi>`;
}

function renderTitleAndNotes(entry: Entry, includesNotes: boolean, fontWeight: string): Markup {
  const lines = includesNotes ? entry.notes.trim().split('\n') : [];
  const notes = lines.join(lines.length > MAX_NOTES_LINE_COUNT ? ' / ' : '\n');
  return buildMarkup`
    <bdi style="font-weight: ${fontWeight}">${entry.title}</bdi>${entry.highImpact && STAR}
    ${notes !== '' && buildMarkup`<div class="notes" dir="auto">${notes}</div>`}`;
}

export function renderHighImpactList({ job, entries, formatter }: ExportContent): Markup {
  const rows = entries
    .filter((entry) => entry.highImpact)
    .map((entry) => {
      const date = formatter.formatDate(toLocalDate(entry.startMs), {
        weekday: 'short',
        month: 'short',
      });
      return buildMarkup`
        <tr>
          <td class="time" style="width: 23%">${date}</td>
          <td>${renderTitleAndNotes(entry, job.includesNotes, 'bold')}</td>
          <td class="number" style="width: 14%">${formatDuration(entry.durationMin)}</td>
        </tr>`;
    });
  const emptyRow = buildMarkup`<tr><td class="secondary">No High Impact entries in this range.</td></tr>`;
  return buildMarkup`<h2>High Impact</h2><table>${rows.length > 0 ? rows : emptyRow}</table>`;
}

/** Each day is its own table, because iOS does not repeat a table's header on later pages. */
export function renderDayTable(
  date: LocalDate,
  dayEntries: readonly Entry[],
  { job, formatter, getCategory }: ExportContent,
): Markup {
  const rows = dayEntries.map(
    (entry) => buildMarkup`
      <tr>
        <td class="time">${formatter.formatTimeRange(entry)}</td>
        <td>${renderTitleAndNotes(entry, job.includesNotes, 'normal')}</td>
        <td>${renderCategoryName(getCategory(entry.categoryId))}</td>
        <td class="number">${formatDuration(entry.durationMin)}</td>
      </tr>`,
  );

  return buildMarkup`
    <table class="day">
      <col style="width: 23%"><col><col style="width: 18%"><col style="width: 14%">
      <thead>
        <tr>
          <th colspan="3">${formatter.formatDate(date, { weekday: 'long', month: 'long' })}</th>
          <th class="number">${formatDuration(calculateTotals(dayEntries).durationMin)}</th>
        </tr>
      </thead>
      ${rows}
    </table>`;
}
