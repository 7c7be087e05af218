import { adjustmentRuleValues, type Adjustment, type BaselineWeek } from '@/api/schema.gen';

import { compareStrings, groupBy } from '../collections';
import { compareRevisions } from './activeEntries';
import { isSessionChange } from './AdjustedPlan';
import type { LogEntry } from './planView';
import { parseSessionId } from './sessionId';
import { findWeek } from './weeks';

/** Returns the week of the entry's scope, and the weeks whose sessions it changes. */
function listWeekNumbers(adjustment: Adjustment, weeks: readonly BaselineWeek[]): number[] {
  const { explanation, scopeDate, planChanges } = adjustment;
  // A break is dated by its last session, but its entry is about the week of the return.
  const mainDate = explanation.code === 'detraining' ? explanation.parameters.weekStartDate : scopeDate;
  const sessionDates = planChanges
    .filter(isSessionChange)
    .map(({ sessionId }) => parseSessionId(sessionId).originalDate);
  const weekNumbers = new Set([mainDate, ...sessionDates].map((date) => findWeek(weeks, date).week));
  return [...weekNumbers].sort((first, second) => first - second);
}

/** Orders entries newest first, and those of one evaluation in reverse rule order, which puts loads last. */
function compareEntries({ adjustment: first }: LogEntry, { adjustment: second }: LogEntry): number {
  return (
    compareStrings(second.createdAt, first.createdAt) ||
    adjustmentRuleValues.indexOf(second.rule) - adjustmentRuleValues.indexOf(first.rule) ||
    compareStrings(second.scopeDate + second.scopeKey, first.scopeDate + first.scopeKey)
  );
}

/** Groups `adjustments` into one entry per rule and scope, newest first. */
export function buildAdjustmentLog(adjustments: readonly Adjustment[], weeks: readonly BaselineWeek[]): LogEntry[] {
  const groups = groupBy(adjustments, ({ rule, scopeKey }) => `${rule} ${scopeKey}`);
  return [...groups.values()]
    .flatMap((revisions) => {
      const [adjustment, ...earlierRevisions] = revisions.sort((first, second) => compareRevisions(second, first));
      return adjustment ? [{ adjustment, earlierRevisions, weeks: listWeekNumbers(adjustment, weeks) }] : [];
    })
    .sort(compareEntries);
}
