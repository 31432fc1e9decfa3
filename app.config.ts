// Lets this file and the config plugins import TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { LOCALES } from './domain/enums';
import englishNativeStrings from './locales/native/en.json';
import { description, version } from './package.json';
import { colors } from './styles/colors';

const APPLICATION_ID = 'org.nearlight.app';

/** Permissions that Expo's template or a library manifest adds and the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** `rootDirectory` is the path from the Expo project to the repository root, such as "." or "..". */
export function createAppConfig(rootDirectory: string): ExpoConfig {
  const imageDirectory = `${rootDirectory}/assets/images`;

  return {
    name: 'Nearlight',
    slug: 'nearlight',
    scheme: 'nearlight',
    description,
    version,
    userInterfaceStyle: 'dark',
    backgroundColor: colors.background,
    icon: `${imageDirectory}/icon.png`,
    locales: Object.fromEntries(
      LOCALES.map((locale) => [locale, `${rootDirectory}/locales/native/${locale}.json`]),
    ),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
      privacyManifests: {
        NSPrivacyTracking: false,
        // The required-reason APIs that React Native and the Expo modules declare in their own manifests.
        NSPrivacyAccessedAPITypes: Object.entries({
          NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
          NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
          NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
          NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
        }).map(([type, reasons]) => ({
          NSPrivacyAccessedAPIType: type,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })),
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-icon.png`,
        monochromeImage: `${imageDirectory}/monochrome-icon.png`,
        backgroundColor: colors.background,
      },
    },
    plugins: [
      // The sitemap route would render outside the root layout, without the crisis bar.
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        { image: `${imageDirectory}/splash.png`, imageWidth: 160, backgroundColor: colors.background },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: englishNativeStrings.ios.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      // The supportsRTL and forcesRTL options would overwrite the user's language choice at each iOS launch.
      ['expo-localization', { supportedLocales: [...LOCALES] }],
      `${rootDirectory}/plugins/withoutDataExtraction.ts`,
    ],
  };
}

export default createAppConfig('.');
