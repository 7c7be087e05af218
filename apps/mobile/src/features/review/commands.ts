import type { Goal, ReviewNutrition } from '@/api/schema.gen';
import { toQueryContext, type CommandContext, type QueryContext, type Transaction } from '@/database';
import type { CalendarDate } from '@/domain/calendar';
import { groupBy, sortBy } from '@/domain/collections';
import { createNaturalId } from '@/domain/recordId';
import { getReviewTime, summarizeWeek } from '@/domain/review/summarizeWeek';
import { loadNutritionAdherence } from '@/features/nutrition/queries';
import { loadPlan } from '@/features/training/queries';
import { loadGoals } from '@/features/training/records';

/** The previous goal is included, because its last week can end after the next goal has begun. */
const REVIEWED_GOAL_COUNT = 2;

async function loadWeekNutrition(
  context: QueryContext,
  { startDate, endDate }: { startDate: CalendarDate; endDate: CalendarDate },
): Promise<ReviewNutrition | undefined> {
  const adherence = await loadNutritionAdherence(context, startDate, endDate);
  const { loggedDayCount, onTargetDayCount, plannedMealCount, eatenMealCount } = adherence;
  if (loggedDayCount === 0 && plannedMealCount === 0) return undefined;
  return {
    loggedDayCount,
    onTargetDayCount,
    plannedMealCount,
    eatenMealCount,
    meanEaten: adherence.meanEaten ?? undefined,
    meanTarget: adherence.meanTarget ?? undefined,
  };
}

/** `closingDate` is the start of the next goal, from which this goal's sessions were no longer due. */
async function writeGoalReviews(
  transaction: Transaction,
  commandContext: CommandContext,
  { id: goalId }: Goal,
  closingDate: CalendarDate | undefined,
): Promise<void> {
  const context = toQueryContext(commandContext, transaction);
  const now = commandContext.clock.getNow();
  const isOpen = (date: CalendarDate): boolean => closingDate === undefined || date < closingDate;
  const weeks = (await loadPlan(context, goalId))?.weeks.filter(({ startDate }) => isOpen(startDate)) ?? [];
  const reviews = await transaction.listRecords('weeklyReview', { goalId });
  // A fixed order makes floating-point sums equal on every phone.
  const sets = sortBy(await transaction.listRecords('loggedSet', { goalId }), ({ id }) => id);
  const setsBySession = groupBy(sets, ({ sessionId }) => sessionId);

  for (const week of weeks.filter(({ endDate }) => getReviewTime(endDate) <= now)) {
    const sessions = week.sessions.filter(({ date, log, status }) => isOpen(date) || log || status === 'done');
    const weekSets = sessions.flatMap(({ id }) => setsBySession.get(id) ?? []);
    await transaction.saveRecord('weeklyReview', {
      id: createNaturalId('weeklyReview', goalId, week.startDate),
      goalId,
      week: week.week,
      date: week.startDate,
      endDate: week.endDate,
      summary: {
        ...summarizeWeek(sessions, weekSets),
        phase: week.phase,
        nutrition: await loadWeekNutrition(context, week),
      },
      createdAt: reviews.find(({ date }) => date === week.startDate)?.createdAt ?? now.toISOString(),
    });
  }
  // A new goal date can move the boundaries of the first and the last week.
  for (const { id, date } of reviews) {
    if (!weeks.some(({ startDate }) => startDate === date)) await transaction.deleteRecord('weeklyReview', id);
  }
}

/** Writes the review of every week that is due. A review whose figures are unchanged is not written again. */
export function updateReviews(context: CommandContext): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const goals = (await loadGoals(transaction)).slice(-REVIEWED_GOAL_COUNT);
    for (const [index, goal] of goals.entries()) {
      await writeGoalReviews(transaction, context, goal, goals[index + 1]?.startDate);
    }
  });
}
