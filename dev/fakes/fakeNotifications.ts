import type { Notifications, ScheduledNotification } from '@/services/notifications';
import { useDevStore } from '../devStore';

const scheduledById = new Map<string, ScheduledNotification>();
const tapListeners = new Set<(path: string) => void>();

export function listScheduledNotifications(): ScheduledNotification[] {
  return [...scheduledById.values()];
}

export function tapNotification(id: string): void {
  const notification = scheduledById.get(id);
  if (!notification) throw new Error(`no notification is scheduled with id ${id}`);
  tapListeners.forEach((listener) => listener(notification.path));
}

export const fakeNotifications: Notifications = {
  getPermission: async () => useDevStore.getState().notificationPermission,
  async requestPermission() {
    const notificationPermission = useDevStore.getState().notificationPermission === 'denied' ? 'denied' : 'granted';
    useDevStore.setState({ notificationPermission });
    return notificationPermission;
  },
  isExactAlarmAllowed: async () => true,
  openExactAlarmSettings: async () => undefined,
  async schedule(notification) {
    scheduledById.set(notification.id, notification);
  },
  listScheduledIds: async () => [...scheduledById.keys()],
  async cancel(id) {
    scheduledById.delete(id);
  },
  cancelAll: async () => scheduledById.clear(),
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    const { launchNotificationPath } = useDevStore.getState();
    useDevStore.setState({ launchNotificationPath: null });
    if (launchNotificationPath) listener(launchNotificationPath);
    return () => tapListeners.delete(listener);
  },
};
