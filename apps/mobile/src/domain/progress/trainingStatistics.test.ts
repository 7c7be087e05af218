import {
  calculateWeeklyTotals,
  countPersonalRecords,
  listOneRepMaxSeries,
  sumLiftedKilograms,
  sumRunMeters,
} from './trainingStatistics';

function buildSet(fields = {}) {
  const load = { value: 60, unit: 'kg' };
  return { date: '2027-03-08', exerciseId: 'back_squat', isWarmUp: false, isSkipped: false, reps: 10, load, ...fields };
}

describe('sumLiftedKilograms', () => {
  it('leaves out warm-up and skipped sets', () => {
    expect(sumLiftedKilograms([buildSet(), buildSet({ isWarmUp: true }), buildSet({ isSkipped: true })])).toBe(600);
  });

  it('converts pounds', () => {
    expect(sumLiftedKilograms([buildSet({ load: { value: 100, unit: 'lb' } })])).toBeCloseTo(453.59);
  });
});

describe('sumRunMeters', () => {
  it('leaves out other cardio', () => {
    const sets = ['running', 'stationary_bike'].map((exerciseId) => buildSet({ exerciseId, distanceMeters: 5000 }));

    expect(sumRunMeters(sets)).toBe(5000);
  });
});

describe('listOneRepMaxSeries', () => {
  it.each([
    [1, 60],
    [6, 72],
    [15, 90],
  ])('estimates %i reps of 60 kg as %i kg', (reps, expected) => {
    expect(listOneRepMaxSeries([buildSet({ reps })])[0].points[0].value).toBeCloseTo(expected);
  });

  it.each([{ reps: 0 }, { reps: 16 }, { load: undefined }])('makes no estimate from %p', (fields) => {
    expect(listOneRepMaxSeries([buildSet(fields)])).toEqual([]);
  });

  it("takes each date's best set, oldest date first", () => {
    const [actual] = listOneRepMaxSeries([
      buildSet({ date: '2027-03-10', reps: 1 }),
      buildSet({ reps: 1 }),
      buildSet({ reps: 15 }),
    ]);

    expect(actual.points).toEqual([
      { date: '2027-03-08', value: 90 },
      { date: '2027-03-10', value: 60 },
    ]);
  });
});

describe('countPersonalRecords', () => {
  it.each([
    [10, 0],
    [11, 1],
  ])('counts %i reps after 10 as %i', (reps, expected) => {
    expect(countPersonalRecords([buildSet(), buildSet({ date: '2027-03-10', reps })])).toBe(expected);
  });
});

describe('calculateWeeklyTotals', () => {
  it('totals weeks from Monday to Sunday and keeps empty ones', () => {
    const sets = ['2027-03-01', '2027-03-07', '2027-03-15'].map((date) => buildSet({ date }));

    const actual = calculateWeeklyTotals(sets, { today: '2027-03-17', weekCount: 3 }, sumLiftedKilograms);

    expect(actual).toEqual([
      { date: '2027-03-01', value: 1200 },
      { date: '2027-03-08', value: 0 },
      { date: '2027-03-15', value: 600 },
    ]);
  });
});
