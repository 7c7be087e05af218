import { toQueryContext, type CommandContext } from '@/database';
import type { ReminderSettings } from '@/domain/reminders/planReminders';
import { DEFAULT_REMINDER_SETTINGS, loadReminderSettings, REMINDER_SETTINGS_KEY } from './queries';

export function updateReminderSettings(context: CommandContext, changes: Partial<ReminderSettings>): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const settings = await loadReminderSettings(toQueryContext(context, transaction));
    await transaction.setLocalValue(REMINDER_SETTINGS_KEY, { ...DEFAULT_REMINDER_SETTINGS, ...settings, ...changes });
  });
}
