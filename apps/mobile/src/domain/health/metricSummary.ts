import type { HealthMetric, Sex } from '@/api/schema.gen';
import { listDates, type CalendarDate } from '../calendar';
import { sortBy } from '../collections';
import { calculateBaseline, type DailySample } from '../readiness/baseline';
import { listTargetRanges, type HealthNorms, type TargetRange } from './targetRange';

/** A resting heart rate this far above the baseline calls for an easy day, even inside the target range. */
const ELEVATED_HEART_RATE_DIFFERENCE = 5;

export type MetricStatus = 'no_data' | 'no_range' | 'below' | 'within' | 'above' | 'elevated';

export interface TrendPoint {
  date: CalendarDate;
  /** Null on a date without a sample. */
  value: number | null;
}

export interface MetricSummary {
  metric: HealthMetric;
  latestSample: DailySample | null;
  baseline: number | null;
  trend: TrendPoint[];
  ranges: TargetRange[];
  /** Selects today's advice. */
  status: MetricStatus;
}

interface MetricSummaryInput {
  metric: HealthMetric;
  samples: readonly DailySample[];
  startDate: CalendarDate;
  today: CalendarDate;
  person: { sex: Sex; age: number } | null;
}

function classifyValue({ metric, value }: DailySample, baseline: number | null, range?: TargetRange): MetricStatus {
  if (metric === 'rhr' && baseline !== null && value - baseline >= ELEVATED_HEART_RATE_DIFFERENCE) return 'elevated';
  if (!range) return 'no_range';
  if (value < range.minimum) return 'below';
  return value > range.maximum ? 'above' : 'within';
}

/** Summarizes one metric, with a trend from `startDate` through `today`. */
export function summarizeMetric(norms: HealthNorms, input: MetricSummaryInput): MetricSummary {
  const { metric, startDate, today, person } = input;
  const metricSamples = input.samples.filter((sample) => sample.metric === metric && sample.date <= today);
  const latestSample = sortBy(metricSamples, ({ date, hrvMethod }) => date + (hrvMethod ?? '')).at(-1) ?? null;
  const hrvMethod = latestSample?.hrvMethod;
  const values = new Map(
    metricSamples.filter((sample) => sample.hrvMethod === hrvMethod).map(({ date, value }) => [date, value]),
  );
  const baseline = calculateBaseline(metricSamples, { metric, hrvMethod, date: today })?.value ?? null;
  const ranges = listTargetRanges(norms, { metric, person, hrvMethod, baseline });
  // VO2 max is measured rarely and changes slowly, so an earlier value still describes today.
  const isCurrent = latestSample !== null && (latestSample.date === today || metric === 'vo2max');
  return {
    metric,
    latestSample,
    baseline,
    trend: listDates(startDate, today).map((date) => ({ date, value: values.get(date) ?? null })),
    ranges,
    status: isCurrent ? classifyValue(latestSample, baseline, ranges[0]) : 'no_data',
  };
}
