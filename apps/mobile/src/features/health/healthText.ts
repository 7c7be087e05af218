import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import type { HealthMetric } from '@/api/schema.gen';
import type { MetricSummary } from '@/domain/health/metricSummary';
import type { TargetRange } from '@/domain/health/targetRange';
import type { ReadinessFactor } from '@/domain/readiness/readiness';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { useFormat } from '@/i18n/useFormat';

interface FactorText {
  label: string;
  valueText: string;
  baselineText: string | null;
}

/** Words health data in one language and unit system. Each method is named after what it formats. */
export class HealthText {
  private readonly t: TFunction<'health'>;

  constructor(private readonly format: Formatter) {
    this.t = i18n.getFixedT(format.language, 'health');
  }

  /** 7 h 20 min, or 53 bpm, from the stored value */
  value(metric: HealthMetric, value: number): string {
    const { format, t } = this;
    switch (metric) {
      case 'sleep_min':
        return format.minutes(value);
      case 'rhr':
        return format.quantity(value, t('units.bpm'));
      case 'hrv':
        return format.quantity(value, t('units.milliseconds'));
      case 'vo2max':
        return format.quantity(value, t('units.vo2max'), 1);
      case 'distance_m':
        return format.distance(value);
      case 'active_kcal':
        return format.quantity(value, t('units.kcal'));
    }
  }

  /** 54 to 66 ms. The unit is named once. */
  range(metric: HealthMetric, { minimum, maximum }: TargetRange): string {
    return this.t('range', {
      minimum: this.value(metric, minimum).replace(/\s\D+$/, ''),
      maximum: this.value(metric, maximum),
    });
  }

  advice({ metric, status }: MetricSummary): string {
    const isMetricSpecific = status === 'below' || status === 'within' || status === 'above';
    return isMetricSpecific ? this.t(`metrics.${metric}.${status}`) : this.t(`detail.advice.${status}`);
  }

  factor({ input, origin, value, baseline }: ReadinessFactor): FactorText {
    const { t } = this;
    if (input === 'energy' || origin === 'rating') {
      const label = t(input === 'energy' ? 'readiness.inputs.energy' : 'readiness.sleepQuality');
      return { label, valueText: t('readiness.rating', { value }), baselineText: null };
    }
    const metric = input === 'sleep' ? 'sleep_min' : input;
    return {
      label: t(`readiness.inputs.${input}`),
      valueText: this.value(metric, value),
      baselineText: baseline === null ? null : t('readiness.baseline', { value: this.value(metric, baseline) }),
    };
  }
}

export function useHealthText(): HealthText {
  const format = useFormat();
  return useMemo(() => new HealthText(format), [format]);
}
