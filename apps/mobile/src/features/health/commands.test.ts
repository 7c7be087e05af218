import { toQueryContext } from '@/database';
import { listDates } from '@/domain/calendar';
import { evaluatePlan } from '@/features/training/commands';
import { createTestContext } from '@/testing/createTestContext';
import { createTestHealthSource, EXHAUSTED_VALUES, TIRED_VALUES } from '@/testing/createTestHealthSource';
import { createTestPlan, requirePlan } from '@/testing/trainingDriver';
import { importHealthSamples, saveMorningCheck } from './commands';
import { loadReadiness } from './queries';

let context;

async function listReadinessEntries() {
  return (await context.database.listRecords('adjustment')).filter(({ rule }) => rule === 'readiness');
}

async function listSamples(metric) {
  return (await context.database.listRecords('healthSample')).filter((sample) => sample.metric === metric);
}

beforeEach(async () => {
  context = await createTestContext();
  await createTestPlan(context);
});

describe('importHealthSamples', () => {
  it('writes one readiness entry however often the app is opened', async () => {
    for (let launchIndex = 0; launchIndex < 3; launchIndex += 1) {
      await evaluatePlan(context);
      await importHealthSamples(context, createTestHealthSource(TIRED_VALUES));
      context.clock.advance(3_600_000);
    }

    expect(await listReadinessEntries()).toHaveLength(1);
  });

  it('logs the score that Today shows', async () => {
    await saveMorningCheck(context, { energy: 10, sleep: 10 });
    await importHealthSamples(context, createTestHealthSource(EXHAUSTED_VALUES));

    const [actual] = await listReadinessEntries();

    expect([actual.explanation.parameters.score, (await loadReadiness(toQueryContext(context))).score]).toEqual([
      27, 27,
    ]);
  });

  it('revises the session when new data arrives', async () => {
    await importHealthSamples(context, createTestHealthSource(EXHAUSTED_VALUES));

    await importHealthSamples(context, createTestHealthSource(TIRED_VALUES));

    expect((await requirePlan(context)).todaySessions[0].readinessApplied).toBe(0.7);
  });

  it("keeps another phone's value when its own reading has not changed", async () => {
    const source = createTestHealthSource(TIRED_VALUES);
    await importHealthSamples(context, source);
    const [sample] = await listSamples('sleep_min');
    await context.database.runTransaction((transaction) =>
      transaction.saveRecord('healthSample', { ...sample, value: 399 }),
    );

    await importHealthSamples(context, source);

    expect(await context.database.getRecord('healthSample', sample.id)).toMatchObject({ value: 399 });
  });

  it.each([0, -5, 900, NaN])('ignores a resting heart rate of %d', async (value) => {
    const source = { read: async (metric, _, date) => (metric === 'rhr' ? [{ date, value }] : []) };

    await importHealthSamples(context, source);

    expect(await listSamples('rhr')).toEqual([]);
  });

  it('stores the other metrics when one cannot be read', async () => {
    async function read(metric, from, to) {
      if (metric === 'hrv') throw new Error('rate limited');
      return listDates(from, to).map((date) => ({ date, value: 60 }));
    }

    await expect(importHealthSamples(context, { read })).rejects.toThrow('rate limited');

    expect(await listSamples('rhr')).toHaveLength(30);
  });
});

describe('saveMorningCheck', () => {
  it("reduces today's session for low ratings", async () => {
    await saveMorningCheck(context, { energy: 3, sleep: 3 });

    expect((await requirePlan(context)).todaySessions[0].readinessApplied).toBe(0.7);
  });

  it('replaces an earlier check of the same date', async () => {
    await saveMorningCheck(context, { energy: 3, sleep: 3 });

    await saveMorningCheck(context, { energy: 8, sleep: 8 });

    expect(await context.database.listRecords('morningCheck')).toMatchObject([{ energy: 8 }]);
  });
});
