import { createContext, use } from 'react';
import type { BackgroundTimer } from './backgroundTimer';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter/crashReporter';
import type { DatabaseFiles } from './databaseFiles';
import type { FileSharing } from './fileSharing/fileSharing';
import type { HealthSource } from './health/healthSource';
import type { Notifications } from './notifications';
import type { TextSharing } from './textSharing';
import type { TokenStorage } from './tokenStorage';

/** Everything outside the app's own code that differs between a phone, the preview and a test. */
export interface Services {
  apiUrl: string;
  backgroundTimer: BackgroundTimer;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  databaseFiles: DatabaseFiles;
  fileSharing: FileSharing;
  healthSource: HealthSource;
  notifications: Notifications;
  textSharing: TextSharing;
  tokenStorage: TokenStorage;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
