import { toQueryContext } from '@/database';
import { deleteCheckIn } from '@/features/training/commands';
import { createFixedPlan, findSession, listEntries, performNext } from '@/testing/fixedPlan';
import { loadCoachContext } from './loadCoachContext';

it('describes a cut with its sessions, dates and set counts', async () => {
  const context = await createFixedPlan();
  await performNext(context, 9, 10);

  const { adjustments } = await loadCoachContext(toQueryContext(context));

  expect(adjustments.find(({ rule }) => rule === 'volume_down')).toMatchObject({
    startDate: '2027-01-11',
    endDate: '2027-01-17',
    setCount: { before: 60, after: 48 },
    triggerSessions: [
      { date: '2027-01-04', title: 'Cuerpo completo A', effort: 9 },
      { date: '2027-01-05', title: 'Cuerpo completo A', effort: 10 },
    ],
  });
});

it('leaves out a reversed entry', async () => {
  const context = await createFixedPlan();
  await performNext(context, 9, 10);
  await deleteCheckIn(context, (await findSession(context, '2027-01-05')).id);

  const { adjustments } = await loadCoachContext(toQueryContext(context));

  expect(adjustments.map(({ rule }) => rule)).not.toContain('volume_down');
});

it('keeps an old subject within the limit of 30 entries', async () => {
  const context = await createFixedPlan();
  await performNext(context, ...Array(28).fill(7));
  const [{ adjustment: subject }] = await listEntries(context, 'load_change');

  const { adjustments } = await loadCoachContext(toQueryContext(context), subject);

  expect({ count: adjustments.length, oldestId: adjustments.at(-1).id }).toEqual({ count: 30, oldestId: subject.id });
}, 30_000);
