import type { Habit } from '@/api/schema.gen';
import type { QueryContext } from '@/database';
import { groupBy, sortBy } from '@/domain/collections';
import { calculateHabitProgress, type HabitProgress } from '@/domain/progress/habitProgress';

export interface HabitView extends HabitProgress {
  habit: Habit;
}

/** Returns the habits in order of creation. */
export async function loadHabits({ reader, today }: QueryContext): Promise<HabitView[]> {
  const habits = sortBy(await reader.listRecords('habit'), ({ createdAt, id }) => createdAt + id);
  const completionsByHabit = groupBy(await reader.listRecords('habitCompletion'), ({ habitId }) => habitId);
  return habits.map((habit) => {
    const completedDates = new Set(completionsByHabit.get(habit.id)?.map(({ date }) => date));
    return { habit, ...calculateHabitProgress(completedDates, habit.targetPerWeek, today) };
  });
}
