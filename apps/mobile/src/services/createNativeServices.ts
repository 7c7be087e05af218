import { parseApiUrl } from './apiUrl';
import { systemClock } from './clock';
import { expoDatabaseFiles } from './expoDatabaseFiles';
import { nativeBackgroundTimer } from './nativeBackgroundTimer';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { createNotifeeNotifications } from './notifeeNotifications';
import { secureTokenStorage } from './secureTokenStorage';
import type { Services } from './services';

export function createNativeServices(): Services {
  return {
    apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
    backgroundTimer: nativeBackgroundTimer,
    clock: systemClock,
    connectivity: createNetInfoConnectivity(),
    databaseFiles: expoDatabaseFiles,
    notifications: createNotifeeNotifications(),
    tokenStorage: secureTokenStorage,
  };
}
