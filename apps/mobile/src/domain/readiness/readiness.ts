import { addDays, type CalendarDate } from '../calendar';
import { sortBy, sumBy } from '../collections';
import { calculateBaseline, type DailySample } from './baseline';
import {
  HRV_RATIO_CURVE,
  interpolatePoints,
  RATING_CURVE,
  RESTING_HEART_RATE_DIFFERENCE_CURVE,
  SLEEP_MINUTES_CURVE,
} from './curves';

/** A lower score replaces the session with the emergency routine. */
export const LOW_READINESS_LIMIT = 40;
/** A score from `LOW_READINESS_LIMIT` through this value reduces the session's volume. */
export const REDUCED_READINESS_LIMIT = 60;

/**
 * A rating expires after 72 hours. The age is measured at the start of the scored day, so the score does not
 * change during a day without new data, and two phones agree on it.
 */
export const RATING_LIFETIME_DAYS = 3;

export type ReadinessBand = 'low' | 'reduced' | 'ready';
export type ReadinessInput = 'sleep' | 'hrv' | 'rhr' | 'energy';

const READINESS_WEIGHT_PERCENTS: Record<ReadinessInput, number> = { sleep: 40, hrv: 30, rhr: 20, energy: 10 };

/** The two ratings of a check-in or a morning check. */
export interface ReadinessRating {
  id: string;
  date: CalendarDate;
  createdAt: string;
  energy: number;
  sleep: number;
}

interface Measurement {
  input: ReadinessInput;
  origin: 'health' | 'rating';
  /** Minutes, milliseconds, beats per minute, or a rating from 1 to 10. */
  value: number;
  baseline: number | null;
  /** From 0 to 100. */
  points: number;
  sourceIds: string[];
}

export interface ReadinessFactor extends Measurement {
  /** The fraction of the score, after the weights of missing inputs are redistributed. */
  weight: number;
  /** `points` times `weight`. */
  contribution: number;
}

export interface MissingReadinessInput {
  input: ReadinessInput;
  reason: 'no_data' | 'no_baseline';
}

export interface Readiness {
  /** Null, like `band`, when every input is missing. */
  score: number | null;
  band: ReadinessBand | null;
  factors: ReadinessFactor[];
  missingInputs: MissingReadinessInput[];
  /** The ids of every health sample and rating that the score depends on, sorted. */
  sourceIds: string[];
}

interface ReadinessRecords {
  date: CalendarDate;
  samples: readonly DailySample[];
  ratings: readonly ReadinessRating[];
}

export function getReadinessBand(score: number): ReadinessBand {
  if (score < LOW_READINESS_LIMIT) return 'low';
  return score <= REDUCED_READINESS_LIMIT ? 'reduced' : 'ready';
}

function measureRating(
  input: 'sleep' | 'energy',
  { date, ratings }: ReadinessRecords,
): Measurement | MissingReadinessInput {
  const startDate = addDays(date, -RATING_LIFETIME_DAYS);
  const validRatings = ratings.filter((rating) => rating.date >= startDate && rating.date <= date);
  const latest = sortBy(validRatings, (rating) => rating.date + rating.createdAt + rating.id).at(-1);
  if (!latest) return { input, reason: 'no_data' };
  const value = latest[input];
  const points = interpolatePoints(RATING_CURVE, value);
  return { input, origin: 'rating', value, baseline: null, points, sourceIds: [latest.id] };
}

function measureSleep(records: ReadinessRecords): Measurement | MissingReadinessInput {
  const sample = records.samples.find(({ metric, date }) => metric === 'sleep_min' && date === records.date);
  if (!sample) return measureRating('sleep', records);
  const points = interpolatePoints(SLEEP_MINUTES_CURVE, sample.value);
  return { input: 'sleep', origin: 'health', value: sample.value, baseline: null, points, sourceIds: [sample.id] };
}

function measureAgainstBaseline(
  input: 'hrv' | 'rhr',
  { date, samples }: ReadinessRecords,
  calculatePoints: (value: number, baseline: number) => number,
): Measurement | MissingReadinessInput {
  const candidates = samples.filter((sample) => sample.metric === input && sample.date === date);
  // Two phones can report HRV by different methods. The first method with a baseline is used.
  for (const sample of sortBy(candidates, ({ hrvMethod }) => hrvMethod ?? '')) {
    const baseline = calculateBaseline(samples, sample);
    if (!baseline) continue;
    return {
      input,
      origin: 'health',
      value: sample.value,
      baseline: baseline.value,
      points: calculatePoints(sample.value, baseline.value),
      sourceIds: [sample.id, ...baseline.samples.map(({ id }) => id)],
    };
  }
  return { input, reason: candidates.length > 0 ? 'no_baseline' : 'no_data' };
}

/** Scores `date` from 0 to 100. `samples` and `ratings` may hold other dates, but no deleted record. */
export function calculateReadiness(records: ReadinessRecords): Readiness {
  const results = [
    measureSleep(records),
    measureAgainstBaseline('hrv', records, (value, baseline) => interpolatePoints(HRV_RATIO_CURVE, value / baseline)),
    measureAgainstBaseline('rhr', records, (value, baseline) =>
      interpolatePoints(RESTING_HEART_RATE_DIFFERENCE_CURVE, value - baseline),
    ),
    measureRating('energy', records),
  ];
  const measurements = results.filter((result) => 'points' in result);
  const missingInputs = results.filter((result) => 'reason' in result);
  if (measurements.length === 0) return { score: null, band: null, factors: [], missingInputs, sourceIds: [] };

  const totalPercent = sumBy(measurements, ({ input }) => READINESS_WEIGHT_PERCENTS[input]);
  const factors = measurements.map((measurement) => {
    const weight = READINESS_WEIGHT_PERCENTS[measurement.input] / totalPercent;
    return { ...measurement, weight, contribution: measurement.points * weight };
  });
  // Dividing last keeps a score such as 60.5 exact, so that it rounds up.
  const score = Math.round(
    sumBy(measurements, ({ input, points }) => points * READINESS_WEIGHT_PERCENTS[input]) / totalPercent,
  );
  const sourceIds = [...new Set(measurements.flatMap((measurement) => measurement.sourceIds))].sort();
  return { score, band: getReadinessBand(score), factors, missingInputs, sourceIds };
}
