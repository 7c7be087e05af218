import type { LoggedSet } from '@/api/schema.gen';
import type { RecordReader } from '@/database';
import { isPerformedSet } from '@/domain/adaptation/TrainingHistory';
import { compareStrings } from '@/domain/collections';

/** Returns every performed working set of an exercise, under any goal, oldest first. */
export async function loadExerciseSets(reader: RecordReader, exerciseId: string): Promise<LoggedSet[]> {
  const sets: LoggedSet[] = [];
  // Listing by goal reads rows that are already parsed.
  for (const goal of await reader.listRecords('goal')) {
    const goalSets = await reader.listRecords('loggedSet', { goalId: goal.id });
    sets.push(...goalSets.filter((set) => set.exerciseId === exerciseId && isPerformedSet(set)));
  }
  return sets.sort((first, second) => compareStrings(first.date, second.date) || first.setIndex - second.setIndex);
}
