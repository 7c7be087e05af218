import { calculateTrainingPaces, predictRaceSeconds } from './paces';

const RACE = { distance: 'half_marathon', weeklyMinutes: 150, longestRunMinutes: 60 } as const;
const RESULT = { distance: '5k', seconds: 1500 } as const;

describe('paces', () => {
  it('predicts 52:07 for 10 km from 25:00 for 5 km', () => {
    expect(predictRaceSeconds(RESULT, 10_000)).toBe(52 * 60 + 7);
  });

  it('derives each training pace from the recent result', () => {
    const actual = calculateTrainingPaces({ ...RACE, recentResult: RESULT });

    expect(actual).toEqual({ intervals: 300, tempo: 320, race: 327, easy: 392 });
  });

  it('has no paces without a recent result', () => {
    expect(calculateTrainingPaces(RACE)).toEqual({});
  });
});
