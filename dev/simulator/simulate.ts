import { adjustmentRuleValues, type Adjustment, type BodyArea, type Phase, type Prescription } from '@/api/schema.gen';
import { getExercise } from '@/catalog/exercises';
import { sortBy } from '@/domain/collections';
import { evaluatePlan } from '@/features/training/commands';
import { createTestContext } from '@/testing/createTestContext';
import { requirePlan } from '@/testing/trainingDriver';
import { replayScenario } from './replayScenario';
import { parseScenario } from './scenarioSchema';

interface ExerciseOutput {
  exerciseId: string;
  setCount: number;
  stressedAreas: readonly BodyArea[];
}

export interface SimulationOutput {
  phases: Pick<Phase, 'name' | 'startWeek' | 'endWeek'>[];
  weeks: {
    week: number;
    baselineSetCount: number;
    setCount: number;
    sessions: { date: string; exercises: ExerciseOutput[] }[];
  }[];
  adjustments: Adjustment[];
}

/** A run, a cardio bout and each part of the event are listed with one set, which the week's totals leave out. */
function listExercises({ endurance, event, exercises }: Prescription): ExerciseOutput[] {
  const singleSetIds = [...(endurance ? [endurance.exerciseId] : []), ...(event?.exerciseIds ?? [])];
  return [...singleSetIds.map((exerciseId) => ({ exerciseId, setCount: 1 })), ...exercises].map(
    ({ exerciseId, setCount }) => ({ exerciseId, setCount, stressedAreas: getExercise(exerciseId).stressedAreas }),
  );
}

function getAppendOrder({ createdAt, rule, scopeDate, revision }: Adjustment): string {
  const numbers = [adjustmentRuleValues.indexOf(rule), revision].map((value) => String(value).padStart(4, '0'));
  return [createdAt, numbers[0], scopeDate, numbers[1]].join(' ');
}

/** Replays a scenario on an empty database and returns the state after its last item. */
export async function simulate(input: unknown): Promise<SimulationOutput> {
  const scenario = parseScenario(input);
  const context = await createTestContext();
  await replayScenario(context, scenario);
  await evaluatePlan(context);
  const { baseline, weeks } = await requirePlan(context);
  const adjustments = await context.database.listRecords('adjustment');
  await context.database.close();
  return {
    phases: baseline.phases.map(({ name, startWeek, endWeek }) => ({ name, startWeek, endWeek })),
    weeks: weeks.map(({ week, baselineSetCount, setCount, sessions }) => ({
      week,
      baselineSetCount,
      setCount,
      sessions: sessions.map(({ date, prescription }) => ({ date, exercises: listExercises(prescription) })),
    })),
    adjustments: sortBy(adjustments, getAppendOrder),
  };
}
