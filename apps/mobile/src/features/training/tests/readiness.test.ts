import { toQueryContext } from '@/database';
import { addDays } from '@/domain/calendar';
import { countSets } from '@/domain/plan/sessionDuration';
import { createNaturalId } from '@/domain/recordId';
import { copyRows, createSecondPhone } from '@/testing/copyRows';
import { createTestContext } from '@/testing/createTestContext';
import { createFixedPlan, findSession, listEntries, performNext } from '@/testing/fixedPlan';
import { createTestPlan, requirePlan } from '@/testing/trainingDriver';
import {
  discardSession,
  evaluatePlan,
  keepPlannedSession,
  moveSession,
  startEmergencyRoutine,
  startSession,
} from '../commands';
import { runWithRules } from '../evaluation';

const MONDAY = '2027-01-04';

/** Saves a morning check. Both ratings at 2 score 25, at 3 score 45, and at 5 score 70. */
function rateMorning(context, rating) {
  const date = toQueryContext(context).today;
  const check = { id: createNaturalId('morningCheck', date), date, createdAt: `${date}T08:00:00.000Z` };
  return runWithRules(context, (transaction) =>
    transaction.saveRecord('morningCheck', { ...check, energy: rating, sleep: rating }),
  );
}

function createSample(metric, date, value) {
  return { id: createNaturalId('healthSample', metric, date), metric, date, value };
}

async function countSessionSets(context, date = MONDAY) {
  return countSets((await findSession(context, date)).prescription.exercises);
}

describe('readiness', () => {
  it('keeps 70% of only today’s sets for a score from 40 to 60', async () => {
    const context = await createFixedPlan();

    await rateMorning(context, 3);

    expect([await countSessionSets(context), await countSessionSets(context, '2027-01-05')]).toEqual([10, 15]);
    expect((await findSession(context, MONDAY)).readinessApplied).toBe(0.7);
  });

  it('replaces the session with the emergency routine after 4 h of sleep with HRV 30% below baseline', async () => {
    const context = await createFixedPlan();
    const baseline = [1, 2, 3].map((dayCount) => createSample('hrv', addDays(MONDAY, -dayCount), 60));
    const samples = [...baseline, createSample('hrv', MONDAY, 42), createSample('sleep_min', MONDAY, 240)];

    const [actual] = await runWithRules(context, (transaction) => transaction.saveRecords('healthSample', samples));

    expect(actual.explanation).toMatchObject({ code: 'readiness_emergency', parameters: { score: 0 } });
    expect((await findSession(context, MONDAY)).prescription.titleCode).toBe('emergency');
  });

  it('writes no entry above 60', async () => {
    expect(await rateMorning(await createFixedPlan(), 5)).toEqual([]);
  });

  it('never cuts again when evaluated again', async () => {
    const context = await createFixedPlan();
    await rateMorning(context, 3);

    expect(await evaluatePlan(context)).toEqual([]);
  });

  it('is revised by new data before the session starts', async () => {
    const context = await createFixedPlan();
    await rateMorning(context, 2);

    await rateMorning(context, 8);

    expect(await countSessionSets(context)).toBe(15);
  });

  it('is not revised after the session starts', async () => {
    const context = await createFixedPlan();
    await rateMorning(context, 3);
    await startSession(context, (await findSession(context, MONDAY)).id);

    expect(await rateMorning(context, 8)).toEqual([]);
  });

  it('is not revised by time passing', async () => {
    const context = await createFixedPlan();
    await rateMorning(context, 3);
    context.clock.setDate('2027-01-10');

    expect(await evaluatePlan(context)).toEqual([]);
  });

  it('is reversed when the session moves to another day', async () => {
    const context = await createFixedPlan();
    await rateMorning(context, 2);
    context.clock.setDate('2027-01-08');

    await moveSession(context, { sessionId: (await findSession(context, MONDAY)).id, date: '2027-01-10' });

    expect((await findSession(context, MONDAY)).prescription.titleCode).toBe('full_body_a');
  });

  it('logs the choice to keep the planned session', async () => {
    const context = await createFixedPlan();
    await rateMorning(context, 2);

    const [actual] = await keepPlannedSession(context, (await findSession(context, MONDAY)).id);

    expect([actual.explanation.code, await countSessionSets(context)]).toEqual(['readiness_overridden', 15]);
  });

  it('takes an early start as the choice to keep that session', async () => {
    const context = await createFixedPlan({ startDate: '2027-01-06' });
    await rateMorning(context, 2);

    const { prescription } = await startSession(context, (await findSession(context, '2027-01-07')).id);

    expect(prescription.titleCode).toBe('full_body_a');
  });

  it('has the same active entry on two phones that each wrote one', async () => {
    const first = await createFixedPlan();
    const second = await createSecondPhone(first);
    await rateMorning(first, 3);
    second.clock.advance(60_000);
    await rateMorning(second, 2);

    for (const [source, target] of [
      [first, second],
      [second, first],
      [first, second],
    ]) {
      await copyRows(source, target);
      await evaluatePlan(target);
    }

    const [[actual], [expected]] = [await listEntries(first, 'readiness'), await listEntries(second, 'readiness')];
    expect([actual.adjustment.id, actual.adjustment.explanation.code]).toEqual([
      expected.adjustment.id,
      'readiness_emergency',
    ]);
  });

  it('applies after the taper and a volume cut, each with its own entry', async () => {
    const context = await createTestContext();
    const { weeks } = await createTestPlan(context);
    const taperWeek = weeks.find(({ phase }) => phase === 'taper');
    context.clock.setDate(addDays(taperWeek.startDate, -4));
    await performNext(context, 9, 9);
    context.clock.setDate(taperWeek.startDate);
    const cutSetCount = await countSessionSets(context, taperWeek.startDate);

    await rateMorning(context, 3);

    const { baseline, prescription, adjustments } = await findSession(context, taperWeek.startDate);
    expect(adjustments.map(({ rule }) => rule)).toEqual(['volume_down', 'readiness']);
    expect(cutSetCount).toBeLessThan(countSets(baseline.exercises));
    expect(countSets(prescription.exercises)).toBe(
      Math.max(baseline.exercises.length, Math.floor((cutSetCount * 70) / 100)),
    );
  });
});

describe('emergency routine', () => {
  it('replaces today’s session, with an entry', async () => {
    const context = await createFixedPlan();

    await startEmergencyRoutine(context);

    const { prescription, adjustments } = await findSession(context, MONDAY);
    expect([prescription.titleCode, adjustments.map(({ rule }) => rule)]).toEqual(['emergency', ['emergency_routine']]);
  });

  it('is added to a day without a session', async () => {
    const context = await createFixedPlan();
    context.clock.setDate('2027-01-06');

    await startEmergencyRoutine(context, { minutes: 10 });

    const { todaySessions, weeks } = await requirePlan(context);
    expect(todaySessions).toMatchObject([{ status: 'in_progress', baseline: null }]);
    expect(weeks[0].setCount).toBe(60);
  });

  it('starts once on a double tap', async () => {
    const context = await createFixedPlan();

    const [first, second] = await Promise.all([startEmergencyRoutine(context), startEmergencyRoutine(context)]);

    expect(second).toEqual(first);
  });

  it('gives the planned session back when it is discarded', async () => {
    const context = await createFixedPlan();
    const { sessionId } = await startEmergencyRoutine(context);

    await discardSession(context, sessionId);

    expect(await findSession(context, MONDAY)).toMatchObject({
      status: 'planned',
      prescription: { titleCode: 'full_body_a' },
    });
  });
});
