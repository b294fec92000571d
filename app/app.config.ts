import type { ExpoConfig } from 'expo/config';
import linkPaths from './link-paths.json';
import english from './locales/en.json';

const GREEN = '#1F4D36';
const PAPER = '#F7F4EC';
const DARK_PAPER = '#121611';

// A store build sets APP_ID to a reversed domain name that its publisher owns.
const appId = process.env.APP_ID ?? 'com.example.kennellog';
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// The server also hosts the browser app, so a shared link to it opens the phone app if installed.
const linkHosts = apiUrl?.startsWith('https:') ? [new URL(apiUrl).hostname] : [];

// Expo's template and libraries ask for these, for features that the app does not use. The camera
// and the photo picker are system activities that need none: declaring CAMERA stops the picker.
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'READ_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_CALENDAR',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Kennel Log',
  slug: 'hunting-dog-kennel-log',
  version: '1.1.0',
  scheme: 'kennellog',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: './locales/en.json', fr: './locales/fr.json' },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: appId,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...english.ios, NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: GREEN },
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: linkPaths.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    ['expo-calendar', { writeOnlyAccess: true, remindersPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: GREEN }],
    'expo-video',
    ['react-native-permissions', { iosPermissions: ['Camera'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: PAPER,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_PAPER },
      },
    ],
  ],
};

export default config;
