import type { GoalSettings } from '@/api/schema.gen';
import { addDays, type CalendarDate, countDaysBetween } from '@/domain/calendar';
import { clamp } from '@/domain/collections';
import { MAX_PLAN_DAYS, MIN_PLAN_DAYS } from '@/domain/plan/planCalendar';

const POSTPONEMENT_DAY_COUNT = 21;

/** Returns the date three weeks after `targetDate`, or the nearest one that a goal can have. */
export function suggestLaterDate(targetDate: CalendarDate, today: CalendarDate): CalendarDate {
  const dayCount = countDaysBetween(today, targetDate) + POSTPONEMENT_DAY_COUNT;
  return addDays(today, clamp(dayCount, MIN_PLAN_DAYS, MAX_PLAN_DAYS));
}

/** Dates newly stated running fitness, so that the plan grows from it today instead of from its first week. */
export function stampReportedFitness(edited: GoalSettings, saved: GoalSettings, today: CalendarDate): GoalSettings {
  const { race } = edited;
  if (!race) return edited;
  const isUnchanged =
    race.weeklyMinutes === saved.race?.weeklyMinutes && race.longestRunMinutes === saved.race.longestRunMinutes;
  return { ...edited, race: { ...race, reportedDate: isUnchanged ? saved.race?.reportedDate : today } };
}
