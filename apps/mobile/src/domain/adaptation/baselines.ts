import type { PlanContent, StartingLoad } from '@/api/schema.gen';

import type { CalendarDate } from '../calendar';
import { sortBy } from '../collections';
import type { ExerciseCatalog } from '../exercise';
import type { AdjustedPlan } from './AdjustedPlan';
import { lowerWorkingLoad } from './loadSuggestion';
import { findBreakLevel } from './rules/detraining';
import { createSessionId } from './sessionId';
import type { TrainingHistory } from './TrainingHistory';

/** Returns `content` with `loads` in place of its own starting loads for the same exercises. */
export function replaceStartingLoads(content: PlanContent, loads: readonly StartingLoad[]): PlanContent {
  const loadsById = new Map([...content.startingLoads, ...loads].map((load) => [load.exerciseId, load]));
  return { ...content, startingLoads: [...loadsById.values()] };
}

/**
 * Lists the loads that a goal starting on `startDate` inherits from `plan`. After a break they drop as they would
 * within a plan, unless that plan has lowered them already.
 */
export function listInheritedLoads(
  plan: AdjustedPlan,
  history: TrainingHistory,
  catalog: ExerciseCatalog,
  startDate: CalendarDate,
): StartingLoad[] {
  const lastLog = history.logs.at(-1);
  const breakLevel = lastLog && findBreakLevel(lastLog.date, startDate);
  return plan.listLoads(startDate).flatMap(({ exerciseId, workingLoad, cause }) => {
    const exercise = catalog.get(exerciseId);
    if (!exercise || workingLoad.isEstimate) return [];
    if (!breakLevel || cause?.reason === 'detraining') return [{ exerciseId, workingLoad }];
    return [{ exerciseId, workingLoad: lowerWorkingLoad(exercise, workingLoad, breakLevel.loadDropPercent) }];
  });
}

/** Returns `generated` with the past and started sessions, and the inherited loads, of the baseline of `plan`. */
export function mergeEditedContent(
  generated: PlanContent,
  { baseline }: Pick<AdjustedPlan, 'baseline'>,
  history: TrainingHistory,
  effectiveDate: CalendarDate,
): PlanContent {
  const keptSessions = baseline.sessions.filter(
    ({ date, event }) => !event && (date < effectiveDate || history.getLog(createSessionId(baseline.goalId, date))),
  );
  const keptDates = new Set(keptSessions.map(({ date }) => date));
  const newSessions = generated.sessions.filter(({ date }) => date >= effectiveDate && !keptDates.has(date));
  const keptLoads = baseline.startingLoads.filter(
    ({ exerciseId, workingLoad }) =>
      !workingLoad.isEstimate || !generated.startingLoads.some((load) => load.exerciseId === exerciseId),
  );
  const sessions = sortBy([...keptSessions, ...newSessions], ({ date }) => date);
  return replaceStartingLoads({ ...generated, sessions }, keptLoads);
}
