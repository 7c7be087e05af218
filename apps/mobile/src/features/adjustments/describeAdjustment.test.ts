import fc from 'fast-check';
import { adjustmentRuleValues } from '@/api/schema.gen';
import { deleteCheckIn } from '@/features/training/commands';
import { Formatter } from '@/i18n/formatter';
import { createTestContext } from '@/testing/createTestContext';
import { createFixedPlan, createRun, findSession, listEntries, performNext } from '@/testing/fixedPlan';
import { actionArbitrary, goalArbitrary, runAction } from '@/testing/trainingActions';
import { createTestPlan, requirePlan } from '@/testing/trainingDriver';
import { listWordingDefects } from '@/testing/wordingDefects';
import { describeAdjustment } from './describeAdjustment';

const ENGLISH = new Formatter('en', 'metric');

async function describeEntry(context, rule, format = ENGLISH) {
  const [{ adjustment }] = await listEntries(context, rule);
  return JSON.parse(JSON.stringify(describeAdjustment(adjustment, format)).replaceAll('\u00a0', ' '));
}

it('words a cut with its efforts and set counts', async () => {
  const context = await createFixedPlan();
  await performNext(context, 9, 10);

  const actual = await describeEntry(context, 'volume_down');

  expect(actual).toMatchObject({
    title: 'Week 2 is 20% lighter',
    summary: '48 sets instead of 60, after efforts of 9 and 10 in a row.',
    chips: ['60 sets → 48 sets'],
  });
});

it('words the cut of a running week in minutes', async () => {
  const context = await createFixedPlan({ getContent: () => createRun(30) });
  await performNext(context, 9, 9);

  const actual = await describeEntry(context, 'volume_down');

  expect(actual.explanation).toContain('week 2 has 1 h 36 min instead of 2 h');
});

it('words a load in the language and units of the formatter', async () => {
  const context = await createFixedPlan();
  await performNext(context, 7);

  const actual = await describeEntry(context, 'load_change', new Formatter('es', 'imperial'));

  expect(actual.summary).toMatch(/^Sentadilla.*: 132,\d+ lb → 135,\d+ lb$/);
});

it('recommends a professional for severe pain', async () => {
  const context = await createFixedPlan();
  await performNext(context, { pain: 8, painAreas: ['knee'] });

  const actual = await describeEntry(context, 'pain_swap');

  expect(actual.explanation).toContain('doctor or physiotherapist');
});

it('says why a cut was undone', async () => {
  const context = await createFixedPlan();
  await performNext(context, 9, 9);
  await deleteCheckIn(context, (await findSession(context, '2027-01-05')).id);

  const actual = await describeEntry(context, 'volume_down');

  expect(actual).toMatchObject({ title: 'Volume cut undone', summary: 'The data that caused it was removed.' });
});

it('words the entries of every rule without a key, id or placeholder', async () => {
  const histories = fc.sample(fc.tuple(goalArbitrary, fc.array(actionArbitrary, { minLength: 40, maxLength: 40 })), {
    seed: 1,
    numRuns: 6,
  });
  const rules = new Set();
  const defects = [];
  for (const [goal, actions] of histories) {
    const context = await createTestContext();
    await createTestPlan(context, goal);
    for (const action of actions) await runAction(context, action);
    const adjustments = await context.database.listRecords('adjustment');
    for (const { rule } of adjustments) rules.add(rule);
    defects.push(...listWordingDefects(adjustments, await requirePlan(context)));
  }

  expect({ rules, defects }).toEqual({ rules: new Set(adjustmentRuleValues), defects: [] });
}, 60_000);
