import { sumBy } from '../collections';

/** Set counts by session, then by exercise. */
type SetCounts = readonly (readonly number[])[];

interface Share {
  readonly initialCount: number;
  count: number;
}

interface SessionShare extends Share {
  readonly exercises: Share[];
}

/** Compares the fractions `count / initialCount` by cross-multiplication, which is exact. */
function compareFractions(first: Share, second: Share): number {
  return first.count * second.initialCount - second.count * first.initialCount;
}

function removeSet(sessions: readonly SessionShare[], minimumSetCount: number): void {
  const session = sessions
    .filter(({ count, exercises }) => count > exercises.length * minimumSetCount)
    .reduce((best, other) => (compareFractions(other, best) > 0 ? other : best));
  const exercise = session.exercises
    .filter(({ count }) => count > minimumSetCount)
    .reduce((best, other) => (compareFractions(other, best) >= 0 ? other : best));
  session.count -= 1;
  exercise.count -= 1;
}

function addSet(sessions: readonly SessionShare[]): void {
  const session = sessions
    .filter(({ exercises }) => exercises.length > 0)
    .reduce((best, other) => (compareFractions(other, best) <= 0 ? other : best));
  const exercise = session.exercises.reduce((best, other) => (compareFractions(other, best) < 0 ? other : best));
  session.count += 1;
  exercise.count += 1;
}

/**
 * Scales the total of `setCounts` to `percent`, rounded down once and with at least `minimumSetCount` per exercise.
 *
 * Each removed set comes from the session that has kept the highest fraction of its sets (tie: earliest), and within
 * it from the exercise that has (tie: last). Sets are added in the mirror order, so the first exercises gain first.
 */
export function scaleSetCounts(setCounts: SetCounts, percent: number, minimumSetCount = 1): number[][] {
  const sessions = setCounts.map((counts): SessionShare => {
    const count = sumBy(counts, (value) => value);
    return { initialCount: count, count, exercises: counts.map((value) => ({ initialCount: value, count: value })) };
  });
  const initialTotal = sumBy(sessions, ({ count }) => count);
  const exerciseCount = sumBy(sessions, ({ exercises }) => exercises.length);
  const targetTotal = Math.max(exerciseCount * minimumSetCount, Math.floor((initialTotal * percent) / 100));

  for (let total = initialTotal; total > targetTotal; total -= 1) removeSet(sessions, minimumSetCount);
  for (let total = initialTotal; total < targetTotal; total += 1) addSet(sessions);
  return sessions.map(({ exercises }) => exercises.map(({ count }) => count));
}
