import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { CameraPermission } from '@/services/camera';
import { useServices } from '@/services/services';

interface CameraAccess {
  /** Null until the system has answered. */
  permission: CameraPermission | null;
  /** Shows the system's dialog, or opens its settings once the dialog is no longer offered. */
  requestAccess: () => Promise<void>;
}

export function useCameraPermission(): CameraAccess {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    const readPermission = (): void => void camera.getPermission().then(setPermission);
    readPermission();
    // The user can change the permission in the system settings while the app is in the background.
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [camera]);

  async function requestAccess(): Promise<void> {
    await (permission === 'denied' ? camera.openSystemSettings() : camera.requestPermission());
    setPermission(await camera.getPermission());
  }

  return { permission, requestAccess };
}
