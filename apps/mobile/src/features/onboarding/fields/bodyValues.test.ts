import { z } from 'zod';

import { Formatter } from '@/i18n/formatter';

import { convertMeasurements, listBodyRules, toBodyProfile, toBodyValues } from './bodyValues';

const METRIC = new Formatter('en', 'metric');
const IMPERIAL = new Formatter('en', 'imperial');
const SAVED = {
  settings: { sex: 'male', birthYear: 1990, heightCm: 180 },
  bodyWeight: { value: 187, unit: 'lb' },
} as const;

function listErrors(values: ReturnType<typeof toBodyValues>) {
  const { error } = z.object(listBodyRules(values, METRIC, '2027-01-04')).safeParse(values);
  return error?.issues.map(({ message }) => message) ?? [];
}

describe('body values', () => {
  it.each(['72,5', ' 72.5 '])('reads the weight "%s" as 72.5', (weight) => {
    const actual = toBodyProfile({ ...toBodyValues(SAVED, METRIC), weight }, SAVED, METRIC);

    expect(actual.bodyWeight).toEqual({ value: 72.5, unit: 'kg' });
  });

  it.each([METRIC, IMPERIAL])('keeps the stored height and weight when saved unedited in $units units', (format) => {
    const { settings, bodyWeight } = toBodyProfile(toBodyValues(SAVED, format), SAVED, format);

    expect([settings.heightCm, bodyWeight]).toEqual([180, SAVED.bodyWeight]);
  });

  it('reads 6 feet without inches', () => {
    const values = { ...toBodyValues(SAVED, IMPERIAL), height: '6', heightInches: '' };

    expect(toBodyProfile(values, SAVED, IMPERIAL).settings.heightCm).toBe(182.9);
  });

  it('converts typed measurements when the units change', () => {
    const values = { ...toBodyValues(SAVED, METRIC), height: '166', weight: '61,5' };

    expect(convertMeasurements(values, 'imperial', METRIC)).toEqual({
      height: '5',
      heightInches: '5',
      weight: '135.6',
    });
  });

  it('names the allowed range for an absurd weight', () => {
    expect(listErrors({ ...toBodyValues(SAVED, METRIC), weight: '6000' })).toEqual(['Enter a value from 30 to 300.']);
  });

  it('names the allowed range for a height in meters', () => {
    expect(listErrors({ ...toBodyValues(SAVED, METRIC), height: '1,80' })).toEqual(['Enter a value from 100 to 250.']);
  });
});
