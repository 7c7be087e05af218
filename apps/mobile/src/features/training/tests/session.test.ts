import { getExercise } from '@/catalog/exercises';
import { toQueryContext } from '@/database';
import { copyRows, createSecondPhone } from '@/testing/copyRows';
import {
  createFixedPlan,
  createSlot,
  findSession,
  LIFTING_SESSION,
  listEntries,
  performNext,
} from '@/testing/fixedPlan';
import { createTestPlan, DEFAULT_GOAL, requirePlan } from '@/testing/trainingDriver';
import {
  discardSession,
  editGoal,
  evaluatePlan,
  finishSession,
  logSet,
  saveCheckIn,
  startSession,
  swapExercise,
  undoSwap,
} from '../commands';
import { loadAdjustmentLog, loadLogEntry, loadSession, loadSwapOptions } from '../queries';

const RATINGS = { effort: 7, pain: 1, painAreas: [], energy: 7, sleep: 7 };
const SQUAT_SET = { exerciseId: 'back_squat', setIndex: 0, reps: 8, load: { value: 60, unit: 'kg' } };

async function startMonday() {
  const context = await createFixedPlan();
  const { sessionId } = await startSession(context, (await findSession(context, '2027-01-04')).id);
  return { context, sessionId };
}

async function listSets(context, sessionId) {
  return (await loadSession(toQueryContext(context), sessionId)).sets;
}

describe('sets', () => {
  it('saves one row on a double tap, in the unit that was typed', async () => {
    const { context, sessionId } = await startMonday();
    const set = { ...SQUAT_SET, sessionId, load: { value: 187, unit: 'lb' } };

    await Promise.all([logSet(context, set), logSet(context, set)]);

    expect(await listSets(context, sessionId)).toMatchObject([set]);
  });

  it.each([
    [{ reps: 900 }, 'invalid_input'],
    [{ load: { value: 6000, unit: 'kg' } }, 'invalid_input'],
    [{ load: { value: -5, unit: 'kg' } }, 'invalid_input'],
    [{ exerciseId: 'plank' }, 'exercise_unavailable'],
    [{ sessionId: 'unknown' }, 'session_not_started'],
  ])('refuses %j', async (overrides, code) => {
    const { context, sessionId } = await startMonday();

    await expect(logSet(context, { ...SQUAT_SET, sessionId, ...overrides })).rejects.toMatchObject({ code });
  });

  it('loses none when a second phone logs in the same session', async () => {
    const { context, sessionId } = await startMonday();
    const second = await createSecondPhone(context);
    await logSet(context, { ...SQUAT_SET, sessionId });
    await logSet(second, { ...SQUAT_SET, sessionId, setIndex: 1 });

    await copyRows(second, context);

    expect((await listSets(context, sessionId)).map(({ setIndex }) => setIndex)).toEqual([0, 1]);
  });

  it('shows the sets of the last earlier session', async () => {
    const context = await createFixedPlan();
    await performNext(context, 7, { missedReps: [0, 0, 2] }, 7);

    const { previousSets } = await loadSession(toQueryContext(context), (await findSession(context, '2027-01-07')).id);

    expect(previousSets.get('back_squat').map(({ reps }) => reps)).toEqual([8, 8, 6]);
  });

  it('passes over a light day for a heavy day’s previous sets', async () => {
    const lightSession = { ...LIFTING_SESSION, exercises: [createSlot('back_squat', { loadPercent: 80 })] };
    const context = await createFixedPlan({
      getContent: (_, weekday) => (weekday === 2 ? lightSession : LIFTING_SESSION),
    });
    await performNext(context, 7, 7);

    const { previousSets } = await loadSession(toQueryContext(context), (await findSession(context, '2027-01-07')).id);

    expect(previousSets.get('back_squat')[0].load.value).toBe(60);
  });

  it('shows the previous goal’s sets for an exercise that the new goal has not trained yet', async () => {
    const context = await createFixedPlan();
    await performNext(context, { missedReps: [0, 0, 2] });
    const { nextSession } = await createTestPlan(context, { type: 'strength' });

    const { previousSets } = await loadSession(toQueryContext(context), nextSession.id);

    expect(previousSets.get('back_squat').map(({ reps }) => reps)).toEqual([8, 8, 6]);
  });
});

