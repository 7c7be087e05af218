import { addDays } from '@/domain/calendar';
import { copyRows, createSecondPhone } from '@/testing/copyRows';
import { createFixedPlan, findPlanWeek, findSession, listEntries, performNext } from '@/testing/fixedPlan';
import { performSession, requirePlan } from '@/testing/trainingDriver';
import { evaluatePlan, pausePlan } from '../commands';

const LAST_TRAINING_DATE = '2027-01-07';

/** Returns a phone whose last session, on Thursday 7 January, left every lift at 60 kg. */
async function createTrainedPlan(efforts = [7, 7, 7]) {
  const context = await createFixedPlan();
  await performNext(context, ...efforts.map((effort) => ({ effort, missedReps: [2] })));
  return context;
}

async function returnAfter(context, dayCount) {
  context.clock.setDate(addDays(LAST_TRAINING_DATE, dayCount + 1));
  await evaluatePlan(context);
  return requirePlan(context);
}

it.each([
  [9, 60, 60, null],
  [10, 42, 54, null],
  [20, 42, 54, null],
  [21, 36, 51, 'later_date'],
])('after %i days without training prescribes %i sets at %i kg', async (dayCount, setCount, kilograms, suggestion) => {
  const plan = await returnAfter(await createTrainedPlan(), dayCount);

  const { week, prescription } = plan.nextSession;
  const actual = [plan.weeks[week - 1].setCount, prescription.exercises[0].load.value, plan.suggestion];
  expect(actual).toEqual([setCount, kilograms, suggestion]);
});

it('keeps one entry for a break that goes on, and lowers the loads once', async () => {
  const context = await createTrainedPlan();
  await returnAfter(context, 10);

  const { nextSession } = await returnAfter(context, 17);

  expect(await listEntries(context, 'detraining')).toHaveLength(1);
  expect(nextSession.prescription.exercises[0].load.value).toBe(54);
});

it('progresses from the lowered load and returns to full volume the week after', async () => {
  const context = await createTrainedPlan();
  await returnAfter(context, 10);

  await performNext(context, 7);

  expect((await findSession(context, '2027-01-19')).prescription.exercises[0].load.value).toBe(55.5);
  expect([(await findPlanWeek(context, 3)).setCount, (await findPlanWeek(context, 4)).setCount]).toEqual([42, 60]);
  expect((await listEntries(context, 'detraining'))[0].earlierRevisions).toEqual([]);
});

it('applies the smaller factor when the same week is cut', async () => {
  const context = await createFixedPlan();
  await performNext(context, 9, 9);
  context.clock.setDate('2027-01-16');

  await evaluatePlan(context);

  const [{ adjustment }] = await listEntries(context, 'volume_down');
  expect([(await findPlanWeek(context, 2)).setCount, adjustment.explanation.code]).toEqual([
    42,
    'volume_down_covered_by_detraining',
  ]);
});

it('shows the lighter return as soon as a long pause begins', async () => {
  const context = await createTrainedPlan();
  context.clock.setDate('2027-01-08');

  await pausePlan(context, { startDate: '2027-01-08', endDate: '2027-01-24', reason: 'illness' });

  expect((await findPlanWeek(context, 4)).setCount).toBe(42);
});

it('does not apply before the first session', async () => {
  const context = await createFixedPlan();

  await returnAfter(context, 15);

  expect(await listEntries(context, 'detraining')).toEqual([]);
});

it('is reversed when another phone’s session turns out to be inside the break', async () => {
  const first = await createTrainedPlan();
  const second = await createSecondPhone(first);
  await returnAfter(first, 10);
  await performSession(second, await findSession(second, '2027-01-14'));

  await copyRows(second, first);
  await evaluatePlan(first);

  expect((await findPlanWeek(first, 3)).setCount).toBe(60);
});

it('is left alone by a phone whose date is earlier', async () => {
  const first = await createTrainedPlan();
  const second = await createSecondPhone(first);
  await returnAfter(first, 10);

  await copyRows(first, second);

  expect(await evaluatePlan(second)).toEqual([]);
});
