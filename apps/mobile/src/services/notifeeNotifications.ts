import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationPermission, Notifications, ScheduledNotification } from './notifications';

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function isExactAlarmAllowed(): Promise<boolean> {
  return (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function scheduleNotification({ id, channel, title, body, fireAt, path }: ScheduledNotification): Promise<void> {
  const channelId = await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' });
  // From Android 12, an exact alarm without the user's permission is dropped.
  const isExact = channel.id === 'rest' && (await isExactAlarmAllowed());
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { path },
      android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt.getTime(),
      alarmManager: { type: isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Must be called while the entry module loads, which is when Notifee needs its background handler. */
export function createNotifeeNotifications(): Notifications {
  let tapListener: ((path: string) => void) | null = null;
  let pendingPath: string | null = null;

  function reportTap(notification: Notification | undefined): void {
    const path = notification?.data?.path;
    if (typeof path !== 'string') return;
    if (tapListener) tapListener(path);
    else pendingPath = path;
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) reportTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));
  // iOS reports the launching tap as a foreground event.
  if (Platform.OS === 'android') void notifee.getInitialNotification().then((tap) => reportTap(tap?.notification));

  return {
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermission(await notifee.requestPermission()),
    isExactAlarmAllowed,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    schedule: scheduleNotification,
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: (id) => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (pendingPath) listener(pendingPath);
      pendingPath = null;
      return () => {
        tapListener = null;
      };
    },
  };
}
