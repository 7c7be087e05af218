import type { LoggedSet } from '@/api/schema.gen';
import { estimateOneRepMaxKilograms } from '../plan/loadArithmetic';
import { toGrams } from '../units';

/** Ranks the sets of one exercise: by Epley's estimate when loaded, and otherwise by reps, distance or time. */
function calculateScore({ load, reps, distanceMeters, durationSeconds }: LoggedSet): number {
  // In grams, so that a loaded set outranks the rep count of an unloaded one.
  if (load && reps) return estimateOneRepMaxKilograms(load, reps) * 1000;
  return reps ?? distanceMeters ?? durationSeconds ?? 0;
}

/** Returns the best of one exercise's performed `sets`. The first of equal sets holds the record. */
export function findBestSet(sets: readonly LoggedSet[]): LoggedSet | null {
  return sets.reduce<LoggedSet | null>(
    (best, set) => (best && calculateScore(best) >= calculateScore(set) ? best : set),
    null,
  );
}

export function findHeaviestSet(sets: readonly LoggedSet[]): LoggedSet | null {
  const getGrams = ({ load, reps }: LoggedSet): number => (load && reps ? toGrams(load) : 0);
  const heaviestGrams = Math.max(0, ...sets.map(getGrams));
  return heaviestGrams === 0 ? null : findBestSet(sets.filter((set) => getGrams(set) === heaviestGrams));
}

/** Returns the set of this session that beats `previousBest`. An exercise's first session sets no record. */
export function findRecordSet(sessionSets: readonly LoggedSet[], previousBest: LoggedSet | null): LoggedSet | null {
  const best = previousBest && findBestSet([previousBest, ...sessionSets]);
  return best === previousBest ? null : best;
}
