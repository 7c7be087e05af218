import { getExercise } from '@/catalog/exercises';

import { planAttempts } from './goalEvent';

const WORKING_LOAD = { load: { value: 100, unit: 'kg' }, step: 0.5, baseTarget: 3, targetIncrease: 0 } as const;

describe('planAttempts', () => {
  it('rises in three singles to just above the estimated maximum', () => {
    const actual = planAttempts(getExercise('back_squat'), WORKING_LOAD, 'intermediate', 'kg');

    expect(actual.map(({ load, reps }) => [load.value, reps])).toEqual([
      [97.5, 1],
      [102.5, 1],
      [110, 1],
    ]);
  });

  it('tests a novice on three repetitions', () => {
    const actual = planAttempts(getExercise('back_squat'), WORKING_LOAD, 'novice', 'kg');

    expect(actual.map(({ reps }) => reps)).toEqual([3, 3, 3]);
  });

  it('has no attempts for a bodyweight exercise', () => {
    expect(planAttempts(getExercise('push_up'), undefined, 'novice', 'kg')).toEqual([]);
  });
});
