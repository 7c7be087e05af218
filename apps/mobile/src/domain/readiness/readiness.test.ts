import { addDays } from '../calendar';
import { calculateReadiness, getReadinessBand } from './readiness';

const date = '2027-03-10';

/** Builds one sample per value, the last of them on `date`. */
function buildSamples(metric, values, hrvMethod = undefined) {
  return values.map((value, index) => {
    const sampleDate = addDays(date, index + 1 - values.length);
    return { id: `${metric}:${hrvMethod}:${sampleDate}`, metric, hrvMethod, value, date: sampleDate };
  });
}

function buildRating(energy, sleep, ageInDays = 0) {
  const ratingDate = addDays(date, -ageInDays);
  return { id: `rating:${ratingDate}`, date: ratingDate, createdAt: `${ratingDate}T18:00:00.000Z`, energy, sleep };
}

describe('calculateReadiness', () => {
  it.each([
    { sleepMinutes: 240, hrv: 70, rhr: 60, energy: 10, expected: 27 },
    { sleepMinutes: 450, hrv: 100, rhr: 60, energy: 7, expected: 91 },
    { sleepMinutes: 390, hrv: 90, rhr: 62, energy: 5, expected: 66 },
    { sleepMinutes: 360, hrv: 85, rhr: 63, energy: 5, expected: 55 },
    { sleepMinutes: 600, hrv: 200, rhr: 40, energy: 10, expected: 100 },
    { sleepMinutes: 60, hrv: 20, rhr: 90, energy: 1, expected: 0 },
  ])(
    'scores $expected for $sleepMinutes min of sleep, HRV $hrv%, heart rate $rhr and energy $energy',
    ({ sleepMinutes, hrv, rhr, energy, expected }) => {
      const samples = [
        ...buildSamples('sleep_min', [sleepMinutes]),
        ...buildSamples('hrv', [100, 100, 100, hrv], 'sdnn'),
        ...buildSamples('rhr', [60, 60, 60, rhr]),
      ];

      const actual = calculateReadiness({ date, samples, ratings: [buildRating(energy, 1)] });

      expect(actual.score).toBe(expected);
    },
  );

  it.each([
    [5, 70],
    [3, 45],
    [2, 25],
  ])('scores ratings of %i as %i without health data', (rating, expected) => {
    const actual = calculateReadiness({ date, samples: [], ratings: [buildRating(rating, rating)] });

    expect(actual.score).toBe(expected);
  });

  it('gives the sleep rating the weight of measured sleep and rescales the weights', () => {
    const actual = calculateReadiness({ date, samples: [], ratings: [buildRating(10, 5)] });

    expect(actual.factors).toMatchObject([
      { input: 'sleep', origin: 'rating', weight: 0.8, contribution: 56 },
      { input: 'energy', origin: 'rating', weight: 0.2, contribution: 20 },
    ]);
  });

  it('has no score without any input', () => {
    const actual = calculateReadiness({ date, samples: [], ratings: [] });

    expect(actual).toMatchObject({ score: null, band: null, factors: [] });
  });

  it.each([
    [3, 70],
    [4, null],
    [-1, null],
  ])('scores a rating from %i days ago as %p', (ageInDays, expected) => {
    const actual = calculateReadiness({ date, samples: [], ratings: [buildRating(5, 5, ageInDays)] });

    expect(actual.score).toBe(expected);
  });

  it('uses the latest rating', () => {
    const actual = calculateReadiness({ date, samples: [], ratings: [buildRating(2, 2, 1), buildRating(9, 9, 2)] });

    expect(actual.score).toBe(25);
  });

  it('takes the baseline from the 7 days before the date', () => {
    const samples = buildSamples('rhr', [99, 57, 60, 60, 60, 60, 60, 63, 80]);

    const actual = calculateReadiness({ date, samples, ratings: [] });

    expect(actual.factors).toMatchObject([{ value: 80, baseline: 60 }]);
  });

  it('drops an input whose baseline has fewer than 3 days', () => {
    const actual = calculateReadiness({ date, samples: buildSamples('rhr', [60, 60, 60]), ratings: [] });

    expect(actual.missingInputs).toContainEqual({ input: 'rhr', reason: 'no_baseline' });
  });

  it('keeps the baselines of SDNN and RMSSD separate', () => {
    const samples = [...buildSamples('hrv', [30, 30, 30], 'rmssd'), ...buildSamples('hrv', [60, 60, 60, 60], 'sdnn')];

    const actual = calculateReadiness({ date, samples, ratings: [] });

    expect(actual.factors).toMatchObject([{ value: 60, baseline: 60 }]);
  });

  it('cites only the records that the score depends on', () => {
    const heartRates = buildSamples('rhr', [60, 60, 60, 60]);
    const rating = buildRating(5, 5);
    const samples = [...heartRates, ...buildSamples('distance_m', [4000])];

    const actual = calculateReadiness({ date, samples, ratings: [rating, buildRating(9, 9, 1)] });

    expect(actual.sourceIds).toEqual([rating, ...heartRates].map(({ id }) => id));
  });
});

describe('getReadinessBand', () => {
  it.each([
    [39, 'low'],
    [40, 'reduced'],
    [60, 'reduced'],
    [61, 'ready'],
  ])('classifies %i as %s', (score, expected) => {
    expect(getReadinessBand(score)).toBe(expected);
  });
});
