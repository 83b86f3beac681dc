// Imports FILE into an empty in-memory store and prints the entries and the skipped rows.
import { readFile, stat } from 'node:fs/promises';

import { readDocumentText } from '@/features/import/model/plan-import';
import { importText } from '@dev/fixtures/import-text';

import { runFileCommand } from './run-file-command';

void runFileCommand(async (filePath) => {
  const { size: byteCount } = await stat(filePath);
  const text = await readDocumentText({
    name: filePath,
    byteCount,
    readBytes: () => readFile(filePath),
  });
  const { plan, entries } = await importText(text);
  return { entries, skippedRows: plan.skippedRows };
});
