import { type Arbitrary, constantFrom, integer, oneof, record, sample, subarray } from 'fast-check';

import {
  type Athlete,
  type BaselineSession,
  type BaselineWeek,
  type Equipment,
  equipmentValues,
  experienceValues,
  type GoalSettings,
  type GoalType,
  type PlanContent,
  type RaceDetails,
  raceDistanceValues,
  sexValues,
  unitSystemValues,
} from '@/api/schema.gen';
import { EXERCISE_CATALOG } from '@/catalog/exercises';
import { addDays, countDaysBetween, listDates } from '@/domain/calendar';
import { generatePlan } from '@/domain/plan/generatePlan';
import { MAX_PLAN_DAYS, MIN_PLAN_DAYS } from '@/domain/plan/planCalendar';
import type { PlanRequest } from '@/domain/plan/planRequest';

/** Every subset of the equipment list, from none to a full gym. */
export const EQUIPMENT_SETS: Equipment[][] = Array.from({ length: 2 ** equipmentValues.length }, (_, mask) =>
  equipmentValues.filter((_item, index) => mask & (1 << index)),
);

export function createAthlete(overrides: Partial<Athlete> = {}): Athlete {
  return {
    sex: 'male',
    bodyWeight: { value: 80, unit: 'kg' },
    experience: 'intermediate',
    equipment: [...equipmentValues],
    units: 'metric',
    ...overrides,
  };
}

/** Defaults to 12 weeks of muscle gain on 4 days, from Monday 4 January 2027. */
export function createPlanRequest(goal: Partial<GoalSettings> = {}, athlete: Partial<Athlete> = {}): PlanRequest {
  return {
    goal: { type: 'muscle_gain', targetDate: '2027-03-28', weekdays: [1, 2, 4, 6], sessionMinutes: 60, ...goal },
    athlete: createAthlete(athlete),
    startDate: '2027-01-04',
    catalog: EXERCISE_CATALOG,
  };
}

const raceArbitrary: Arbitrary<RaceDetails> = record({
  distance: constantFrom(...raceDistanceValues),
  weeklyMinutes: integer({ min: 0, max: 600 }),
  longestRunMinutes: integer({ min: 0, max: 180 }),
}).map((race) => ({ ...race, longestRunMinutes: Math.min(race.longestRunMinutes, race.weeklyMinutes) }));

/** Returns a seeded sample of requests over every length, start weekday, day count, duration and equipment set. */
export function samplePlanRequests(goalTypes: readonly GoalType[], sampleCount: number): PlanRequest[] {
  const arbitrary = record({
    type: constantFrom(...goalTypes),
    startDate: constantFrom(...listDates('2027-01-04', '2027-01-10')),
    dayCount: integer({ min: MIN_PLAN_DAYS, max: MAX_PLAN_DAYS }),
    weekdays: subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 2, maxLength: 6 }),
    sessionMinutes: constantFrom(30, 45, 60, 75, 90),
    race: raceArbitrary,
    athlete: record({
      sex: constantFrom(...sexValues),
      experience: constantFrom(...experienceValues),
      equipment: oneof(constantFrom(...EQUIPMENT_SETS), constantFrom<Equipment[]>([], [...equipmentValues])),
      units: constantFrom(...unitSystemValues),
    }),
  });
  return sample(arbitrary, { numRuns: sampleCount, seed: 1 }).map(
    ({ startDate, dayCount, race, athlete, ...goal }) => ({
      ...createPlanRequest(
        { ...goal, targetDate: addDays(startDate, dayCount), ...(goal.type === 'race' && { race }) },
        athlete,
      ),
      startDate,
    }),
  );
}

export interface SampledPlan extends Omit<PlanRequest, 'catalog'> {
  plan: PlanContent;
  weeks: (BaselineWeek & { sessions: BaselineSession[]; isFull: boolean })[];
}

export function createSampledPlan(request: PlanRequest): SampledPlan {
  const plan = generatePlan(request);
  const weeks = plan.weeks.map((week) => ({
    ...week,
    sessions: plan.sessions.filter(({ date }) => date >= week.startDate && date <= week.endDate),
    isFull: countDaysBetween(week.startDate, week.endDate) === 6 && week.endDate < request.goal.targetDate,
  }));
  return { goal: request.goal, athlete: request.athlete, startDate: request.startDate, plan, weeks };
}

/** Describes the first plans for which `isValid` is false, so that a failed test shows their inputs. */
export function listViolations(plans: readonly SampledPlan[], isValid: (plan: SampledPlan) => boolean): string[] {
  return plans
    .filter((plan) => !isValid(plan))
    .slice(0, 3)
    .map(({ goal, athlete, startDate }) => JSON.stringify({ startDate, goal, athlete }));
}
