import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import englishStrings from './content/en/strings/common.json';
import englishSystemTexts from './content/en/system-texts.json';
import { PALETTES } from './lib/platform/theme/tokens';
import { version } from './package.json';

const APPLICATION_ID = 'app.taravali.mobile';

/** Declared by Expo's template or by libraries, for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  // Push messages and the install referrer.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** expo-notifications always adds the push entitlement, which local notifications do not need. */
function removePushEntitlement(expoConfig: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(expoConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

const config: ExpoConfig = {
  name: englishStrings.app.name,
  slug: 'taravali',
  description: englishStrings.app.tagline,
  // Paths, not values: the web bundle embeds this configuration, and English must load no Hindi.
  locales: { en: './content/en/system-texts.json', hi: './content/hi/system-texts.json' },
  scheme: 'taravali',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // AsyncStorage, which holds the settings, excludes itself from backups by default.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PALETTES.light.heroStart,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { reactCompiler: true, typedRoutes: true },
  plugins: [
    ['expo-router', { sitemap: false, asyncRoutes: { web: 'production' } }],
    // iOS 27 asserts at launch unless the app adopts the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-sqlite',
    // A right-to-left system language would mirror the chart's touch targets but not its artwork.
    ['expo-localization', { supportsRTL: false }],
    // The plugin's backup rules cover only shared preferences, and so leave out the database.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: PALETTES.light.accent },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishSystemTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The module always links Core Motion, so the App Store requires this string (ITMS-90683).
        motionUsagePermission: englishSystemTexts.ios.NSMotionUsageDescription,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: PALETTES.light.page,
        dark: { backgroundColor: PALETTES.dark.page },
      },
    ],
  ],
};

export default removePushEntitlement(config);
