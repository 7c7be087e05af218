import type { LoadChange, LoadReason, PrescribedExercise, SessionLog } from '@/api/schema.gen';

import type { CalendarDate } from '../calendar';
import { groupBy } from '../collections';
import { isRise, raiseWorkingLoad } from './loadSuggestion';
import type { RuleInput } from './rule';

/** The suggestions that leave an exercise open to the weekly rise. */
const OPEN_REASONS: readonly LoadReason[] = ['held_near_miss', 'held_incomplete'];

interface Performance {
  log: SessionLog;
  slot: PrescribedExercise;
  /** Absent on a light or medium day, and when no set was performed. */
  suggestion: LoadChange | undefined;
}

function listSuggestions({ sessionId }: SessionLog, { entries }: RuleInput): LoadChange[] {
  return entries.load_change.get(sessionId)?.planChanges.filter((change) => change.type === 'load') ?? [];
}

function listPerformances(log: SessionLog, input: RuleInput): Performance[] {
  const suggestions = listSuggestions(log, input);
  return log.prescription.exercises
    .map((slot) => ({ log, slot, suggestion: suggestions.find(({ exerciseId }) => exerciseId === slot.exerciseId) }))
    .filter(({ slot, suggestion }) => suggestion ?? slot.loadPercent);
}

/** Whether a session of another week has set the exercise's load since `performance`, on or before `date`. */
function isSuperseded({ log, slot }: Performance, date: CalendarDate, input: RuleInput): boolean {
  const { logs } = input.history;
  return logs
    .slice(logs.indexOf(log) + 1)
    .some(
      (other) =>
        other.date <= date && listSuggestions(other, input).some(({ exerciseId }) => exerciseId === slot.exerciseId),
    );
}

function createRise(performance: Performance, startDate: CalendarDate, input: RuleInput): LoadChange[] {
  const { slot, suggestion } = performance;
  const exercise = input.catalog.get(slot.exerciseId);
  const before = suggestion?.after ?? slot.workingLoad;
  if (!exercise || !before || isSuperseded(performance, startDate, input)) return [];

  // A light day shows no earned reps, so an exercise without a heavy day rises by load alone.
  const range = suggestion ? slot : { measure: slot.measure, maxTarget: before.baseTarget };
  const { reason, after } = raiseWorkingLoad(exercise, before, range);
  if (!isRise(reason)) return [];
  const { isEstimate: _isEstimate, ...confirmedLoad } = after;
  return [
    { type: 'load', exerciseId: exercise.id, startDate, reason: 'weekly_progress', before, after: confirmedLoad },
  ];
}

/**
 * Lists the rises of a week whose sessions are `logs`, in performed order: those that load suggestions already made,
 * and a new one for each performed exercise that no suggestion raised, held for a large miss or dropped.
 */
export function listWeeklyRises(
  logs: readonly SessionLog[],
  input: RuleInput,
): { earlierRises: LoadChange[]; newRises: LoadChange[] } {
  const startDate = logs.at(-1)?.date ?? '';
  const performances = logs.flatMap((log) => listPerformances(log, input));
  const earlierRises: LoadChange[] = [];
  const newRises: LoadChange[] = [];

  for (const group of groupBy(performances, ({ slot }) => slot.exerciseId).values()) {
    const suggestions = group.flatMap(({ suggestion }) => suggestion ?? []);
    earlierRises.push(...suggestions.filter(({ reason }) => isRise(reason)));
    const latest = group.findLast(({ suggestion }) => suggestion) ?? group.at(-1);
    if (latest && suggestions.every(({ reason }) => OPEN_REASONS.includes(reason))) {
      newRises.push(...createRise(latest, startDate, input));
    }
  }
  return { earlierRises, newRises };
}
