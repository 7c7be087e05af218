import { Formatter } from '@/i18n/formatter';
import { createFixedPlan, listEntries, performNext } from '@/testing/fixedPlan';
import { evaluatePlan } from '@/features/training/commands';
import { requirePlan } from '@/testing/trainingDriver';
import { listSessionChanges } from './changeList';
import { createWordingContext } from './context';

const WORDING = createWordingContext(new Formatter('en', 'metric'));

async function listSetCounts(context, rule) {
  const { adjustment } = (await listEntries(context, rule)).at(-1);
  const { sessions } = await requirePlan(context);
  return listSessionChanges(adjustment, sessions, WORDING).map(({ setCount }) => setCount);
}

it('includes unchanged exercises in a session total', async () => {
  const context = await createFixedPlan();
  await performNext(context, 9, 9);

  const actual = await listSetCounts(context, 'volume_down');

  expect(actual).toEqual(Array(4).fill({ before: '15', after: '12' }));
});

it('keeps the totals of a cut apart from those of a later readiness cut', async () => {
  const context = await createFixedPlan();
  await performNext(context, 9, 9, 7, { energy: 3, sleep: 3 });
  context.clock.setDate('2027-01-11');
  await evaluatePlan(context);

  const actual = [(await listSetCounts(context, 'volume_down'))[0], ...(await listSetCounts(context, 'readiness'))];

  expect(actual).toEqual([
    { before: '15', after: '12' },
    { before: '12', after: '8' },
  ]);
});
