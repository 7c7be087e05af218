import type { BaselineWeek, EnduranceBlock, EnduranceChange, LoggedSet } from '@/api/schema.gen';

import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '../calendar';
import { groupBy, sumBy } from '../collections';
import { isRun, replaceIntervals, scaleEasyMinutes, scaleEndurance } from '../plan/endurance';
import type { AdjustedPlan } from './AdjustedPlan';
import type { RuleInput } from './rule';
import { RUNNING_CAP_WEEK_COUNT } from './thresholds';

/** Returns the runs logged in `week` and the two weeks before it. */
export function listRecentRunSets(week: BaselineWeek, { history }: RuleInput): LoggedSet[] {
  const startDate = addDays(getWeekStart(week.startDate), (1 - RUNNING_CAP_WEEK_COUNT) * DAYS_PER_WEEK);
  return history.logs.flatMap(({ sessionId, date, prescription: { endurance } }) =>
    date >= startDate && date <= week.endDate && isRun(endurance)
      ? history.listPerformedSets(sessionId).filter(({ exerciseId }) => exerciseId === endurance.exerciseId)
      : [],
  );
}

function findMostMinutesRun(week: BaselineWeek, input: RuleInput): number {
  const weeklySets = [...groupBy(listRecentRunSets(week, input), ({ date }) => getWeekStart(date)).values()];
  return Math.max(0, ...weeklySets.map((sets) => Math.round(sumBy(sets, (set) => set.durationSeconds ?? 0) / 60)));
}

/** Returns the baseline's running minutes in its first week of seven days that has a run. */
function findFirstFullWeekMinutes(plan: AdjustedPlan): number {
  for (const week of plan.baseline.weeks) {
    if (countDaysBetween(week.startDate, week.endDate) + 1 < DAYS_PER_WEEK) continue;
    const runs = plan.listWeekSessions(week).map(({ baseline }) => baseline?.endurance);
    const minutes = sumBy(runs.filter(isRun), (run) => run.minutes);
    if (minutes > 0) return minutes;
  }
  return 0;
}

/** Shortens a run to about `percent`. An interval run loses repeats first, so that each keeps its training effect. */
function shortenRun(run: EnduranceBlock, percent: number): EnduranceBlock {
  const { intervals } = run;
  if (!intervals || intervals.repeatCount === 1) return scaleEndurance(run, percent);
  const repeatCount = Math.max(1, Math.round((intervals.repeatCount * percent) / 100));
  return replaceIntervals(run, { ...scaleEasyMinutes(intervals, percent), repeatCount });
}

/**
 * Caps the running of `nextWeek` at `percent` of the most minutes run in one of the last three weeks, or of the
 * baseline's first full week if that is more. Returns null when the week is within the cap.
 */
export function capRunning(
  week: BaselineWeek,
  nextWeek: BaselineWeek,
  percent: number,
  input: RuleInput,
): { capMinutes: number; planChanges: EnduranceChange[] } | null {
  const runs = input.plan
    .listWeekSessions(nextWeek)
    .flatMap(({ id: sessionId, date, content: { endurance } }) =>
      isRun(endurance) ? [{ sessionId, date, before: endurance }] : [],
    );
  if (runs.length === 0) return null;

  const referenceMinutes = Math.max(findMostMinutesRun(week, input), findFirstFullWeekMinutes(input.plan));
  const capMinutes = Math.floor((referenceMinutes * percent) / 100);
  const countMinutes = (scale: number): number => sumBy(runs, ({ before }) => shortenRun(before, scale).minutes);
  if (sumBy(runs, ({ before }) => before.minutes) <= capMinutes) return null;

  let scalePercent = 99;
  while (scalePercent > 1 && countMinutes(scalePercent) > capMinutes) scalePercent -= 1;
  const planChanges = runs
    .map((run) => ({ type: 'endurance' as const, ...run, after: shortenRun(run.before, scalePercent) }))
    .filter(({ before, after }) => after.minutes < before.minutes);
  return { capMinutes, planChanges };
}
