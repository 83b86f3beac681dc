import type { DiagnosticLog } from '@/services/diagnostic-log';

export type FakeDiagnosticLog = DiagnosticLog & { messages: string[] };

export function createFakeDiagnosticLog(): FakeDiagnosticLog {
  const messages: string[] = [];
  return {
    messages,
    recordEvent: (message) => messages.push(message),
    clearEvents: () => messages.splice(0),
  };
}
