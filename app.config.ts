import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { PALETTES } from './lib/theme/tokens';
import { version } from './package.json';

const APPLICATION_ID = 'app.taravali.mobile';

const config: ExpoConfig = {
  name: 'Taravali',
  slug: 'taravali',
  description: 'Your Vedic birth chart, honestly drawn.',
  scheme: 'taravali',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: PALETTES.light.heroStart,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { typedRoutes: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: PALETTES.light.accent },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Taravali reads your location once, when you ask it to, to fill in a birthplace.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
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

export default config;
