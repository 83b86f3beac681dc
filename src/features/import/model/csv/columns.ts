/**
 * Header names in lower case without punctuation, in order of preference. Fields claim their
 * columns from the top, so "description" is the title unless another column already is.
 */
const HEADER_ALIASES = {
  title: [
    'title',
    'activityname',
    'activitytype',
    'activity',
    'description',
    'task',
    'taskname',
    'subject',
  ],
  category: ['category', 'categoryname', 'project', 'projectname', 'categories'],
  notes: ['notes', 'note', 'comment', 'comments', 'details', 'description'],
  highImpact: ['highimpact'],
  startDate: ['startdate', 'date', 'datestarted', 'fromdate'],
  startTime: ['starttime', 'start', 'timestarted', 'from', 'startat', 'started', 'begin', 'timein'],
  endDate: ['enddate', 'stopdate', 'dateended', 'todate'],
  endTime: [
    'endtime',
    'stoptime',
    'end',
    'timeended',
    'to',
    'endat',
    'ended',
    'stop',
    'finish',
    'timeout',
  ],
  durationMinutes: ['durationminutes', 'durationmin', 'durationmins', 'minutes'],
  durationHours: ['durationh', 'durationhours', 'durationdecimal', 'hours'],
  duration: ['duration'],
};

export type Field = keyof typeof HEADER_ALIASES;

export type Columns = Partial<Record<Field, { index: number; alias: string }>>;

/** Returns null unless `cells` name a title or a category, a start, and an end or a duration. */
export function matchColumns(cells: readonly string[]): Columns | null {
  const unclaimedNames = cells.map((cell) => cell.toLowerCase().replace(/[^a-z0-9]/g, ''));
  const columns: Columns = {};

  for (const field of Object.keys(HEADER_ALIASES) as Field[]) {
    const alias = HEADER_ALIASES[field].find((name) => unclaimedNames.includes(name));
    if (alias === undefined) continue;
    const index = unclaimedNames.indexOf(alias);
    columns[field] = { index, alias };
    unclaimedNames[index] = '';
  }

  const hasAny = (...fields: Field[]): boolean => fields.some((field) => field in columns);
  const isUsable =
    hasAny('title', 'category') &&
    hasAny('startDate', 'startTime') &&
    hasAny('endDate', 'endTime', 'durationMinutes', 'durationHours', 'duration');
  return isUsable ? columns : null;
}

export function getRawCell(cells: readonly string[], columns: Columns, field: Field): string {
  const column = columns[field];
  return (column && cells[column.index]) ?? '';
}

/** Returns the trimmed cell. Toggl writes an empty cell as `-`. */
export function getCell(cells: readonly string[], columns: Columns, field: Field): string {
  const text = getRawCell(cells, columns, field).trim();
  return text === '-' ? '' : text;
}
