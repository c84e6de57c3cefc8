import type { ExpoConfig } from 'expo/config';

import englishLocale from './locales/en.json';

const APPLICATION_ID = 'pl.skarbik.app';
const BRAND_COLOR = '#0F7B53';
/** The fallback for a phone in any language that `locales` lacks. */
const PERMISSION_TEXTS = englishLocale.ios;

/** Google's iOS URL scheme is the iOS client id with its segments reversed. */
function getGoogleSignInPlugins(): [string, object][] {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!clientId) return [];
  const iosUrlScheme = clientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/** The plugin makes a release build upload its source maps, which needs a Sentry project. */
function getSentryPlugins(): string[] {
  return process.env.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native/expo'] : [];
}

const config: ExpoConfig = {
  name: 'Skarbik',
  slug: 'skarbik',
  version: '0.2.0',
  scheme: 'skarbik',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { pl: './locales/pl.json', en: './locales/en.json' },
  ios: { bundleIdentifier: APPLICATION_ID, usesAppleSignIn: true },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Expo's template and libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-apple-authentication',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['pl', 'en'] }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: PERMISSION_TEXTS.NSCalendarsWriteOnlyAccessUsageDescription,
        calendarPermission: PERMISSION_TEXTS.NSCalendarsUsageDescription,
        remindersPermission: false,
      },
    ],
    ...getGoogleSignInPlugins(),
    ...getSentryPlugins(),
  ],
};

export default config;
