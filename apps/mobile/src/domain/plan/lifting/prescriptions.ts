import type { Experience, PhaseName } from '@/api/schema.gen';

import type { Exercise } from '../../exercise';
import type { TargetRange } from '../exerciseSlot';
import type { LiftingGoalType, SlotRole } from './templates';

type PhaseReps = Readonly<Record<PhaseName, TargetRange>>;

export const REST_SECONDS: Readonly<Record<LiftingGoalType, Readonly<Record<SlotRole, number>>>> = {
  muscle_gain: { main: 120, compound: 90, accessory: 90 },
  strength: { main: 180, compound: 90, accessory: 60 },
  fat_loss: { main: 90, compound: 60, accessory: 60 },
};

/** Weekly sets per major muscle, from the lowest useful count to the highest. */
export const WEEKLY_SET_RANGES: Readonly<Record<LiftingGoalType, Readonly<Record<Experience, TargetRange>>>> = {
  muscle_gain: { novice: [6, 10], intermediate: [10, 16], advanced: [12, 20] },
  strength: { novice: [6, 10], intermediate: [8, 14], advanced: [10, 18] },
  fat_loss: { novice: [4, 8], intermediate: [6, 12], advanced: [8, 14] },
};

const MAIN_REPS: Readonly<Record<LiftingGoalType, PhaseReps>> = {
  muscle_gain: { base: [10, 15], build: [8, 12], peak: [6, 10], taper: [6, 10] },
  strength: { base: [8, 8], build: [5, 6], peak: [3, 3], taper: [2, 3] },
  fat_loss: { base: [10, 15], build: [8, 12], peak: [8, 12], taper: [8, 12] },
};
const SUPPORT_REPS: Readonly<Record<LiftingGoalType, PhaseReps>> = {
  muscle_gain: { base: [12, 15], build: [10, 12], peak: [8, 10], taper: [8, 10] },
  strength: { base: [10, 12], build: [8, 12], peak: [8, 12], taper: [8, 12] },
  fat_loss: { base: [12, 15], build: [10, 12], peak: [10, 12], taper: [10, 12] },
};
const NOVICE_MIN_REPS = 3;
// Dumbbells and kettlebells cannot be brought into position safely at a load for two or three repetitions.
const NON_BARBELL_STRENGTH_REPS: PhaseReps = { base: [8, 12], build: [6, 10], peak: [5, 8], taper: [5, 8] };

interface RepQuery {
  goalType: LiftingGoalType;
  experience: Experience;
  phase: PhaseName;
  role: SlotRole;
}

export function selectLoadedReps(exercise: Exercise, { goalType, experience, phase, role }: RepQuery): TargetRange {
  if (role !== 'main') return SUPPORT_REPS[goalType][phase];
  if (goalType === 'strength' && exercise.loadType !== 'barbell') return NON_BARBELL_STRENGTH_REPS[phase];
  const [target, maxTarget] = MAIN_REPS[goalType][phase];
  return [experience === 'novice' ? Math.max(target, NOVICE_MIN_REPS) : target, maxTarget];
}
