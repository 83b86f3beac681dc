import * as v from 'valibot';

import type { DiagnosticLog } from '@/services/diagnostic-log';

import { parseJson } from './parse-json';
import type { ReplicatedStorage, StorageChanges } from './replicated-storage';
import { getQuarantineKey, getSourceKey, QUARANTINE_KEY_PREFIX } from './storage-keys';

/** The raw text of a record or value that failed validation, and the key it was read from. */
export type InvalidValue = { key: string; text: string };

type RecordParser<Item> = (record: unknown, previousItem?: Item) => Item | null;

/**
 * Validated JSON values. Invalid data is skipped on read and preserved on write, so a key must be
 * read before it is written.
 */
export type JsonStorage = {
  readList: <Item>(key: string, parseRecord: RecordParser<Item>) => Item[];
  /** Takes each missing or invalid field from `defaults`. */
  readObject: <Value extends object>(
    key: string,
    fields: v.ObjectEntries,
    defaults: Value,
  ) => Value;
  /** Writes `valuesByKey` and quarantines `importedValues`, in one commit. */
  commitValues: (valuesByKey: Map<string, object>, importedValues: readonly InvalidValue[]) => void;
  /** Returns the quarantined values, and the invalid data of the keys read so far. */
  listInvalidValues: () => InvalidValue[];
};

export function createJsonStorage(
  storage: ReplicatedStorage,
  diagnosticLog: DiagnosticLog,
): JsonStorage {
  const invalidRecordsByKey = new Map<string, unknown[]>();
  const invalidTextByKey = new Map<string, string>();

  function recordInvalidText(key: string, text: string): void {
    invalidTextByKey.set(key, text);
    diagnosticLog.recordEvent(`Key ${key} holds an invalid value of ${text.length} characters`);
  }

  function readList<Item>(key: string, parseRecord: RecordParser<Item>): Item[] {
    const text = storage.getString(key) ?? '[]';
    const records = parseJson(text);
    if (!Array.isArray(records)) {
      recordInvalidText(key, text);
      return [];
    }

    const items: Item[] = [];
    const invalidRecords: unknown[] = [];
    for (const record of records) {
      const item = parseRecord(record, items[items.length - 1]);
      if (item === null) invalidRecords.push(record);
      else items.push(item);
    }
    if (invalidRecords.length > 0) {
      invalidRecordsByKey.set(key, invalidRecords);
      diagnosticLog.recordEvent(`Key ${key} holds ${invalidRecords.length} invalid records`);
    }
    return items;
  }

  function readObject<Value extends object>(
    key: string,
    fields: v.ObjectEntries,
    defaults: Value,
  ): Value {
    const text = storage.getString(key) ?? '{}';
    const record = parseJson(text);
    if (!v.is(v.record(v.string(), v.unknown()), record)) {
      recordInvalidText(key, text);
      return defaults;
    }

    const storedFields = Object.entries(fields).filter(([name]) => name in record);
    const validFields = storedFields.filter(([name, schema]) => v.is(schema, record[name]));
    if (validFields.length < storedFields.length) recordInvalidText(key, text);
    return {
      ...defaults,
      ...Object.fromEntries(validFields.map(([name]) => [name, record[name]])),
    };
  }

  function serializeValue(key: string, value: object): string | null {
    if (!Array.isArray(value)) return JSON.stringify(value);
    const records = value.concat(invalidRecordsByKey.get(key) ?? []);
    return records.length === 0 ? null : JSON.stringify(records);
  }

  function commitValues(
    valuesByKey: Map<string, object>,
    importedValues: readonly InvalidValue[],
  ): void {
    const revision = String(storage.getRevision() + 1);
    const changes: StorageChanges = new Map();
    for (const [key, value] of valuesByKey) {
      const invalidText = invalidTextByKey.get(key);
      if (invalidText !== undefined) changes.set(getQuarantineKey(revision, key), invalidText);
      changes.set(key, serializeValue(key, value));
    }
    importedValues.forEach(({ key, text }, valueIndex) => {
      changes.set(getQuarantineKey(`${revision}.${valueIndex}`, key), text);
    });

    storage.commitChanges(changes);
    for (const key of valuesByKey.keys()) invalidTextByKey.delete(key);
  }

  function listInvalidValues(): InvalidValue[] {
    const quarantineKeys = storage
      .listKeys()
      .filter((key) => key.startsWith(QUARANTINE_KEY_PREFIX));
    return [
      ...quarantineKeys.map((key) => ({
        key: getSourceKey(key),
        text: storage.getString(key) ?? '',
      })),
      ...[...invalidTextByKey].map(([key, text]) => ({ key, text })),
      ...[...invalidRecordsByKey].flatMap(([key, records]) =>
        records.map((record) => ({ key, text: JSON.stringify(record) })),
      ),
    ];
  }

  return { readList, readObject, commitValues, listInvalidValues };
}
