import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const INDIGO = '#1f4788';
const APP_ID = process.env.APP_ID ?? 'com.example.singleshift';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

// Links to postings open in the app once the server vouches for it, which takes HTTPS.
const server = URL.parse(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
const linkHosts = server?.protocol === 'https:' ? [server.hostname] : [];

const PERMISSION_TEXTS = {
  ja: {
    NSLocationWhenInUseUsageDescription:
      '近いシフトから順に表示するために使います。位置は保存しません。',
    NSCameraUsageDescription: '本人確認の撮影と、出退勤のQRコードの読み取りに使います。',
  },
  en: {
    NSLocationWhenInUseUsageDescription:
      'Shows the nearest shifts first. Your position is not stored.',
    NSCameraUsageDescription:
      'Photographs your ID for same-day pay, and scans the code that clocks you in.',
  },
};

const config: ExpoConfig = {
  name: 'Single Shift',
  slug: 'single-shift',
  scheme: 'singleshift',
  version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { ja: { ios: PERMISSION_TEXTS.ja }, en: { ios: PERMISSION_TEXTS.en } },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    infoPlist: {
      // Plain HTTP reaches only the local network, where a development server is.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/app/postings/' }],
    })),
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: INDIGO },
    // The cache holds a worker's shifts, which should not follow a backup to another phone.
    allowBackup: false,
    // Expo's template asks for these. React Native's debug builds ask for the overlay themselves.
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png', lang: 'ja', themeColor: INDIGO },
  experiments: { baseUrl: '/app' },
  extra: {
    hasAndroidMapKey: Boolean(androidGoogleMapsApiKey),
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
  plugins: [
    // With async routes, a tab first opened offline would have no code to draw it.
    ['expo-router', { asyncRoutes: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: INDIGO },
    ],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/mark.png', color: INDIGO }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.ja.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.ja.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
};

export default config;
