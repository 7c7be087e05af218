import { bodyAreaValues } from '@/api/schema.gen';
import { hasExternalLoad, MUSCLES, stressesAnyArea } from '@/domain/exercise';

import { EXERCISE_CATALOG, EXERCISES, getExercise } from '.';

function listIds(predicate: (exercise: (typeof EXERCISES)[number]) => unknown) {
  return EXERCISES.filter(predicate).map(({ id }) => id);
}

describe('exercise catalog', () => {
  it('has at least 120 exercises', () => {
    expect(EXERCISES.length).toBeGreaterThanOrEqual(120);
  });

  it('has distinct snake_case ids', () => {
    expect(listIds(({ id }) => /^[a-z]+(_[a-z]+)*$/.test(id))).toHaveLength(EXERCISE_CATALOG.size);
  });

  it.each(['en', 'es'] as const)('has distinct names and cues in %s', (language) => {
    const texts = EXERCISES.flatMap(({ name, cues }) => [name[language], cues.map((cue) => cue[language]).join()]);

    expect(new Set(texts).size).toBe(2 * EXERCISES.length);
  });

  it('gives every exercise three or four cues in both languages', () => {
    const actual = listIds(({ cues }) => ![3, 4].includes(cues.filter(({ en, es }) => en && es && en !== es).length));

    expect(actual).toEqual([]);
  });

  it('lists only other existing exercises as substitutes and harder variations', () => {
    const actual = listIds(({ id, substituteIds, harderVariationId }) =>
      [...substituteIds, ...(harderVariationId ? [harderVariationId] : [])].some(
        (otherId) => otherId === id || !EXERCISE_CATALOG.has(otherId),
      ),
    );

    expect(actual).toEqual([]);
  });

  it('gives every exercise a substitute that needs no equipment, or needs none itself', () => {
    const actual = listIds(({ id, substituteIds }) =>
      [id, ...substituteIds].every((otherId) => getExercise(otherId).equipment.length > 0),
    );

    expect(actual).toEqual([]);
  });

  it('substitutes cardio only with cardio', () => {
    const actual = listIds(({ measure, substituteIds }) =>
      substituteIds.some((otherId) => (getExercise(otherId).measure === 'cardio') !== (measure === 'cardio')),
    );

    expect(actual).toEqual([]);
  });

  it('has a first load for exactly the loaded exercises', () => {
    expect(listIds(({ firstLoadPercent }) => firstLoadPercent > 0)).toEqual(listIds(hasExternalLoad));
  });

  it('never lists the primary muscle as secondary', () => {
    expect(listIds(({ primaryMuscle, secondaryMuscles }) => secondaryMuscles.includes(primaryMuscle))).toEqual([]);
  });

  it('trains every muscle', () => {
    const actual = new Set(EXERCISES.flatMap((exercise) => [exercise.primaryMuscle, ...exercise.secondaryMuscles]));

    expect(actual).toEqual(new Set(MUSCLES));
  });

  it.each(bodyAreaValues)('keeps at least 10 exercises without equipment when the %s is restricted', (area) => {
    const actual = listIds((exercise) => exercise.equipment.length === 0 && !stressesAnyArea(exercise, [area]));

    expect(actual.length).toBeGreaterThanOrEqual(10);
  });

  it('names the id that it cannot find', () => {
    expect(() => getExercise('moon_walk')).toThrow('exerciseId "moon_walk"');
  });
});
