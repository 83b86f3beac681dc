import {
  getMonthRange,
  getWeekRange,
  type DateRange,
  type WeekStart,
} from '@/domain/time/date-range';
import { addDays, type LocalDate } from '@/domain/time/local-date';

export const RANGE_PRESETS = ['This week', 'Last week', 'This month', 'Last month'] as const;

/** A preset follows the calendar. A custom range is fixed. */
export type RangeChoice = (typeof RANGE_PRESETS)[number] | DateRange;

export function resolveRange(
  choice: RangeChoice,
  today: LocalDate,
  weekStart: WeekStart,
): DateRange {
  switch (choice) {
    case 'This week':
      return getWeekRange(today, weekStart);
    case 'Last week':
      return getWeekRange(addDays(today, -7), weekStart);
    case 'This month':
      return getMonthRange(today);
    case 'Last month':
      return getMonthRange(today, -1);
    default:
      return choice;
  }
}
