import type { GoalType, SessionTitleCode } from '@/api/schema.gen';

import type { MovementPattern } from '../../exercise';

export type LiftingGoalType = Exclude<GoalType, 'race'>;

/** Main lifts never rotate. Main and compound slots get their sets before any accessory is added. */
export type SlotRole = 'main' | 'compound' | 'accessory';

export interface SlotTemplate {
  readonly role: SlotRole;
  /** The slot takes the first pattern that the athlete has an exercise for. */
  readonly patterns: readonly MovementPattern[];
  /** Which of the pattern's variations to start with, so that the days of a week differ. */
  readonly variationIndex: number;
  /** The tested lift, which is used whenever its equipment is available. */
  readonly liftId?: string;
  readonly loadPercent?: number;
}

export interface SessionTemplate {
  readonly titleCode: SessionTitleCode;
  /** In the order performed. A short session loses the last ones. */
  readonly slots: readonly SlotTemplate[];
}

export const LIGHT_DAY_PERCENT = 80;
const MEDIUM_DAY_PERCENT = 90;

const FALLBACK_PATTERNS: Partial<Record<MovementPattern, MovementPattern>> = {
  squat: 'lunge',
  vertical_push: 'horizontal_push',
  vertical_pull: 'horizontal_pull',
  horizontal_pull: 'vertical_pull',
};

function defineRole(role: SlotRole): (pattern: MovementPattern, variationIndex?: number) => SlotTemplate {
  return (pattern, variationIndex = 0) => {
    const fallback = FALLBACK_PATTERNS[pattern];
    return { role, patterns: fallback ? [pattern, fallback] : [pattern], variationIndex };
  };
}

const main = defineRole('main');
const compound = defineRole('compound');
const accessory = defineRole('accessory');
const light = (lift: SlotTemplate): SlotTemplate => ({ ...lift, loadPercent: LIGHT_DAY_PERCENT });
const medium = (lift: SlotTemplate): SlotTemplate => ({ ...lift, loadPercent: MEDIUM_DAY_PERCENT });

function defineSession(titleCode: SessionTitleCode, ...slots: SlotTemplate[]): SessionTemplate {
  return { titleCode, slots };
}

function appendSlots(session: SessionTemplate, ...slots: SlotTemplate[]): SessionTemplate {
  return { ...session, slots: [...session.slots, ...slots] };
}

const SQUAT: SlotTemplate = { ...main('squat'), liftId: 'back_squat' };
const BENCH: SlotTemplate = { ...main('horizontal_push'), liftId: 'bench_press' };
const DEADLIFT: SlotTemplate = { ...main('hinge'), liftId: 'deadlift' };
export const TESTED_LIFTS: readonly SlotTemplate[] = [SQUAT, BENCH, DEADLIFT];

const PLANK = accessory('trunk_stability');
const CRUNCH = accessory('trunk_flexion');
const CALVES = accessory('calf_raise');
const LEG_CURL = accessory('knee_flexion');
const BICEPS = accessory('elbow_flexion');
const TRICEPS = accessory('elbow_extension');
const LATERAL_RAISE = accessory('lateral_raise');
const REAR_DELTS = accessory('reverse_fly');

