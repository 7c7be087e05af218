import { HEALTH_NORMS } from '@/catalog/healthNorms';
import { addDays } from '../calendar';
import { summarizeMetric } from './metricSummary';

const today = '2027-03-10';

/** Summarizes one value per day, the last of them today. A null value has no sample. */
function summarizeValues(metric, values, { sex = 'male', age = 35, hrvMethod = undefined } = {}) {
  const samples = values
    .map((value, index) => ({
      id: `${index}`,
      metric,
      hrvMethod,
      value,
      date: addDays(today, index + 1 - values.length),
    }))
    .filter(({ value }) => value !== null);
  return summarizeMetric(HEALTH_NORMS, { metric, samples, startDate: addDays(today, -2), today, person: { sex, age } });
}

describe('summarizeMetric', () => {
  it('keeps a day without a sample as a gap', () => {
    const actual = summarizeValues('rhr', [55, null, 57]);

    expect(actual.trend.map(({ value }) => value)).toEqual([55, null, 57]);
  });

  it.each([
    { metric: 'vo2max', sex: 'male', age: 35, expected: [42.4, 56.5] },
    { metric: 'vo2max', sex: 'female', age: 40, expected: [26.7, 38.4] },
    { metric: 'vo2max', sex: 'female', age: 18, expected: [37.6, 51.3] },
    { metric: 'vo2max', sex: 'male', age: 90, expected: [24.4, 36.6] },
    { metric: 'sleep_min', sex: 'female', age: 64, expected: [420, 540] },
    { metric: 'sleep_min', sex: 'female', age: 65, expected: [420, 480] },
    { metric: 'rhr', sex: 'female', age: 30, expected: [57, 82] },
  ])('targets $expected for $metric, $sex, age $age', ({ metric, sex, age, expected }) => {
    const [actual] = summarizeValues(metric, [50], { sex, age }).ranges;

    expect([actual.minimum, actual.maximum]).toEqual(expected);
  });

  it('puts the HRV baseline before the published range', () => {
    const actual = summarizeValues('hrv', [80, 80, 80, 60], { hrvMethod: 'sdnn' });

    expect(actual.ranges).toEqual([
      { basis: 'baseline', minimum: 72, maximum: 88 },
      { basis: 'population', minimum: 27.8, maximum: 61.4 },
    ]);
  });

  it.each([
    { metric: 'sleep_min', values: [419], expected: 'below' },
    { metric: 'sleep_min', values: [420], expected: 'within' },
    { metric: 'sleep_min', values: [600], expected: 'above' },
    { metric: 'sleep_min', values: [450, null], expected: 'no_data' },
    { metric: 'vo2max', values: [45, null], expected: 'within' },
    { metric: 'rhr', values: [55, 55, 55, 60], expected: 'elevated' },
    { metric: 'distance_m', values: [4000], expected: 'no_range' },
  ])('classifies $metric values $values as $expected', ({ metric, values, expected }) => {
    expect(summarizeValues(metric, values).status).toBe(expected);
  });
});
