import type { EnduranceBlock, LoggedSet, PrescribedExercise, Prescription } from '@/api/schema.gen';

import { listExerciseIds } from '../adaptation/substitutes';
import { isPerformedSet } from '../adaptation/TrainingHistory';

interface StepProgress {
  exerciseId: string;
  /** One item per working set, which is null until the set is logged or skipped. */
  sets: (LoggedSet | null)[];
}

export interface ExerciseStep extends StepProgress {
  kind: 'exercise';
  prescribed: PrescribedExercise;
  warmUpSets: LoggedSet[];
}

export interface EnduranceStep extends StepProgress {
  kind: 'endurance';
  block: EnduranceBlock;
}

/** One page of the player: an exercise, or the session's run or cardio bout. */
export type SessionStep = ExerciseStep | EnduranceStep;

/** Pairs a prescription with its logged sets. `setCounts` holds the counts that the user has raised, by exercise id. */
export function listSessionSteps(
  { endurance, exercises }: Prescription,
  loggedSets: readonly LoggedSet[],
  setCounts: Readonly<Record<string, number>> = {},
): SessionStep[] {
  function listWorkingSets(exerciseId: string, prescribedCount: number): (LoggedSet | null)[] {
    const sets = loggedSets.filter((set) => set.exerciseId === exerciseId && !set.isWarmUp);
    const length = Math.max(prescribedCount, setCounts[exerciseId] ?? 0, ...sets.map((set) => set.setIndex + 1));
    return Array.from({ length }, (_, setIndex) => sets.find((set) => set.setIndex === setIndex) ?? null);
  }

  const steps = exercises.map((prescribed): SessionStep => {
    const { exerciseId, setCount } = prescribed;
    const warmUpSets = loggedSets.filter((set) => set.exerciseId === exerciseId && set.isWarmUp);
    return { kind: 'exercise', exerciseId, prescribed, warmUpSets, sets: listWorkingSets(exerciseId, setCount) };
  });
  if (!endurance) return steps;
  const { exerciseId } = endurance;
  return [{ kind: 'endurance', exerciseId, block: endurance, sets: listWorkingSets(exerciseId, 1) }, ...steps];
}

/** Returns `prescription` plus the exercises that were swapped out after a set was logged, so those sets are editable. */
export function appendSwappedOutExercises(prescription: Prescription, loggedSets: readonly LoggedSet[]): Prescription {
  const exercises = [...prescription.exercises];
  for (const { exerciseId, reps, durationSeconds, load } of loggedSets.filter(isPerformedSet)) {
    if (listExerciseIds({ ...prescription, exercises }).includes(exerciseId)) continue;
    const target = reps ?? durationSeconds ?? 0;
    exercises.push({
      exerciseId,
      slotId: exerciseId,
      setCount: loggedSets.filter((set) => set.exerciseId === exerciseId && !set.isWarmUp).length,
      measure: reps === undefined ? 'seconds' : 'reps',
      target,
      baseTarget: target,
      maxTarget: target,
      restSeconds: 0,
      load,
    });
  }
  return { ...prescription, exercises };
}

export function countOpenSets(steps: readonly SessionStep[]): number {
  return steps.flatMap((step) => step.sets).filter((set) => set === null).length;
}

/** Returns the first step with an open set after `currentIndex`, wrapping around, or null if no other step has one. */
export function findNextOpenStepIndex(steps: readonly SessionStep[], currentIndex: number): number | null {
  const openIndexes = steps.flatMap((step, index) => (index !== currentIndex && step.sets.includes(null) ? index : []));
  return openIndexes.find((index) => index > currentIndex) ?? openIndexes[0] ?? null;
}
