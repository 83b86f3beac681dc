// Runs `expo prebuild` on a copy of the configuration and checks the privacy guarantees.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

// Inside the repository, so that the copy resolves the same node_modules.
const PROJECT_DIRECTORY = 'build/prebuild';

function readOutput(relativePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

function getPermissionState(manifest: string, name: string): 'absent' | 'declared' | 'removed' {
  const element = new RegExp(`<uses-permission[^>]*"android.permission.${name}"[^>]*>`).exec(
    manifest,
  );
  if (!element) return 'absent';
  return element[0].includes('tools:node="remove"') ? 'removed' : 'declared';
}

function assertPermission(sourceSet: string, name: string, expectedState: string): void {
  const state = getPermissionState(
    readOutput(`android/app/src/${sourceSet}/AndroidManifest.xml`),
    name,
  );
  assert.equal(
    state,
    expectedState,
    `${name} is ${state} in the ${sourceSet} manifest, expected ${expectedState}`,
  );
}

rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
  cpSync(name, path.join(PROJECT_DIRECTORY, name), { recursive: true });
}
execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
  cwd: PROJECT_DIRECTORY,
  stdio: 'inherit',
});

assertPermission('main', 'READ_EXTERNAL_STORAGE', 'removed');
assertPermission('main', 'WRITE_EXTERNAL_STORAGE', 'removed');
assertPermission('main', 'DOWNLOAD_WITHOUT_NOTIFICATION', 'removed');
assertPermission('main', 'SCHEDULE_EXACT_ALARM', 'declared');
assertPermission('main', 'INTERNET', 'declared');
assertPermission('release', 'INTERNET', 'removed');
assert.match(readOutput('android/app/src/main/AndroidManifest.xml'), /android:allowBackup="false"/);
assert.doesNotMatch(
  readOutput('ios/TimeLogTracker/TimeLogTracker.entitlements'),
  /aps-environment/,
);
assert.match(
  readOutput('ios/TimeLogTracker/PrivacyInfo.xcprivacy'),
  /NSPrivacyTracking<\/key>\s*<false\/>/,
);

console.log(
  'Prebuild output: no push entitlement, storage permission, cloud backup or INTERNET in release',
);