describe('session', () => {
  it('belongs to the day it started when it crosses midnight', async () => {
    const { context, sessionId } = await startMonday();
    context.clock.setDate('2027-01-05', 0, 20);

    const set = await logSet(context, { ...SQUAT_SET, sessionId });
    await saveCheckIn(context, { ...RATINGS, sessionId });

    const { date, checkIn } = await findSession(context, '2027-01-04');
    expect([date, set.date, checkIn.date]).toEqual(Array(3).fill('2027-01-04'));
  });

  it('is finished when another one starts', async () => {
    const { context, sessionId } = await startMonday();
    await logSet(context, { ...SQUAT_SET, sessionId });
    context.clock.setDate('2027-01-05');

    await startSession(context, (await findSession(context, '2027-01-05')).id);

    expect((await findSession(context, '2027-01-04')).status).toBe('done');
  });

  it('cannot be discarded once it has a performed set', async () => {
    const { context, sessionId } = await startMonday();
    await logSet(context, { ...SQUAT_SET, sessionId });

    await expect(discardSession(context, sessionId)).rejects.toMatchObject({ code: 'session_started' });
  });

  it('returns its load change with the check-in, although finishing appended it', async () => {
    const { context, sessionId } = await startMonday();
    await logSet(context, { ...SQUAT_SET, sessionId });
    const expected = await finishSession(context, sessionId);

    expect(await saveCheckIn(context, { ...RATINGS, sessionId })).toEqual(expected);
  });
});

describe('swap', () => {
  const swap = { exerciseId: 'back_squat', replacementId: 'leg_press' };

  async function listFirstExerciseIds(context) {
    const { sessions } = await requirePlan(context);
    return [sessions[0], sessions[1], sessions.at(-1)].map(({ prescription }) => prescription.exercises[0].exerciseId);
  }

  it('offers only exercises for the available equipment that the session lacks', async () => {
    const context = await createFixedPlan({ equipment: ['dumbbell'] });
    const { id: sessionId } = await findSession(context, '2027-01-04');

    const actual = await loadSwapOptions(toQueryContext(context), { sessionId, exerciseId: 'back_squat' });

    expect(actual[0]).toBe(getExercise('goblet_squat'));
    expect(new Set(actual.flatMap(({ equipment }) => equipment))).toEqual(new Set(['dumbbell']));
  });

  it('offers only exercises that work the same muscle', async () => {
    const context = await createFixedPlan();
    const { id: sessionId } = await findSession(context, '2027-01-04');

    const actual = await loadSwapOptions(toQueryContext(context), { sessionId, exerciseId: 'back_squat' });

    expect(actual.map(({ id }) => id)).not.toContain('glute_bridge');
  });

  it.each([
    ['session', ['leg_press', 'back_squat', 'back_squat']],
    ['from_now_on', ['leg_press', 'leg_press', 'leg_press']],
  ])('with scope %s applies to a session in progress, and is logged', async (scope, expected) => {
    const { context, sessionId } = await startMonday();

    const [entry] = await swapExercise(context, { ...swap, sessionId, scope });

    expect(await listFirstExerciseIds(context)).toEqual(expected);
    expect(entry.explanation).toEqual({ code: 'exercise_swapped', parameters: { ...swap, scope } });
  });

  it('can be swapped back', async () => {
    const context = await createFixedPlan();
    const { id: sessionId } = await findSession(context, '2027-01-04');
    await swapExercise(context, { ...swap, sessionId, scope: 'from_now_on' });

    await swapExercise(context, { exerciseId: 'leg_press', replacementId: 'back_squat', sessionId, scope: 'session' });

    expect(await listFirstExerciseIds(context)).toEqual(['back_squat', 'leg_press', 'leg_press']);
  });

  it('can be undone', async () => {
    const context = await createFixedPlan();
    const { id: sessionId } = await findSession(context, '2027-01-04');
    const [{ scopeKey }] = await swapExercise(context, { ...swap, sessionId, scope: 'from_now_on' });

    await undoSwap(context, scopeKey);

    expect(await listFirstExerciseIds(context)).toEqual(Array(3).fill('back_squat'));
  });

  it('reaches a session that is discarded weeks after the swap', async () => {
    const context = await createFixedPlan();
    const { id: firstSessionId } = await findSession(context, '2027-01-04');
    const [{ scopeKey }] = await swapExercise(context, { ...swap, sessionId: firstSessionId, scope: 'from_now_on' });
    const secondSwap = { exerciseId: 'leg_press', replacementId: 'front_squat', scope: 'from_now_on' };
    await swapExercise(context, { ...secondSwap, sessionId: firstSessionId });
    context.clock.setDate('2027-02-01');
    const { sessionId } = await startSession(context, (await findSession(context, '2027-02-01')).id);
    await undoSwap(context, scopeKey);

    await discardSession(context, sessionId);

    expect(await evaluatePlan(context)).toEqual([]);
    expect((await findSession(context, '2027-02-01')).prescription.exercises[0].exerciseId).toBe('back_squat');
  });

  it('is reversed when its equipment is removed', async () => {
    const context = await createFixedPlan();
    await swapExercise(context, {
      ...swap,
      sessionId: (await findSession(context, '2027-01-04')).id,
      scope: 'from_now_on',
    });

    await editGoal(context, { goal: DEFAULT_GOAL, equipment: ['barbell', 'bench'] });

    expect((await listEntries(context, 'manual_swap'))[0].adjustment.explanation.code).toBe('reversed');
  });
});

