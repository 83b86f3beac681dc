export type DateOrder = 'dayFirst' | 'monthFirst';

/** Regions that write the month before the day, including those that start with the year. */
const MONTH_FIRST_REGIONS = new Set(
  'AS CA CN FM GU HU JP KP KR LT MH MN MP PH PR TW UM US VI'.split(' '),
);

export function getDateOrder(regionCode: string | null): DateOrder {
  return regionCode !== null && MONTH_FIRST_REGIONS.has(regionCode) ? 'monthFirst' : 'dayFirst';
}
