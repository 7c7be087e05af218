import type { QueryContext } from '@/database';
import type { PlanView } from '@/domain/adaptation/planView';
import type { MetricSummary } from '@/domain/health/metricSummary';
import type { Readiness } from '@/domain/readiness/readiness';
import { loadDashboard, loadReadiness } from '@/features/health/queries';
import { loadPlan } from '@/features/training/queries';
import { getTodayState, type TodayState } from './todayState';

export interface TodayView {
  plan: PlanView | null;
  state: TodayState;
  readiness: Readiness;
  metrics: MetricSummary[];
}

/** Loads the score and the session together, so that they never show different versions of the data. */
export async function loadToday(context: QueryContext): Promise<TodayView> {
  const plan = await loadPlan(context);
  return {
    plan,
    state: getTodayState(plan, context.today),
    readiness: await loadReadiness(context),
    metrics: await loadDashboard(context),
  };
}
