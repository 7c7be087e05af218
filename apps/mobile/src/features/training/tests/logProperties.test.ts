import fc from 'fast-check';
import { toQueryContext } from '@/database';
import { buildPlanView } from '@/domain/adaptation/buildPlanView';
import { addDays } from '@/domain/calendar';
import { copyRows, createSecondPhone } from '@/testing/copyRows';
import { createTestContext } from '@/testing/createTestContext';
import { openNodeConnection } from '@/testing/openNodeConnection';
import { actionArbitrary, goalArbitrary, runAction } from '@/testing/trainingActions';
import { createTestPlan, performSession, requirePlan } from '@/testing/trainingDriver';
import { evaluatePlan, saveCheckIn, startSession } from '../commands';
import { loadPlanViewInput } from '../records';

// A longer search: PROPERTY_RUN_COUNT=300 PROPERTY_SEED=7 npx jest logProperties --testTimeout=3600000
const PARAMETERS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 5),
};

const createActions = (maxLength) => fc.array(actionArbitrary, { maxLength, size: 'max' });

/** Calls `check` after each action of random histories. */
function checkHistories(check) {
  return fc.assert(
    fc.asyncProperty(goalArbitrary, createActions(30), async (goal, actions) => {
      const context = await createTestContext();
      let planBefore = await createTestPlan(context, goal);
      for (const action of actions) {
        await runAction(context, action);
        const plan = await requirePlan(context);
        await check({ context, action, planBefore, plan });
        planBefore = plan;
      }
    }),
    PARAMETERS,
  );
}

function listUnexplainedDifferences(plan, session) {
  const changes = session.adjustments
    .flatMap((entry) => entry.planChanges)
    .filter(({ sessionId }) => sessionId === session.id);
  const hasChange = (type, slotId?) =>
    changes.some((change) => change.type === 'routine' || (change.type === type && change.slotId === slotId));
  const { baseline, prescription } = session;
  const checks = [
    ['date', session.date === session.originalDate || hasChange('date')],
    ['status', !['skipped', 'paused'].includes(session.status) || hasChange('availability')],
    ['endurance', prescription.endurance === baseline?.endurance || hasChange('endurance')],
    ['slots', prescription.exercises.length <= (baseline?.exercises.length ?? 0) || hasChange('routine')],
  ];
  for (const slot of baseline?.exercises ?? []) {
    const actual = prescription.exercises.find(({ slotId }) => slotId === slot.exerciseId);
    const startingLoad = plan.baseline.startingLoads.find(
      ({ exerciseId }) => exerciseId === slot.exerciseId,
    )?.workingLoad;
    const isSwapped = hasChange('exercise', slot.exerciseId);
    checks.push(
      ['exercise', isSwapped || (actual?.exerciseId === slot.exerciseId && actual.baseTarget === slot.target)],
      ['setCount', isSwapped || actual?.setCount === slot.setCount || hasChange('set_count', slot.exerciseId)],
      ['load', isSwapped || actual?.workingLoad === startingLoad || actual?.loadCause !== undefined],
    );
  }
  return checks.filter(([, isExplained]) => !isExplained).map(([field]) => `${session.id} ${field}`);
}

/** Exchanges entries, or else every row, and evaluates on both phones. Returns the number of appended entries. */
async function exchangeRows(first, second, entityTypes?) {
  await copyRows(first, second, entityTypes);
  await copyRows(second, first, entityTypes);
  return (await evaluatePlan(first)).length + (await evaluatePlan(second)).length;
}

async function exchangeUntilSettled(first, second, entityTypes?) {
  const appendedCounts = [];
  while (appendedCounts.length < 8 && appendedCounts.at(-1) !== 0) {
    appendedCounts.push(await exchangeRows(first, second, entityTypes));
  }
  return appendedCounts.at(-1);
}

function checkDivergedPhones(check) {
  return fc.assert(
    fc.asyncProperty(
      goalArbitrary,
      fc.tuple(createActions(8), createActions(8), createActions(8)),
      fc.nat(12),
      async (goal, [sharedActions, firstActions, secondActions], dayOffset) => {
        const first = await createTestContext();
        await createTestPlan(first, goal);
        for (const action of sharedActions) await runAction(first, action);
        const second = await createSecondPhone(first);
        second.clock.setDate(addDays(toQueryContext(second).today, dayOffset), 20);
        for (const action of firstActions) await runAction(first, action);
        for (const action of secondActions) await runAction(second, action);
        await check(first, second);
      },
    ),
    PARAMETERS,
  );
}

