import type { z } from 'zod';
import type { Adjustment, ScheduleChange } from '@/api/schema.gen';
import { toQueryContext, type CommandContext, type Transaction } from '@/database';
import { listMoveDates } from '@/domain/adaptation/moveDates';
import type { PlanSession, PlanView } from '@/domain/adaptation/planView';
import { parseSessionId } from '@/domain/adaptation/sessionId';
import { MAX_MOVE_DAY_COUNT } from '@/domain/adaptation/thresholds';
import { addDays, type CalendarDate } from '@/domain/calendar';
import { createNaturalId } from '@/domain/recordId';
import { appendAdjustments } from '../evaluation';
import { parseInput, pauseSchema } from '../inputSchemas';
import { TrainingError } from '../TrainingError';
import { requireActivePlan, requireUnstartedSession } from './preconditions';

/** Stores a session's date and action. A move back to the original date deletes the record instead. */
export async function writeScheduleChange(
  transaction: Transaction,
  sessionId: string,
  date: CalendarDate,
  action: ScheduleChange['action'],
): Promise<void> {
  const id = createNaturalId('scheduleChange', sessionId);
  const { goalId, originalDate } = parseSessionId(sessionId);
  if (date === originalDate && action !== 'skip') await transaction.deleteRecord('scheduleChange', id);
  else await transaction.saveRecord('scheduleChange', { id, goalId, sessionId, date, action });
}

function changeSchedule(
  context: CommandContext,
  sessionId: string,
  chooseChange: (session: PlanSession, plan: PlanView, today: CalendarDate) => Pick<ScheduleChange, 'date' | 'action'>,
): Promise<Adjustment[]> {
  return context.database.runTransaction(async (transaction) => {
    const queryContext = toQueryContext(context, transaction);
    const plan = await requireActivePlan(queryContext);
    const session = requireUnstartedSession(plan, sessionId);
    const { date, action } = chooseChange(session, plan, queryContext.today);
    await writeScheduleChange(transaction, sessionId, date, action);
    return appendAdjustments(transaction, context.clock, [session.originalDate, session.date, date]);
  });
}

export function moveSession(
  context: CommandContext,
  { sessionId, date }: { sessionId: string; date: CalendarDate },
): Promise<Adjustment[]> {
  return changeSchedule(context, sessionId, (session, plan, today) => {
    if (date !== session.date && !listMoveDates(plan, session, today).includes(date)) {
      throw new TrainingError(
        'date_unavailable',
        `date ${date} is not a free day from ${today} on within ${MAX_MOVE_DAY_COUNT} days of ${session.originalDate}`,
      );
    }
    return { date, action: 'move' };
  });
}

export function skipSession(context: CommandContext, sessionId: string): Promise<Adjustment[]> {
  return changeSchedule(context, sessionId, ({ date }) => ({ date, action: 'skip' }));
}

/** Undoes a move or a skip. */
export function restoreSession(context: CommandContext, sessionId: string): Promise<Adjustment[]> {
  return changeSchedule(context, sessionId, ({ originalDate }) => ({ date: originalDate, action: 'move' }));
}

/** Marks `startDate` through `endDate` as rest. It can start in the past, and replaces a pause with that start. */
export async function pausePlan(context: CommandContext, input: z.input<typeof pauseSchema>): Promise<Adjustment[]> {
  const { startDate, endDate, reason } = parseInput(pauseSchema, input);
  return context.database.runTransaction(async (transaction) => {
    const { goal, pauses } = await requireActivePlan(toQueryContext(context, transaction));
    if (startDate > endDate || startDate < goal.startDate || startDate > goal.targetDate) {
      throw new TrainingError(
        'invalid_input',
        `pause ${startDate} to ${endDate} must be in date order and start from ${goal.startDate} to ${goal.targetDate}`,
      );
    }
    const overlap = pauses.find(
      (pause) => pause.date !== startDate && pause.date <= endDate && pause.endDate >= startDate,
    );
    if (overlap) {
      throw new TrainingError(
        'date_unavailable',
        `pause ${startDate} to ${endDate} overlaps the one from ${overlap.date}`,
      );
    }
    const id = createNaturalId('pause', goal.id, startDate);
    await transaction.saveRecord('pause', { id, goalId: goal.id, date: startDate, endDate, reason });
    return appendAdjustments(transaction, context.clock, [startDate]);
  });
}

/** Makes today a training day again. A pause that has no earlier day is deleted. */
export function endPause(context: CommandContext, pauseId: string): Promise<Adjustment[]> {
  return context.database.runTransaction(async (transaction) => {
    const yesterday = addDays(toQueryContext(context).today, -1);
    const pause = await transaction.getRecord('pause', pauseId);
    if (!pause || pause.endDate <= yesterday) return [];
    if (pause.date > yesterday) await transaction.deleteRecord('pause', pauseId);
    else await transaction.saveRecord('pause', { ...pause, endDate: yesterday });
    return appendAdjustments(transaction, context.clock, [pause.date]);
  });
}
