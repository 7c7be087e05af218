import type { Adjustment } from '@/api/schema.gen';
import { RESTRICTION_DAY_COUNT } from '@/domain/adaptation/thresholds';
import { capitalize } from '@/i18n/formatter';
import { formatComparison, listSwapChips } from './changes';
import { formatAreas, joinSentences, type AdjustmentWording, type Explanation, type WordingContext } from './context';

export function describePainSwap(
  { parameters }: Explanation<'pain_swap'>,
  { planChanges }: Adjustment,
  context: WordingContext,
): AdjustmentWording {
  const { t, format } = context;
  const { areas, pain, endDate, sessionCount, evaluationAreas } = parameters;
  const values = {
    areas: formatAreas(areas, context),
    count: areas.length,
    pain,
    date: format.inlineDate(endDate, 'long'),
    dayCount: RESTRICTION_DAY_COUNT,
  };
  const summary = t(sessionCount > 0 ? 'pain.effect' : 'pain.noEffect', values);
  return {
    title: capitalize(t('pain.title', values)),
    summary,
    explanation: joinSentences(
      t('pain.cause', values),
      summary,
      evaluationAreas.length > 0 && t('training:restriction.evaluation'),
    ),
    chips: listSwapChips(planChanges, context),
  };
}

export function describeManualSwap(
  { parameters }: Explanation<'exercise_swapped'>,
  { t, training }: WordingContext,
): AdjustmentWording {
  const names = {
    before: training.exerciseName(parameters.exerciseId),
    after: training.exerciseName(parameters.replacementId),
  };
  const summary = formatComparison(names);
  return { title: t('swap.title'), summary, explanation: t(`swap.${parameters.scope}`, names), chips: [summary] };
}
