import { toQueryContext } from '@/database';
import { logEatenFood } from '@/features/nutrition/commands';
import { pausePlan, saveCheckIn } from '@/features/training/commands';
import { copyRows, createSecondPhone } from '@/testing/copyRows';
import { createTestContext } from '@/testing/createTestContext';
import { createFixedPlan, createRun, findSession, performNext } from '@/testing/fixedPlan';
import { createTestPlan } from '@/testing/trainingDriver';
import { updateReviews } from './commands';
import { loadReviews } from './queries';
import { observeReviewTriggers } from './reviewTriggers';

async function reviewAt(context, date, hour = 9, minute = 0) {
  context.clock.setDate(date, hour, minute);
  await updateReviews(context);
  return loadReviews(toQueryContext(context));
}

it.each([
  { hour: 5, minute: 59, expected: 0 },
  { hour: 6, minute: 0, expected: 1 },
])('has $expected reviews on Monday at $hour:$minute', async ({ hour, minute, expected }) => {
  const actual = await reviewAt(await createFixedPlan(), '2027-01-11', hour, minute);

  expect(actual).toHaveLength(expected);
});

it('writes one review for each week away', async () => {
  const actual = await reviewAt(await createFixedPlan(), '2027-01-27');

  expect(actual.map(({ week }) => week)).toEqual([3, 2, 1]);
});

it('summarizes sessions, sets and check-ins', async () => {
  const context = await createFixedPlan();
  await performNext(context, 7, 8, { effort: 8, sleep: 4 });

  const [actual] = await reviewAt(context, '2027-01-11');

  expect(actual.summary).toMatchObject({
    sessionCount: 4,
    doneCount: 3,
    planned: { setCount: 60 },
    performed: { setCount: 45 },
    ratings: { checkInCount: 3, effort: 7.7, sleep: 6 },
  });
});

it('counts a run in minutes, not as a set', async () => {
  const context = await createFixedPlan({ getContent: () => createRun(30) });
  await performNext(context, 7);

  const [actual] = await reviewAt(context, '2027-01-11');

  expect(actual.summary).toMatchObject({ performed: { setCount: 0, minutes: 30 }, runMeters: 5000 });
});

it('does not count paused days as sessions', async () => {
  const context = await createFixedPlan();
  await pausePlan(context, { startDate: '2027-01-04', endDate: '2027-01-07', reason: 'travel' });

  const [actual] = await reviewAt(context, '2027-01-11');

  expect(actual.summary.sessionCount).toBe(1);
});

it('includes nutrition once food is logged', async () => {
  const context = await createTestContext();
  await createTestPlan(context);
  const macros = { kcal: 500, proteinG: 30, carbsG: 50, fatG: 20 };
  await logEatenFood(context, { name: 'Paella', source: 'search', grams: 300, macros });

  const [actual] = await reviewAt(context, '2027-01-11');

  expect(actual.summary.nutrition).toMatchObject({ loggedDayCount: 1, meanEaten: macros });
});

it('recomputes a review after a late check-in', async () => {
  const context = await createFixedPlan();
  await performNext(context, { effort: null });
  await reviewAt(context, '2027-01-11');
  const { id: sessionId } = await findSession(context, '2027-01-04');
  await saveCheckIn(context, { sessionId, effort: 6, pain: 1, painAreas: [], energy: 7, sleep: 7 });

  const actual = await reviewAt(context, '2027-01-12');

  expect(actual).toMatchObject([{ summary: { ratings: { effort: 6 } } }]);
});

it('reviews the last week of a goal that was replaced during it', async () => {
  const context = await createFixedPlan();
  await performNext(context, 7);
  context.clock.setDate('2027-01-06');
  await createTestPlan(context);

  const actual = await reviewAt(context, '2027-01-11');

  expect(actual.at(-1).summary).toMatchObject({ doneCount: 1, sessionCount: 2 });
});

it('does not rewrite an equal review from another phone', async () => {
  const firstPhone = await createFixedPlan();
  await performNext(firstPhone, 7, 8);
  const expected = await reviewAt(firstPhone, '2027-01-11');
  const secondPhone = await createSecondPhone(firstPhone);
  await copyRows(firstPhone, secondPhone, ['weeklyReview']);

  const actual = await reviewAt(secondPhone, '2027-01-12');

  expect(actual).toEqual(expected);
});

it('is triggered by a pulled check-in but not by a pulled review', async () => {
  const firstPhone = await createFixedPlan();
  await performNext(firstPhone, 7);
  await reviewAt(firstPhone, '2027-01-11');
  const secondPhone = await createTestContext();
  const onTrigger = jest.fn();
  const subscription = observeReviewTriggers(secondPhone).subscribe(onTrigger);

  await copyRows(firstPhone, secondPhone, ['weeklyReview', 'checkIn']);
  subscription.unsubscribe();

  const actual = onTrigger.mock.calls.flatMap(([trigger]) => [...(trigger.entityTypes ?? [])]);
  expect(actual).toEqual(['checkIn']);
});
