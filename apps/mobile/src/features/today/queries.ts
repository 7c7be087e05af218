import type { Adjustment } from '@/api/schema.gen';
import type { QueryContext } from '@/database';
import { buildAdjustmentLog } from '@/domain/adaptation/adjustmentLog';
import type { LogEntry, PlanView } from '@/domain/adaptation/planView';
import { addDays, DAYS_PER_WEEK, toLocalInstant } from '@/domain/calendar';
import type { MetricSummary } from '@/domain/health/metricSummary';
import type { Readiness } from '@/domain/readiness/readiness';
import { loadDashboard, loadReadiness } from '@/features/health/queries';
import { loadStreakLength } from '@/features/progress/streakQueries';
import { loadPlan } from '@/features/training/queries';
import { findLatestChange, getTodayState, type TodayState } from './todayState';

export interface TodayView {
  plan: PlanView | null;
  state: TodayState;
  latestChange: Adjustment | null;
  readiness: Readiness;
  metrics: MetricSummary[];
  streakLength: number;
}

/** Returns the log entries written in the last week, newest first. */
async function loadRecentEntries({ reader, today }: QueryContext, { goal, weeks }: PlanView): Promise<LogEntry[]> {
  const startTime = toLocalInstant(addDays(today, -DAYS_PER_WEEK)).toISOString();
  const adjustments = await reader.listRecords('adjustment', { goalId: goal.id });
  return buildAdjustmentLog(
    adjustments.filter(({ createdAt }) => createdAt >= startTime),
    weeks,
  );
}

/** Loads the score and the session together, so that they never show different versions of the data. */
export async function loadToday(context: QueryContext): Promise<TodayView> {
  const plan = await loadPlan(context);
  const state = getTodayState(plan, context.today);
  return {
    plan,
    state,
    latestChange: plan && findLatestChange(plan, await loadRecentEntries(context, plan), state),
    readiness: await loadReadiness(context),
    metrics: await loadDashboard(context),
    streakLength: await loadStreakLength(context, plan),
  };
}
