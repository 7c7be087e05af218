import type { CommandContext } from '@/database';
import type { ReminderSettings } from '@/domain/reminders/planReminders';
import { REMINDER_SETTINGS_KEY } from './queries';

export function saveReminderSettings({ database }: CommandContext, settings: ReminderSettings): Promise<void> {
  return database.runTransaction((transaction) => transaction.setLocalValue(REMINDER_SETTINGS_KEY, settings));
}
