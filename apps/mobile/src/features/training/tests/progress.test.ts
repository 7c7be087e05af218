import {
  createFixedPlan,
  createRun,
  createSlot,
  findPlanWeek,
  findSession,
  listEntries,
  performNext,
} from '@/testing/fixedPlan';
import { performSession } from '@/testing/trainingDriver';
import { evaluatePlan, pausePlan, reportPain, saveCheckIn, skipSession, startEmergencyRoutine } from '../commands';

const NEAR_MISS = { missedReps: [1] };
const NEAR_MISS_WEEK = Array(4).fill(NEAR_MISS);

async function findSquatKilograms(context, date = '2027-01-11') {
  return (await findSession(context, date)).prescription.exercises[0].load.value;
}

async function findExplanation(context) {
  return (await listEntries(context, 'progress'))[0]?.adjustment.explanation;
}

describe('loads', () => {
  it('raises by 2.5% an exercise that the suggestions held for a miss of one rep', async () => {
    const context = await createFixedPlan();

    await performNext(context, ...NEAR_MISS_WEEK);

    expect(await findSquatKilograms(context)).toBe(61.5);
  });

  it.each([
    ['raised', { missedReps: [] }, 61.5],
    ['held for a miss of two reps', { missedReps: [2] }, 60],
    ['dropped', { missedReps: [1, 1, 1] }, 57],
  ])('leaves an exercise that a suggestion %s', async (_name, outcome, expected) => {
    const context = await createFixedPlan();

    await performNext(context, NEAR_MISS, NEAR_MISS, NEAR_MISS, outcome);

    expect(await findSquatKilograms(context)).toBe(expected);
  });

  it('lists the earlier rises without changing them again', async () => {
    const context = await createFixedPlan();

    await performNext(context, NEAR_MISS, NEAR_MISS, NEAR_MISS, 7);

    const [{ adjustment }] = await listEntries(context, 'progress');
    expect([adjustment.explanation.parameters.rises.length, adjustment.planChanges.length]).toEqual([5, 0]);
  });

  it('raises an exercise that has only light days', async () => {
    const content = { titleCode: 'light_day', exercises: [createSlot('back_squat', { loadPercent: 80 })] };
    const context = await createFixedPlan({ getContent: () => content });

    await performNext(context, 7, 7, 7, 7);

    expect(await findSquatKilograms(context)).toBe(49);
  });

  it('yields to the suggestion of a session started early on the same day', async () => {
    const context = await createFixedPlan();
    await performNext(context, ...NEAR_MISS_WEEK);

    await performSession(context, { id: (await findSession(context, '2027-01-11')).id, date: '2027-01-09' });

    expect(await findSquatKilograms(context, '2027-01-12')).toBe(63);
  });
});

describe('conditions', () => {
  it('waits for the last session of the week', async () => {
    const context = await createFixedPlan();

    await performNext(context, 7, 7, 7);

    expect(await findExplanation(context)).toBeUndefined();
  });

  it('accepts a mean effort of exactly 8 and pain 3', async () => {
    const context = await createFixedPlan();

    await performNext(context, 8, 7, 9, { effort: 8, pain: 3 });

    expect((await findExplanation(context)).code).toBe('progress_made');
  });

  it.each([
    ['effort_high', [8, 8, 8, 9]],
    ['pain', [7, { pain: 4 }, 7, 7]],
    ['sessions_not_rated', [7, { effort: null }, 7, 7]],
  ])('withholds progress for %s', async (condition, outcomes) => {
    const context = await createFixedPlan();

    await performNext(context, ...outcomes);

    expect(await findExplanation(context)).toMatchObject({
      code: 'progress_withheld',
      parameters: { failedConditions: [condition] },
    });
  });

  it('withholds progress when the week ends with a skipped session, and stores that date', async () => {
    const context = await createFixedPlan();
    await performNext(context, 7, 7, 7);
    await skipSession(context, (await findSession(context, '2027-01-09')).id);
    context.clock.setDate('2027-01-13');

    const [actual] = await evaluatePlan(context);

    expect(actual).toMatchObject({
      triggerData: { causeDate: '2027-01-11' },
      explanation: { parameters: { failedConditions: ['sessions_not_done'], doneCount: 3, sessionCount: 4 } },
    });
  });

  it('does not count an emergency routine as done', async () => {
    const context = await createFixedPlan();
    const { sessionId } = await startEmergencyRoutine(context);
    await saveCheckIn(context, { sessionId, effort: 5, pain: 1, painAreas: [], energy: 7, sleep: 7 });

    await performNext(context, 7, 7, 7);

    expect((await findExplanation(context)).parameters.failedConditions).toEqual(['sessions_not_done']);
  });

  it('needs at least one planned session', async () => {
    const context = await createFixedPlan();
    await pausePlan(context, { startDate: '2027-01-04', endDate: '2027-01-10', reason: 'travel' });
    context.clock.setDate('2027-01-11');

    await evaluatePlan(context);

    expect((await findExplanation(context)).parameters.failedConditions).toEqual(['no_sessions']);
  });

  it('takes the rise back when pain is reported later in the week', async () => {
    const context = await createFixedPlan();
    await performNext(context, ...NEAR_MISS_WEEK);
    context.clock.setDate('2027-01-10');

    await reportPain(context, { pain: 5, painAreas: ['elbow'] });

    expect(await findSquatKilograms(context)).toBe(60);
  });
});

describe('running cap', () => {
  // 100 minutes in week 1, and 160 in every later week.
  const getContent = (week) => createRun(week === 1 ? 25 : 40);

  it.each([
    ['110% after progress', 7, 108],
    ['100% when progress is withheld', { effort: null }, 100],
  ])('caps the next week at %s', async (_name, outcome, expected) => {
    const context = await createFixedPlan({ getContent });

    await performNext(context, 7, outcome, 7, 7);

    expect((await findPlanWeek(context, 2)).minutes).toBe(expected);
  });

  it('holds for interval runs that are mostly easy running', async () => {
    const intervals = { warmUpMinutes: 24, repeatCount: 6, workSeconds: 45, recoverySeconds: 90, coolDownMinutes: 14 };
    const context = await createFixedPlan({
      getContent: (week) => (week === 1 ? createRun(25) : createRun(50, { kind: 'intervals', intervals })),
    });

    await performNext(context, 7, 7, 7, 7);

    expect((await findPlanWeek(context, 2)).minutes).toBeLessThanOrEqual(110);
  });

  it('is not held down by a short first week', async () => {
    const context = await createFixedPlan({ startDate: '2027-01-07', getContent: () => createRun(40) });

    await performNext(context, 7, 7);

    const [{ adjustment }] = await listEntries(context, 'progress');
    expect(adjustment.planChanges).toEqual([]);
  });

  it('uses the best of the last three weeks after an injury', async () => {
    const context = await createFixedPlan({ getContent });
    await performNext(context, ...Array(11).fill(7), { pain: 6, painAreas: ['knee'] }, 7, 7, 7, 7);

    const [weekBeforeInjury, weekAfterInjury] = [await findPlanWeek(context, 3), await findPlanWeek(context, 5)];
    expect([weekBeforeInjury.minutes, weekAfterInjury.minutes]).toEqual([116, 124]);
  });
});
