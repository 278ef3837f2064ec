// Expo transpiles only this file. The hook lets it import other TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { COLORS } from './src/constants/colors';

const APP_NAME = 'Calço';
const APPLICATION_ID = 'br.app.calco';
const LANGUAGE = 'pt-BR';

/** Requested by the prebuild template or by a library, and used by no build of this app. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** The development build needs these to reach Metro and to draw its overlays. */
const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const GRADLE_PROPERTIES = {
  // UTC offsets come from the system's zone data. Android 10 is the first version released after
  // Brazil abolished daylight saving (tzdata 2019b); an older one can be an hour off in summer.
  'android.minSdkVersion': 29,
  // The default is 6.
  AsyncStorage_db_size_in_MB: 64,
};

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'calco',
  description: 'Jornada e tempo de voo',
  version,
  // The web platform serves only the browser preview in dev/.
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'automatic',
  primaryColor: COLORS.light.primary,
  icon: './assets/icon.png',
  android: {
    package: APPLICATION_ID,
    versionCode: 2,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      backgroundColor: COLORS.light.primary,
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '2',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The default is the Xcode project's name, from which prebuild drops the ç.
      CFBundleName: APP_NAME,
      CFBundleDevelopmentRegion: LANGUAGE,
      CFBundleLocalizations: [LANGUAGE],
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: COLORS.light.appBar,
        dark: { image: './assets/splash-icon.png', backgroundColor: COLORS.dark.appBar },
      },
    ],
    [
      './plugins/withAndroidAccentColor',
      { light: COLORS.light.primary, dark: COLORS.dark.primary },
    ],
    ['./plugins/withAndroidBuildProperties', GRADLE_PROPERTIES],
    ['./plugins/withAndroidLanguage', { languageTag: LANGUAGE }],
    ['./plugins/withReleaseManifest', { removedPermissions: DEBUG_ONLY_PERMISSIONS }],
  ],
};

export default config;