describe('log', () => {
  it('lists an entry under each week that it changes', async () => {
    const context = await createFixedPlan();
    await performNext(context, 9, { effort: 9, pain: 5, painAreas: ['knee'] });

    const actual = await loadAdjustmentLog(toQueryContext(context), { week: 2 });

    expect(actual.map(({ adjustment }) => adjustment.rule)).toEqual(['volume_down', 'pain_swap']);
  });

  it('finds an entry by the id of an earlier revision', async () => {
    const context = await createFixedPlan();
    await performNext(context, 9, 9, 9);
    const [expected] = await listEntries(context, 'volume_down');

    expect(await loadLogEntry(toQueryContext(context), expected.earlierRevisions[0].id)).toEqual(expected);
  });

  it('gives the same id to an entry that two phones derive from the same records', async () => {
    const first = await createFixedPlan();
    await performNext(first, 7);
    const second = await createSecondPhone(first);
    first.clock.setDate('2027-01-11');
    second.clock.setDate('2027-01-12');

    const [[actual], [expected]] = [await evaluatePlan(first), await evaluatePlan(second)];

    expect(actual.id).toBe(expected.id);
  });

  it('leaves an entry alone on a phone that lacks its sources', async () => {
    const first = await createFixedPlan();
    const second = await createSecondPhone(first);
    await performNext(first, 9, 9);

    await copyRows(first, second, ['adjustment']);

    expect(await evaluatePlan(second)).toEqual([]);
  });

  it('leaves an entry of a newer ruleset alone', async () => {
    const context = await createFixedPlan();
    await performNext(context, 9, 9);
    const [{ adjustment }] = await listEntries(context, 'volume_down');
    const newerEntry = {
      ...adjustment,
      id: 'newer',
      revision: 2,
      rulesetVersion: adjustment.rulesetVersion + 1,
      planChanges: [],
    };

    await context.database.runTransaction((transaction) => transaction.saveRecord('adjustment', newerEntry));

    expect(await evaluatePlan(context)).toEqual([]);
  });
});
