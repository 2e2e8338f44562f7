import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { LANGUAGE_CODES, LANGUAGES } from '@/content/languages';

const introspection = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);
const { ios, android } = JSON.parse(introspection)._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

function readSystemTexts(language) {
  return JSON.parse(readFileSync(JSON.parse(introspection).locales[language], 'utf8'));
}

test('the Android manifest requests only the network and coarse foreground location', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);

  expect(permissions.sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.INTERNET',
  ]);
});

test('iOS has purpose strings only for foreground location and the linked Core Motion', () => {
  // A build phase of expo-dev-launcher removes its local network string from release builds.
  const purposeStrings = Object.entries(ios.infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  expect(Object.fromEntries(purposeStrings)).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/birthplace.+Panchanga/),
    NSMotionUsageDescription: expect.stringMatching(/does not read your motion/),
  });
});

test('the purpose strings are translated into Hindi', () => {
  const devanagariText = expect.stringMatching(/\p{Script=Devanagari}/u);

  expect(readSystemTexts('hi').ios).toMatchObject({
    NSLocationWhenInUseUsageDescription: devanagariText,
    NSMotionUsageDescription: devanagariText,
  });
});

test.each(LANGUAGE_CODES)('the launcher shows the app’s own name in %s', async (language) => {
  const { name } = (await LANGUAGES[language].loadPack()).strings.common.app;

  expect(readSystemTexts(language)).toMatchObject({
    ios: { CFBundleDisplayName: name },
    android: { app_name: name },
  });
});

test('iOS has no push entitlement and no background mode', () => {
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('iOS adopts the scene life cycle', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test('iOS backs up the settings in AsyncStorage', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('Android backs up the app without rules that leave out the database', () => {
  expect(application.$['android:allowBackup']).toBe('true');
  expect(application.$['android:fullBackupContent']).toBeUndefined();
  expect(application.$['android:dataExtractionRules']).toBeUndefined();
});

test('a right-to-left system language does not mirror the layout', () => {
  const androidSetting = android.strings.resources.string.find(
    ({ $: attributes }) => attributes.name === 'ExpoLocalization_supportsRTL',
  );

  expect(androidSetting._).toBe('false');
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
});
