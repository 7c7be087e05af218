import { toQueryContext } from '@/database';
import { saveMorningCheck } from '@/features/health/commands';
import { evaluatePlan, pausePlan, recordGoalResult, skipSession, startSession } from '@/features/training/commands';
import { createTestContext } from '@/testing/createTestContext';
import { createTestPlan, performSession, requirePlan } from '@/testing/trainingDriver';
import { loadToday } from './queries';
import { findUnratedSession, getTodayState, listMissedSessions } from './todayState';

let context;
let firstSession;

beforeEach(async () => {
  context = await createTestContext({ date: '2027-01-04' });
  [firstSession] = (await createTestPlan(context, { targetDate: '2027-02-07' })).sessions;
});

describe('getTodayState', () => {
  it('asks for a goal without a plan', () => {
    expect(getTodayState(null, '2027-01-04')).toEqual({ kind: 'no_goal' });
  });

  it.each([
    ['a training day', () => undefined, { kind: 'planned' }],
    ['ratings of 2', () => saveMorningCheck(context, { energy: 2, sleep: 2 }), { kind: 'low_readiness' }],
    ['a started session', () => startSession(context, firstSession.id), { kind: 'in_progress' }],
    ['a finished session', () => performSession(context, firstSession), { kind: 'finished' }],
    ['a skipped session', () => skipSession(context, firstSession.id), { kind: 'rest', reason: 'skipped' }],
    ['a day without a session', () => context.clock.setDate('2027-01-06'), { kind: 'rest', reason: 'scheduled' }],
    [
      'a pause',
      () => pausePlan(context, { startDate: '2027-01-04', endDate: '2027-01-08', reason: 'travel' }),
      { kind: 'paused' },
    ],
    ['the target date', () => context.clock.setDate('2027-02-07'), { kind: 'goal_day' }],
    ['a later date', () => context.clock.setDate('2027-02-08'), { kind: 'goal_passed' }],
  ])('selects the state for %s', async (_, arrange, expected) => {
    await arrange();

    expect((await loadToday(toQueryContext(context))).state).toMatchObject(expected);
  });

  it('keeps a session in progress after midnight', async () => {
    await startSession(context, firstSession.id);
    context.clock.setDate('2027-01-05', 0, 10);

    expect((await loadToday(toQueryContext(context))).state).toMatchObject({ session: { id: firstSession.id } });
  });

  it('offers the next goal once the result is recorded', async () => {
    context.clock.setDate('2027-02-07');
    await recordGoalResult(context, {});

    expect((await loadToday(toQueryContext(context))).state.kind).toBe('goal_finished');
  });
});

describe('findLatestChange', () => {
  it("shows next week's cut even after a newer entry", async () => {
    const { sessions } = await requirePlan(context);
    for (const [index, effort] of [9, 9, 6].entries()) await performSession(context, sessions[index], { effort });

    expect((await loadToday(toQueryContext(context))).latestChange).toMatchObject({ rule: 'volume_down' });
  });

  it('leaves out the result of a paused week', async () => {
    await pausePlan(context, { startDate: '2027-01-04', endDate: '2027-01-10', reason: 'travel' });
    context.clock.setDate('2027-01-11');
    await evaluatePlan(context);

    expect((await loadToday(toQueryContext(context))).latestChange).toMatchObject({ rule: 'reschedule' });
  });

  it('does not repeat an entry that the session card lists', async () => {
    await saveMorningCheck(context, { energy: 3, sleep: 3 });

    expect((await loadToday(toQueryContext(context))).latestChange).toBeNull();
  });
});

describe('findUnratedSession', () => {
  it.each([
    ['2027-01-07', true],
    ['2027-01-08', false],
  ])('on %s, asking for the check-in of 4 January is %p', async (today, expected) => {
    await performSession(context, firstSession, { effort: null });

    expect(findUnratedSession(await requirePlan(context), today) !== null).toBe(expected);
  });
});

describe('listMissedSessions', () => {
  async function listMissedDates(today) {
    context.clock.setDate(today);
    return listMissedSessions(await requirePlan(context), today).map(({ date }) => date);
  }

  it('lists the sessions missed since the last performed one', async () => {
    await performSession(context, (await requirePlan(context)).sessions[1]);

    expect(await listMissedDates('2027-01-11')).toEqual(['2027-01-07', '2027-01-09']);
  });

  it('lists none once no training session is left', async () => {
    expect(await listMissedDates('2027-02-07')).toEqual([]);
  });

  it('lists none once a backdated pause covers them', async () => {
    context.clock.setDate('2027-01-14');
    await pausePlan(context, { startDate: '2027-01-04', endDate: '2027-01-13', reason: 'illness' });

    expect(await listMissedDates('2027-01-14')).toEqual([]);
  });
});
