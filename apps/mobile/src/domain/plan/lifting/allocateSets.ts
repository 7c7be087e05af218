import type { Experience } from '@/api/schema.gen';

import { sumBy } from '../../collections';
import type { Exercise } from '../../exercise';
import type { TargetRange } from '../exerciseSlot';
import { PHASE_VOLUME_PERCENT } from '../planCalendar';
import { scaleSetCounts } from '../scaleSetCounts';
import { calculateExerciseMinutes, calculateSetMinutes, countSets, WARM_UP_MINUTES } from '../sessionDuration';
import { getPullBalance, listMuscleCredits, type MajorMuscle, type MuscleCredit } from './muscleVolume';
import type { SlotRole } from './templates';

export const MIN_SETS_PER_EXERCISE = 2;
const STANDARD_SET_COUNT = 3;
/** The limit for an exercise whose muscle is below its weekly minimum. */
const MAX_NEEDED_SET_COUNT = 4;
const MAX_SET_COUNTS: Readonly<Record<Experience, Readonly<Record<SlotRole, number>>>> = {
  novice: { main: 3, compound: 3, accessory: 2 },
  intermediate: { main: 4, compound: 3, accessory: 3 },
  advanced: { main: 4, compound: 4, accessory: 3 },
};

interface SlotCandidate {
  exercise: Exercise;
  role: SlotRole;
  restSeconds: number;
}

interface AllocationLimits {
  experience: Experience;
  sessionMinutes: number;
  weeklySetRange: TargetRange;
}

interface Slot extends SlotCandidate {
  credits: MuscleCredit[];
  setCount: number;
}

interface Week {
  sessions: Slot[][];
  muscleSets: Record<MajorMuscle, number>;
  /** Pulling sets minus pushing sets. */
  pullBalance: number;
}

export interface SetAllocation {
  /** Base-phase sets by session and slot, with 0 for a slot that is left out. */
  setCounts: number[][];
  /** Whether the days, the session length or the equipment kept a major muscle below its weekly minimum. */
  isBelowMinimum: boolean;
}

function changeSetCount(week: Week, slot: Slot, change: number): void {
  slot.setCount += change;
  week.pullBalance += change * getPullBalance(slot.exercise);
  for (const { muscle, credit } of slot.credits) week.muscleSets[muscle] += change * credit;
}

function listUsedSlots(session: readonly Slot[]): Slot[] {
  return session.filter(({ setCount }) => setCount > 0);
}

/** Returns the session's minutes in the build phase, assuming that the added sets have the longest rest. */
function calculateBuildMinutes(session: readonly Slot[]): number {
  const slots = listUsedSlots(session);
  const addedSetCount = Math.ceil((countSets(slots) * (PHASE_VOLUME_PERCENT.build - 100)) / 100);
  const longestRest = Math.max(...slots.map(({ restSeconds }) => restSeconds));
  return WARM_UP_MINUTES + calculateExerciseMinutes(slots) + addedSetCount * calculateSetMinutes(longestRest);
}

function getNextChange(slot: Slot): number {
  return slot.setCount === 0 ? MIN_SETS_PER_EXERCISE : 1;
}

/** Adds sets to the slots that `canGrow` accepts, one slot at a time, until none fits in its session any more. */
function growSlots(week: Week, sessionMinutes: number, canGrow: (slot: Slot) => boolean): void {
  const slotCount = Math.max(...week.sessions.map((session) => session.length));
  const fullSlots = new Set<Slot>();
  for (let hasGrown = true; hasGrown;) {
    hasGrown = false;
    // Slots are visited by position, so that the first session does not use up a muscle's weekly sets.
    for (let index = 0; index < slotCount; index += 1) {
      for (const session of week.sessions) {
        const slot = session[index];
        if (!slot || fullSlots.has(slot) || !canGrow(slot)) continue;
        const change = getNextChange(slot);
        const isFirstExercise = countSets(session) === 0;
        changeSetCount(week, slot, change);
        if (isFirstExercise || calculateBuildMinutes(session) <= sessionMinutes) {
          hasGrown = true;
        } else {
          changeSetCount(week, slot, -change);
          fullSlots.add(slot);
        }
      }
    }
  }
}

