/** The `format` field that identifies a JSON file as this app's backup. */
export const BACKUP_FORMAT = 'time-log-tracker-backup';

export const BACKUP_VERSION = 1;
