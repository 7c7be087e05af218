import type { LoadChange, LoadReason, LoggedSet, PrescribedExercise, Weight, WorkingLoad } from '@/api/schema.gen';

import { hasExternalLoad, type Exercise } from '../exercise';
import { getLoadStep } from '../plan/firstLoad';
import { MAX_LOAD, scaleLoad } from '../plan/loadArithmetic';
import { toGrams } from '../units';
import { LARGE_MISS_REP_COUNT, LOAD_DROP_PERCENT, LOAD_RISE_PERCENT } from './thresholds';

/** What one rep is worth in each measure. */
const TARGET_INCREMENTS = { reps: 1, seconds: 5 } as const;

export type LoadSuggestion = Pick<LoadChange, 'before' | 'after' | 'reason' | 'performedLoad'>;
type Outcome = Pick<LoadChange, 'after' | 'reason'>;

export function isRise(reason: LoadReason): boolean {
  return reason === 'raised' || reason === 'target_raised' || reason === 'weekly_progress';
}

function addSteps(load: Weight, stepCount: number, step: number): Weight {
  const value = Math.round((load.value + stepCount * step) * 1000) / 1000;
  return value > 0 ? { value: Math.min(value, MAX_LOAD[load.unit]), unit: load.unit } : load;
}

/**
 * Changes `load` by `percent`. A barbell load is rounded to a multiple of `step`. Other loads move by whole steps from
 * the load used, since a stack of 65, 75 and 85 lb has no 70.
 */
function changeByPercent(exercise: Exercise, load: Weight, percent: number, step: number): Weight {
  if (exercise.loadType === 'barbell') return scaleLoad(load, 1000 + percent * 10, 1000, step);
  return addSteps(load, Math.sign(percent) * Math.round((load.value * Math.abs(percent)) / (100 * step)), step);
}

/** Raises the load by 2.5%. Where that rounds to no change, adds a rep up to `maxTarget` and then takes one step. */
export function raiseWorkingLoad(
  exercise: Exercise,
  current: WorkingLoad,
  { measure, maxTarget }: Pick<PrescribedExercise, 'measure' | 'maxTarget'>,
): Outcome {
  const { load, step, baseTarget } = current;
  if (load && step) {
    const raised = changeByPercent(exercise, load, LOAD_RISE_PERCENT, step);
    if (raised.value > load.value) return { reason: 'raised', after: { ...current, load: raised } };
  }
  const targetIncrease = Math.min(current.targetIncrease + TARGET_INCREMENTS[measure], maxTarget - baseTarget);
  if (targetIncrease > current.targetIncrease)
    return { reason: 'target_raised', after: { ...current, targetIncrease } };
  if (!load || !step) {
    return { reason: exercise.harderVariationId ? 'harder_variation' : 'held_at_maximum', after: current };
  }
  if (load.value >= MAX_LOAD[load.unit]) return { reason: 'held_at_maximum', after: current };
  return { reason: 'raised', after: { ...current, load: addSteps(load, 1, step), targetIncrease: 0 } };
}

/** Lowers the load by `percent`, and by at least one step unless that would leave no load. */
export function lowerWorkingLoad(exercise: Exercise, current: WorkingLoad, percent: number): WorkingLoad {
  const { load, step } = current;
  if (!load || !step) return current;
  const lowered = changeByPercent(exercise, load, -percent, step);
  return { ...current, load: lowered.value < load.value ? lowered : addSteps(load, -1, step), targetIncrease: 0 };
}

function dropAfterMiss(exercise: Exercise, current: WorkingLoad, increment: number): Outcome {
  const after = current.load
    ? lowerWorkingLoad(exercise, current, LOAD_DROP_PERCENT)
    : { ...current, targetIncrease: Math.max(0, current.targetIncrease - increment) };
  const isUnchanged = after.load?.value === current.load?.value && after.targetIncrease === current.targetIncrease;
  return { reason: isUnchanged ? 'held_miss' : 'dropped', after };
}

function findLowestLoad(sets: readonly LoggedSet[]): Weight | undefined {
  const loads = sets.flatMap(({ load }) => (load && load.value > 0 ? [load] : []));
  return loads.sort((first, second) => toGrams(first) - toGrams(second))[0];
}

function toWorkingLoad(exercise: Exercise, slot: PrescribedExercise, load: Weight | undefined): WorkingLoad {
  const targets = { baseTarget: slot.baseTarget, targetIncrease: slot.target - slot.baseTarget };
  return load ? { load, step: getLoadStep(exercise, load.unit), ...targets } : targets;
}

function chooseOutcome(
  exercise: Exercise,
  slot: PrescribedExercise,
  sets: readonly LoggedSet[],
  current: WorkingLoad,
  isPainful: boolean,
): Outcome {
  const increment = TARGET_INCREMENTS[slot.measure];
  const getShortfall = (set: LoggedSet): number =>
    slot.target - ((slot.measure === 'reps' ? set.reps : set.durationSeconds) ?? 0);
  if (sets.every((set) => getShortfall(set) > 0)) return dropAfterMiss(exercise, current, increment);

  const prescribedShortfalls = sets.filter(({ setIndex }) => setIndex < slot.setCount).map(getShortfall);
  const largestShortfall = Math.max(0, ...prescribedShortfalls);
  if (largestShortfall >= LARGE_MISS_REP_COUNT * increment) return { reason: 'held_miss', after: current };
  if (largestShortfall > 0) return { reason: 'held_near_miss', after: current };
  if (prescribedShortfalls.length < slot.setCount) return { reason: 'held_incomplete', after: current };
  return isPainful ? { reason: 'held_pain', after: current } : raiseWorkingLoad(exercise, current, slot);
}

/**
 * Suggests the next working load from the lowest load of `sets`, the performed working sets of `slot` (at least one).
 * It drops when every set missed its target, rises when every prescribed set hit it, and otherwise stays.
 */
export function suggestLoad(
  exercise: Exercise,
  slot: PrescribedExercise,
  sets: readonly LoggedSet[],
  isPainful: boolean,
): LoadSuggestion {
  const performedLoad = hasExternalLoad(exercise) ? (findLowestLoad(sets) ?? slot.load) : undefined;
  const outcome = chooseOutcome(exercise, slot, sets, toWorkingLoad(exercise, slot, performedLoad), isPainful);
  return { ...outcome, before: toWorkingLoad(exercise, slot, slot.load), performedLoad };
}
