import type { z } from 'zod';
import type { LoggedSet, SessionLog } from '@/api/schema.gen';
import type { CommandContext, Transaction } from '@/database';
import { listExerciseIds } from '@/domain/adaptation/substitutes';
import { createNaturalId } from '@/domain/recordId';
import type { Clock } from '@/services/clock';
import { appendAdjustments } from '../evaluation';
import { parseInput, setSchema } from '../inputSchemas';
import { TrainingError } from '../TrainingError';
import { requireLog } from './preconditions';

export type SetInput = z.input<typeof setSchema>;

// The rules read a session's sets only once it is finished, so logging one during the session costs a single write.
async function evaluateIfFinished(transaction: Transaction, clock: Clock, log: SessionLog): Promise<void> {
  if (log.finishedAt) await appendAdjustments(transaction, clock, [log.date, log.plannedDate]);
}

/** Logs, edits or skips one set of a started session. */
export async function logSet({ database, clock }: CommandContext, input: SetInput): Promise<LoggedSet> {
  const fields = parseInput(setSchema, input);
  const { sessionId, exerciseId, isWarmUp, setIndex } = fields;
  return database.runTransaction(async (transaction) => {
    const log = await requireLog(transaction, sessionId);
    const id = createNaturalId('loggedSet', sessionId, exerciseId, isWarmUp ? 'warm_up' : 'working', setIndex);
    // A set of an exercise that was swapped out later stays editable.
    if (!listExerciseIds(log.prescription).includes(exerciseId) && !(await transaction.getRecord('loggedSet', id))) {
      throw new TrainingError('exercise_unavailable', `exerciseId "${exerciseId}" is not in sessionId "${sessionId}"`);
    }
    const set = await transaction.saveRecord('loggedSet', { ...fields, id, goalId: log.goalId, date: log.date });
    await evaluateIfFinished(transaction, clock, log);
    return set;
  });
}

export function deleteSet({ database, clock }: CommandContext, setId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const set = await transaction.getRecord('loggedSet', setId);
    if (!set) return;
    await transaction.deleteRecord('loggedSet', setId);
    await evaluateIfFinished(transaction, clock, await requireLog(transaction, set.sessionId));
  });
}
