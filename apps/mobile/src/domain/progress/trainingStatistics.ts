import type { LoggedSet } from '@/api/schema.gen';
import { isPerformedSet } from '../adaptation/TrainingHistory';
import { addDays, DAYS_PER_WEEK, getWeekStart, type CalendarDate } from '../calendar';
import { groupBy, sortBy, sumBy } from '../collections';
import { estimateOneRepMaxKilograms } from '../plan/loadArithmetic';
import { RUNNING_ID } from '../plan/running/runBlocks';
import { toKilograms } from '../units';

/** Epley's formula overestimates from longer sets. */
const MAX_ESTIMATE_REP_COUNT = 15;

export type StatisticsSet = Pick<
  LoggedSet,
  'date' | 'exerciseId' | 'isWarmUp' | 'isSkipped' | 'reps' | 'load' | 'distanceMeters'
>;

export interface DatedValue {
  date: CalendarDate;
  value: number;
}

export interface OneRepMaxSeries {
  exerciseId: string;
  /** The best estimate of each date in kilograms, oldest first. */
  points: DatedValue[];
}

export function sumLiftedKilograms(sets: readonly StatisticsSet[]): number {
  return sumBy(sets.filter(isPerformedSet), ({ load, reps = 0 }) => (load ? toKilograms(load) * reps : 0));
}

export function sumRunMeters(sets: readonly StatisticsSet[]): number {
  return sumBy(sets.filter(isPerformedSet), ({ exerciseId, distanceMeters = 0 }) =>
    exerciseId === RUNNING_ID ? distanceMeters : 0,
  );
}

/** Returns 0 for a set that gives no reliable estimate. */
function estimateOneRepMax({ load, reps = 0 }: StatisticsSet): number {
  if (!load || reps < 1 || reps > MAX_ESTIMATE_REP_COUNT) return 0;
  return estimateOneRepMaxKilograms(load, reps);
}

/** Returns one series per loaded exercise, the most often performed first. */
export function listOneRepMaxSeries(sets: readonly StatisticsSet[]): OneRepMaxSeries[] {
  const estimates = sets
    .filter(isPerformedSet)
    .map((set) => ({ exerciseId: set.exerciseId, date: set.date, value: estimateOneRepMax(set) }))
    .filter(({ value }) => value > 0);
  const seriesList = [...groupBy(estimates, ({ exerciseId }) => exerciseId)].map(([exerciseId, exerciseEstimates]) => {
    const points = [...groupBy(exerciseEstimates, ({ date }) => date)].map(([date, dateEstimates]) => ({
      date,
      value: Math.max(...dateEstimates.map(({ value }) => value)),
    }));
    return { exerciseId, points: sortBy(points, ({ date }) => date) };
  });
  return sortBy(seriesList, ({ exerciseId }) => exerciseId).sort(
    (first, second) => second.points.length - first.points.length,
  );
}

/** Counts the exercises whose estimate has ever exceeded that of their first date. */
export function countPersonalRecords(sets: readonly StatisticsSet[]): number {
  return listOneRepMaxSeries(sets).filter(({ points: [first, ...later] }) =>
    later.some(({ value }) => first && value > first.value),
  ).length;
}

/** Returns a total for each of the last `weekCount` calendar weeks, dated by its Monday. */
export function calculateWeeklyTotals(
  sets: readonly StatisticsSet[],
  { today, weekCount }: { today: CalendarDate; weekCount: number },
  calculateTotal: (weekSets: readonly StatisticsSet[]) => number,
): DatedValue[] {
  return Array.from({ length: weekCount }, (_, index) => {
    const startDate = addDays(getWeekStart(today), (index + 1 - weekCount) * DAYS_PER_WEEK);
    const nextStartDate = addDays(startDate, DAYS_PER_WEEK);
    return {
      date: startDate,
      value: calculateTotal(sets.filter(({ date }) => date >= startDate && date < nextStartDate)),
    };
  });
}
