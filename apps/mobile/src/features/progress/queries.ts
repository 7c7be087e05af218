import type { BodyWeight, CheckIn, LoggedSet, SessionLog } from '@/api/schema.gen';
import { EXERCISE_CATALOG } from '@/catalog/exercises';
import type { QueryContext, RecordFilter } from '@/database';
import { isPerformedSet } from '@/domain/adaptation/TrainingHistory';
import { addDays } from '@/domain/calendar';
import { groupBy, sortBy } from '@/domain/collections';
import { calculateLevel, type LevelProgress } from '@/domain/progress/level';
import {
  calculateWeeklyTotals,
  listOneRepMaxSeries,
  sumLiftedKilograms,
  sumRunMeters,
  type DatedValue,
  type OneRepMaxSeries,
  type StatisticsSet,
} from '@/domain/progress/trainingStatistics';
import { loadBodyWeights } from '@/features/profile/queries';

const CHART_WEEK_COUNT = 8;
const CHART_DAY_COUNT = 365;
export const HISTORY_PAGE_SIZE = 60;
const INITIAL_HISTORY_DAY_COUNT = 90;
/** A longer period is read without a start date. */
const MAX_HISTORY_DAY_COUNT = 3650;

export interface ProgressCharts {
  oneRepMaxSeries: OneRepMaxSeries[];
  weeklySetCounts: DatedValue[];
  weeklyLiftedKilograms: DatedValue[];
  weeklyRunMeters: DatedValue[];
  bodyWeights: BodyWeight[];
}

export interface HistoryItem {
  log: SessionLog;
  checkIn: CheckIn | null;
  /** The working sets. */
  sets: LoggedSet[];
}

export interface History {
  /** Newest first. */
  items: HistoryItem[];
  totalCount: number;
}

export const FINISHED_SESSION_FILTER: RecordFilter = { field: { path: 'finishedAt' } };

export async function loadLevel({ reader }: QueryContext): Promise<LevelProgress> {
  return calculateLevel(
    await reader.countRecords('sessionLog', FINISHED_SESSION_FILTER),
    await reader.countRecords('checkIn'),
  );
}

function countStrengthSets(sets: readonly StatisticsSet[]): number {
  return sets.filter((set) => isPerformedSet(set) && EXERCISE_CATALOG.get(set.exerciseId)?.measure !== 'cardio').length;
}

export async function loadProgressCharts({ reader, today }: QueryContext): Promise<ProgressCharts> {
  const fromDate = addDays(today, -CHART_DAY_COUNT);
  const sets = await reader.listRecords('loggedSet', { fromDate });
  const weeks = { today, weekCount: CHART_WEEK_COUNT };
  return {
    oneRepMaxSeries: listOneRepMaxSeries(sets).filter(({ exerciseId }) => EXERCISE_CATALOG.has(exerciseId)),
    weeklySetCounts: calculateWeeklyTotals(sets, weeks, countStrengthSets),
    weeklyLiftedKilograms: calculateWeeklyTotals(sets, weeks, sumLiftedKilograms),
    weeklyRunMeters: calculateWeeklyTotals(sets, weeks, sumRunMeters),
    bodyWeights: await loadBodyWeights(reader),
  };
}

/** Returns a filter for a recent period that holds at least `sessionCount` finished sessions. */
async function findHistoryPeriod({ reader, today }: QueryContext, sessionCount: number): Promise<RecordFilter> {
  for (let dayCount = INITIAL_HISTORY_DAY_COUNT; dayCount < MAX_HISTORY_DAY_COUNT; dayCount *= 2) {
    const period = { fromDate: addDays(today, -dayCount) };
    if ((await reader.countRecords('sessionLog', { ...FINISHED_SESSION_FILTER, ...period })) >= sessionCount)
      return period;
  }
  return {};
}

/** Returns at least the `minimumCount` newest finished sessions of every goal, or all of them if there are fewer. */
export async function loadHistory(context: QueryContext, minimumCount: number): Promise<History> {
  const { reader } = context;
  const totalCount = await reader.countRecords('sessionLog', FINISHED_SESSION_FILTER);
  const period = await findHistoryPeriod(context, Math.min(minimumCount, totalCount));
  const logs = await reader.listRecords('sessionLog', { ...FINISHED_SESSION_FILTER, ...period });
  const checkIns = new Map(
    (await reader.listRecords('checkIn', period)).map((checkIn) => [checkIn.sessionId, checkIn]),
  );
  const setsBySession = groupBy(await reader.listRecords('loggedSet', period), ({ sessionId }) => sessionId);
  const items = sortBy(logs, ({ date, startedAt }) => date + startedAt)
    .reverse()
    .map((log) => ({
      log,
      checkIn: checkIns.get(log.sessionId) ?? null,
      sets: setsBySession.get(log.sessionId)?.filter(isPerformedSet) ?? [],
    }));
  return { items, totalCount };
}
