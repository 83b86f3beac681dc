import type { DiagnosticLog } from '@/services/diagnostic-log';
import type { KeyValueStorage } from '@/services/key-value-storage';

const EVENTS_KEY = 'events';
const MAX_EVENT_COUNT = 200;

export function createStoredDiagnosticLog(storage: KeyValueStorage): DiagnosticLog {
  return {
    recordEvent: (message, error) => {
      const errorName = error instanceof Error ? ` (${error.name})` : '';
      try {
        const lines = storage.getString(EVENTS_KEY)?.split('\n') ?? [];
        lines.push(`${new Date().toISOString()} ${message}${errorName}`);
        storage.setString(EVENTS_KEY, lines.slice(-MAX_EVENT_COUNT).join('\n'));
      } catch {
        // Callers log while handling a storage failure, so a second failure must not propagate.
      }
    },
    clearEvents: storage.eraseAll,
  };
}
