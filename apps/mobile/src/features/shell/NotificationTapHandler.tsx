import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/services/services';

/** Opens the route of each tapped notification. It is a component because it renders again on every navigation. */
export function NotificationTapHandler(): null {
  const { notifications } = useServices();
  // The index route's redirect to /today would replace the route of the notification that launched the app.
  const isRedirectPending = usePathname() === '/';

  useEffect(() => {
    if (isRedirectPending) return undefined;
    return notifications.subscribeToTaps((path) => router.navigate(path));
  }, [notifications, isRedirectPending]);
  return null;
}
