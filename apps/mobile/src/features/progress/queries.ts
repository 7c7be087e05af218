import type { BodyWeight, CheckIn, LoggedSet, SessionLog } from '@/api/schema.gen';
import { EXERCISE_CATALOG } from '@/catalog/exercises';
import type { QueryContext, RecordReader } from '@/database';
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

/** Returns the finished sessions of every goal. */
export async function loadFinishedSessions(reader: RecordReader): Promise<SessionLog[]> {
  return (await reader.listRecords('sessionLog')).filter(({ finishedAt }) => finishedAt);
}

export async function loadLevel({ reader }: QueryContext): Promise<LevelProgress> {
  return calculateLevel((await loadFinishedSessions(reader)).length, (await reader.listRecords('checkIn')).length);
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

/** Returns every finished session, newest first. */
export async function loadHistory({ reader }: QueryContext): Promise<HistoryItem[]> {
  const logs = sortBy(await loadFinishedSessions(reader), ({ date, startedAt }) => date + startedAt).reverse();
  const checkIns = new Map((await reader.listRecords('checkIn')).map((checkIn) => [checkIn.sessionId, checkIn]));
  const setsBySession = groupBy(await reader.listRecords('loggedSet'), ({ sessionId }) => sessionId);
  return logs.map((log) => ({
    log,
    checkIn: checkIns.get(log.sessionId) ?? null,
    sets: setsBySession.get(log.sessionId)?.filter(isPerformedSet) ?? [],
  }));
}
