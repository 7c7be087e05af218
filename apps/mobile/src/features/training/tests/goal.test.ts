import { toQueryContext } from '@/database';
import { getWeekday } from '@/domain/calendar';
import { copyRows, createSecondPhone } from '@/testing/copyRows';
import { createTestContext } from '@/testing/createTestContext';
import { createFixedPlan, findSession, listEntries, performNext } from '@/testing/fixedPlan';
import { createTestPlan, DEFAULT_GOAL, requirePlan } from '@/testing/trainingDriver';
import { editGoal, evaluatePlan, recordGoalResult } from '../commands';
import { loadPlan } from '../queries';

const THREE_DAYS = { ...DEFAULT_GOAL, weekdays: [1, 3, 5] };

describe('createGoal', () => {
  it('opens the log with one entry', async () => {
    const context = await createTestContext();

    await createTestPlan(context);

    const [{ adjustment }] = await listEntries(context, 'plan_created');
    expect(adjustment.explanation.parameters).toMatchObject({ weekCount: 12, sessionCount: 48 });
  });

  it('saves one goal on a double tap', async () => {
    const context = await createTestContext();

    await Promise.all([createTestPlan(context), createTestPlan(context)]);

    expect(await context.database.listRecords('goal')).toHaveLength(1);
  });

  it.each([{ targetDate: '2027-01-31' }, { targetDate: '2028-01-04' }, { weekdays: [1, 1] }, { type: 'race' }])(
    'refuses %j and stores nothing',
    async (goal) => {
      const context = await createTestContext();

      await expect(createTestPlan(context, goal)).rejects.toMatchObject({ code: 'invalid_input' });
      expect(await context.database.listRecords('setting')).toEqual([]);
    },
  );

  it.each([
    ['as they are', '2027-01-08', 61.5],
    ['lowered by 15% after 21 days off', '2027-01-26', 52.5],
  ])('inherits the loads %s', async (_name, date, expected) => {
    const context = await createFixedPlan();
    await performNext(context, 7);
    context.clock.setDate(date);

    const { workingLoads } = await createTestPlan(context, { type: 'strength' });

    expect(workingLoads.get('back_squat').load.value).toBe(expected);
  });

  it('keeps the newer of two phones’ goals current, and the history of the other', async () => {
    const [first, second] = [await createTestContext(), await createTestContext({ date: '2027-01-05' })];
    const olderPlan = await createTestPlan(first);
    await performNext(first, 7);
    const newerPlan = await createTestPlan(second, { type: 'strength' });

    await copyRows(second, first);

    expect((await requirePlan(first)).goal.id).toBe(newerPlan.goal.id);
    expect((await loadPlan(toQueryContext(first), olderPlan.goal.id)).sessions[0].status).toBe('done');
  });
});

describe('editGoal', () => {
  it('replaces the sessions from today on, and keeps history and loads', async () => {
    const context = await createFixedPlan();
    await performNext(context, 7);
    context.clock.setDate('2027-01-06');

    const [entry] = await editGoal(context, { goal: THREE_DAYS });

    const { sessions, workingLoads } = await requirePlan(context);
    expect(entry.explanation.parameters.changedFields).toEqual(['weekdays']);
    expect(sessions.slice(0, 5).map(({ date, status }) => [getWeekday(date), status])).toEqual([
      [1, 'done'],
      [2, 'missed'],
      [3, 'planned'],
      [5, 'planned'],
      [1, 'planned'],
    ]);
    expect(workingLoads.get('back_squat').load.value).toBe(61.5);
  });

  it('appends nothing when nothing changed', async () => {
    const context = await createFixedPlan();

    expect(await editGoal(context, { goal: { ...DEFAULT_GOAL, weekdays: [6, 4, 2, 1] } })).toEqual([]);
  });

  it('keeps a session visible that another phone logged under the old baseline', async () => {
    const first = await createFixedPlan();
    const second = await createSecondPhone(first);
    await editGoal(first, { goal: THREE_DAYS });
    await performNext(second, 7, 7);

    await copyRows(second, first);
    await evaluatePlan(first);

    expect(await findSession(first, '2027-01-05')).toMatchObject({ status: 'done', baseline: null });
  });
});

describe('recordGoalResult', () => {
  it('completes the goal and its event', async () => {
    const context = await createTestContext();
    await createTestPlan(context, { type: 'strength' });
    context.clock.setDate(DEFAULT_GOAL.targetDate);

    await recordGoalResult(context, { lifts: [{ exerciseId: 'back_squat', load: { value: 120, unit: 'kg' } }] });

    const { goal, sessions } = await requirePlan(context);
    expect([goal.status, sessions.at(-1).status]).toEqual(['completed', 'done']);
  });

  it('is refused before the target date', async () => {
    await expect(recordGoalResult(await createFixedPlan(), {})).rejects.toMatchObject({ code: 'date_unavailable' });
  });
});
