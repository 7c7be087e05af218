import type { z } from 'zod';
import type { Adjustment, RoutineChoice, SessionLog } from '@/api/schema.gen';
import { toQueryContext, type CommandContext, type Transaction } from '@/database';
import { createAddedSessionId, parseSessionId } from '@/domain/adaptation/sessionId';
import { createNaturalId } from '@/domain/recordId';
import { appendAdjustments } from '../evaluation';
import { emergencyRoutineSchema, parseInput } from '../inputSchemas';
import { requireActivePlan, requireUnstartedSession } from './preconditions';
import { closeOpenSessions, writeStart } from './session';

async function writeRoutineChoice(
  transaction: Transaction,
  fields: Pick<RoutineChoice, 'sessionId' | 'date' | 'choice' | 'minutes'>,
): Promise<void> {
  const { goalId } = parseSessionId(fields.sessionId);
  await transaction.saveRecord('routineChoice', {
    ...fields,
    id: createNaturalId('routineChoice', fields.sessionId),
    goalId,
  });
}

/**
 * Starts the emergency routine in place of today's unstarted session, or as an added session on any other day.
 * If today's routine has already started, its log is returned.
 */
export async function startEmergencyRoutine(
  context: CommandContext,
  input: z.input<typeof emergencyRoutineSchema> = {},
): Promise<SessionLog> {
  const { minutes } = parseInput(emergencyRoutineSchema, input);
  return context.database.runTransaction(async (transaction) => {
    const queryContext = toQueryContext(context, transaction);
    const { today } = queryContext;
    const planBefore = await requireActivePlan(queryContext);
    const startedRoutine = planBefore.todaySessions.find(({ log }) => log?.prescription.titleCode === 'emergency');
    if (startedRoutine?.log) return startedRoutine.log;

    await appendAdjustments(
      transaction,
      context.clock,
      await closeOpenSessions(transaction, context.clock, planBefore),
    );
    const plan = await requireActivePlan(queryContext);
    const session = plan.todaySessions.find(({ status, prescription }) => status === 'planned' && !prescription.event);
    const sessionId = session?.id ?? createAddedSessionId(plan.goal.id, today);
    // Low readiness has put the routine in place already, under its own entry.
    const isInPlace = session?.prescription.titleCode === 'emergency' && minutes === undefined;
    if (!isInPlace) await writeRoutineChoice(transaction, { sessionId, date: today, choice: 'emergency', minutes });
    return writeStart(context, transaction, sessionId, []);
  });
}

/** Keeps the planned session in spite of low readiness. */
export function keepPlannedSession(context: CommandContext, sessionId: string): Promise<Adjustment[]> {
  return context.database.runTransaction(async (transaction) => {
    const { date } = requireUnstartedSession(await requireActivePlan(toQueryContext(context, transaction)), sessionId);
    await writeRoutineChoice(transaction, { sessionId, date, choice: 'keep_planned' });
    return appendAdjustments(transaction, context.clock, [date]);
  });
}
