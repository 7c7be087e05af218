import type { Adjustment, VolumeComparison } from '@/api/schema.gen';
import { LOW_READINESS_LIMIT, REDUCED_READINESS_LIMIT } from '@/domain/readiness/readiness';
import { compareVolumes, filterChanges, formatComparison, listLoadChips } from './changes';
import { joinSentences, type AdjustmentWording, type Explanation, type WordingContext } from './context';

/** 52 sets instead of 66. Empty when nothing could be removed. */
function formatReduction(volume: VolumeComparison, { t, format }: WordingContext): string {
  const { setCountBefore, setCountAfter, minutesBefore, minutesAfter } = volume;
  const sets =
    setCountAfter !== setCountBefore &&
    t('insteadOf', { after: t('training:setCount', { count: setCountAfter }), before: setCountBefore });
  const minutes =
    minutesAfter !== minutesBefore &&
    t('insteadOf', { after: format.minutes(minutesAfter), before: format.minutes(minutesBefore) });
  return sets && minutes ? t('setsAndMinutes', { sets, minutes }) : sets || minutes || '';
}

/** Explains why an interval run loses fewer minutes than the percentage suggests. */
function describeIntervals({ planChanges }: Adjustment, { t }: WordingContext): string | false {
  return filterChanges(planChanges, 'endurance').some(({ after }) => after?.intervals) && t('intervalNote');
}

export function describeVolumeDown(
  { code, parameters }: Explanation<'volume_down'>,
  adjustment: Adjustment,
  context: WordingContext,
): AdjustmentWording {
  const { t } = context;
  const values = { ...parameters, week: adjustment.week, reduction: formatReduction(parameters.volume, context) };
  const cause = t('volumeDown.cause', values);
  if (code !== 'volume_down' && code !== 'volume_down_already_reduced') {
    const summary = t(`volumeDown.${code}`, values);
    return { title: t('volumeDown.unchangedTitle'), summary, explanation: joinSentences(cause, summary), chips: [] };
  }
  if (!values.reduction) {
    const summary = t('volumeDown.atMinimum', values);
    return { title: t('volumeDown.unchangedTitle'), summary, explanation: joinSentences(cause, summary), chips: [] };
  }
  return {
    title: t('volumeDown.title', values),
    summary: t(code === 'volume_down' ? 'volumeDown.summary' : 'volumeDown.repeatSummary', values),
    explanation: joinSentences(
      cause,
      t(code === 'volume_down' ? 'volumeDown.effect' : 'volumeDown.repeatEffect', values),
      describeIntervals(adjustment, context),
      t('volumeDown.outlook'),
      parameters.suggestsPause && t('volumeDown.pauseSuggestion'),
    ),
    chips: compareVolumes(parameters.volume, context).map(formatComparison),
  };
}

export function describeDetraining(
  { parameters }: Explanation<'detraining'>,
  { planChanges }: Adjustment,
  context: WordingContext,
): AdjustmentWording {
  const { t, format } = context;
  const values = { ...parameters, date: format.inlineDate(parameters.weekStartDate, 'long') };
  const chips = listLoadChips(filterChanges(planChanges, 'load'), context);
  return {
    title: t('detraining.title'),
    summary: t('detraining.summary', values),
    explanation: joinSentences(
      t('detraining.effect', values),
      chips.length > 0 && t('detraining.loads', values),
      parameters.suggestsLaterDate && t('detraining.laterDate'),
    ),
    chips,
  };
}

export function describeReadiness(
  { code, parameters }: Explanation<'readiness_reduced'>,
  adjustment: Adjustment,
  context: WordingContext,
): AdjustmentWording {
  const { t, format } = context;
  const values = {
    ...parameters,
    date: format.inlineDate(adjustment.scopeDate, 'full'),
    low: LOW_READINESS_LIMIT,
    reduced: REDUCED_READINESS_LIMIT,
    reduction: formatReduction(parameters.volume, context),
  };
  return {
    title: t(`${code}.title`, values),
    summary: t(`${code}.summary`, values),
    explanation: joinSentences(
      t(`${code}.explanation`, values),
      code === 'readiness_reduced' && values.reduction && t('readiness_reduced.effect', values),
      describeIntervals(adjustment, context),
    ),
    chips:
      code === 'readiness_reduced'
        ? compareVolumes(parameters.volume, context).map(formatComparison)
        : listRoutineChips(adjustment.planChanges, context),
  };
}

function listRoutineChips(planChanges: Adjustment['planChanges'], { training }: WordingContext): string[] {
  return filterChanges(planChanges, 'routine').flatMap(({ before, after }) =>
    before ? formatComparison({ before: training.sessionTitle(before), after: training.sessionTitle(after) }) : [],
  );
}

export function describeEmergencyRoutine(
  { parameters }: Explanation<'emergency_routine'>,
  { planChanges }: Adjustment,
  context: WordingContext,
): AdjustmentWording {
  const { t, format } = context;
  const variant = parameters.replacesSession ? 'replaced' : 'added';
  return {
    title: t('training:title.emergency'),
    summary: t(`emergency.${variant}Summary`),
    explanation: t(`emergency.${variant}`, { date: format.inlineDate(parameters.date, 'full') }),
    chips: listRoutineChips(planChanges, context),
  };
}
