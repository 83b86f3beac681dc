const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

const NAME_LENGTHS = { narrow: 1, short: 3, long: Infinity };

export type NameWidth = keyof typeof NAME_LENGTHS;

export function getMonthName(monthIndex: number, width: NameWidth): string {
  return (MONTH_NAMES[monthIndex] ?? '').slice(0, NAME_LENGTHS[width]);
}

/** `weekdayIndex` is 0 for Sunday. */
export function getWeekdayName(weekdayIndex: number, width: NameWidth): string {
  return (WEEKDAY_NAMES[weekdayIndex] ?? '').slice(0, NAME_LENGTHS[width]);
}
