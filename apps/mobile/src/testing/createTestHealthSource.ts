import type { HealthMetric } from '@/api/schema.gen';
import { listDates } from '@/domain/calendar';
import type { HealthSource } from '@/services/health/healthSource';

type MetricValues = Partial<Record<HealthMetric, number>>;

const BASELINE_VALUES: MetricValues = {
  sleep_min: 450,
  hrv: 60,
  rhr: 55,
  vo2max: 44,
  distance_m: 8000,
  active_kcal: 600,
};

/** Six hours of sleep, HRV 15% below the baseline and a pulse 3 above it. */
export const TIRED_VALUES: MetricValues = { sleep_min: 360, hrv: 51, rhr: 58 };
/** Four hours of sleep and HRV 30% below the baseline. */
export const EXHAUSTED_VALUES: MetricValues = { sleep_min: 240, hrv: 42 };

/** Returns a connected hub with constant values, and `latestValues` on the last date of each read. */
export function createTestHealthSource(latestValues: MetricValues = {}): HealthSource {
  return {
    provider: 'apple_health',
    getAccess: async () => 'granted',
    requestAccess: async () => 'granted',
    openSettings: async () => undefined,
    read: async (metric, from, to) =>
      listDates(from, to).map((date) => ({
        date,
        value: (date === to ? latestValues[metric] : undefined) ?? BASELINE_VALUES[metric] ?? 0,
        hrvMethod: metric === 'hrv' ? 'sdnn' : undefined,
      })),
  };
}
