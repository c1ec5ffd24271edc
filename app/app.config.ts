import type { ExpoConfig } from 'expo/config';
import english from './assets/locales/en.json';
import { version } from './package.json';

const {
  APP_ID = 'example.lab.results',
  APP_BUILD_NUMBER = '1',
  GOOGLE_MAPS_API_KEY,
  GOOGLE_SERVICES_FILE,
} = process.env;
const ACCENT = '#0A6470';
const faceIDPermission = english.ios.NSFaceIDUsageDescription;

const config: ExpoConfig = {
  name: english.ios.CFBundleDisplayName,
  slug: 'lab-results',
  version,
  scheme: 'labresults',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT,
  locales: { en: './assets/locales/en.json', ru: './assets/locales/ru.json' },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: APP_BUILD_NUMBER,
    supportsTablet: true,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    // Only the system's own TLS and AES are used.
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: Number(APP_BUILD_NUMBER),
    allowBackup: false,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT,
    },
    // Libraries declare these for features that the app doesn't use.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/splash.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: '#F4F6F7',
        dark: { image: './assets/splash.png', backgroundColor: '#0E1518' },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ACCENT, defaultChannel: 'results' },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-secure-store', { faceIDPermission }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ],
  extra: { lacksGoogleMapsKey: !GOOGLE_MAPS_API_KEY },
  // The server serves the web build here.
  experiments: { baseUrl: '/app' },
};

export default config;
