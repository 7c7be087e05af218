import { type BodyArea, bodyAreaValues, experienceValues, goalTypeValues } from '@/api/schema.gen';
import { EXERCISE_CATALOG, getExercise } from '@/catalog/exercises';

import { stressesAnyArea } from '../exercise';
import { buildEmergencyRoutine } from './emergencyRoutine';
import { estimateSessionMinutes } from './sessionDuration';

const RESTRICTION_SETS: BodyArea[][] = [[], ...bodyAreaValues.map((area) => [area]), [...bodyAreaValues]];
const REQUESTS = goalTypeValues.flatMap((goalType) =>
  experienceValues.flatMap((experience) =>
    RESTRICTION_SETS.flatMap((restrictedAreas) =>
      [10, 15, 20].map((minutes) => ({ goalType, experience, restrictedAreas, minutes, catalog: EXERCISE_CATALOG })),
    ),
  ),
);

describe('buildEmergencyRoutine', () => {
  it('takes from 10 minutes to the requested minutes', () => {
    const actual = REQUESTS.filter((request) => {
      const minutes = estimateSessionMinutes(buildEmergencyRoutine(request));
      return minutes < 10 || minutes > request.minutes;
    });

    expect(actual).toEqual([]);
  });

  it('needs no equipment and stresses no restricted area', () => {
    const actual = REQUESTS.flatMap((request) =>
      buildEmergencyRoutine(request)
        .exercises.map(({ exerciseId }) => getExercise(exerciseId))
        .filter((exercise) => exercise.equipment.length > 0 || stressesAnyArea(exercise, request.restrictedAreas)),
    );

    expect(actual).toEqual([]);
  });

  it('differs by goal', () => {
    const routines = goalTypeValues.map((goalType) => buildEmergencyRoutine({ ...REQUESTS[0]!, goalType }));

    expect(new Set(routines.map((routine) => JSON.stringify(routine))).size).toBe(goalTypeValues.length);
  });
});
