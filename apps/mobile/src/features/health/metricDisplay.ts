import { useTranslation } from 'react-i18next';
import type { HealthMetric } from '@/api/schema.gen';
import type { IconName } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import type { Tone } from '@/theme';

export const METRIC_STYLES: Record<HealthMetric, { icon: IconName; tone: Tone }> = {
  sleep_min: { icon: 'moon', tone: 'recovery' },
  rhr: { icon: 'heart', tone: 'health' },
  hrv: { icon: 'pulse', tone: 'training' },
  vo2max: { icon: 'speedometer', tone: 'nutrition' },
  distance_m: { icon: 'walk', tone: 'training' },
  active_kcal: { icon: 'flame', tone: 'effort' },
};

/** Returns a function that formats a metric's stored value with its unit. */
export function useMetricFormat(): (metric: HealthMetric, value: number) => string {
  const { t } = useTranslation('health');
  const format = useFormat();
  const formatters: Record<HealthMetric, (value: number) => string> = {
    sleep_min: (value) => format.minutes(value),
    rhr: (value) => format.quantity(value, t('units.bpm')),
    hrv: (value) => format.quantity(value, t('units.milliseconds')),
    vo2max: (value) => format.quantity(value, t('units.vo2max'), 1),
    distance_m: (value) => format.distance(value),
    active_kcal: (value) => format.quantity(value, t('units.kcal')),
  };
  return (metric, value) => formatters[metric](value);
}
