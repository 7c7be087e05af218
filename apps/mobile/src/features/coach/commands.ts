import type { CommandContext, RecordReader, Transaction } from '@/database';
import { createRandomId } from '@/domain/recordId';
import { loadThread } from './queries';

export const MAX_QUESTION_LENGTH = 1000;

/** The ids of the questions that this phone has yet to send. It is not synced, so no other phone sends them too. */
export const QUEUE_KEY = 'coachQueue';

export async function loadQueue(reader: RecordReader): Promise<string[]> {
  return (await reader.getLocalValue<string[]>(QUEUE_KEY)) ?? [];
}

async function appendToQueue(transaction: Transaction, questionId: string): Promise<void> {
  await transaction.setLocalValue(QUEUE_KEY, [...(await loadQueue(transaction)), questionId]);
}

/** Stores a question and queues it. `adjustmentId` names the log entry that it is about. */
export async function askQuestion(
  { database, clock }: CommandContext,
  input: { text: string; adjustmentId?: string },
): Promise<void> {
  const text = input.text.trim();
  if (text.length === 0 || text.length > MAX_QUESTION_LENGTH) {
    throw new RangeError(`text has ${text.length} characters, expected 1 to ${MAX_QUESTION_LENGTH}`);
  }
  await database.runTransaction(async (transaction) => {
    // A question follows the previous one even if the clock was set back.
    const previous = (await loadThread(transaction)).at(-1)?.question;
    const time = Math.max(clock.getNow().getTime(), previous ? Date.parse(previous.createdAt) + 1 : 0);
    const { id } = await transaction.saveRecord('coachMessage', {
      id: createRandomId(),
      role: 'user',
      text,
      status: 'queued',
      adjustmentId: input.adjustmentId,
      createdAt: new Date(time).toISOString(),
    });
    await appendToQueue(transaction, id);
  });
}

export function retryQuestion({ database }: CommandContext, questionId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const question = await transaction.getRecord('coachMessage', questionId);
    if (question?.status !== 'failed') return;
    await transaction.saveRecord('coachMessage', { ...question, status: 'queued', failureCode: undefined });
    await appendToQueue(transaction, questionId);
  });
}

export function clearThread({ database }: CommandContext): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const { id } of await transaction.listRecords('coachMessage')) {
      await transaction.deleteRecord('coachMessage', id);
    }
    await transaction.setLocalValue(QUEUE_KEY, null);
  });
}
