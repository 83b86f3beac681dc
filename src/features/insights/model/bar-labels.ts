import { getMonthName, getWeekdayName } from '@/domain/formatting/calendar-names';
import type { Formatter } from '@/domain/formatting/formatter';
import { getDateParts, getWeekdayIndex, type LocalDate } from '@/domain/time/local-date';

import type { BarSeries } from './bars';

const MAX_DATE_LABEL_COUNT = 4;

/** `position` runs from 0 to 1 along the axis. */
type AxisLabel = { text: string; position: number };

/** Labels every bar of a week by weekday, and a few evenly spaced bars of a longer series by date. */
export function listBarLabels({ unit, bars }: BarSeries, formatter: Formatter): AxisLabel[] {
  const isWeek = unit === 'day' && bars.length <= 7;
  const stepCount = isWeek ? 1 : Math.ceil(bars.length / MAX_DATE_LABEL_COUNT);

  function formatLabel(date: LocalDate): string {
    if (isWeek) return getWeekdayName(getWeekdayIndex(date), 'short');
    if (unit !== 'month') return formatter.formatDate(date, { month: 'short' });
    return `${getMonthName(getDateParts(date).monthIndex, 'short')} ’${date.slice(2, 4)}`;
  }

  return bars.flatMap((bar, barIndex) =>
    barIndex % stepCount === Math.floor(stepCount / 3)
      ? [{ text: formatLabel(bar.from), position: (barIndex + 0.5) / bars.length }]
      : [],
  );
}
