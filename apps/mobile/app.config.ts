import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'pl.skarbik.app';
const BRAND_COLOR = '#0F7B53';

/** Google's iOS URL scheme is the iOS client id with its segments reversed. */
function getGoogleSignInPlugins(): [string, object][] {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!clientId) return [];
  const iosUrlScheme = clientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

const config: ExpoConfig = {
  name: 'Skarbik',
  slug: 'skarbik',
  version: '0.1.0',
  scheme: 'skarbik',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, usesAppleSignIn: true },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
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
    ...getGoogleSignInPlugins(),
  ],
};

export default config;
