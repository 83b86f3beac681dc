import { getMonthName, getWeekdayName } from '@/domain/formatting/calendar-names';
import { formatCount, formatDuration } from '@/domain/formatting/quantities';
import { countDays } from '@/domain/time/date-range';
import {
  getDateParts,
  getDayOffset,
  getWeekdayIndex,
  type LocalDate,
} from '@/domain/time/local-date';

import { shiftPeriod, type Period } from './period';

const RECENT_PERIOD_NAMES = {
  day: { current: 'Today', previous: 'Yesterday' },
  week: { current: 'This week', previous: 'Last week' },
  month: { current: 'This month', previous: 'Last month' },
};

export function getPeriodTitle(period: Period, today: LocalDate): string {
  const { kind, from, to } = period;
  if (kind === 'custom') return formatCount(countDays(period), 'day');
  if (to >= today) return RECENT_PERIOD_NAMES[kind].current;
  if (shiftPeriod(period, 1).to >= today) return RECENT_PERIOD_NAMES[kind].previous;
  if (kind === 'day') return getWeekdayName(getWeekdayIndex(from), 'long');
  if (kind === 'week') return `${Math.floor(getDayOffset(from, today) / 7)} weeks ago`;

  const { year, monthIndex } = getDateParts(from);
  return `${getMonthName(monthIndex, 'long')} ${year}`;
}

export function describeChange(changeMin: number, period: Period, today: LocalDate): string {
  const change =
    changeMin === 0
      ? 'No change'
      : `${changeMin > 0 ? '↑' : '↓'} ${formatDuration(Math.abs(changeMin))}`;
  if (period.kind === 'custom') return `${change} on period before`;
  if (period.to < today) return `${change} on ${period.kind} before`;
  return `${change} on this time ${RECENT_PERIOD_NAMES[period.kind].previous.toLowerCase()}`;
}
