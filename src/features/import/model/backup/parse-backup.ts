import * as v from 'valibot';

import { BACKUP_FORMAT, BACKUP_VERSION } from '@/domain/backup-format';
import { preferencesSchema } from '@/domain/settings/preferences';
import { reminderSettingsSchema } from '@/domain/settings/reminder-settings';
import { parseJson } from '@/store/parse-json';

import { checkRowCount, ImportError } from '../import-errors';

const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.number() });

/** Records are validated one by one later, so that an invalid one does not refuse the file. */
const backupSchema = v.object({
  entries: v.array(v.unknown()),
  categories: v.array(v.unknown()),
  preferences: v.fallback(v.partial(preferencesSchema), {}),
  reminders: v.fallback(v.partial(v.omit(reminderSettingsSchema, ['scheduledIds'])), {}),
  invalidValues: v.fallback(v.array(v.object({ key: v.string(), text: v.string() })), []),
});

export type Backup = v.InferOutput<typeof backupSchema>;

export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  if (json === undefined) {
    throw new ImportError("This file starts like a backup, but it's damaged or incomplete.");
  }
  if (!v.is(headerSchema, json)) {
    throw new ImportError("This JSON file isn't a Time Log Tracker backup.");
  }
  if (json.version > BACKUP_VERSION) {
    throw new ImportError('This backup comes from a newer version. Update the app to restore it.');
  }

  const result = v.safeParse(backupSchema, json);
  if (!result.success)
    throw new ImportError('This backup is missing its entries or its categories.');
  checkRowCount(result.output.entries.length);
  return result.output;
}
