import type { Entry } from '@/domain/entries/entry';

import type { Settings } from './reducer';
import type { AppData } from './repository';

/** All data as of one commit, with the entries sorted by start. */
export type Snapshot = Settings & { entries: readonly Entry[] };

/** Reads every unread month without yielding. The app calls `AppStore.loadSnapshot` instead. */
export function takeSnapshot({ entries, ...settings }: AppData): Snapshot {
  return { ...settings, entries: entries.months.flatMap(entries.readMonth) };
}
