import { z } from 'zod';
import type { CommandContext } from '@/database';
import { DAYS_PER_WEEK, type CalendarDate } from '@/domain/calendar';
import { createNaturalId } from '@/domain/recordId';

export const MAX_HABIT_NAME_LENGTH = 60;

export const habitSchema = z.object({
  name: z.string().trim().min(1).max(MAX_HABIT_NAME_LENGTH),
  targetPerWeek: z.int().min(1).max(DAYS_PER_WEEK),
});

export type HabitFields = z.infer<typeof habitSchema>;

/** Creates, edits or restores a habit. The caller supplies `id`, so that a repeated call saves one row. */
export async function saveHabit(
  { database, clock }: CommandContext,
  { id, createdAt = clock.getNow().toISOString(), ...fields }: HabitFields & { id: string; createdAt?: string },
): Promise<void> {
  const validFields = habitSchema.parse(fields);
  await database.runTransaction((transaction) => transaction.saveRecord('habit', { id, createdAt, ...validFields }));
}

/** Keeps the habit's completions, so that restoring it also restores its streak. */
export function deleteHabit({ database }: CommandContext, id: string): Promise<void> {
  return database.runTransaction((transaction) => transaction.deleteRecord('habit', id));
}

export function setHabitCompletion(
  { database }: CommandContext,
  { habitId, date, isCompleted }: { habitId: string; date: CalendarDate; isCompleted: boolean },
): Promise<void> {
  const id = createNaturalId('habitCompletion', habitId, date);
  return database.runTransaction(async (transaction) => {
    if (isCompleted) await transaction.saveRecord('habitCompletion', { id, habitId, date });
    else await transaction.deleteRecord('habitCompletion', id);
  });
}
