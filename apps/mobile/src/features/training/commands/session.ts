import type { Adjustment, SessionLog } from '@/api/schema.gen';
import { toQueryContext, type CommandContext, type Transaction } from '@/database';
import type { PlanSession, PlanView } from '@/domain/adaptation/planView';
import { MAX_MOVE_DAY_COUNT } from '@/domain/adaptation/thresholds';
import { isPerformedSet } from '@/domain/adaptation/TrainingHistory';
import { countDaysBetween, type CalendarDate } from '@/domain/calendar';
import { createNaturalId } from '@/domain/recordId';
import type { Clock } from '@/services/clock';
import { appendAdjustments } from '../evaluation';
import { TrainingError } from '../TrainingError';
import {
  getTimestampAfter,
  requireActivePlan,
  requireLog,
  requireSession,
  requireUnstartedSession,
} from './preconditions';
import { writeScheduleChange } from './schedule';

export async function writeFinish(transaction: Transaction, clock: Clock, log: SessionLog): Promise<void> {
  if (!log.finishedAt) await transaction.saveRecord('sessionLog', { ...log, finishedAt: clock.getNow().toISOString() });
}

async function hasPerformedSets(transaction: Transaction, { sessionId }: SessionLog): Promise<boolean> {
  return (await transaction.listRecords('loggedSet', { sessionId })).some(isPerformedSet);
}

/** Deletes a log and the records that starting it wrote, which returns the session to its planned day and content. */
async function writeDiscard(transaction: Transaction, { id, sessionId }: SessionLog): Promise<void> {
  const rowsByType = {
    sessionLog: [{ id }],
    loggedSet: await transaction.listRecords('loggedSet', { sessionId }),
    checkIn: await transaction.listRecords('checkIn', { sessionId }),
    scheduleChange: (await transaction.listRecords('scheduleChange', { sessionId })).filter(
      ({ action }) => action === 'start_early',
    ),
    routineChoice: (await transaction.listRecords('routineChoice', { sessionId })).filter(
      ({ choice }) => choice === 'emergency',
    ),
  };
  for (const entityType of Object.keys(rowsByType) as (keyof typeof rowsByType)[]) {
    for (const row of rowsByType[entityType]) await transaction.deleteRecord(entityType, row.id);
  }
}

/**
 * Ends the sessions left in progress: one with performed sets is finished, and an empty one is discarded. Returns the
 * changed dates, which is the goal's start if there was such a session: an entry of any date can cover a discarded one.
 */
export async function closeOpenSessions(
  transaction: Transaction,
  clock: Clock,
  plan: PlanView,
): Promise<CalendarDate[]> {
  const openLogs = plan.sessions.flatMap(({ log }) => (log && !log.finishedAt ? [log] : []));
  for (const log of openLogs) {
    if (await hasPerformedSets(transaction, log)) await writeFinish(transaction, clock, log);
    else await writeDiscard(transaction, log);
  }
  return openLogs.length > 0 ? [plan.goal.startDate] : [];
}

/** Brings the plan up to date with what `transaction` has changed, then freezes the session in a log. */
export async function writeStart(
  context: CommandContext,
  transaction: Transaction,
  sessionId: string,
  changedDates: readonly CalendarDate[],
): Promise<SessionLog> {
  const queryContext = toQueryContext(context, transaction);
  await appendAdjustments(transaction, context.clock, changedDates);
  const plan = await requireActivePlan(queryContext);
  const { status, originalDate, prescription } = requireSession(plan, sessionId);
  if (status !== 'planned') {
    throw new TrainingError('session_unavailable', `sessionId "${sessionId}" has status "${status}"`);
  }
  const log = await transaction.saveRecord('sessionLog', {
    id: createNaturalId('sessionLog', sessionId),
    goalId: plan.goal.id,
    sessionId,
    date: queryContext.today,
    plannedDate: originalDate,
    prescription,
    startedAt: getTimestampAfter(
      context.clock,
      plan.todaySessions.flatMap((session) => session.log?.startedAt ?? []),
    ),
  });
  await appendAdjustments(transaction, context.clock, [originalDate]);
  return log;
}

function canStartOn(today: CalendarDate, session: PlanSession, plan: PlanView): boolean {
  if (plan.currentPause || today > plan.goal.targetDate) return false;
  return session === plan.nextSession || Math.abs(countDaysBetween(session.originalDate, today)) <= MAX_MOVE_DAY_COUNT;
}

/** Starts a session today, moving it here from another day if needed. A started session's log is returned as it is. */
export function startSession(context: CommandContext, sessionId: string): Promise<SessionLog> {
  return context.database.runTransaction(async (transaction) => {
    const existingLog = await transaction.getRecord('sessionLog', createNaturalId('sessionLog', sessionId));
    if (existingLog) return existingLog;

    const queryContext = toQueryContext(context, transaction);
    const { today } = queryContext;
    const plan = await requireActivePlan(queryContext);
    const session = requireUnstartedSession(plan, sessionId);
    const changedDates = [
      session.date,
      session.originalDate,
      ...(await closeOpenSessions(transaction, context.clock, plan)),
    ];
    if (session.date !== today) {
      if (!canStartOn(today, session, plan)) {
        throw new TrainingError('date_unavailable', `sessionId "${sessionId}" cannot start on ${today}`);
      }
      await writeScheduleChange(transaction, sessionId, today, session.date > today ? 'start_early' : 'move');
    }
    return writeStart(context, transaction, sessionId, changedDates);
  });
}

export function finishSession({ database, clock }: CommandContext, sessionId: string): Promise<Adjustment[]> {
  return database.runTransaction(async (transaction) => {
    const log = await requireLog(transaction, sessionId);
    await writeFinish(transaction, clock, log);
    return appendAdjustments(transaction, clock, [log.date, log.plannedDate]);
  });
}

/** Returns a started session without performed sets to the plan. Does nothing for an unstarted one. */
export function discardSession({ database, clock }: CommandContext, sessionId: string): Promise<Adjustment[]> {
  return database.runTransaction(async (transaction) => {
    const log = await transaction.getRecord('sessionLog', createNaturalId('sessionLog', sessionId));
    if (!log) return [];
    if (await hasPerformedSets(transaction, log)) {
      throw new TrainingError('session_started', `sessionId "${sessionId}" has performed sets`);
    }
    await writeDiscard(transaction, log);
    return appendAdjustments(transaction, clock, 'all');
  });
}
