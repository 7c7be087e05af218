import type { BodyArea, ExerciseSwap, PlanChange } from '@/api/schema.gen';

import { sortBy } from '../../collections';
import { stressesAnyArea, type Exercise } from '../../exercise';
import { getSlotId, isSessionChange, type AdjustedContent, type AdjustedSession } from '../AdjustedPlan';
import {
  coversDate,
  listEvaluationAreas,
  listPainEpisodes,
  listRecentEpisodes,
  listRestrictedAreas,
  type PainEpisode,
} from '../restrictions';
import { citeContext, createSource, type RuleInput, type RuleResult, type RuleScope } from '../rule';
import {
  createEnduranceChange,
  createExerciseChange,
  findUnrelatedSubstitute,
  isAllowedSubstitute,
  listExerciseIds,
  listSubstitutes,
  type SubstituteConstraints,
} from '../substitutes';
import { PAIN_RECURRENCE_DAY_COUNT, PAIN_THRESHOLD, RESTRICTION_DAY_COUNT, SEVERE_PAIN_THRESHOLD } from '../thresholds';
import { coversSession } from './manualSwap';

const THRESHOLDS = {
  pain: PAIN_THRESHOLD,
  severePain: SEVERE_PAIN_THRESHOLD,
  restrictionDayCount: RESTRICTION_DAY_COUNT,
  recurrenceDayCount: PAIN_RECURRENCE_DAY_COUNT,
};

/** Manual swaps are applied before this rule, so they miss its substitutes. This applies `swaps`, in order, to one. */
function applySwaps(
  substitute: Exercise,
  swaps: readonly ExerciseSwap[],
  constraints: SubstituteConstraints,
): Exercise {
  return swaps.reduce((current, { exerciseId, replacementId }) => {
    const replacement = exerciseId === current.id && constraints.catalog.get(replacementId);
    return replacement && isAllowedSubstitute(current, replacement, constraints) ? replacement : current;
  }, substitute);
}

/**
 * Replaces each exercise of `session` that stresses a restricted area. Substitutes come from `unrestricted`, the
 * content before any report, so that a second report does not pick a substitute of a substitute.
 */
function listSessionChanges(
  session: AdjustedSession,
  unrestricted: AdjustedContent,
  restrictedAreas: readonly BodyArea[],
  { plan, history, catalog }: RuleInput,
): PlanChange[] {
  const { athlete } = plan.baseline;
  const usedIds = listExerciseIds(session.content);
  const constraints = { catalog, athlete, restrictedAreas, usedIds };
  const swaps = sortBy(
    history.listRecords('exerciseSwap').filter((swap) => coversSession(swap, session)),
    ({ date, createdAt, id }) => `${date} ${createdAt} ${id}`,
  );

  function isRestricted({ exerciseId }: { exerciseId: string }): boolean {
    const exercise = catalog.get(exerciseId);
    return exercise !== undefined && stressesAnyArea(exercise, restrictedAreas);
  }

  function takeReplacement({ exerciseId }: { exerciseId: string }): Exercise | undefined {
    const exercise = catalog.get(exerciseId);
    if (!exercise) return undefined;
    const substitute = listSubstitutes(exercise, constraints)[0] ?? findUnrelatedSubstitute(exercise, constraints);
    if (!substitute) return undefined;
    const replacement = applySwaps(substitute, swaps, constraints);
    usedIds.push(substitute.id, replacement.id);
    return replacement;
  }

  const changes: PlanChange[] = [];
  const { endurance, exercises } = session.content;
  if (endurance && isRestricted(endurance)) {
    const change = createEnduranceChange(session, endurance, takeReplacement(unrestricted.endurance ?? endurance));
    const isStrengthOnly = !change.after && exercises.length > 0;
    changes.push(isStrengthOnly ? { ...change, titleCode: 'full_body_a' as const } : change);
  }
  for (const slot of exercises.filter(isRestricted)) {
    const original = unrestricted.exercises.find((other) => getSlotId(other) === getSlotId(slot)) ?? slot;
    changes.push(createExerciseChange(session, slot, takeReplacement(original), athlete));
  }
  return changes;
}

function describeEpisode(episode: PainEpisode, evaluationAreas: BodyArea[], planChanges: PlanChange[]): RuleResult {
  const { entityType, record, endDate } = episode;
  const { date, pain, painAreas } = record;
  const sessionId = 'sessionId' in record ? record.sessionId : undefined;
  return {
    planChanges,
    causes: [createSource('cause', entityType, record, { sessionId, date, pain, painAreas })],
    thresholds: THRESHOLDS,
    facts: { endDate, evaluationAreas },
    evidenceRef: 'pain',
    explain(changes) {
      const sessionCount = new Set(changes.filter(isSessionChange).map((change) => change.sessionId)).size;
      return { code: 'pain_swap', parameters: { areas: painAreas, pain, endDate, sessionCount, evaluationAreas } };
    },
  };
}

/** Pain of 4 or more on day D replaces the exercises that stress its areas, through D+7. */
export function listPainSwapScopes(input: RuleInput): RuleScope[] {
  const { plan, history } = input;
  const episodes = listPainEpisodes(history);
  const sessions = plan.listSessions().map((session) => ({ session, unrestricted: session.content }));
  const planStartDate = plan.baseline.weeks[0]?.startDate ?? '';

  function evaluateEpisode(episode: PainEpisode): RuleResult {
    // Later reports are left out, so that a new report never revises this entry.
    const knownEpisodes = [...listRecentEpisodes(episodes, episode), episode];
    const planChanges = sessions
      .filter(({ session }) => coversDate(episode, session.date))
      .flatMap(({ session, unrestricted }) =>
        listSessionChanges(session, unrestricted, listRestrictedAreas(knownEpisodes, session.date), input),
      );
    return describeEpisode(episode, listEvaluationAreas(episodes, episode), planChanges);
  }

  return episodes
    .filter(({ record, endDate }) => record.painAreas.length > 0 && endDate >= planStartDate)
    .map((episode) => ({
      scopeKey: episode.record.id,
      scopeDate: episode.record.date,
      scopeTime: episode.record.createdAt,
      endDate: episode.endDate,
      evaluate: () => evaluateEpisode(episode),
      listContext: () => [
        ...listRecentEpisodes(episodes, episode).flatMap(({ entityType, record }) => citeContext(entityType, [record])),
        ...citeContext(
          'exerciseSwap',
          history.listRecords('exerciseSwap').filter(({ date }) => date <= episode.endDate),
        ),
      ],
    }));
}