// prettier-ignore
const SESSIONS = {
  fullBodyA: defineSession('full_body_a', main('squat'), main('horizontal_push'), compound('horizontal_pull'), compound('knee_flexion'), LATERAL_RAISE, PLANK, BICEPS, CALVES),
  fullBodyB: defineSession('full_body_b', main('hinge'), main('horizontal_push', 1), compound('vertical_pull'), compound('lunge'), accessory('vertical_push'), REAR_DELTS, CRUNCH, TRICEPS),
  fullBodyC: defineSession('full_body_c', main('squat', 1), main('horizontal_pull', 1), compound('horizontal_push', 2), compound('hinge', 1), accessory('hip_extension'), accessory('lateral_raise', 1), accessory('trunk_stability', 1), accessory('elbow_flexion', 1)),
  upperA: defineSession('upper_a', main('horizontal_push'), main('horizontal_pull'), compound('vertical_push'), compound('vertical_pull'), TRICEPS, BICEPS, accessory('chest_fly'), REAR_DELTS),
  upperB: defineSession('upper_b', main('horizontal_push', 1), main('vertical_pull'), compound('horizontal_pull', 1), compound('chest_fly', 1), LATERAL_RAISE, accessory('reverse_fly', 1), accessory('elbow_flexion', 1), accessory('elbow_extension', 1)),
  lowerA: defineSession('lower_a', main('squat'), compound('hinge', 1), compound('lunge'), LEG_CURL, CALVES, PLANK),
  lowerB: defineSession('lower_b', main('hinge'), compound('squat', 1), compound('hip_extension'), accessory('knee_flexion', 1), accessory('knee_extension'), accessory('calf_raise', 1), CRUNCH),
  pushA: defineSession('push_a', main('horizontal_push'), compound('vertical_push'), compound('chest_fly'), LATERAL_RAISE, TRICEPS, PLANK),
  pushB: defineSession('push_b', main('horizontal_push', 1), compound('horizontal_push', 2), accessory('lateral_raise', 1), accessory('elbow_extension', 1), accessory('trunk_stability', 1)),
  pullA: defineSession('pull_a', main('vertical_pull'), compound('horizontal_pull'), compound('reverse_fly'), BICEPS, accessory('shrug'), CRUNCH),
  pullB: defineSession('pull_b', main('horizontal_pull', 1), compound('vertical_pull', 1), compound('reverse_fly', 1), accessory('elbow_flexion', 1), accessory('elbow_flexion', 2), accessory('trunk_flexion', 1)),

  squatAndBench: defineSession('squat_day', SQUAT, BENCH, compound('horizontal_pull'), LEG_CURL, REAR_DELTS, PLANK),
  deadliftAndBench: defineSession('deadlift_day', DEADLIFT, medium(BENCH), light(SQUAT), compound('vertical_pull'), LATERAL_RAISE, CRUNCH),
  heavy: defineSession('heavy_day', SQUAT, BENCH, compound('horizontal_pull'), LEG_CURL, TRICEPS, PLANK),
  light: defineSession('light_day', light(SQUAT), light(BENCH), compound('vertical_pull'), REAR_DELTS, LATERAL_RAISE, CRUNCH),
  medium: defineSession('medium_day', medium(SQUAT), medium(BENCH), compound('horizontal_pull', 1), accessory('knee_flexion', 1), BICEPS),
  mediumWithDeadlift: defineSession('medium_day', medium(SQUAT), DEADLIFT, medium(BENCH), compound('horizontal_pull', 2), accessory('knee_flexion', 1), BICEPS),
  squat: defineSession('squat_day', SQUAT, compound('hinge'), accessory('lunge'), LEG_CURL, PLANK),
  bench: defineSession('bench_day', BENCH, compound('horizontal_pull'), compound('vertical_push'), accessory('vertical_pull'), TRICEPS, REAR_DELTS),
  deadlift: defineSession('deadlift_day', DEADLIFT, compound('vertical_pull', 1), compound('knee_flexion', 1), accessory('lunge', 1), CRUNCH),
  deadliftAndSquat: defineSession('deadlift_day', DEADLIFT, light(SQUAT), compound('knee_flexion', 1), CALVES, CRUNCH),
  lightDeadlift: defineSession('light_day', light(DEADLIFT), compound('vertical_pull'), REAR_DELTS, LATERAL_RAISE, CRUNCH),
  mediumBench: defineSession('upper_b', medium(BENCH), compound('horizontal_pull', 1), compound('vertical_pull'), accessory('horizontal_push', 1), LATERAL_RAISE, accessory('reverse_fly', 1), BICEPS),
  lightBench: defineSession('upper_a', light(BENCH), compound('horizontal_pull', 2), accessory('reverse_fly', 1), LATERAL_RAISE, TRICEPS),
};

const { fullBodyA, fullBodyB, fullBodyC, upperA, upperB, lowerA, lowerB, pushA, pushB, pullA, pullB } = SESSIONS;
const legsA: SessionTemplate = { ...lowerA, titleCode: 'legs_a' };
const legsB: SessionTemplate = { ...lowerB, titleCode: 'legs_b' };
const FULL_BODY = [fullBodyA, fullBodyB, fullBodyC];
const UPPER_LOWER = [lowerA, upperA, lowerB, upperB];

function appendFinishers(sessions: readonly SessionTemplate[]): SessionTemplate[] {
  return sessions.map((session, index) => appendSlots(session, accessory('conditioning', index)));
}

/** The lifting sessions of a week, by training days per week. Any further days are cardio. */
export const WEEK_TEMPLATES: Readonly<Record<LiftingGoalType, Readonly<Record<number, readonly SessionTemplate[]>>>> = {
  muscle_gain: {
    2: [fullBodyA, fullBodyB],
    3: FULL_BODY,
    4: UPPER_LOWER,
    5: [upperA, lowerA, pushB, pullB, legsB],
    6: [pushA, pullA, legsA, pushB, pullB, legsB],
  },
  strength: {
    2: [SESSIONS.squatAndBench, SESSIONS.deadliftAndBench],
    3: [SESSIONS.heavy, SESSIONS.light, SESSIONS.mediumWithDeadlift],
    4: [SESSIONS.squat, SESSIONS.bench, SESSIONS.deadliftAndSquat, SESSIONS.mediumBench],
    5: [SESSIONS.squat, SESSIONS.bench, SESSIONS.deadlift, SESSIONS.light, SESSIONS.mediumBench],
    6: [
      SESSIONS.heavy,
      SESSIONS.lightDeadlift,
      SESSIONS.medium,
      SESSIONS.lightBench,
      SESSIONS.deadlift,
      SESSIONS.light,
    ],
  },
  fat_loss: {
    2: appendFinishers([fullBodyA, fullBodyB]),
    3: appendFinishers(FULL_BODY),
    4: appendFinishers(FULL_BODY),
    5: appendFinishers(FULL_BODY),
    6: appendFinishers(UPPER_LOWER),
  },
};
