import { Mutex } from 'async-mutex';
import type { Language } from '@/domain/localizedText';
import { planReminders, type Reminder } from '@/domain/reminders/planReminders';
import { i18n } from '@/i18n/i18n';
import type { ScheduledNotification } from '@/services/notifications';
import type { Services } from '@/services/services';
import type { ReminderSource } from './queries';

/** Distinguishes reminders from the rest alert, which must stay scheduled. */
const ID_PREFIX = 'reminder:';

// Two overlapping runs could schedule a reminder that the later one has already cancelled.
const mutex = new Mutex();

function buildNotification(reminder: Reminder, language: Language): ScheduledNotification {
  const t = i18n.getFixedT(language, 'reminders');
  const { kind, instant } = reminder;
  const fields = { channel: { id: 'reminders', name: t('title') }, body: t(`${kind}.body`), fireAt: instant } as const;
  switch (reminder.kind) {
    case 'session':
      return {
        ...fields,
        id: `${ID_PREFIX}session:${reminder.sessionId}`,
        title: t('session.title', { session: i18n.getFixedT(language, 'training')(`title.${reminder.titleCode}`) }),
        path: `/session/${encodeURIComponent(reminder.sessionId)}`,
      };
    case 'checkIn':
      return {
        ...fields,
        id: `${ID_PREFIX}checkIn:${reminder.sessionId}`,
        title: t('checkIn.title'),
        path: `/check-in/${encodeURIComponent(reminder.sessionId)}`,
      };
    case 'weeklyReview':
      return {
        ...fields,
        id: `${ID_PREFIX}weeklyReview:${instant.toISOString()}`,
        title: t('weeklyReview.title'),
        path: '/reviews',
      };
  }
}

/** Makes the phone's scheduled reminders match `source`. */
export function scheduleReminders(
  { notifications, clock }: Pick<Services, 'notifications' | 'clock'>,
  source: ReminderSource | null,
  language: Language,
): Promise<void> {
  return mutex.runExclusive(async () => {
    const reminders = source ? planReminders({ ...source, now: clock.getNow() }) : [];
    const expected = reminders.map((reminder) => buildNotification(reminder, language));
    for (const id of await notifications.listScheduledIds()) {
      if (id.startsWith(ID_PREFIX) && !expected.some((notification) => notification.id === id))
        await notifications.cancel(id);
    }
    for (const notification of expected) await notifications.schedule(notification);
  });
}
