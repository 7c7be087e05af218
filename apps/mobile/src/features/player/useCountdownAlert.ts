import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { playSuccessHaptic } from '@/components';
import { useServices } from '@/services/services';
import type { Countdown } from './playerState';

export const COUNTDOWN_NOTIFICATION_ID = 'countdown';

/** Alerts the user when `countdown` ends: by a haptic, and by a notification that outlives the screen and the app. */
export function useCountdownAlert(sessionId: string, countdown: Countdown | null): void {
  const { t } = useTranslation('player');
  const { backgroundTimer, clock, notifications } = useServices();
  const { kind, endTime } = countdown ?? {};

  useEffect(() => {
    if (kind === undefined || endTime === undefined) {
      void notifications.cancel(COUNTDOWN_NOTIFICATION_ID);
      return undefined;
    }
    const getRemainingMilliseconds = (): number => endTime - clock.getNow().getTime();
    if (getRemainingMilliseconds() <= 0) {
      void notifications.cancel(COUNTDOWN_NOTIFICATION_ID);
      return undefined;
    }

    // The first rest is the first time that an alert is useful, so the permission is requested here.
    void notifications.requestPermission().then(async (permission) => {
      if (permission !== 'granted' || getRemainingMilliseconds() <= 0) return;
      await notifications.schedule({
        id: COUNTDOWN_NOTIFICATION_ID,
        channel: { id: 'rest', name: t('alert.channel') },
        title: t(`alert.${kind}.title`),
        body: t(`alert.${kind}.body`),
        fireAt: new Date(endTime),
        path: `/player/${encodeURIComponent(sessionId)}`,
      });
    });
    return backgroundTimer.schedule(playSuccessHaptic, getRemainingMilliseconds());
  }, [backgroundTimer, clock, notifications, t, sessionId, kind, endTime]);
}
