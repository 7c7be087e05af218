import type { PrescribedExercise, Prescription } from '@/api/schema.gen';

import { convertLoadForReps, scaleLoad } from '../plan/loadArithmetic';
import {
  getSlotId,
  type AdjustedPlan,
  type AdjustedSession,
  type AdjustedSlot,
  type ResolvedLoad,
} from './AdjustedPlan';

/** Fills a slot with its exercise's working load, converted to the slot's rep target and percentage. */
export function resolveExercise(slot: AdjustedSlot, resolvedLoad: ResolvedLoad | undefined): PrescribedExercise {
  const exercise: PrescribedExercise = { ...slot, slotId: getSlotId(slot), baseTarget: slot.target };
  if (!resolvedLoad) return exercise;

  const { workingLoad, cause } = resolvedLoad;
  exercise.workingLoad = workingLoad;
  exercise.loadCause = cause;
  if (!slot.loadPercent) exercise.target = Math.min(slot.target + workingLoad.targetIncrease, slot.maxTarget);

  const { load, step } = workingLoad;
  if (load && step) {
    const heavyLoad =
      slot.measure === 'reps' ? convertLoadForReps(load, workingLoad.baseTarget, slot.target, step) : load;
    exercise.load = slot.loadPercent ? scaleLoad(heavyLoad, slot.loadPercent, 100, step) : heavyLoad;
  }
  return exercise;
}

export function resolvePrescription(plan: AdjustedPlan, session: AdjustedSession): Prescription {
  const { titleCode, exercises, endurance, event } = session.content;
  // The emergency routine is a minimal dose, so it takes none of the reps earned in full sessions.
  const isEmergency = titleCode === 'emergency';
  return {
    titleCode,
    exercises: exercises.map((slot) =>
      resolveExercise(slot, isEmergency ? undefined : plan.getLoad(slot.exerciseId, session.date)),
    ),
    endurance,
    event,
  };
}
