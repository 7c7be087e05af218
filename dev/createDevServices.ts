import { expoDatabaseFiles } from '@/services/expoDatabaseFiles';
import type { Services } from '@/services/services';
import { useDevStore } from './devStore';
import { browserFileSharing } from './fakes/browserFileSharing';
import { browserTokenStorage } from './fakes/browserTokenStorage';
import { devClock } from './fakes/devClock';
import { fakeCamera } from './fakes/fakeCamera';
import { fakeHealthSource } from './fakes/fakeHealthSource';
import { fakeNotifications } from './fakes/fakeNotifications';

/** Returns the preview's services. SQLite and the server are real; the phone's own modules are fakes. */
export function createDevServices(): Services {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080',
    backgroundTimer: {
      schedule(callback, delayMilliseconds) {
        const timeout = setTimeout(callback, delayMilliseconds);
        return () => clearTimeout(timeout);
      },
    },
    camera: fakeCamera,
    clock: devClock,
    connectivity: {
      isOnline: () => useDevStore.getState().isOnline,
      subscribe: (listener) =>
        useDevStore.subscribe((state, previous) => state.isOnline !== previous.isOnline && listener()),
    },
    crashReporter: { setUserId: () => undefined, reportError: (error) => console.warn('crash report', error) },
    databaseFiles: expoDatabaseFiles,
    fileSharing: browserFileSharing,
    healthSource: fakeHealthSource,
    notifications: fakeNotifications,
    // The preview copies the text in place of opening the share sheet.
    textSharing: { shareText: (text) => navigator.clipboard.writeText(text) },
    tokenStorage: browserTokenStorage,
  };
}
