import { formatComparison } from './changes';
import { joinSentences, type AdjustmentWording, type Explanation, type WordingContext } from './context';

export function describePlanCreated(
  { parameters }: Explanation<'plan_created'>,
  { t, format }: WordingContext,
): AdjustmentWording {
  const values = {
    ...parameters,
    goal: t(`training:goalType.${parameters.goalType}`),
    date: format.inlineDate(parameters.targetDate, 'longWithYear'),
  };
  return {
    title: t('created.title'),
    summary: t('created.summary', values),
    explanation: t('created.explanation', values),
    chips: [],
  };
}

export function describeGoalEdit(
  { parameters }: Explanation<'goal_edited'>,
  { t, format }: WordingContext,
): AdjustmentWording {
  const fields = format.list(parameters.changedFields.map((field) => t(`edited.field.${field}`)));
  const summary = fields ? t('edited.summary', { fields }) : t('edited.genericSummary');
  const effect = t('edited.effect', {
    weekCount: parameters.weekCount,
    effectiveDate: format.inlineDate(parameters.effectiveDate, 'long'),
    targetDate: format.inlineDate(parameters.targetDate, 'longWithYear'),
  });
  return { title: t('edited.title'), summary, explanation: joinSentences(summary, effect), chips: [] };
}

export function describeMove(
  { code, parameters }: Explanation<'session_moved'>,
  { t, format }: WordingContext,
): AdjustmentWording {
  const { fromDate, toDate } = parameters;
  const summary = formatComparison({ before: format.date(fromDate, 'medium'), after: format.date(toDate, 'medium') });
  const dates = { fromDate: format.inlineDate(fromDate, 'full'), toDate: format.inlineDate(toDate, 'full') };
  return { title: t(`${code}.title`), summary, explanation: t(`${code}.explanation`, dates), chips: [summary] };
}

export function describeSkip(
  { parameters }: Explanation<'session_skipped'>,
  { t, format }: WordingContext,
): AdjustmentWording {
  return {
    title: t('skipped.title'),
    summary: format.date(parameters.date, 'full'),
    explanation: t('skipped.explanation', { date: format.inlineDate(parameters.date, 'full') }),
    chips: [],
  };
}

export function describePause(
  { parameters }: Explanation<'plan_paused'>,
  { t, format }: WordingContext,
): AdjustmentWording {
  const { reason, startDate, endDate, sessionCount } = parameters;
  const dates = { startDate: format.inlineDate(startDate, 'long'), endDate: format.inlineDate(endDate, 'long') };
  return {
    title: t(`paused.title.${reason}`),
    summary: startDate === endDate ? format.date(startDate, 'full') : format.dateRange(startDate, endDate),
    explanation: joinSentences(
      t(startDate === endDate ? 'paused.oneDay' : 'paused.cause', dates),
      sessionCount > 0 ? t('paused.effect', { count: sessionCount }) : t('paused.noEffect'),
    ),
    chips: [],
  };
}
