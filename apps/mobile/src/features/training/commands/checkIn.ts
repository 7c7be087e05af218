import type { z } from 'zod';
import type { Adjustment } from '@/api/schema.gen';
import { toQueryContext, type CommandContext } from '@/database';
import { isReversal, listActiveEntries } from '@/domain/adaptation/activeEntries';
import { getPainfulAreas } from '@/domain/adaptation/restrictions';
import { createNaturalId } from '@/domain/recordId';
import { appendAdjustments, deleteRuleRecord } from '../evaluation';
import { checkInSchema, painReportSchema, parseInput } from '../inputSchemas';
import { requireActiveGoalInput, requireLog } from './preconditions';
import { writeFinish } from './session';

export type CheckInInput = z.input<typeof checkInSchema>;

/**
 * Saves or edits a session's check-in, finishing the session if needed, and returns the entries that it appended.
 * A first check-in also returns the load change that finishing the session appended a moment earlier.
 */
export async function saveCheckIn({ database, clock }: CommandContext, input: CheckInInput): Promise<Adjustment[]> {
  const ratings = parseInput(checkInSchema, input);
  const { sessionId } = ratings;
  return database.runTransaction(async (transaction) => {
    const log = await requireLog(transaction, sessionId);
    const { goalId, date } = log;
    const id = createNaturalId('checkIn', sessionId);
    const previous = await transaction.getRecord('checkIn', id);
    const createdAt = previous?.createdAt ?? clock.getNow().toISOString();
    await writeFinish(transaction, clock, log);
    await transaction.saveRecord('checkIn', {
      ...ratings,
      painAreas: getPainfulAreas(ratings),
      id,
      goalId,
      date,
      createdAt,
    });

    const appended = await appendAdjustments(transaction, clock, [date, log.plannedDate]);
    const isLoadChange = ({ rule, scopeKey }: Adjustment): boolean => rule === 'load_change' && scopeKey === sessionId;
    if (previous || appended.some(isLoadChange)) return appended;
    const loadChanges = (await transaction.listRecords('adjustment', { goalId })).filter(isLoadChange);
    return [...listActiveEntries(loadChanges).filter((entry) => !isReversal(entry)), ...appended];
  });
}

export function deleteCheckIn({ database, clock }: CommandContext, sessionId: string): Promise<Adjustment[]> {
  return database.runTransaction(async (transaction) => {
    const log = await requireLog(transaction, sessionId);
    await transaction.deleteRecord('checkIn', createNaturalId('checkIn', sessionId));
    return appendAdjustments(transaction, clock, [log.date, log.plannedDate]);
  });
}

/** Reports pain outside a session. A second report for the same areas on the same day edits the first. */
export async function reportPain(
  context: CommandContext,
  input: z.input<typeof painReportSchema>,
): Promise<Adjustment[]> {
  const report = parseInput(painReportSchema, input);
  return context.database.runTransaction(async (transaction) => {
    const { goal, today } = await requireActiveGoalInput(toQueryContext(context, transaction));
    const id = createNaturalId('painReport', goal.id, today, ...report.painAreas);
    const createdAt =
      (await transaction.getRecord('painReport', id))?.createdAt ?? context.clock.getNow().toISOString();
    await transaction.saveRecord('painReport', { ...report, id, goalId: goal.id, date: today, createdAt });
    return appendAdjustments(transaction, context.clock, []);
  });
}

export function deletePainReport(context: CommandContext, reportId: string): Promise<Adjustment[]> {
  return deleteRuleRecord(context, 'painReport', reportId);
}
