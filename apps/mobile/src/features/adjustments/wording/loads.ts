import type { Adjustment } from '@/api/schema.gen';
import { PAIN_THRESHOLD, PROGRESS_MAX_MEAN_EFFORT } from '@/domain/adaptation/thresholds';
import { capitalize } from '@/i18n/formatter';
import { filterChanges, listLoadChips } from './changes';
import { joinSentences, type AdjustmentWording, type Explanation, type WordingContext } from './context';

export function describeLoadChange(
  { parameters }: Explanation<'load_change'>,
  { planChanges }: Adjustment,
  context: WordingContext,
): AdjustmentWording {
  const { t } = context;
  const { raisedCount, heldCount, droppedCount } = parameters;
  const chips = listLoadChips(filterChanges(planChanges, 'load'), context);
  const changedCount = raisedCount + droppedCount;
  return {
    title: changedCount > 0 ? t('load.title', { count: changedCount }) : t('load.heldTitle'),
    summary: chips[0] ?? t('load.heldSummary'),
    explanation: joinSentences(
      raisedCount > 0 && t('load.raised', { count: raisedCount }),
      droppedCount > 0 && t('load.dropped', { count: droppedCount }),
      heldCount > 0 && (changedCount > 0 ? t('load.held', { count: heldCount }) : t('load.heldSummary')),
    ),
    chips,
  };
}

function describeRunningCap(minutes: number | undefined, { t, format }: WordingContext): string | false {
  return minutes !== undefined && t('progress.runningCap', { duration: format.minutes(minutes) });
}

export function describeProgressMade(
  { parameters }: Explanation<'progress_made'>,
  { week }: Adjustment,
  context: WordingContext,
): AdjustmentWording {
  const { t, format, training } = context;
  const { sessionCount, meanEffort, rises, runningCapMinutes } = parameters;
  const count = new Set(rises.map(({ exerciseId }) => exerciseId)).size;
  const effect = count > 0 ? t('progress.rises', { count }) : t('progress.onTrack');
  return {
    title: t('progress.madeTitle', { week: training.week(week) }),
    summary: effect,
    explanation: joinSentences(
      t('progress.cause', { count: sessionCount, meanEffort: format.number(meanEffort, 1) }),
      effect,
      describeRunningCap(runningCapMinutes, context),
    ),
    chips: listLoadChips(rises, context),
  };
}

export function describeProgressWithheld(
  { parameters }: Explanation<'progress_withheld'>,
  { week }: Adjustment,
  context: WordingContext,
): AdjustmentWording {
  const { t, format, training } = context;
  const values = {
    ...parameters,
    count: parameters.sessionCount,
    meanEffort: format.number(parameters.meanEffort ?? 0, 1),
    highestPain: parameters.highestPain ?? PAIN_THRESHOLD,
    maxMeanEffort: PROGRESS_MAX_MEAN_EFFORT,
  };
  const reasons = parameters.failedConditions.map((condition) => t(`progress.condition.${condition}`, values));
  const summary = `${capitalize(format.list(reasons))}.`;
  return {
    title: t('progress.withheldTitle', { week: training.week(week) }),
    summary,
    explanation: joinSentences(
      summary,
      t('progress.withheldEffect'),
      describeRunningCap(parameters.runningCapMinutes, context),
    ),
    chips: [],
  };
}
