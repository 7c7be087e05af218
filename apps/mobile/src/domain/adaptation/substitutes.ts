import type {
  Athlete,
  BodyArea,
  EnduranceChange,
  ExerciseChange,
  ExerciseSlot,
  SessionContent,
} from '@/api/schema.gen';

import {
  hasExternalLoad,
  hasRequiredEquipment,
  stressesAnyArea,
  type Exercise,
  type ExerciseCatalog,
} from '../exercise';
import { isRun } from '../plan/endurance';
import { createExerciseSlot, type TargetRange } from '../plan/exerciseSlot';
import { estimateFirstLoad } from '../plan/firstLoad';
import { getSlotId, type AdjustedSession, type AdjustedSlot } from './AdjustedPlan';

const ACCESSORY_REPS: TargetRange = [8, 12];
/** Fewer reps than this suit only a barbell lift. */
const MIN_ACCESSORY_REP_COUNT = 6;

export interface SubstituteConstraints {
  catalog: ExerciseCatalog;
  athlete: Athlete;
  restrictedAreas: readonly BodyArea[];
  /** The exercises that the session already has. */
  usedIds: readonly string[];
}

export function listExerciseIds({ exercises, endurance }: SessionContent): string[] {
  return [...(endurance ? [endurance] : []), ...exercises].map(({ exerciseId }) => exerciseId);
}

/** Whether `candidate` can stand in for `exercise`. Cardio replaces only cardio. */
export function isAllowedSubstitute(
  exercise: Exercise,
  candidate: Exercise,
  constraints: SubstituteConstraints,
): boolean {
  return (
    (candidate.measure === 'cardio') === (exercise.measure === 'cardio') &&
    !constraints.usedIds.includes(candidate.id) &&
    hasRequiredEquipment(candidate, constraints.athlete.equipment) &&
    !stressesAnyArea(candidate, constraints.restrictedAreas)
  );
}

/** Lists the allowed substitutes of `exercise` in its own order, then the other exercises for the same muscle. */
export function listSubstitutes(exercise: Exercise, constraints: SubstituteConstraints): Exercise[] {
  const { catalog } = constraints;
  const listed = exercise.substituteIds.flatMap((id) => catalog.get(id) ?? []);
  const sameMuscle = [...catalog.values()].filter((other) => other.primaryMuscle === exercise.primaryMuscle);
  return [...new Set([...listed, ...sameMuscle])].filter((other) => isAllowedSubstitute(exercise, other, constraints));
}

/** Finds an exercise for an unaffected muscle. Trunk work comes first, as it tires nothing for the next session. */
export function findUnrelatedSubstitute(exercise: Exercise, constraints: SubstituteConstraints): Exercise | undefined {
  const candidates = [...constraints.catalog.values()].filter(
    (other) => other.pattern !== 'conditioning' && isAllowedSubstitute(exercise, other, constraints),
  );
  const usedMuscles = constraints.usedIds.map((id) => constraints.catalog.get(id)?.primaryMuscle);
  const preferred = candidates.filter(
    (other) =>
      other.suitedExperience.includes(constraints.athlete.experience) && !usedMuscles.includes(other.primaryMuscle),
  );
  return preferred.find(({ pattern }) => pattern.startsWith('trunk')) ?? preferred[0] ?? candidates[0];
}

/** Returns `slot` for `replacement`, with the same sets and rest, and with its rep range where that suits. */
function adaptSlot(slot: ExerciseSlot, replacement: Exercise, { experience }: Athlete): ExerciseSlot {
  const { setCount, restSeconds, loadPercent } = slot;
  const isTooHeavy = slot.target < MIN_ACCESSORY_REP_COUNT && replacement.loadType !== 'barbell';
  const loadedReps: TargetRange =
    slot.measure === 'reps' && !isTooHeavy ? [slot.target, slot.maxTarget] : ACCESSORY_REPS;
  const adapted = createExerciseSlot(replacement, { experience, setCount, restSeconds, loadedReps });
  return hasExternalLoad(replacement) ? { ...adapted, loadPercent } : adapted;
}

type SessionLabel = Pick<AdjustedSession, 'id' | 'date'>;

/** Returns the change that replaces or omits `slot`. A replacement starts from its own estimated load. */
export function createExerciseChange(
  { id: sessionId, date }: SessionLabel,
  slot: AdjustedSlot,
  replacement: Exercise | undefined,
  athlete: Athlete,
): ExerciseChange {
  const { slotId: _slotId, ...before } = slot;
  const change: ExerciseChange = { type: 'exercise', sessionId, date, slotId: getSlotId(slot), before };
  if (!replacement) return change;
  const after = adaptSlot(slot, replacement, athlete);
  const startingLoad = hasExternalLoad(replacement) ? estimateFirstLoad(replacement, athlete, after.target) : undefined;
  return { ...change, after, startingLoad };
}

/** Returns the change that turns `before` into equal minutes of `replacement`, or omits it. */
export function createEnduranceChange(
  { id: sessionId, date }: SessionLabel,
  before: EnduranceChange['before'],
  replacement: Exercise | undefined,
): EnduranceChange {
  const change: EnduranceChange = { type: 'endurance', sessionId, date, before };
  if (!replacement) return change;
  const after = { exerciseId: replacement.id, kind: 'cardio', minutes: before.minutes } as const;
  return { ...change, after, titleCode: isRun(before) ? 'cardio' : undefined };
}
