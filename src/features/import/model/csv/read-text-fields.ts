import { MAX_CATEGORY_NAME_LENGTH } from '@/domain/categories/category';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/domain/entries/entry-rules';
import { fitsCodePoints, truncateText } from '@/domain/text/code-points';
import { removeFormulaGuard } from '@/domain/text/formula-guard';
import { joinLines } from '@/domain/text/join-lines';

import { RowError } from '../import-errors';
import { getCell, getRawCell, type Columns } from './columns';

const TRUE_PATTERN = /^(yes|y|true|1|x)$/i;
const FALSE_PATTERN = /^(no|n|false|0|)$/i;
const ACTIVITY_ALIASES = ['activityname', 'activitytype'];
const PROJECT_LINE_PATTERN = /^Project: (.+)$/m;

export type TextFields = {
  title: string;
  notes: string;
  /** At full length. Empty when the row has none. */
  projectName: string;
  highImpact: boolean;
  areNotesTruncated: boolean;
};

/** Returns the full project name that an earlier import kept in an entry's notes. */
export function findProjectInNotes(notes: string): string | undefined {
  return PROJECT_LINE_PATTERN.exec(notes)?.[1];
}

export function readTextFields(cells: readonly string[], columns: Columns): TextFields {
  const { title, projectName, notes } = readFullTexts(cells, columns);
  // Text that is shortened elsewhere comes first, so that cutting the notes keeps it.
  const fullNotes = [
    !fitsCodePoints(projectName, MAX_CATEGORY_NAME_LENGTH) && `Project: ${projectName}`,
    !fitsCodePoints(title, MAX_TITLE_LENGTH) && title,
    notes,
  ]
    .filter(Boolean)
    .join('\n');

  return {
    title: truncateText(title || projectName || 'Untitled', MAX_TITLE_LENGTH),
    notes: truncateText(fullNotes, MAX_NOTES_LENGTH),
    projectName,
    highImpact: parseFlag(getCell(cells, columns, 'highImpact')),
    areNotesTruncated: !fitsCodePoints(fullNotes, MAX_NOTES_LENGTH),
  };
}

function readFullTexts(
  cells: readonly string[],
  columns: Columns,
): Pick<TextFields, 'title' | 'projectName' | 'notes'> {
  const title = getCell(cells, columns, 'title');
  const category = getCell(cells, columns, 'category').normalize('NFC');

  // Only this app's own CSV has a High Impact column. Its text must come back unchanged.
  if (columns.highImpact) {
    return {
      title: removeFormulaGuard(title).trim(),
      projectName: removeFormulaGuard(category).trim(),
      notes: removeFormulaGuard(getRawCell(cells, columns, 'notes')),
    };
  }

  // Simple Time Tracker lists several categories. It and aTimeLogger name only an activity.
  const firstCategory =
    columns.category?.alias === 'categories' ? category.split(',')[0] : category;
  const activity = ACTIVITY_ALIASES.includes(columns.title?.alias ?? '')
    ? title.normalize('NFC')
    : '';
  return {
    title: joinLines(title),
    projectName: joinLines(firstCategory?.trim() || activity),
    notes: getCell(cells, columns, 'notes'),
  };
}

function parseFlag(text: string): boolean {
  if (FALSE_PATTERN.test(text)) return false;
  if (TRUE_PATTERN.test(text)) return true;
  throw new RowError('Its High Impact column must be “yes” or “no”.');
}
