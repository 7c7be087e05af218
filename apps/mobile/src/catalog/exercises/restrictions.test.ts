import { type Athlete, type BodyArea, bodyAreaValues, experienceValues, type SessionContent } from '@/api/schema.gen';
import { findUnrelatedSubstitute, listExerciseIds, listSubstitutes } from '@/domain/adaptation/substitutes';
import { stressesAnyArea } from '@/domain/exercise';
import { generatePlan } from '@/domain/plan/generatePlan';
import { createPlanRequest, EQUIPMENT_SETS } from '@/testing/planFixtures';

import { EXERCISE_CATALOG, getExercise } from '.';

const FULL_BODY_WEEKS = EQUIPMENT_SETS.map((equipment, index) => {
  const request = createPlanRequest(
    { weekdays: [1, 4], targetDate: '2027-02-07' },
    { equipment, experience: experienceValues[index % experienceValues.length] },
  );
  return { athlete: request.athlete, sessions: generatePlan(request).sessions.slice(0, 2) };
});

function canReplaceEveryExercise(session: SessionContent, athlete: Athlete, area: BodyArea) {
  const usedIds = listExerciseIds(session);
  const constraints = { catalog: EXERCISE_CATALOG, athlete, restrictedAreas: [area], usedIds };
  return usedIds
    .map(getExercise)
    .filter((exercise) => stressesAnyArea(exercise, [area]))
    .every((exercise) => {
      const replacement = listSubstitutes(exercise, constraints)[0] ?? findUnrelatedSubstitute(exercise, constraints);
      if (replacement) usedIds.push(replacement.id);
      return replacement !== undefined;
    });
}

it.each(bodyAreaValues)('keeps a full session with every equipment set when the %s is restricted', (area) => {
  const actual = FULL_BODY_WEEKS.filter(
    ({ athlete, sessions }) => !sessions.every((session) => canReplaceEveryExercise(session, athlete, area)),
  );

  expect(actual.map(({ athlete }) => athlete.equipment)).toEqual([]);
});
