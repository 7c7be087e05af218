import type { SessionTitleCode } from '@/api/schema.gen';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekday,
  listDates,
  MILLISECONDS_PER_MINUTE,
  toCalendarDate,
  toLocalInstant,
  type CalendarDate,
} from '../calendar';

/** Keeps the total below the 64 pending notifications that iOS allows. */
const HORIZON_DAY_COUNT = 28;
export const CHECK_IN_DELAY_MINUTES = 60;
export const WEEKLY_REVIEW_HOUR = 9;
const MONDAY = 1;

export interface ReminderSettings {
  isSessionEnabled: boolean;
  sessionTime: { hour: number; minute: number };
  isCheckInEnabled: boolean;
  isWeeklyReviewEnabled: boolean;
}

export type Reminder =
  | { kind: 'session'; instant: Date; sessionId: string; titleCode: SessionTitleCode }
  | { kind: 'checkIn'; instant: Date; sessionId: string }
  | { kind: 'weeklyReview'; instant: Date };

export interface ReminderSchedule {
  goal: { startDate: CalendarDate; targetDate: CalendarDate };
  unstartedSessions: readonly { id: string; date: CalendarDate; titleCode: SessionTitleCode }[];
  unratedSessions: readonly { id: string; finishedAt: string }[];
}

interface ReminderInput extends ReminderSchedule {
  now: Date;
  settings: ReminderSettings;
}

function listReviewDates({ startDate, targetDate }: ReminderSchedule['goal'], today: CalendarDate): CalendarDate[] {
  // A Monday reviews the week before it, so that week must overlap the plan.
  return listDates(today, addDays(today, HORIZON_DAY_COUNT)).filter(
    (date) => getWeekday(date) === MONDAY && date > startDate && addDays(date, -DAYS_PER_WEEK) <= targetDate,
  );
}

/** Lists the reminders of the next four weeks. Times of day are resolved in the phone's current zone. */
export function planReminders({ now, settings, goal, unstartedSessions, unratedSessions }: ReminderInput): Reminder[] {
  const today = toCalendarDate(now);
  const endDate = addDays(today, HORIZON_DAY_COUNT);
  const { hour, minute } = settings.sessionTime;
  const sessionReminders = unstartedSessions
    .filter(({ date }) => date <= endDate)
    .map(({ id, date, titleCode }): Reminder => ({
      kind: 'session',
      sessionId: id,
      titleCode,
      instant: toLocalInstant(date, hour, minute),
    }));
  const checkInReminders = unratedSessions.map(({ id, finishedAt }): Reminder => ({
    kind: 'checkIn',
    sessionId: id,
    instant: new Date(Date.parse(finishedAt) + CHECK_IN_DELAY_MINUTES * MILLISECONDS_PER_MINUTE),
  }));
  const reviewReminders = listReviewDates(goal, today).map((date): Reminder => ({
    kind: 'weeklyReview',
    instant: toLocalInstant(date, WEEKLY_REVIEW_HOUR),
  }));
  return [
    ...(settings.isSessionEnabled ? sessionReminders : []),
    ...(settings.isCheckInEnabled ? checkInReminders : []),
    ...(settings.isWeeklyReviewEnabled ? reviewReminders : []),
  ].filter(({ instant }) => instant > now);
}
