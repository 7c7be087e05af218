import { goalTypeValues } from '@/api/schema.gen';
import { getExercise } from '@/catalog/exercises';
import {
  createPlanRequest,
  createSampledPlan,
  EQUIPMENT_SETS,
  listViolations,
  samplePlanRequests,
} from '@/testing/planFixtures';

import { getWeekday, listDates } from '../calendar';
import { hasExternalLoad, hasRequiredEquipment } from '../exercise';
import { generatePlan } from './generatePlan';
import { estimateSessionMinutes } from './sessionDuration';

const PLANS = [
  ...samplePlanRequests(goalTypeValues, 400),
  ...EQUIPMENT_SETS.map((equipment, index) =>
    createPlanRequest({ type: index % 2 ? 'strength' : 'muscle_gain', targetDate: '2027-03-14' }, { equipment }),
  ),
].map(createSampledPlan);

describe('generatePlan', () => {
  it('schedules every chosen weekday from the start date, and no other day but the event', () => {
    const actual = listViolations(PLANS, ({ plan, goal, startDate }) => {
      const hasEvent = goal.type === 'race' || goal.type === 'strength';
      const expected = listDates(startDate, goal.targetDate).filter(
        (date) => goal.weekdays.includes(getWeekday(date)) || (hasEvent && date === goal.targetDate),
      );
      return plan.sessions.map(({ date }) => date).join() === expected.join();
    });

    expect(actual).toEqual([]);
  });

  it('ends only race and strength goals with an event', () => {
    const actual = listViolations(
      PLANS,
      ({ plan, goal }) => Boolean(plan.sessions.at(-1)!.event) === ['race', 'strength'].includes(goal.type),
    );

    expect(actual).toEqual([]);
  });

  it('leaves no session empty', () => {
    const actual = listViolations(PLANS, ({ plan }) =>
      plan.sessions.every(({ exercises, endurance, event }) => exercises.length >= 2 || endurance || event),
    );

    expect(actual).toEqual([]);
  });

  it('uses only available equipment', () => {
    const actual = listViolations(PLANS, ({ plan, athlete }) =>
      plan.sessions
        .flatMap(({ exercises, endurance }) => [...exercises, ...(endurance ? [endurance] : [])])
        .every(({ exerciseId }) => hasRequiredEquipment(getExercise(exerciseId), athlete.equipment)),
    );

    expect(actual).toEqual([]);
  });

  it('fits every session but the long run in the session length', () => {
    const actual = listViolations(PLANS, ({ plan, goal }) =>
      plan.sessions.every(
        (session) => session.titleCode === 'long_run' || estimateSessionMinutes(session) <= goal.sessionMinutes,
      ),
    );

    expect(actual).toEqual([]);
  });

  it('has an exercise at most once in a session', () => {
    const actual = listViolations(PLANS, ({ plan }) =>
      plan.sessions.every(
        ({ exercises }) => new Set(exercises.map((slot) => slot.exerciseId)).size === exercises.length,
      ),
    );

    expect(actual).toEqual([]);
  });

  it('has at least two sets per exercise outside the taper', () => {
    const actual = listViolations(PLANS, ({ weeks }) =>
      weeks.every(({ phase, sessions }) =>
        sessions.every(({ exercises }) => exercises.every(({ setCount }) => setCount >= (phase === 'taper' ? 1 : 2))),
      ),
    );

    expect(actual).toEqual([]);
  });

  it('has a starting load above zero for every loaded exercise', () => {
    const actual = listViolations(PLANS, ({ plan }) => {
      const loads = new Map(
        plan.startingLoads.map(({ exerciseId, workingLoad }) => [exerciseId, workingLoad.load!.value]),
      );
      return plan.sessions.every(({ exercises }) =>
        exercises.every(({ exerciseId }) => !hasExternalLoad(getExercise(exerciseId)) || loads.get(exerciseId)! > 0),
      );
    });

    expect(actual).toEqual([]);
  });

  it('ignores the order and repetition of weekdays', () => {
    const expected = generatePlan(createPlanRequest({ weekdays: [1, 3, 5] }));

    expect(generatePlan(createPlanRequest({ weekdays: [5, 1, 3, 1] }))).toEqual(expected);
  });

  it('refuses a race goal without race details', () => {
    expect(() => generatePlan(createPlanRequest({ type: 'race' }))).toThrow('goal.race is required');
  });
});
