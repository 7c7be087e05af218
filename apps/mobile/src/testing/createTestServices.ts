import type { Clock } from '@/services/clock';
import type { Services } from '@/services/services';
import type { StoredTokens } from '@/services/tokenStorage';
import { openNodeConnection } from './openNodeConnection';

async function doNothing(): Promise<void> {}

function subscribeToNothing(): () => void {
  return () => undefined;
}

/** Returns inert services for a phone without a connection. A test replaces the ones that it observes. */
export function createTestServices(clock: Clock): Services {
  let tokens: StoredTokens | null = null;
  return {
    apiUrl: 'https://api.invalid',
    backgroundTimer: { schedule: subscribeToNothing },
    camera: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      openSystemSettings: doNothing,
      Preview: () => null,
    },
    clock,
    connectivity: { isOnline: () => false, subscribe: subscribeToNothing },
    crashReporter: { setUserId: doNothing, reportError: doNothing },
    databaseFiles: { open: async () => openNodeConnection(), delete: doNothing },
    fileSharing: { share: doNothing, deleteSharedFiles: doNothing },
    healthSource: {
      provider: 'apple_health',
      getAccess: async () => 'not_granted',
      requestAccess: async () => 'not_granted',
      openSettings: doNothing,
      read: async () => [],
    },
    notifications: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      isExactAlarmAllowed: async () => true,
      openExactAlarmSettings: doNothing,
      schedule: doNothing,
      listScheduledIds: async () => [],
      cancel: doNothing,
      cancelAll: doNothing,
      subscribeToTaps: subscribeToNothing,
    },
    textSharing: { shareText: doNothing },
    tokenStorage: {
      load: async () => tokens,
      save: async (nextTokens) => {
        tokens = nextTokens;
      },
      clear: async () => {
        tokens = null;
      },
    },
  };
}
