import { padNumber } from '@/domain/time/pad-number';

/** `YYYY-MM` in UTC, so that an entry's key does not depend on the device's time zone. */
export type UtcMonth = string;

export const REVISION_KEY = 'revision';
export const CATEGORIES_KEY = 'categories';
export const PREFERENCES_KEY = 'prefs';
export const REMINDERS_KEY = 'reminders';
export const ENTRIES_KEY_PREFIX = 'entries/';
export const QUARANTINE_KEY_PREFIX = 'quarantine/';

export function toUtcMonth(timeMs: number): UtcMonth {
  const time = new Date(timeMs);
  return `${time.getUTCFullYear()}-${padNumber(time.getUTCMonth() + 1)}`;
}

export function getMonthKey(month: UtcMonth): string {
  return ENTRIES_KEY_PREFIX + month;
}

/** `quarantineId` distinguishes values from the same `sourceKey`. It contains no slash. */
export function getQuarantineKey(quarantineId: string, sourceKey: string): string {
  return `${QUARANTINE_KEY_PREFIX}${quarantineId}/${sourceKey}`;
}

export function getSourceKey(quarantineKey: string): string {
  return quarantineKey.split('/').slice(2).join('/');
}
