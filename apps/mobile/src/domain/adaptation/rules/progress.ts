import type { BaselineWeek, CheckIn, ProgressCondition, SessionLog, TriggerSource } from '@/api/schema.gen';

import { addDays, type CalendarDate } from '../../calendar';
import { calculateMean, sortBy } from '../../collections';
import { isTrainable, type AdjustedSession } from '../AdjustedPlan';
import { listPainEpisodes, type PainEpisode } from '../restrictions';
import { citeCause, citeContext, createSource, type RuleInput, type RuleResult, type RuleScope } from '../rule';
import { capRunning, listRecentRunSets } from '../runningCap';
import { LOAD_RISE_PERCENT, PAIN_THRESHOLD, PROGRESS_MAX_MEAN_EFFORT, RUNNING_CAP_PERCENT } from '../thresholds';
import { listWeeklyRises } from '../weeklyRises';

interface WeekSummary {
  /** The planned sessions, skipped ones included and rest days left out, in date order. */
  sessions: AdjustedSession[];
  /** The finished sessions that were not replaced by the emergency routine, in performed order. */
  doneLogs: SessionLog[];
  checkIns: CheckIn[];
  meanEffort: number | null;
  painEpisodes: PainEpisode[];
}

function summarizeWeek(
  week: BaselineWeek,
  episodes: readonly PainEpisode[],
  { plan, history }: RuleInput,
): WeekSummary {
  const sessions = sortBy(
    plan
      .listWeekSessions(week)
      .filter((session) => isTrainable(session) || session.availability === 'skipped' || history.getLog(session.id)),
    (session) => session.date + session.originalDate,
  );
  const logs = sessions.flatMap(({ id }) => history.getLog(id) ?? []);
  const checkIns = logs.flatMap(({ sessionId }) => history.getCheckIn(sessionId) ?? []);
  return {
    sessions,
    doneLogs: sortBy(
      logs.filter((log) => log.finishedAt && log.prescription.titleCode !== 'emergency'),
      (log) => log.date + log.startedAt,
    ),
    checkIns,
    meanEffort: calculateMean(checkIns.map(({ effort }) => effort)),
    painEpisodes: episodes.filter(
      ({ record }) =>
        (record.date >= week.startDate && record.date <= week.endDate) || checkIns.some(({ id }) => id === record.id),
    ),
  };
}

function listFailedConditions(summary: WeekSummary): ProgressCondition[] {
  const { sessions, doneLogs, checkIns, meanEffort, painEpisodes } = summary;
  const failures: Record<ProgressCondition, boolean> = {
    no_sessions: sessions.length === 0,
    sessions_not_done: doneLogs.length < sessions.length,
    sessions_not_rated: doneLogs.some((log) => !checkIns.some(({ sessionId }) => sessionId === log.sessionId)),
    effort_high: (meanEffort ?? 0) > PROGRESS_MAX_MEAN_EFFORT,
    pain: painEpisodes.length > 0,
  };
  return (Object.keys(failures) as ProgressCondition[]).filter((condition) => failures[condition]);
}

/** Returns the day after `week`, or after its last session if that was moved into the next week. */
function getDayAfterWeek(week: BaselineWeek, { sessions }: WeekSummary): CalendarDate {
  const lastDate = sessions.at(-1)?.date ?? week.endDate;
  return addDays(lastDate > week.endDate ? lastDate : week.endDate, 1);
}

function citeRatings({ checkIns, painEpisodes }: WeekSummary): TriggerSource[] {
  const otherEpisodes = painEpisodes.filter(({ record }) => !checkIns.some(({ id }) => id === record.id));
  return [
    ...checkIns.map((checkIn) => citeCause('checkIn', checkIn, ['sessionId', 'date', 'effort', 'pain'])),
    ...otherEpisodes.map(({ entityType, record }) =>
      createSource('cause', entityType, record, { date: record.date, pain: record.pain, painAreas: record.painAreas }),
    ),
  ];
}

function evaluateWeek(
  week: BaselineWeek,
  nextWeek: BaselineWeek,
  summary: WeekSummary,
  input: RuleInput,
): RuleResult | null {
  const { sessions, doneLogs, checkIns, painEpisodes } = summary;
  const isLastSessionRated = checkIns.some(({ sessionId }) => sessionId === sessions.at(-1)?.id);
  const causeDate = isLastSessionRated ? undefined : getDayAfterWeek(week, summary);
  if (causeDate && causeDate > input.today) return null;

  const failedConditions = listFailedConditions(summary);
  const isProgress = failedConditions.length === 0;
  const runningCapPercent = isProgress ? RUNNING_CAP_PERCENT.progress : RUNNING_CAP_PERCENT.withheld;
  const running = capRunning(week, nextWeek, runningCapPercent, input);
  const { earlierRises, newRises } = listWeeklyRises(isProgress ? doneLogs : [], input);

  const counts = { sessionCount: sessions.length, doneCount: doneLogs.length };
  const meanEffort = summary.meanEffort === null ? undefined : Math.round(summary.meanEffort * 10) / 10;
  const pains = [...checkIns, ...painEpisodes.map(({ record }) => record)].map(({ pain }) => pain);
  const highestPain = pains.length > 0 ? Math.max(...pains) : undefined;
  const runningCapMinutes = running?.capMinutes;
  const rises = [...earlierRises, ...newRises];
  return {
    planChanges: [...newRises, ...(running?.planChanges ?? [])],
    causes: citeRatings(summary),
    thresholds: {
      maxMeanEffort: PROGRESS_MAX_MEAN_EFFORT,
      pain: PAIN_THRESHOLD,
      risePercent: LOAD_RISE_PERCENT,
      runningCapPercent,
    },
    facts: { failedConditions, ...counts, riseCount: rises.length },
    causeDate,
    evidenceRef: running ? 'running_progression' : 'load_progression',
    explain: () =>
      isProgress
        ? {
            code: 'progress_made',
            parameters: { sessionCount: counts.sessionCount, meanEffort: meanEffort ?? 0, rises, runningCapMinutes },
          }
        : {
            code: 'progress_withheld',
            parameters: { failedConditions, ...counts, meanEffort, highestPain, runningCapMinutes },
          },
  };
}

/**
 * A week with every session done and rated, a mean effort of 8 or less and no pain of 4 or more raises the next
 * week's loads. Otherwise the entry says which conditions failed. Either way it caps the next week's running.
 */
export function listProgressScopes(input: RuleInput): RuleScope[] {
  const { plan, history } = input;
  const { weeks } = plan.baseline;
  const episodes = listPainEpisodes(history);

  return weeks.slice(1).map((nextWeek, index) => {
    const week = weeks[index] as BaselineWeek;
    return {
      scopeKey: week.startDate,
      scopeDate: week.startDate,
      endDate: nextWeek.endDate,
      evaluate: () => evaluateWeek(week, nextWeek, summarizeWeek(week, episodes, input), input),
      listContext: () => [
        ...citeContext(
          'sessionLog',
          plan.listWeekSessions(week).map(({ id }) => history.getLog(id)),
        ),
        ...citeContext('loggedSet', listRecentRunSets(week, input)),
      ],
    };
  });
}
