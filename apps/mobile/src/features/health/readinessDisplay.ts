import { useTranslation } from 'react-i18next';
import type { ReadinessBand, ReadinessFactor } from '@/domain/readiness/readiness';
import { chartColors, type Tone } from '@/theme';
import { useMetricFormat } from './metricDisplay';

export const BAND_STYLES: Record<ReadinessBand, { tone: Tone; gradient: readonly [string, string] }> = {
  ready: { tone: 'nutrition', gradient: [chartColors.peak, chartColors.base] },
  reduced: { tone: 'effort', gradient: [chartColors.adjusted, chartColors.peak] },
  low: { tone: 'health', gradient: [chartColors.heart, chartColors.adjusted] },
};

interface FactorText {
  label: string;
  valueText: string;
  baselineText: string | null;
}

/** Returns a function that words a readiness factor. */
export function useFactorText(): (factor: ReadinessFactor) => FactorText {
  const { t } = useTranslation('health');
  const formatMetric = useMetricFormat();
  return ({ input, origin, value, baseline }) => {
    if (input === 'energy' || origin === 'rating') {
      const label = t(input === 'energy' ? 'readiness.inputs.energy' : 'readiness.sleepQuality');
      return { label, valueText: t('readiness.rating', { value }), baselineText: null };
    }
    const metric = input === 'sleep' ? 'sleep_min' : input;
    return {
      label: t(`readiness.inputs.${input}`),
      valueText: formatMetric(metric, value),
      baselineText: baseline === null ? null : t('readiness.baseline', { value: formatMetric(metric, baseline) }),
    };
  };
}
