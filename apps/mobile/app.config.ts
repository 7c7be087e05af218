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
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-sqlite',
    [
      'expo-camera',
      {
        cameraPermission: 'Cumbre uses the camera to read barcodes and to photograph dishes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    'react-native-health-connect',
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Cumbre reads your sleep, heart and activity data to fit each session to how recovered you are.',
        NSHealthUpdateUsageDescription: 'Cumbre never writes to Health.',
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
