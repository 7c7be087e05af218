import type { Habit } from '@/api/schema.gen';
import type { QueryContext } from '@/database';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '@/domain/calendar';
import { groupBy, sortBy } from '@/domain/collections';
import { calculateHabitProgress, type HabitProgress } from '@/domain/progress/habitProgress';

const INITIAL_WEEK_COUNT = 8;

export interface HabitView extends HabitProgress {
  habit: Habit;
}

/** Reads the last `weekCount` weeks, and four times as many again whenever a streak might reach further back. */
async function loadHabitViews(context: QueryContext, habits: Habit[], weekCount: number): Promise<HabitView[]> {
  const { reader, today } = context;
  const fromDate = addDays(getWeekStart(today), -weekCount * DAYS_PER_WEEK);
  const completionsByHabit = groupBy(
    await reader.listRecords('habitCompletion', { fromDate }),
    ({ habitId }) => habitId,
  );
  const views = habits.map((habit) => {
    const completedDates = new Set(completionsByHabit.get(habit.id)?.map(({ date }) => date));
    return { habit, ...calculateHabitProgress(completedDates, habit.targetPerWeek, today) };
  });
  const isTruncated = views.some(
    ({ streak }) => streak.length >= weekCount * (streak.unit === 'day' ? DAYS_PER_WEEK : 1),
  );
  return isTruncated ? loadHabitViews(context, habits, weekCount * 4) : views;
}

/** Returns the habits in order of creation. */
export async function loadHabits(context: QueryContext): Promise<HabitView[]> {
  const habits = sortBy(await context.reader.listRecords('habit'), ({ createdAt, id }) => createdAt + id);
  return loadHabitViews(context, habits, INITIAL_WEEK_COUNT);
}
