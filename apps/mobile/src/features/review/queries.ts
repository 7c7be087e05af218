import type { Adjustment, WeeklyReview } from '@/api/schema.gen';
import type { QueryContext } from '@/database';
import type { LogEntry } from '@/domain/adaptation/planView';
import { sortBy } from '@/domain/collections';
import { loadAdjustmentLog, loadCurrentGoal } from '@/features/training/queries';

export interface ReviewDetail {
  review: WeeklyReview;
  /** The entries that changed the week or were caused by it, newest first. */
  adjustments: Adjustment[];
}

/** Returns the reviews of every goal, newest first. */
export async function loadReviews({ reader }: QueryContext): Promise<WeeklyReview[]> {
  return sortBy(await reader.listRecords('weeklyReview'), ({ date }) => date).reverse();
}

export async function loadLatestReview(context: QueryContext): Promise<WeeklyReview | null> {
  const goal = await loadCurrentGoal(context.reader);
  return (await loadReviews(context)).find(({ goalId }) => goalId === goal?.id) ?? null;
}

function concernsWeek({ adjustment, weeks }: LogEntry, { week, summary }: WeeklyReview): boolean {
  if (weeks.includes(week)) return true;
  // A cut belongs to the following week, but this week's sessions caused it.
  const causes = adjustment.rule === 'volume_down' ? adjustment.triggerData.sources : [];
  return causes.some(({ values }) => summary.sessions.some(({ sessionId }) => sessionId === values.sessionId));
}

export async function loadReviewDetail(context: QueryContext, reviewId: string): Promise<ReviewDetail | null> {
  const review = await context.reader.getRecord('weeklyReview', reviewId);
  if (!review) return null;
  const entries = await loadAdjustmentLog(context, { goalId: review.goalId });
  const adjustments = entries.filter((entry) => concernsWeek(entry, review)).map(({ adjustment }) => adjustment);
  return { review, adjustments };
}
