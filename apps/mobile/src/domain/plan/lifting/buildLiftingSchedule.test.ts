import { type BaselineSession, experienceValues } from '@/api/schema.gen';
import { getExercise } from '@/catalog/exercises';
import {
  createPlanRequest,
  createSampledPlan,
  listViolations,
  type SampledPlan,
  samplePlanRequests,
} from '@/testing/planFixtures';

import { sumBy } from '../../collections';
import { countSets } from '../sessionDuration';
import { getPullBalance, listMuscleCredits, MAJOR_MUSCLES } from './muscleVolume';
import { WEEKLY_SET_RANGES } from './prescriptions';
import type { LiftingGoalType } from './templates';

const GOAL_TYPES = ['muscle_gain', 'strength', 'fat_loss'] as const;
const WEEKDAY_SETS = [
  [1, 4],
  [1, 3, 5],
  [1, 2, 4, 6],
  [1, 2, 3, 5, 6],
  [1, 2, 3, 4, 5, 6],
];
const PLANS = samplePlanRequests(GOAL_TYPES, 400).map(createSampledPlan);
const FULL_GYM_PLANS = GOAL_TYPES.flatMap((type) =>
  experienceValues.flatMap((experience) =>
    WEEKDAY_SETS.flatMap((weekdays) =>
      [60, 75, 90].map((sessionMinutes) =>
        createSampledPlan(createPlanRequest({ type, weekdays, sessionMinutes }, { experience })),
      ),
    ),
  ),
);

const listSlots = (sessions: readonly BaselineSession[]) => sessions.flatMap(({ exercises }) => exercises);
const listLoadingWeeks = ({ weeks }: SampledPlan) => weeks.filter(({ isFull, phase }) => isFull && phase !== 'taper');
const getSetRange = ({ goal, athlete }: SampledPlan) =>
  WEEKLY_SET_RANGES[goal.type as LiftingGoalType][athlete.experience];

function countMuscleSets(sessions: readonly BaselineSession[], muscle: string) {
  return sumBy(listSlots(sessions), ({ exerciseId, setCount }) => {
    const credits = listMuscleCredits(getExercise(exerciseId));
    return setCount * (credits.find((credit) => credit.muscle === muscle)?.credit ?? 0);
  });
}

function countSessionsWith(sessions: readonly BaselineSession[], exerciseId: string) {
  return listSlots(sessions).filter((slot) => slot.exerciseId === exerciseId).length;
}

