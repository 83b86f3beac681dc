const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const path = require('node:path');

const REMOVED_PERMISSIONS = ['INTERNET', 'ACCESS_WIFI_STATE', 'SYSTEM_ALERT_WINDOW'];

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': REMOVED_PERMISSIONS.map((name) => ({
      $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
    })),
  },
};

/**
 * Removes network access from Android release builds. `android.blockedPermissions` cannot do this:
 * it edits the main manifest, which would also cut the development build off from Metro.
 */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const manifestPath = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/release/AndroidManifest.xml',
      );
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
};
