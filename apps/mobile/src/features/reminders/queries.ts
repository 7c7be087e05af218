import type { QueryContext } from '@/database';
import type { ReminderSchedule, ReminderSettings } from '@/domain/reminders/planReminders';
import { loadPlan } from '@/features/training/queries';

export const REMINDER_SETTINGS_KEY = 'reminderSettings';

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  isSessionEnabled: false,
  sessionTime: { hour: 8, minute: 0 },
  isCheckInEnabled: false,
  isWeeklyReviewEnabled: false,
};

export interface ReminderSource extends ReminderSchedule {
  settings: ReminderSettings;
}

export function hasEnabledReminder(settings: ReminderSettings): boolean {
  return settings.isSessionEnabled || settings.isCheckInEnabled || settings.isWeeklyReviewEnabled;
}

/** Returns this phone's settings, or null until the user has chosen any. */
export function loadReminderSettings({ reader }: QueryContext): Promise<ReminderSettings | null> {
  return reader.getLocalValue<ReminderSettings>(REMINDER_SETTINGS_KEY);
}

/** Returns what the reminders depend on, or null when there can be none. */
export async function loadReminderSource(context: QueryContext): Promise<ReminderSource | null> {
  const settings = await loadReminderSettings(context);
  if (!settings || !hasEnabledReminder(settings)) return null;
  const plan = await loadPlan(context);
  if (plan?.goal.status !== 'active') return null;
  const unstartedSessions = plan.sessions.filter(({ status }) => status === 'planned');
  return {
    settings,
    goal: { startDate: plan.goal.startDate, targetDate: plan.goal.targetDate },
    unstartedSessions: unstartedSessions.map(({ id, date, prescription: { titleCode } }) => ({ id, date, titleCode })),
    unratedSessions: plan.sessions.flatMap(({ id, log, checkIn }) =>
      log?.finishedAt && !checkIn ? { id, finishedAt: log.finishedAt } : [],
    ),
  };
}