it('explains every difference between the baseline and an unstarted session with an entry', () =>
  checkHistories(({ plan }) => {
    const actual = plan.sessions
      .filter(({ log }) => !log)
      .flatMap((session) => listUnexplainedDifferences(plan, session));

    expect(actual).toEqual([]);
  }));

it('never changes a started session, except by a swap that the user makes in it', () =>
  checkHistories(({ action, planBefore, plan }) => {
    for (const before of planBefore.sessions.filter(({ log }) => log)) {
      const after = plan.sessions.find(({ id }) => id === before.id);
      const isOpenToUser = before.status === 'in_progress' && (action.name === 'swap' || !after?.log);
      if (!isOpenToUser) expect([after.date, after.prescription]).toEqual([before.date, before.prescription]);
    }
  }));

it('finds nothing to append when every scope is evaluated again, so skipping old scopes loses nothing', () =>
  checkHistories(async ({ context }) => {
    expect(await evaluatePlan(context)).toEqual([]);
  }));

it('revises nothing when a session starts on its date', () =>
  fc.assert(
    fc.asyncProperty(goalArbitrary, createActions(12), async (goal, actions) => {
      const context = await createTestContext();
      await createTestPlan(context, goal);
      for (const action of actions) await runAction(context, action);
      const { nextSession, inProgressSession } = await requirePlan(context);
      fc.pre(nextSession !== null && !nextSession.prescription.event && !inProgressSession);
      context.clock.setDate(nextSession.date);
      await evaluatePlan(context);
      const expected = await context.database.listRecords('adjustment');

      await startSession(context, nextSession.id);

      expect(await context.database.listRecords('adjustment')).toEqual(expected);
    }),
    PARAMETERS,
  ));

it('builds the same plan from entries in any order', () =>
  fc.assert(
    fc.asyncProperty(goalArbitrary, createActions(30), fc.gen(), async (goal, actions, generate) => {
      const context = await createTestContext();
      await createTestPlan(context, goal);
      for (const action of actions) await runAction(context, action);
      const input = await loadPlanViewInput(toQueryContext(context));
      const adjustments = generate(fc.shuffledSubarray, input.adjustments, { minLength: input.adjustments.length });

      expect(buildPlanView({ ...input, adjustments })).toEqual(buildPlanView(input));
    }),
    PARAMETERS,
  ));

it('stops appending on two phones that exchange entries but hold different records and dates', () =>
  checkDivergedPhones(async (first, second) => {
    expect(await exchangeUntilSettled(first, second, ['adjustment'])).toBe(0);
  }));

it('settles on one plan on two phones with different dates once they have synced', () =>
  checkDivergedPhones(async (first, second) => {
    expect(await exchangeUntilSettled(first, second)).toBe(0);

    const [actual, expected] = [await requirePlan(first), await requirePlan(second)].map(({ sessions }) =>
      sessions.map(({ id, date, prescription }) => ({ id, date, prescription })),
    );
    expect(actual).toEqual(expected);
  }));

it('stores neither the check-in nor its entry when any write of the transaction fails', async () => {
  const connection = openNodeConnection();
  let remainingWriteCount = Infinity;
  const execute = (sql, parameters) =>
    /^(insert|delete|commit)/i.test(sql) && remainingWriteCount-- === 0
      ? Promise.reject(new Error('disk full'))
      : connection.execute(sql, parameters);
  const context = await createTestContext({ connection: { ...connection, execute } });
  const { sessions } = await createTestPlan(context);
  await performSession(context, sessions[0], { effort: 9 });
  await performSession(context, sessions[1], { effort: null });
  const expected = await requirePlan(context);
  const input = { sessionId: sessions[1].id, effort: 9, pain: 1, painAreas: [], energy: 7, sleep: 7 };

  let failureCount = 0;
  for (; ; failureCount += 1) {
    remainingWriteCount = failureCount;
    if (await saveCheckIn(context, input).catch(() => null)) break;
    expect(await requirePlan(context)).toEqual(expected);
  }

  // The check-in, the entry, the outbox row of each, and the commit.
  expect(failureCount).toBe(5);
});
