import type { HealthMetric } from '@/api/schema.gen';
import type { IconName } from '@/components';
import type { ReadinessBand } from '@/domain/readiness/readiness';
import { chartColors, type Tone } from '@/theme';

export const METRIC_STYLES: Record<HealthMetric, { icon: IconName; tone: Tone }> = {
  sleep_min: { icon: 'moon', tone: 'recovery' },
  rhr: { icon: 'heart', tone: 'health' },
  hrv: { icon: 'pulse', tone: 'training' },
  vo2max: { icon: 'speedometer', tone: 'nutrition' },
  distance_m: { icon: 'walk', tone: 'training' },
  active_kcal: { icon: 'flame', tone: 'effort' },
};

export const BAND_STYLES: Record<ReadinessBand, { tone: Tone; gradient: readonly [string, string] }> = {
  ready: { tone: 'nutrition', gradient: [chartColors.peak, chartColors.base] },
  reduced: { tone: 'effort', gradient: [chartColors.adjusted, chartColors.peak] },
  low: { tone: 'health', gradient: [chartColors.heart, chartColors.adjusted] },
};
