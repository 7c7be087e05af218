import { EXERCISES, getExercise } from '@/catalog/exercises';
import { createAthlete } from '@/testing/planFixtures';

import { hasExternalLoad } from '../exercise';
import { estimateFirstLoad } from './firstLoad';

describe('estimateFirstLoad', () => {
  it('estimates from body weight and marks the result as an estimate', () => {
    const actual = estimateFirstLoad(getExercise('back_squat'), createAthlete(), 8);

    expect(actual).toMatchObject({ load: { value: 60, unit: 'kg' }, isEstimate: true });
  });

  it('rounds down to a plate loading in pounds', () => {
    const actual = estimateFirstLoad(getExercise('back_squat'), createAthlete({ units: 'imperial' }), 8);

    expect(actual.load).toEqual({ value: 130, unit: 'lb' });
  });

  it('is never below the empty bar or one step, for the lightest novice', () => {
    const athlete = createAthlete({ sex: 'female', experience: 'novice', bodyWeight: { value: 30, unit: 'kg' } });

    const actual = EXERCISES.filter(hasExternalLoad).filter((exercise) => {
      const { load, step } = estimateFirstLoad(exercise, athlete, 15);
      return load!.value < (exercise.loadType === 'barbell' ? 20 : step!);
    });

    expect(actual).toEqual([]);
  });

  it('stops growing with body weight above 90 kg', () => {
    const [expected, actual] = [90, 160].map((value) =>
      estimateFirstLoad(getExercise('bench_press'), createAthlete({ bodyWeight: { value, unit: 'kg' } }), 8),
    );

    expect(actual).toEqual(expected);
  });

  it('gives a bodyweight exercise no load', () => {
    expect(estimateFirstLoad(getExercise('push_up'), createAthlete(), 10).load).toBeUndefined();
  });
});
