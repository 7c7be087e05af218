import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/services/services';

function useNotificationTaps(): void {
  const { notifications } = useServices();
  useEffect(() => notifications.subscribeToTaps((path) => router.navigate(path)), [notifications]);
}

/** Runs the work that belongs to no screen, for as long as an account is open. */
export function BackgroundTasks(): null {
  useNotificationTaps();
  return null;
}