describe('lifting plans', () => {
  it('applies the phase factors to the weekly set total, down to two sets per exercise', () => {
    const percents = { base: 100, build: 110, peak: 95, taper: 60 };

    const actual = listViolations(PLANS, ({ weeks }) => {
      const fullWeeks = weeks.filter(({ isFull }) => isFull);
      const baseSlots = listSlots(fullWeeks.find(({ phase }) => phase === 'base')?.sessions ?? []);
      return fullWeeks.every(({ phase, sessions }) => {
        const minimum = baseSlots.length * (phase === 'taper' ? 1 : 2);
        const expected = Math.max(minimum, Math.floor((countSets(baseSlots) * percents[phase]) / 100));
        return baseSlots.length === 0 || countSets(listSlots(sessions)) === expected;
      });
    });

    expect(actual).toEqual([]);
  });

  it('has at least as many pulling sets as pushing sets, given 45 minutes', () => {
    const actual = listViolations(
      PLANS.filter(({ goal }) => goal.sessionMinutes >= 45),
      (plan) =>
        listLoadingWeeks(plan).every(
          ({ sessions }) =>
            sumBy(listSlots(sessions), (slot) => slot.setCount * getPullBalance(getExercise(slot.exerciseId))) >= 0,
        ),
    );

    expect(actual).toEqual([]);
  });

  it('keeps each major muscle within its weekly maximum in the first block', () => {
    const actual = listViolations([...PLANS, ...FULL_GYM_PLANS], (plan) =>
      listLoadingWeeks(plan)
        .filter(({ phase, week }) => phase === 'base' && week <= 4)
        .every(({ sessions }) =>
          MAJOR_MUSCLES.every((muscle) => countMuscleSets(sessions, muscle) <= getSetRange(plan)[1]),
        ),
    );

    expect(actual).toEqual([]);
  });

  it('reaches the weekly minimum of each major muscle in a full gym, given four days of 75 minutes', () => {
    const actual = listViolations(
      FULL_GYM_PLANS.filter(({ goal }) => goal.sessionMinutes >= 75 && goal.weekdays.length >= 4),
      (plan) =>
        MAJOR_MUSCLES.every((muscle) => countMuscleSets(plan.weeks[0]!.sessions, muscle) >= getSetRange(plan)[0]),
    );

    expect(actual).toEqual([]);
  });

  it('trains each major muscle on at least two days in a full gym', () => {
    const actual = listViolations(FULL_GYM_PLANS, ({ weeks }) =>
      MAJOR_MUSCLES.every(
        (muscle) => weeks[0]!.sessions.filter((session) => countMuscleSets([session], muscle)).length >= 2,
      ),
    );

    expect(actual).toEqual([]);
  });

  it('says that time limits the volume of two 30-minute sessions', () => {
    const actual = createSampledPlan(createPlanRequest({ weekdays: [1, 4], sessionMinutes: 30 })).plan.notices;

    expect(actual).toContain('time_limits_volume');
  });

  it('has novices lift on at most four days', () => {
    const actual = listViolations(
      PLANS.filter(({ athlete }) => athlete.experience === 'novice'),
      (plan) =>
        listLoadingWeeks(plan).every(({ sessions }) => sessions.filter(({ endurance }) => !endurance).length <= 4),
    );

    expect(actual).toEqual([]);
  });

  it('never gives a novice fewer than three repetitions', () => {
    const actual = listViolations(
      PLANS.filter(({ athlete }) => athlete.experience === 'novice'),
      ({ plan }) => listSlots(plan.sessions).every(({ target }) => target >= 3),
    );

    expect(actual).toEqual([]);
  });

  it('keeps the main lifts in every week', () => {
    const actual = listViolations(PLANS, (plan) => {
      const mainLifts = listLoadingWeeks(plan).map(({ sessions }) =>
        listSlots(sessions).flatMap((slot) => (slot.isMainLift ? slot.exerciseId : [])),
      );
      return new Set(mainLifts.map(String)).size <= 1;
    });

    expect(actual).toEqual([]);
  });

  it('gives every lift with a light or medium day a heavy day in the same week', () => {
    const actual = listViolations(PLANS, (plan) =>
      listLoadingWeeks(plan).every(({ sessions }) => {
        const slots = listSlots(sessions);
        return slots.every((slot) => slots.some((other) => other.exerciseId === slot.exerciseId && !other.loadPercent));
      }),
    );

    expect(actual).toEqual([]);
  });

  it('rotates accessories every five weeks of a 12-week plan', () => {
    const { weeks } = createSampledPlan(createPlanRequest());
    const selections = weeks.map(({ sessions }) => String(listSlots(sessions).map(({ exerciseId }) => exerciseId)));

    const actual = weeks.filter((_, index) => selections[index] !== selections[index - 1]).map(({ week }) => week);

    expect(actual).toEqual([1, 6]);
  });

  it.each([
    [WEEKDAY_SETS[0], [2, 2, 1]],
    [WEEKDAY_SETS[3], [2, 3, 1]],
    [WEEKDAY_SETS[4], [3, 4, 2]],
  ])('trains squat, bench and deadlift on weekdays %j %j times', (weekdays, expected) => {
    const { sessions } = createSampledPlan(createPlanRequest({ type: 'strength', weekdays })).weeks[0]!;

    const actual = ['back_squat', 'bench_press', 'deadlift'].map((id) => countSessionsWith(sessions, id));

    expect(actual).toEqual(expected);
  });

  it('makes the day before a strength test a light day', () => {
    const actual = createSampledPlan(createPlanRequest({ type: 'strength' })).plan.sessions.at(-2);

    expect(actual).toMatchObject({ date: '2027-03-27', titleCode: 'light_day' });
  });

  it.each([
    [4, 1],
    [5, 2],
    [6, 2],
  ])('gives a %i-day fat-loss week %i cardio days', (dayCount, expected) => {
    const request = createPlanRequest({ type: 'fat_loss', weekdays: WEEKDAY_SETS[dayCount - 2] });

    const actual = createSampledPlan(request).weeks[0]!.sessions.filter(({ titleCode }) => titleCode === 'cardio');

    expect(actual).toHaveLength(expected);
  });
});
