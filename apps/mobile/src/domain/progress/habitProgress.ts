import { addDays, DAYS_PER_WEEK, getWeekStart, listDates, type CalendarDate } from '../calendar';

export interface HabitProgress {
  /** Monday to Sunday of the current week. */
  weekDays: { date: CalendarDate; isCompleted: boolean }[];
  weekCompletionCount: number;
  isCompletedToday: boolean;
  /** A daily habit counts days in a row, and any other counts weeks that met the target. */
  streak: { length: number; unit: 'day' | 'week' };
}

/** Counts the successful periods that lead up to the current one, which cannot break the streak while it lasts. */
function countConsecutivePeriods(
  currentStart: CalendarDate,
  periodDayCount: number,
  isSuccessful: (startDate: CalendarDate) => boolean,
): number {
  let previousCount = 0;
  while (isSuccessful(addDays(currentStart, -periodDayCount * (previousCount + 1)))) previousCount += 1;
  return previousCount + (isSuccessful(currentStart) ? 1 : 0);
}

export function calculateHabitProgress(
  completedDates: ReadonlySet<CalendarDate>,
  targetPerWeek: number,
  today: CalendarDate,
): HabitProgress {
  const listWeekDates = (weekStart: CalendarDate): CalendarDate[] =>
    listDates(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1));
  const countCompletions = (weekStart: CalendarDate): number =>
    listWeekDates(weekStart).filter((date) => completedDates.has(date)).length;
  const currentWeekStart = getWeekStart(today);
  return {
    weekDays: listWeekDates(currentWeekStart).map((date) => ({ date, isCompleted: completedDates.has(date) })),
    weekCompletionCount: countCompletions(currentWeekStart),
    isCompletedToday: completedDates.has(today),
    streak:
      targetPerWeek === DAYS_PER_WEEK
        ? { unit: 'day', length: countConsecutivePeriods(today, 1, (date) => completedDates.has(date)) }
        : {
            unit: 'week',
            length: countConsecutivePeriods(
              currentWeekStart,
              DAYS_PER_WEEK,
              (start) => countCompletions(start) >= targetPerWeek,
            ),
          },
  };
}
