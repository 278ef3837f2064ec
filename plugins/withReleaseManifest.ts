import path from 'node:path';
import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/**
 * Writes the manifest of Android's release build type. Gradle merges it over the main and library
 * manifests, so `removedPermissions` remain in debug builds only. `android.blockedPermissions`
 * would remove them from every build type.
 */
const withReleaseManifest: ConfigPlugin<{ removedPermissions: string[] }> = (
  config,
  { removedPermissions },
) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        path.join(modConfig.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': removedPermissions.map((permission) => ({
              $: { 'android:name': permission, 'tools:node': 'remove' },
            })),
            queries: [],
          },
        },
      );
      return modConfig;
    },
  ]);

export default withReleaseManifest;
