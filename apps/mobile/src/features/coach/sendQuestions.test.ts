import { ApiError } from '@/api/ApiError';
import { copyRows } from '@/testing/copyRows';
import { createTestContext } from '@/testing/createTestContext';
import { askQuestion, clearThread, retryQuestion } from './commands';
import { loadThread } from './queries';
import { sendQueuedQuestions } from './sendQuestions';

const RESPONSE = { answer: 'Respuesta', intent: 'session', source: 'built_in', links: [], suggestedQuestions: [] };

async function createSender(...texts) {
  const sender = {
    ...(await createTestContext()),
    api: { send: jest.fn(async () => RESPONSE) },
    connectivity: { isOnline: jest.fn(() => true) },
  };
  for (const text of texts) await askQuestion(sender, { text });
  return sender;
}

function listRequests({ api }) {
  return api.send.mock.calls.map(([request]) => request.data);
}

async function listStatuses({ database }) {
  return (await loadThread(database)).map(({ question }) => question.status);
}

it('keeps a question queued while offline', async () => {
  const sender = await createSender('uno');
  sender.connectivity.isOnline.mockReturnValue(false);

  await sendQueuedQuestions(sender);

  expect(await listStatuses(sender)).toEqual(['queued']);
});

it('sends each question once and in order', async () => {
  const sender = await createSender('uno', 'dos', 'tres');

  await sendQueuedQuestions(sender);
  await sendQueuedQuestions(sender);

  expect(listRequests(sender).map(({ text }) => text)).toEqual(['uno', 'dos', 'tres']);
});

it('attaches only the turns of the last 12 hours', async () => {
  const sender = await createSender('antigua');
  sender.clock.advance(13 * 3_600_000);
  await askQuestion(sender, { text: 'reciente' });
  await askQuestion(sender, { text: '¿y mañana?' });

  await sendQueuedQuestions(sender);

  expect(listRequests(sender).at(-1).turns).toEqual([
    { role: 'user', text: 'reciente' },
    { role: 'coach', text: 'Respuesta' },
  ]);
});

it('marks a question as failed after a timeout and sends the next', async () => {
  const sender = await createSender('uno', 'dos');
  sender.api.send.mockRejectedValueOnce(new ApiError('timeout'));

  await sendQueuedQuestions(sender);

  expect(await listStatuses(sender)).toEqual(['failed', 'answered']);
});

it('queues a question again when the connection drops during its request', async () => {
  const sender = await createSender('uno');
  sender.api.send.mockImplementationOnce(async () => {
    sender.connectivity.isOnline.mockReturnValue(false);
    throw new ApiError('unreachable');
  });

  await sendQueuedQuestions(sender);

  expect(await listStatuses(sender)).toEqual(['queued']);
});

it('sends a failed question once after two retries', async () => {
  const sender = await createSender('uno');
  sender.api.send.mockRejectedValueOnce(new ApiError('rate_limited', 429));
  await sendQueuedQuestions(sender);
  const [{ question }] = await loadThread(sender.database);

  await retryQuestion(sender, question.id);
  await retryQuestion(sender, question.id);
  await sendQueuedQuestions(sender);

  expect(listRequests(sender)).toHaveLength(2);
});

it('does not send a question that another phone queued', async () => {
  const secondPhone = await createSender();
  await copyRows(await createSender('uno'), secondPhone, ['coachMessage']);

  await sendQueuedQuestions(secondPhone);

  expect(listRequests(secondPhone)).toEqual([]);
});

it('drops an answer that arrives after the thread was cleared', async () => {
  const sender = await createSender('uno');
  sender.api.send.mockImplementationOnce(() => clearThread(sender).then(() => RESPONSE));

  await sendQueuedQuestions(sender);

  expect(await sender.database.listRecords('coachMessage')).toEqual([]);
});
