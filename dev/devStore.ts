import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { NotificationPermission } from '@/services/notifications';
import type { HealthState } from './fakes/healthPresets';

interface DevState extends HealthState {
  clockOffsetMilliseconds: number;
  isOnline: boolean;
  notificationPermission: NotificationPermission;
  /** The path of a notification that counts as tapped at the next launch. */
  launchNotificationPath: string | null;
  /** Tests hide the menu's handle, which would otherwise appear in screenshots. */
  isMenuHandleVisible: boolean;
}

/** The state of the simulated phone. It is kept in the browser's local storage, so it survives a reload. */
export const useDevStore = create<DevState>()(
  persist(
    (): DevState => ({
      clockOffsetMilliseconds: 0,
      isOnline: true,
      healthPermission: 'undetermined',
      healthPreset: 'rested',
      notificationPermission: 'undetermined',
      launchNotificationPath: null,
      isMenuHandleVisible: !navigator.webdriver,
    }),
    { name: 'dev' },
  ),
);
