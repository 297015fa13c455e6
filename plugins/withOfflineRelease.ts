import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import path from 'node:path';

const RELEASE_MANIFEST: AndroidConfig.Manifest.AndroidManifest = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [
      { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    ],
    queries: [],
  },
};

/**
 * Removes the INTERNET permission from Android release builds. `android.blockedPermissions` would
 * also remove it from debug builds, which need it to reach Metro.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, RELEASE_MANIFEST);
      return modConfig;
    },
  ]);

export default withOfflineRelease;
