// Checks the iOS and Android bundles that `expo export` wrote.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'build/export';
const MAX_BYTECODE_BYTES = 7_000_000;

const { fileMetadata } = JSON.parse(
  readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'),
);

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
  const { size } = statSync(bundlePath);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;

  // This also proves that the paths have the form that the next check assumes.
  assert(
    sources.includes('/src/platform/native-services.ts'),
    `${platform} bundle lacks the native adapters`,
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test)\//.test(source)),
    [],
    `${platform} bundle holds modules from dev/ or test/`,
  );
  assert(
    size < MAX_BYTECODE_BYTES,
    `${platform} bytecode is ${size} bytes, limit ${MAX_BYTECODE_BYTES}`,
  );
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, no module from dev/`);
}
