import type { HealthMetric } from '@/api/schema.gen';

export const HEALTH_PRESETS = ['rested', 'tired', 'exhausted', 'no_data', 'failing'] as const;
export const HEALTH_PERMISSIONS = ['undetermined', 'granted', 'denied', 'update_required', 'unavailable'] as const;

type HealthPreset = (typeof HEALTH_PRESETS)[number];

export interface HealthState {
  healthPermission: (typeof HEALTH_PERMISSIONS)[number];
  healthPreset: HealthPreset;
}

/** One week that repeats, so that any 7 days have the same mean: 60 ms of HRV and a pulse of 55. */
export const WEEKLY_VALUES: Record<HealthMetric, readonly (number | null)[]> = {
  sleep_min: [452, 428, 395, 470, 441, 486, 418],
  rhr: [54, 55, 57, 53, 55, 56, 55],
  hrv: [62, 59, 54, 65, 60, 63, 57],
  vo2max: [null, 44.1, null, null, 44.6, null, null],
  distance_m: [6400, 8900, null, 5200, 9800, 12_300, 4100],
  active_kcal: [520, 640, 310, 580, 720, 860, 350],
};

/** Today's values. A metric that is not listed follows the weekly pattern. */
export const PRESET_VALUES: Partial<Record<HealthPreset, Partial<Record<HealthMetric, number>>>> = {
  rested: { sleep_min: 440, hrv: 64, rhr: 53 },
  tired: { sleep_min: 360, hrv: 51, rhr: 58 },
  exhausted: { sleep_min: 240, hrv: 42, rhr: 55 },
};
