import type { LoadChange, SessionLog } from '@/api/schema.gen';

import { addDays, countDaysBetween, type CalendarDate } from '../../calendar';
import { sortBy } from '../../collections';
import type { ExerciseCatalog } from '../../exercise';
import { isTrainable, type AdjustedPlan } from '../AdjustedPlan';
import { lowerWorkingLoad } from '../loadSuggestion';
import { citeContext, createSource, type RuleInput, type RuleResult, type RuleScope } from '../rule';
import { LONG_BREAK, SHORT_BREAK } from '../thresholds';
import { listVolumeChanges } from '../volumeChanges';
import { findWeek } from '../weeks';
import { findPause } from './reschedule';

type BreakLevel = typeof SHORT_BREAK | typeof LONG_BREAK;

interface TrainingBreak {
  lastLog: SessionLog;
  /** The first session back, once there is one. */
  returnLog: SessionLog | undefined;
  returnDate: CalendarDate;
}

function countDaysOff(lastDate: CalendarDate, returnDate: CalendarDate): number {
  return countDaysBetween(lastDate, returnDate) - 1;
}

/** Returns the level of a break between two training days, or undefined if it is too short to matter. */
export function findBreakLevel(lastDate: CalendarDate, returnDate: CalendarDate): BreakLevel | undefined {
  const dayCount = countDaysOff(lastDate, returnDate);
  return [LONG_BREAK, SHORT_BREAK].find(({ minDayCount }) => dayCount >= minDayCount);
}

/** Lowers every load that the user has lifted. A first estimate is cautious already. */
function listLoadDrops(
  plan: AdjustedPlan,
  catalog: ExerciseCatalog,
  startDate: CalendarDate,
  percent: number,
): LoadChange[] {
  return plan.listLoads(startDate).flatMap(({ exerciseId, workingLoad: before }) => {
    const exercise = catalog.get(exerciseId);
    if (!exercise || !before.load || before.isEstimate) return [];
    const after = lowerWorkingLoad(exercise, before, percent);
    return [{ type: 'load', exerciseId, startDate, reason: 'detraining', before, after }];
  });
}

function createScope({ lastLog, returnLog, returnDate }: TrainingBreak, input: RuleInput): RuleScope {
  const { plan, history, catalog, today } = input;
  const level = findBreakLevel(lastLog.date, returnDate);
  const sessionsLeft = plan.listSessions().filter((session) => isTrainable(session) && session.date >= returnDate);
  const firstSession = sortBy(sessionsLeft, ({ date }) => date)[0];

  function evaluate(): RuleResult | null {
    if (!level || !firstSession) return null;
    const week = findWeek(plan.baseline.weeks, firstSession.originalDate);
    const { volumePercent, loadDropPercent } = level;
    // This day is inside the break, so the suggestions of the first session back replace the lowered loads.
    const loadStartDate = addDays(lastLog.date, SHORT_BREAK.minDayCount);
    const { sessionId, date, prescription } = lastLog;
    return {
      planChanges: [
        ...listVolumeChanges(plan.listWeekSessions(week), volumePercent),
        ...listLoadDrops(plan, catalog, loadStartDate, loadDropPercent),
      ],
      causes: [createSource('cause', 'sessionLog', lastLog, { sessionId, date, titleCode: prescription.titleCode })],
      thresholds: { ...level },
      facts: { weekStartDate: week.startDate, volumePercent },
      causeDate: returnLog ? undefined : today,
      evidenceRef: 'detraining',
      explain: () => ({
        code: 'detraining',
        parameters: {
          dayCount: countDaysOff(lastLog.date, returnDate),
          weekStartDate: week.startDate,
          volumePercent,
          loadDropPercent,
          suggestsLaterDate: level === LONG_BREAK,
        },
      }),
    };
  }

  return {
    scopeKey: lastLog.date,
    scopeDate: lastLog.date,
    endDate: plan.baseline.goalSettings.targetDate,
    isClosed: level !== undefined && !firstSession,
    evaluate,
    listContext: () => [
      ...citeContext('sessionLog', [lastLog, returnLog]),
      ...citeContext(
        'pause',
        history.listRecords('pause').filter(({ date, endDate }) => endDate > lastLog.date && date < returnDate),
      ),
    ],
  };
}

/**
 * After 10 to 20 days without training, the first week back has 70% of its volume and loads drop 10%. After 21 or
 * more: 60% and 15%. A break that is still going on counts up to today, or to the end of the current pause.
 */
export function listDetrainingScopes(input: RuleInput): RuleScope[] {
  const { history, entries, today } = input;
  const currentPause = findPause(history.listRecords('pause'), today);
  const earliestReturnDate = currentPause ? addDays(currentPause.endDate, 1) : today;

  return history.logs.flatMap((lastLog, index) => {
    const returnLog = history.logs[index + 1];
    if (returnLog?.date === lastLog.date) return [];
    const returnDate = returnLog?.date ?? earliestReturnDate;
    const isRelevant = findBreakLevel(lastLog.date, returnDate) ?? entries.detraining.has(lastLog.date);
    return isRelevant ? [createScope({ lastLog, returnLog, returnDate }, input)] : [];
  });
}
