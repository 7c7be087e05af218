import { useCallback, useEffect } from 'react';
import { useFormat } from '@/i18n/useFormat';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { useServices } from '@/services/services';
import { useForegroundListener } from '@/services/useForegroundListener';
import { loadReminderSource } from './queries';
import { scheduleReminders } from './scheduleReminders';

/** Keeps the reminders in step with the plan, the settings and the language. */
export function useReminderTask(): void {
  const services = useServices();
  const { language } = useFormat();
  const { data: source } = useLocalQuery(['reminderSource'], loadReminderSource);
  const reschedule = useCallback(() => {
    if (source !== undefined) scheduleReminders(services, source, language).catch(services.crashReporter.reportError);
  }, [services, source, language]);

  useEffect(reschedule, [reschedule]);
  // The time zone or the permission can have changed while the app was in the background.
  useForegroundListener(reschedule);
}
