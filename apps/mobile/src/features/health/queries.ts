import type { HealthMetric } from '@/api/schema.gen';
import { HEALTH_NORMS } from '@/catalog/healthNorms';
import type { QueryContext } from '@/database';
import { addDays } from '@/domain/calendar';
import { summarizeMetric, type MetricSummary } from '@/domain/health/metricSummary';
import { BASELINE_DAY_COUNT } from '@/domain/readiness/baseline';
import { calculateReadiness, RATING_LIFETIME_DAYS, type Readiness } from '@/domain/readiness/readiness';
import { loadSettings } from '@/features/profile/queries';

export const SHORT_TREND_DAY_COUNT = 7;
export const LONG_TREND_DAY_COUNT = 30;
/** VO2 max can be measured months apart, and its latest value is still shown. */
const LOOKBACK_DAY_COUNT = 90;
const DEFAULT_DASHBOARD_METRICS: HealthMetric[] = ['sleep_min', 'rhr', 'hrv', 'active_kcal'];

export const ACCESS_REQUESTED_KEY = 'wasHealthAccessRequested';

export interface HealthActivity {
  /** The metrics with a sample in the last week, from this phone or another. */
  recentMetrics: HealthMetric[];
  hasSampleToday: boolean;
  wasAccessRequested: boolean;
}

export async function loadReadiness({ reader, today }: QueryContext): Promise<Readiness> {
  const ratingFilter = { fromDate: addDays(today, -RATING_LIFETIME_DAYS), toDate: today };
  return calculateReadiness({
    date: today,
    samples: await reader.listRecords('healthSample', { fromDate: addDays(today, -BASELINE_DAY_COUNT), toDate: today }),
    ratings: [
      ...(await reader.listRecords('checkIn', ratingFilter)),
      ...(await reader.listRecords('morningCheck', ratingFilter)),
    ],
  });
}

/** Returns a function that summarizes any metric over the last `dayCount` days. */
async function loadSummarizer(
  { reader, today }: QueryContext,
  dayCount: number,
): Promise<(metric: HealthMetric) => MetricSummary> {
  const { sex, birthYear } = await loadSettings(reader);
  const person = sex && birthYear ? { sex, age: Number(today.slice(0, 4)) - birthYear } : null;
  const samples = await reader.listRecords('healthSample', { fromDate: addDays(today, -LOOKBACK_DAY_COUNT) });
  const startDate = addDays(today, 1 - dayCount);
  return (metric) => summarizeMetric(HEALTH_NORMS, { metric, samples, startDate, today, person });
}

/** Returns the chosen metrics in the user's order. */
export async function loadDashboard(context: QueryContext): Promise<MetricSummary[]> {
  const { dashboardMetrics = DEFAULT_DASHBOARD_METRICS } = await loadSettings(context.reader);
  return dashboardMetrics.map(await loadSummarizer(context, SHORT_TREND_DAY_COUNT));
}

export async function loadMetricSummary(context: QueryContext, metric: HealthMetric): Promise<MetricSummary> {
  return (await loadSummarizer(context, LONG_TREND_DAY_COUNT))(metric);
}

export async function loadHealthActivity({ reader, today }: QueryContext): Promise<HealthActivity> {
  const samples = await reader.listRecords('healthSample', { fromDate: addDays(today, 1 - SHORT_TREND_DAY_COUNT) });
  return {
    recentMetrics: [...new Set(samples.map(({ metric }) => metric))],
    hasSampleToday: samples.some(({ date }) => date === today),
    wasAccessRequested: (await reader.getLocalValue<boolean>(ACCESS_REQUESTED_KEY)) ?? false,
  };
}
