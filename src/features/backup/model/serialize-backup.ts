import { BACKUP_FORMAT, BACKUP_VERSION } from '@/domain/backup-format';
import { toStoredEntry } from '@/domain/entries/entry';
import { processInSlices } from '@/domain/process-in-slices';
import type { AppStore } from '@/store/app-store';

/** Returns the backup's JSON text in consecutive parts, with one entry on each line. */
export async function serializeBackup(store: AppStore, nowMs: number): Promise<string[]> {
  const { entries, categories, preferences, reminders } = await store.loadSnapshot();
  const { scheduledIds, ...portableReminders } = reminders;
  const otherFields = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date(nowMs).toISOString(),
    preferences,
    reminders: portableReminders,
    categories,
    invalidValues: store.listInvalidValues(),
  };

  // The closing brace is removed, so that the entries can follow in slices.
  const textParts = [`${JSON.stringify(otherFields).slice(0, -1)},"entries":[\n`];
  await processInSlices(entries, (slice) => {
    const separator = textParts.length > 1 ? ',\n' : '';
    textParts.push(
      separator + slice.map((entry) => JSON.stringify(toStoredEntry(entry))).join(',\n'),
    );
  });
  return [...textParts, '\n]}\n'];
}
