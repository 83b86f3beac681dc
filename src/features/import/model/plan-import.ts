import type { PickedDocument } from '@/services/document-picker';

import { planRestore } from './backup/plan-restore';
import { planCsvImport } from './csv/plan-csv-import';
import { ImportError } from './import-errors';
import type { ImportContext, ImportPlan } from './import-plan';

const MAX_BYTE_COUNT = 100_000_000;

/** Throws ImportError when the file is too large or is not UTF-8. */
export async function readDocumentText(document: PickedDocument): Promise<string> {
  if (document.byteCount > MAX_BYTE_COUNT) {
    throw new ImportError('This file is over 100 MB. Split it into smaller files.');
  }
  const bytes = await document.readBytes();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(
      "This file isn't UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”.",
    );
  }
}

/** Tells a backup from CSV by its content. Throws ImportError when the file is refused. */
export function planImport(text: string, context: ImportContext): Promise<ImportPlan> {
  return /^\s*\{/.test(text) ? planRestore(text, context) : planCsvImport(text, context);
}
