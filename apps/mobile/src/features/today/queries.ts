import type { Adjustment } from '@/api/schema.gen';
import type { QueryContext } from '@/database';
import type { PlanView } from '@/domain/adaptation/planView';
import type { MetricSummary } from '@/domain/health/metricSummary';
import type { Readiness } from '@/domain/readiness/readiness';
import { loadDashboard, loadReadiness } from '@/features/health/queries';
import { loadAdjustmentLog, loadPlan } from '@/features/training/queries';
import { findLatestChange, getTodayState, type TodayState } from './todayState';

export interface TodayView {
  plan: PlanView | null;
  state: TodayState;
  latestChange: Adjustment | null;
  readiness: Readiness;
  metrics: MetricSummary[];
}

/** Loads the score and the session together, so that they never show different versions of the data. */
export async function loadToday(context: QueryContext): Promise<TodayView> {
  const plan = await loadPlan(context);
  const state = getTodayState(plan, context.today);
  return {
    plan,
    state,
    latestChange: plan && findLatestChange(plan, await loadAdjustmentLog(context), state),
    readiness: await loadReadiness(context),
    metrics: await loadDashboard(context),
  };
}
