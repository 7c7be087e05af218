import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = 'app.cumbre.mobile';

const HEALTH_CONNECT_PERMISSIONS = [
  'SLEEP',
  'RESTING_HEART_RATE',
  'HEART_RATE_VARIABILITY',
  'VO2_MAX',
  'DISTANCE',
  'ACTIVE_CALORIES_BURNED',
].map((dataType) => `android.permission.health.READ_${dataType}`);

// Expo's template and libraries declare these, and the app uses none of them.
const UNUSED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Cumbre uses the camera to read barcodes and to photograph dishes.',
    NSHealthShareUsageDescription:
      'Cumbre reads your sleep, heart and activity data to fit each session to how recovered you are.',
    NSHealthUpdateUsageDescription: 'Cumbre never writes to Health.',
  },
  es: {
    NSCameraUsageDescription: 'Cumbre usa la cámara para leer códigos de barras y fotografiar platos.',
    NSHealthShareUsageDescription:
      'Cumbre lee tus datos de sueño, corazón y actividad para ajustar cada sesión a tu recuperación.',
    NSHealthUpdateUsageDescription: 'Cumbre nunca escribe en Salud.',
  },
};

// Firebase's plugins fail without these files, so a build that lacks either has no crash reports.
const FIREBASE_FILES = { ios: './GoogleService-Info.plist', android: './google-services.json' };
const hasFirebase = Object.values(FIREBASE_FILES).every((path) => existsSync(join(__dirname, path)));

const config: ExpoConfig = {
  name: 'Cumbre',
  slug: 'cumbre',
  scheme: 'cumbre',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, es: { ios: PERMISSION_TEXTS.es } },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: BUNDLE_ID,
    googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#FFFFFF',
    },
    // A backup would copy health data to a third party, and this phone's device id to another phone.
    allowBackup: false,
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
      ...HEALTH_CONNECT_PERMISSIONS,
    ],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-sqlite',
    './plugins/withNotificationIcon',
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    'react-native-health-connect',
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription: PERMISSION_TEXTS.en.NSHealthShareUsageDescription,
        NSHealthUpdateUsageDescription: PERMISSION_TEXTS.en.NSHealthUpdateUsageDescription,
        background: false,
      },
    ],
    ...(hasFirebase ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: '#F2F3F7',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#050608' },
      },
    ],
    [
      'expo-build-properties',
      {
        // Firebase's iOS SDK is linked through Swift Package Manager, which needs dynamic frameworks.
        ios: { useFrameworks: 'dynamic' },
        android: {
          minSdkVersion: 26,
          // Notifee ships its core library in a local Maven repository. The path is relative to android/app.
          extraMavenRepos: ['../../../../node_modules/@notifee/react-native/android/libs'],
        },
      },
    ],
  ],
};

export default config;
