import { calculateTotals, type Totals } from '@/domain/entries/totals';
import { formatDuration, formatInteger, formatPercent } from '@/domain/formatting/quantities';
import { groupItems } from '@/domain/group-items';
import { toLocalDate } from '@/domain/time/local-date';
import type { PageSize } from '@/services/pdf-renderer';

import type { ExportContent } from '../export-job';
import { renderCategoryName, renderDayTable, renderHighImpactList } from './entry-tables';
import { buildMarkup, type Markup } from './markup';
import { renderStyles } from './report-styles';

/** Renders the PDF report as a complete HTML document. */
export function renderReport(content: ExportContent, pageSize: PageSize): string {
  const { job, entries, formatter } = content;
  const totals = calculateTotals(entries);
  const entriesByDate = groupItems(entries, (entry) => toLocalDate(entry.startMs));
  const title = [...new Set([job.from, job.to])]
    .map((date) => formatter.formatDate(date, { month: 'long', year: true }))
    .join(' – ');

  return buildMarkup`<!doctype html>
    <html lang="en">
      <head><meta charset="utf-8"><title>Time log, ${title}</title>${renderStyles(pageSize)}</head>
      <body>
        <header>
          <p class="secondary">Time log</p>
          <h1>${title}</h1>
          <p class="secondary">${describeFilters(content)}</p>
        </header>
        ${renderSummary(totals, entriesByDate.size)}
        ${renderCategoryTable(totals, content)}
        ${renderHighImpactList(content)}
        <h2>Day by day</h2>
        ${[...entriesByDate].map(([date, dayEntries]) => renderDayTable(date, dayEntries, content))}
      </body>
    </html>`.html;
}

function describeFilters({ job, getCategory }: ExportContent): string {
  const categoryNames =
    job.categoryIds.map((id) => getCategory(id).name).join(', ') || 'All categories';
  return job.highImpactOnly ? `${categoryNames} · High Impact only` : categoryNames;
}

function renderSummary(totals: Totals, activeDayCount: number): Markup {
  const averageMin = Math.round(totals.durationMin / activeDayCount);
  const figures = [
    { label: 'Total time', value: formatDuration(totals.durationMin), widthPercent: 30 },
    { label: 'Entries', value: formatInteger(totals.entryCount), widthPercent: 20 },
    { label: 'Average per active day', value: formatDuration(averageMin), widthPercent: 32 },
    { label: 'High Impact', value: formatInteger(totals.highImpactCount), widthPercent: 18 },
  ];
  const cells = figures.map(
    ({ label, value, widthPercent }) => buildMarkup`
      <td style="width: ${widthPercent}%"><span class="secondary">${label}</span><b>${value}</b></td>`,
  );
  return buildMarkup`<table class="summary"><tr>${cells}</tr></table>`;
}

function renderCategoryTable({ categoryTotals }: Totals, { getCategory }: ExportContent): Markup {
  const longestMin = Math.max(...categoryTotals.map(({ durationMin }) => durationMin));
  const rows = categoryTotals.map(({ categoryId, durationMin, percent }) => {
    const category = getCategory(categoryId);
    const barPercent = ((durationMin / longestMin) * 100).toFixed(1);
    return buildMarkup`
      <tr>
        <td>${renderCategoryName(category)}</td>
        <td><div class="bar" style="width: ${barPercent}%; color: ${category.color}"></div></td>
        <td class="number">${durationMin}</td>
        <td class="number">${(durationMin / 60).toFixed(2)}</td>
        <td class="number">${formatPercent(percent)}</td>
      </tr>`;
  });

  return buildMarkup`
    <table>
      <thead>
        <tr>
          <th style="width: 26%"><h2>By category</h2></th>
          <th style="width: 41%"></th>
          <th class="number secondary">Minutes</th>
          <th class="number secondary">Hours</th>
          <th class="number secondary">Share</th>
        </tr>
      </thead>
      ${rows}
    </table>`;
}
