import type { ExerciseSlot, PhaseName } from '@/api/schema.gen';

import type { MovementPattern } from '../../exercise';
import { buildExercisePools, selectExercise } from '../exerciseSelection';
import { createExerciseSlot, type TargetRange } from '../exerciseSlot';
import { MIN_SETS_PER_EXERCISE } from '../lifting/allocateSets';
import { PHASE_VOLUME_PERCENT } from '../planCalendar';
import type { PlanRequest } from '../planRequest';
import { scaleSetCounts } from '../scaleSetCounts';

const REST_SECONDS = 60;
const LOADED_REPS: TargetRange = [10, 12];
const MIN_SESSION_MINUTES = 25;
const FULL_BLOCK_MIN_SESSION_MINUTES = 60;

type BlockTemplate = readonly (readonly [patterns: readonly MovementPattern[], setCount: number])[];

const SQUAT: readonly MovementPattern[] = ['squat', 'lunge'];
const SHORT_BLOCK: BlockTemplate = [
  [SQUAT, 3],
  [['calf_raise'], 2],
];
const FULL_BLOCKS: readonly BlockTemplate[] = [
  [...SHORT_BLOCK, [['hip_extension'], 2]],
  [
    [SQUAT, 3],
    [['hinge'], 2],
    [['trunk_stability'], 2],
  ],
];

function selectTemplates(sessionMinutes: number): readonly BlockTemplate[] {
  if (sessionMinutes < MIN_SESSION_MINUTES) return [];
  return sessionMinutes < FULL_BLOCK_MIN_SESSION_MINUTES ? [SHORT_BLOCK] : FULL_BLOCKS;
}

/** Returns, for each phase, the exercises that follow up to two of the week's `easyDayCount` easy runs. */
export function buildStrengthBlocks(
  { goal, athlete, catalog }: PlanRequest,
  easyDayCount: number,
): Record<PhaseName, ExerciseSlot[][]> {
  // The block follows a run, so it uses what can be picked up without warm-up sets or a trip to the gym.
  const equipment = athlete.equipment.filter((item) => item === 'dumbbell' || item === 'kettlebell' || item === 'band');
  const pools = buildExercisePools(catalog, { ...athlete, equipment });
  const blocks = selectTemplates(goal.sessionMinutes)
    .slice(0, easyDayCount)
    .map((template) =>
      template.flatMap(([patterns, setCount]) => {
        const exercise = selectExercise(pools, patterns, 0, []);
        const options = {
          experience: athlete.experience,
          setCount,
          restSeconds: REST_SECONDS,
          loadedReps: LOADED_REPS,
        };
        return exercise ? [createExerciseSlot(exercise, options)] : [];
      }),
    );

  const scaleBlocks = (phase: PhaseName): ExerciseSlot[][] => {
    const baseCounts = blocks.map((slots) => slots.map(({ setCount }) => setCount));
    const counts = scaleSetCounts(
      baseCounts,
      PHASE_VOLUME_PERCENT[phase],
      phase === 'taper' ? 1 : MIN_SETS_PER_EXERCISE,
    );
    return blocks.map((slots, blockIndex) =>
      slots.map((slot, slotIndex) => ({ ...slot, setCount: counts[blockIndex]?.[slotIndex] ?? slot.setCount })),
    );
  };
  return { base: blocks, build: scaleBlocks('build'), peak: scaleBlocks('peak'), taper: scaleBlocks('taper') };
}
