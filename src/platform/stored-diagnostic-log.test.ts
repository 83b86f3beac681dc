import { createMemoryReplicas, failWrites } from '@dev/fakes/memory-storage';

import { createStoredDiagnosticLog } from './stored-diagnostic-log';

test('keeps only the last 200 events', () => {
  const { primary } = createMemoryReplicas();
  const diagnosticLog = createStoredDiagnosticLog(primary);

  for (let eventNumber = 1; eventNumber <= 201; eventNumber += 1)
    diagnosticLog.recordEvent(`Event ${eventNumber}`);

  expect(primary.getString('events').split('\n')[0]).toMatch(/ Event 2$/);
});

test("records an error's name but not its message", () => {
  const { primary } = createMemoryReplicas();

  createStoredDiagnosticLog(primary).recordEvent('Parse failed', new SyntaxError('Private title'));

  expect(primary.getString('events')).toMatch(/^\S+ Parse failed \(SyntaxError\)$/);
});

test('does not throw when its own storage fails', () => {
  const replicas = createMemoryReplicas();
  failWrites(replicas);

  expect(() => createStoredDiagnosticLog(replicas.primary).recordEvent('Event')).not.toThrow();
});
