import { ApiError } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { CoachMessage, CoachRequest, CoachResponse, CoachTurn } from '@/api/schema.gen';
import { toQueryContext, type CommandContext, type Transaction } from '@/database';
import { createNaturalId } from '@/domain/recordId';
import type { Connectivity } from '@/services/connectivity';
import { loadQueue, QUEUE_KEY } from './commands';
import { loadCoachContext } from './context/loadCoachContext';
import { loadThread, type Exchange } from './queries';

const MAX_TURN_COUNT = 10;
/** The coach repeats an emergency warning for as long as its cause is among the turns. */
const MAX_TURN_AGE_MILLISECONDS = 12 * 60 * 60 * 1000;

interface Sender extends CommandContext {
  api: Pick<ApiClient, 'send'>;
  connectivity: Pick<Connectivity, 'isOnline'>;
}

/** Lists the recent messages before `question`. A failed question counts, since it can report a symptom. */
function listTurns(thread: readonly Exchange[], question: CoachMessage): CoachTurn[] {
  return thread
    .filter((exchange) => {
      const age = Date.parse(question.createdAt) - Date.parse(exchange.question.createdAt);
      return age > 0 && age <= MAX_TURN_AGE_MILLISECONDS;
    })
    .flatMap((exchange) => (exchange.answer ? [exchange.question, exchange.answer] : [exchange.question]))
    .slice(-MAX_TURN_COUNT)
    .map(({ role, text }) => ({ role, text }));
}

async function loadRequest(sender: Sender, question: CoachMessage): Promise<CoachRequest> {
  const { database } = sender;
  const { text, adjustmentId } = question;
  const subject = adjustmentId ? await database.getRecord('adjustment', adjustmentId) : null;
  return {
    text,
    adjustmentId,
    turns: listTurns(await loadThread(database), question),
    context: await loadCoachContext(toQueryContext(sender), subject ?? undefined),
  };
}

/** Sets a question's status, and dequeues it when that is final. Returns null if the thread was cleared meanwhile. */
async function writeStatus(
  transaction: Transaction,
  questionId: string,
  fields: Pick<CoachMessage, 'status' | 'failureCode'>,
): Promise<CoachMessage | null> {
  const question = await transaction.getRecord('coachMessage', questionId);
  if (!question || fields.status === 'answered' || fields.status === 'failed') {
    const remainingIds = (await loadQueue(transaction)).filter((id) => id !== questionId);
    await transaction.setLocalValue(QUEUE_KEY, remainingIds);
  }
  return question && transaction.saveRecord('coachMessage', { ...question, ...fields });
}

function saveAnswer({ database, clock }: Sender, questionId: string, response: CoachResponse): Promise<void> {
  const { answer, source, links, suggestedQuestions } = response;
  return database.runTransaction(async (transaction) => {
    if (!(await writeStatus(transaction, questionId, { status: 'answered' }))) return;
    await transaction.saveRecord('coachMessage', {
      id: createNaturalId('coachMessage', questionId),
      role: 'coach',
      text: answer,
      status: 'answered',
      createdAt: clock.getNow().toISOString(),
      questionId,
      source,
      links,
      suggestedQuestions,
    });
  });
}

async function sendQuestion(sender: Sender, questionId: string): Promise<void> {
  const { database, api, connectivity } = sender;
  const question = await database.runTransaction((transaction) =>
    writeStatus(transaction, questionId, { status: 'sent' }),
  );
  if (!question) return;
  try {
    const data = await loadRequest(sender, question);
    // The chat has its own retry button, and automatic retries would triple the wait for a timeout.
    const request = { method: 'POST', url: '/coach', data, 'axios-retry': { retries: 0 } };
    await saveAnswer(sender, questionId, await api.send<CoachResponse>(request));
  } catch (error) {
    const failureCode = error instanceof ApiError ? error.code : 'internal';
    await database.runTransaction((transaction) =>
      writeStatus(
        transaction,
        questionId,
        connectivity.isOnline() ? { status: 'failed', failureCode } : { status: 'queued' },
      ),
    );
    if (!(error instanceof ApiError)) throw error;
  }
}

/** Sends this phone's queued questions in order, until none is left or the connection drops. */
export async function sendQueuedQuestions(sender: Sender): Promise<void> {
  while (sender.connectivity.isOnline()) {
    const [questionId] = await loadQueue(sender.database);
    if (!questionId) return;
    await sendQuestion(sender, questionId);
  }
}
