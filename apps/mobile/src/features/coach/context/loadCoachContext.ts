import {
  healthMetricValues,
  type Adjustment,
  type CoachContext,
  type CoachMetric,
  type CoachReadiness,
} from '@/api/schema.gen';
import type { QueryContext } from '@/database';
import { createWordingContext } from '@/features/adjustments/wording/context';
import { HealthText } from '@/features/health/healthText';
import { loadMetricSummary, loadReadiness } from '@/features/health/queries';
import { loadSettings } from '@/features/profile/queries';
import { loadLevel } from '@/features/progress/queries';
import { loadStreakLength } from '@/features/progress/streakQueries';
import { loadAdjustmentLog, loadPlan } from '@/features/training/queries';
import { Formatter } from '@/i18n/formatter';
import { describeAdjustments } from './adjustmentContext';
import { loadNutritionContext } from './nutritionContext';
import { describeTraining } from './trainingContext';

async function loadReadinessContext(context: QueryContext, health: HealthText): Promise<CoachReadiness | undefined> {
  const { score, band, factors } = await loadReadiness(context);
  if (score === null || band === null) return undefined;
  const factorTexts = factors.map((factor) => health.factor(factor));
  return { score, band, factors: factorTexts.map(({ label, valueText }) => `${label}: ${valueText}`) };
}

async function loadMetrics(context: QueryContext, health: HealthText): Promise<CoachMetric[]> {
  const metrics: CoachMetric[] = [];
  for (const metric of healthMetricValues) {
    const summary = await loadMetricSummary(context, metric);
    if (!summary.latestSample) continue;
    metrics.push({
      metric,
      value: health.value(metric, summary.latestSample.value),
      targetRange: summary.ranges[0] && health.range(metric, summary.ranges[0]),
      advice: health.advice(summary),
    });
  }
  return metrics;
}

/**
 * Builds what a question carries to the coach: in Spanish, whatever the app's language, and in the user's units.
 * Its list limits are those of the CoachContext schema. `subject` is the entry that the question is about.
 */
export async function loadCoachContext(context: QueryContext, subject?: Adjustment): Promise<CoachContext> {
  const { reader, today } = context;
  const format = new Formatter('es', (await loadSettings(reader)).units ?? 'metric');
  const wording = createWordingContext(format);
  const health = new HealthText(format);
  const plan = await loadPlan(context);
  const entries = await loadAdjustmentLog(context);
  const { level, totalXp } = await loadLevel(context);
  return {
    today,
    ...(plan && describeTraining(plan, today, wording)),
    adjustments: plan ? describeAdjustments({ plan, entries, today, subject }, wording) : [],
    readiness: await loadReadinessContext(context, health),
    metrics: await loadMetrics(context, health),
    nutrition: await loadNutritionContext(context, format),
    progress: { level, xp: totalXp, streak: await loadStreakLength(context, plan) },
  };
}
