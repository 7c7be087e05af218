import type {
  AdjustmentExplanation,
  BaselineWeek,
  CheckIn,
  PlanChange,
  SessionLog,
  TriggerSource,
} from '@/api/schema.gen';

import { addDays, DAYS_PER_WEEK, getWeekStart, type CalendarDate } from '../../calendar';
import { groupBy } from '../../collections';
import { isTrainable } from '../AdjustedPlan';
import { citeCause, citeContext, type RuleInput, type RuleResult, type RuleScope } from '../rule';
import { MAX_EFFORT_THRESHOLD, VOLUME_CUT_PERCENT } from '../thresholds';
import type { TrainingHistory } from '../TrainingHistory';
import { compareVolume, listVolumeChanges } from '../volumeChanges';
import { findWeek } from '../weeks';

type VolumeDownCode = Extract<AdjustmentExplanation['code'], `volume_down${string}`>;

/** Two sessions that are adjacent in performed order. */
type SessionPair = [first: SessionLog, second: SessionLog];

interface Cut {
  weekStartDate: CalendarDate;
  /** Absent when the pairs are in the final week. */
  week: BaselineWeek | undefined;
  /** The start of the week that the pairs belong to. */
  sourceWeekStartDate: CalendarDate;
  pairs: readonly SessionPair[];
}

/** Returns the check-ins of each pair with both efforts at or above the threshold. An unrated session breaks a pair. */
function findMaxEffortPairs(pairs: readonly SessionPair[], history: TrainingHistory): [CheckIn, CheckIn][] {
  return pairs.flatMap(([firstLog, secondLog]) => {
    const first = history.getCheckIn(firstLog.sessionId);
    const second = history.getCheckIn(secondLog.sessionId);
    return first && second && Math.min(first.effort, second.effort) >= MAX_EFFORT_THRESHOLD ? [[first, second]] : [];
  });
}

function isLightenedByDetraining(weekStartDate: CalendarDate, { entries }: RuleInput): boolean {
  return [...entries.detraining.values()].some(
    ({ explanation }) => explanation.code === 'detraining' && explanation.parameters.weekStartDate === weekStartDate,
  );
}

function evaluateCut({ weekStartDate, week, sourceWeekStartDate, pairs }: Cut, input: RuleInput): RuleResult | null {
  const { plan, history, entries } = input;
  const maxEffortPairs = findMaxEffortPairs(pairs, history);
  const latestPair = maxEffortPairs.at(-1);
  if (!latestPair) return null;

  const sessions = week ? plan.listWeekSessions(week) : [];
  // A return from a break keeps less volume than a cut does, and the smaller factor applies.
  const isCovered = isLightenedByDetraining(weekStartDate, input);

  function chooseCode(planChanges: readonly PlanChange[]): VolumeDownCode {
    if (!week) return 'volume_down_no_week_left';
    if (isCovered) return 'volume_down_covered_by_detraining';
    const hasSessionLeft = sessions.some((session) => isTrainable(session) && !history.getLog(session.id));
    if (planChanges.length === 0 && !hasSessionLeft) return 'volume_down_no_session_left';
    return maxEffortPairs.length > 1 ? 'volume_down_already_reduced' : 'volume_down';
  }

  return {
    planChanges: isCovered ? [] : listVolumeChanges(sessions, 100 - VOLUME_CUT_PERCENT),
    causes: [...new Set(maxEffortPairs.flat())].map((checkIn) =>
      citeCause('checkIn', checkIn, ['sessionId', 'date', 'effort']),
    ),
    thresholds: { effort: MAX_EFFORT_THRESHOLD, cutPercent: VOLUME_CUT_PERCENT },
    facts: { pairCount: maxEffortPairs.length },
    evidenceRef: 'volume_down',
    explain: (planChanges) => ({
      code: chooseCode(planChanges),
      parameters: {
        weekStartDate,
        firstEffort: latestPair[0].effort,
        secondEffort: latestPair[1].effort,
        pairCount: maxEffortPairs.length,
        cutPercent: VOLUME_CUT_PERCENT,
        volume: compareVolume(sessions, planChanges),
        suggestsPause:
          planChanges.length > 0 && Boolean(entries.volume_down.get(sourceWeekStartDate)?.planChanges.length),
      },
    }),
  };
}

function citePairs(pairs: readonly SessionPair[], history: TrainingHistory): TriggerSource[] {
  const logs = pairs.flat();
  const checkIns = logs.map(({ sessionId }) => history.getCheckIn(sessionId));
  return [...citeContext('sessionLog', logs), ...citeContext('checkIn', checkIns)];
}

/**
 * Two adjacent sessions with effort 9 or more cut the next week by 20%, once. That is the week after the second
 * session's: the later of its planned week and the week it was performed in.
 */
export function listVolumeDownScopes(input: RuleInput): RuleScope[] {
  const { weeks } = input.plan.baseline;
  const { logs } = input.history;
  const adjacentPairs = logs.slice(1).map((log, index): SessionPair => [logs[index] as SessionLog, log]);
  const pairsByWeek = groupBy(adjacentPairs, ([, { date, plannedDate }]) =>
    findWeek(weeks, date > plannedDate ? date : plannedDate),
  );

  return weeks.map((sourceWeek, index) => {
    const week = weeks[index + 1];
    const weekStartDate = week?.startDate ?? addDays(getWeekStart(sourceWeek.startDate), DAYS_PER_WEEK);
    const pairs = pairsByWeek.get(sourceWeek) ?? [];
    return {
      scopeKey: weekStartDate,
      scopeDate: weekStartDate,
      endDate: (week ?? sourceWeek).endDate,
      evaluate: () => evaluateCut({ weekStartDate, week, sourceWeekStartDate: sourceWeek.startDate, pairs }, input),
      listContext: () => citePairs(pairs, input.history),
    };
  });
}
