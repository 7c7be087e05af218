import type { HealthSample } from '@/api/schema.gen';
import { addDays, type CalendarDate } from '../calendar';
import { sortBy, sumBy } from '../collections';

export const BASELINE_DAY_COUNT = 7;
export const MIN_BASELINE_DAY_COUNT = 3;

export type DailySample = Pick<HealthSample, 'id' | 'metric' | 'date' | 'value' | 'hrvMethod'>;

interface Baseline {
  value: number;
  samples: DailySample[];
}

/** Returns the mean of one metric and HRV method over the 7 days before `date`, or null with fewer than 3 days. */
export function calculateBaseline(
  samples: readonly DailySample[],
  { metric, hrvMethod, date }: Pick<DailySample, 'metric' | 'hrvMethod'> & { date: CalendarDate },
): Baseline | null {
  const startDate = addDays(date, -BASELINE_DAY_COUNT);
  // Sorted, because a floating-point sum depends on its order and every phone must reach the same value.
  const previousSamples = sortBy(
    samples.filter(
      (sample) =>
        sample.metric === metric && sample.hrvMethod === hrvMethod && sample.date >= startDate && sample.date < date,
    ),
    (sample) => sample.date,
  );
  if (previousSamples.length < MIN_BASELINE_DAY_COUNT) return null;
  return { value: sumBy(previousSamples, (sample) => sample.value) / previousSamples.length, samples: previousSamples };
}
