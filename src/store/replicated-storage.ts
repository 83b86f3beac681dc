import type { DiagnosticLog } from '@/services/diagnostic-log';
import type { KeyValueStorage, StorageReplicas } from '@/services/key-value-storage';

import { REVISION_KEY } from './storage-keys';

/** New values by key. Null removes the key. */
export type StorageChanges = Map<string, string | null>;

/**
 * Atomic commits over two replicas. MMKV has no transactions and discards a file whose checksum
 * fails, so only one replica is written at a time while the other holds a complete copy.
 */
export type ReplicatedStorage = {
  getString: (key: string) => string | undefined;
  listKeys: () => string[];
  getRevision: () => number;
  /** Applies all of `changes`, or throws and leaves the old data readable. */
  commitChanges: (changes: StorageChanges) => void;
  /** Makes both replicas complete and equal. */
  repairReplicas: () => void;
  /** Rewrites both files, so that they hold no trace of removed values. */
  scrubReplicas: () => void;
};

const FIRST_REVISION = 1;
const WRITING_REVISION = -1;
/** Ranks below WRITING_REVISION, so an emptied file never wins against one with data. */
const MISSING_REVISION = -2;

export function createReplicatedStorage(
  { primary, secondary }: StorageReplicas,
  diagnosticLog: DiagnosticLog,
): ReplicatedStorage {
  function getCurrentReplica(): KeyValueStorage {
    return readRevision(secondary) > readRevision(primary) ? secondary : primary;
  }

  function repairReplicas(): void {
    const currentReplica = getCurrentReplica();
    const otherReplica = currentReplica === primary ? secondary : primary;
    // On a new install this also marks the empty state as complete, so it outranks a first commit
    // that is interrupted.
    if (readRevision(currentReplica) < FIRST_REVISION)
      writeRevision(currentReplica, FIRST_REVISION);
    if (readRevision(otherReplica) !== readRevision(currentReplica)) {
      rebuildReplica(otherReplica, currentReplica);
    }
  }

  function commitChanges(changes: StorageChanges): void {
    repairReplicas();
    const revision = readRevision(primary) + 1;
    applyChanges(primary, changes, revision);
    try {
      applyChanges(secondary, changes, revision);
    } catch (error) {
      diagnosticLog.recordEvent(`Revision ${revision} was not written to secondary`, error);
    }
  }

  function scrubReplicas(): void {
    repairReplicas();
    rebuildReplica(secondary, primary);
    rebuildReplica(primary, secondary);
  }

  return {
    getString: (key) => getCurrentReplica().getString(key),
    listKeys: () => listDataKeys(getCurrentReplica()),
    getRevision: () => Math.max(FIRST_REVISION, readRevision(getCurrentReplica())),
    commitChanges,
    repairReplicas,
    scrubReplicas,
  };
}

function readRevision(replica: KeyValueStorage): number {
  const revision = Number.parseInt(replica.getString(REVISION_KEY) ?? '', 10);
  return Number.isNaN(revision) ? MISSING_REVISION : revision;
}

function writeRevision(replica: KeyValueStorage, revision: number): void {
  replica.setString(REVISION_KEY, String(revision));
}

function listDataKeys(replica: KeyValueStorage): string[] {
  return replica.listKeys().filter((key) => key !== REVISION_KEY);
}

function applyChanges(replica: KeyValueStorage, changes: StorageChanges, revision: number): void {
  writeRevision(replica, WRITING_REVISION);
  for (const [key, value] of changes) {
    if (value === null) replica.removeKey(key);
    else replica.setString(key, value);
  }
  writeRevision(replica, revision);
}

function rebuildReplica(target: KeyValueStorage, source: KeyValueStorage): void {
  target.eraseAll();
  const changes = new Map(listDataKeys(source).map((key) => [key, source.getString(key) ?? null]));
  applyChanges(target, changes, readRevision(source));
}
