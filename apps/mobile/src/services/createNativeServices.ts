import { Platform } from 'react-native';
import { parseApiUrl } from './apiUrl';
import { systemClock } from './clock';
import { createCrashlyticsReporter } from './crashReporter/crashlyticsReporter';
import { expoCamera } from './expoCamera';
import { expoDatabaseFiles } from './expoDatabaseFiles';
import { expoFileSharing } from './fileSharing/expoFileSharing';
import { healthConnectSource } from './health/healthConnectSource';
import { healthKitSource } from './health/healthKitSource';
import { nativeBackgroundTimer } from './nativeBackgroundTimer';
import { nativeTextSharing } from './nativeTextSharing';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { createNotifeeNotifications } from './notifeeNotifications';
import { secureTokenStorage } from './secureTokenStorage';
import type { Services } from './services';

export function createNativeServices(): Services {
  return {
    apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
    backgroundTimer: nativeBackgroundTimer,
    camera: expoCamera,
    clock: systemClock,
    connectivity: createNetInfoConnectivity(),
    crashReporter: createCrashlyticsReporter(),
    databaseFiles: expoDatabaseFiles,
    fileSharing: expoFileSharing,
    healthSource: Platform.OS === 'ios' ? healthKitSource : healthConnectSource,
    notifications: createNotifeeNotifications(),
    textSharing: nativeTextSharing,
    tokenStorage: secureTokenStorage,
  };
}
