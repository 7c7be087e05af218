import { ApiError } from '@/api/ApiError';
import { createRandomId } from '@/domain/recordId';
import { createTestContext } from '@/testing/createTestContext';
import { MemorySyncServer } from '@/testing/MemorySyncServer';
import { createWeights, saveWeights, summarizeOutbox } from '@/testing/syncRows';
import { pushChanges } from './pushChanges';

async function createPhoneWithWeights(rowCount: number) {
  const context = await createTestContext();
  const rows = await saveWeights(context, createWeights(rowCount));
  return { context, rows, server: new MemorySyncServer() };
}

describe('pushChanges', () => {
  it('sends the outbox in the order of writing, in batches of 500', async () => {
    const { context, rows, server } = await createPhoneWithWeights(501);
    const push = jest.spyOn(server, 'push');

    await pushChanges(context.database, server);

    expect(push.mock.calls.map(([{ changes }]) => changes.length)).toEqual([500, 1]);
    expect(server.listChanges().map(({ record }) => record)).toEqual(rows);
  });

  it('sends a row that exceeds the byte limit alone', async () => {
    const { context, server } = await createPhoneWithWeights(1);
    await saveWeights(context, [
      ...createWeights(1).map((row) => ({ ...row, note: 'ñ'.repeat(150_000) })),
      ...createWeights(1),
    ]);
    const push = jest.spyOn(server, 'push');

    await pushChanges(context.database, server);

    expect(push.mock.calls.map(([{ changes }]) => changes.length)).toEqual([1, 1, 1]);
  });

  it('keeps the rows queued when the request fails', async () => {
    const { context, server } = await createPhoneWithWeights(2);
    jest.spyOn(server, 'push').mockRejectedValue(new ApiError('internal', 500));

    await expect(pushChanges(context.database, server)).rejects.toThrow(ApiError);

    expect(await summarizeOutbox(context)).toEqual({ pendingCount: 2, rejectedCount: 0 });
  });

  it('also sends an edit that was made while its row was being pushed', async () => {
    const { context, rows, server } = await createPhoneWithWeights(1);
    const weight = { value: 81, unit: 'kg' } as const;
    jest.spyOn(server, 'push').mockImplementationOnce(async () => {
      await saveWeights(
        context,
        rows.map((row) => ({ ...row, weight })),
      );
      return { winners: [], rejections: [] };
    });

    await pushChanges(context.database, server);

    expect(server.listChanges()).toMatchObject([{ record: { weight } }]);
  });

  it('replaces a row that lost with the winner', async () => {
    const { context, rows, server } = await createPhoneWithWeights(1);
    const expected = rows.map((row) => ({ ...row, updatedAt: '2030-01-01T00:00:00.000Z', deviceId: createRandomId() }));
    await server.push({ changes: expected.map((record) => ({ entityType: 'bodyWeight', record })) });

    await pushChanges(context.database, server);

    expect(await context.database.listRecords('bodyWeight')).toEqual(expected);
  });

  it('keeps a rejected row on the phone without blocking the others', async () => {
    const { context, rows, server } = await createPhoneWithWeights(3);
    server.isValid = ({ record }) => record.id !== rows[0]?.id;

    await pushChanges(context.database, server);

    expect(server.listChanges()).toHaveLength(2);
    expect(await summarizeOutbox(context)).toEqual({ pendingCount: 0, rejectedCount: 1 });
    expect(await context.database.listRecords('bodyWeight')).toHaveLength(3);
  });

  it('isolates the row for which the server refuses a whole body', async () => {
    const { context, rows, server } = await createPhoneWithWeights(9);
    jest.spyOn(server, 'push').mockImplementation(async (request) => {
      if (request.changes.some(({ record }) => record.id === rows[3]?.id)) throw new ApiError('payload_too_large', 413);
      return MemorySyncServer.prototype.push.call(server, request);
    });

    await pushChanges(context.database, server);

    expect(server.listChanges()).toHaveLength(8);
    expect(await summarizeOutbox(context)).toEqual({ pendingCount: 0, rejectedCount: 1 });
  });
});