function hasPushSurplus(week: Week, percent: number): boolean {
  const sessions = week.sessions.map(listUsedSlots);
  const baseCounts = sessions.map((slots) => slots.map(({ setCount }) => setCount));
  const counts = scaleSetCounts(baseCounts, percent, MIN_SETS_PER_EXERCISE).flat();
  const balances = sessions.flat().map(({ exercise }, index) => getPullBalance(exercise) * (counts[index] ?? 0));
  return sumBy(balances, (balance) => balance) < 0;
}

/** Removes pushing sets, main lifts last, until the base, build and peak phases have at least as many pulling sets. */
function removePushSurplus(week: Week): void {
  const { base, build, peak } = PHASE_VOLUME_PERCENT;
  while ([base, build, peak].some((percent) => hasPushSurplus(week, percent))) {
    const pushes = listUsedSlots(week.sessions.flat())
      .filter(({ exercise }) => getPullBalance(exercise) < 0)
      .sort((first, second) => first.setCount - second.setCount)
      .reverse();
    const reducible = pushes.filter(({ setCount }) => setCount > MIN_SETS_PER_EXERCISE);
    const slot =
      reducible.find(({ role }) => role !== 'main') ??
      pushes.find(({ role }) => role === 'accessory') ??
      reducible[0] ??
      pushes.find(({ role }) => role === 'compound');
    if (!slot) return;
    changeSetCount(week, slot, slot.setCount > MIN_SETS_PER_EXERCISE ? -1 : -slot.setCount);
  }
}

/** Decides how many sets each slot of a base week gets, within the session length and the weekly range per muscle. */
export function allocateSets(
  candidates: readonly (readonly SlotCandidate[])[],
  { experience, sessionMinutes, weeklySetRange: [minWeeklySets, maxWeeklySets] }: AllocationLimits,
): SetAllocation {
  const week: Week = {
    sessions: candidates.map((session) =>
      session.map((slot) => ({ ...slot, credits: listMuscleCredits(slot.exercise), setCount: 0 })),
    ),
    muscleSets: { chest: 0, back: 0, shoulders: 0, quadriceps: 0, hamstrings: 0, glutes: 0 },
    pullBalance: 0,
  };
  const maxBaseSets = (maxWeeklySets * 100) / PHASE_VOLUME_PERCENT.build;
  const isWithinLimits = (slot: Slot, maxSets: number): boolean =>
    (getPullBalance(slot.exercise) >= 0 || week.pullBalance >= getNextChange(slot)) &&
    slot.credits.every(({ muscle, credit }) => week.muscleSets[muscle] + credit * getNextChange(slot) <= maxSets);
  const isNeeded = (slot: Slot): boolean =>
    slot.setCount < MAX_NEEDED_SET_COUNT &&
    slot.credits.some(({ muscle, credit }) => credit === 1 && week.muscleSets[muscle] < minWeeklySets);
  const grow = (canGrow: (slot: Slot) => boolean, maxSets = maxBaseSets): void =>
    growSlots(week, sessionMinutes, (slot) => canGrow(slot) && isWithinLimits(slot, maxSets));

  growSlots(week, sessionMinutes, (slot) => slot.role === 'main' && slot.setCount === 0);
  grow((slot) => slot.role === 'compound' && slot.setCount === 0);
  grow(
    (slot) => (slot.role === 'main' || getPullBalance(slot.exercise) > 0) && slot.setCount === MIN_SETS_PER_EXERCISE,
  );
  grow((slot) => isNeeded(slot) && slot.setCount < STANDARD_SET_COUNT);
  grow(isNeeded);
  grow((slot) => slot.setCount === 0);
  grow((slot) => slot.setCount < MAX_SET_COUNTS[experience][slot.role]);
  grow(
    (slot) =>
      getPullBalance(slot.exercise) > 0 &&
      slot.setCount < MAX_NEEDED_SET_COUNT &&
      hasPushSurplus(week, PHASE_VOLUME_PERCENT.build),
    maxWeeklySets,
  );
  removePushSurplus(week);
  const isBelowMinimum = Object.values(week.muscleSets).some((setCount) => setCount < minWeeklySets);

  return { setCounts: week.sessions.map((session) => session.map(({ setCount }) => setCount)), isBelowMinimum };
}
