import { ApiError } from '@/api/ApiError';
import { createTestContext, type TestContext } from '@/testing/createTestContext';
import { MemorySyncServer } from '@/testing/MemorySyncServer';
import { createWeights, saveWeights, summarizeOutbox } from '@/testing/syncRows';
import { loadPullCompletionTime, pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';

const LESSER_DEVICE_ID = '11111111-1111-4111-8111-111111111111';
const GREATER_DEVICE_ID = 'aaaaaaaa-aaaa-4aaa-8aaa-aaaaaaaaaaaa';
const EDITED_WEIGHT = { value: 75, unit: 'kg' } as const;

/** Returns a server with pages of two rows, the phone that wrote its rows, and an empty phone. */
async function createAccount(rowCount: number) {
  const server = new MemorySyncServer(2);
  const writer = await createTestContext({ deviceId: GREATER_DEVICE_ID });
  const rows = await saveWeights(writer, createWeights(rowCount));
  await pushChanges(writer.database, server);
  return { server, writer, rows, phone: await createTestContext({ deviceId: LESSER_DEVICE_ID }) };
}

function listWeights({ database }: TestContext) {
  return database.listRecords('bodyWeight');
}

describe('pullChanges', () => {
  it('restores every page without queueing its rows', async () => {
    const { server, writer, phone } = await createAccount(5);

    await pullChanges(phone, server);

    expect(new Set(await listWeights(phone))).toEqual(new Set(await listWeights(writer)));
    expect(await summarizeOutbox(phone)).toEqual({ pendingCount: 0, rejectedCount: 0 });
  });

  it('reports its progress after each page', async () => {
    const { server, phone } = await createAccount(5);
    const actual: number[] = [];

    await pullChanges(phone, server, ({ fraction }) => actual.push(fraction));

    expect(actual).toEqual([0.4, 0.8, 1]);
  });

  it('resumes an interrupted restore after its last page', async () => {
    const { server, phone } = await createAccount(5);
    const firstPage = await server.pull();
    const pull = jest
      .spyOn(server, 'pull')
      .mockResolvedValueOnce(firstPage)
      .mockRejectedValueOnce(new ApiError('timeout'));
    await expect(pullChanges(phone, server)).rejects.toThrow(ApiError);
    expect(await loadPullCompletionTime(phone.database)).toBeNull();

    await pullChanges(phone, server);

    expect(pull.mock.calls.map(([since]) => since)).toEqual([undefined, '2', '2', '4']);
  });

  it('keeps a newer local edit queued', async () => {
    const { server, rows, phone } = await createAccount(1);
    phone.clock.advance(1);
    const expected = await saveWeights(
      phone,
      rows.map((row) => ({ ...row, weight: EDITED_WEIGHT })),
    );

    await pullChanges(phone, server);

    expect(await listWeights(phone)).toEqual(expected);
    expect((await summarizeOutbox(phone)).pendingCount).toBe(1);
  });

  it('drops a local edit of the same millisecond from the lesser device', async () => {
    const { server, rows, phone } = await createAccount(1);
    await saveWeights(
      phone,
      rows.map((row) => ({ ...row, weight: EDITED_WEIGHT })),
    );

    await pullChanges(phone, server);

    expect(await listWeights(phone)).toEqual(rows);
    expect((await summarizeOutbox(phone)).pendingCount).toBe(0);
  });

  it('lets a later edit win from a phone whose clock is behind', async () => {
    const { server, rows, writer, phone } = await createAccount(1);
    phone.clock.setDate('2026-12-01');
    await pullChanges(phone, server);
    await saveWeights(
      phone,
      rows.map((row) => ({ ...row, weight: EDITED_WEIGHT })),
    );
    await pushChanges(phone.database, server);

    await pullChanges(writer, server);

    expect(await listWeights(writer)).toMatchObject([{ weight: EDITED_WEIGHT }]);
  });

  it('reports no change for the phone’s own rows', async () => {
    const { server, writer } = await createAccount(2);
    const actual: string[] = [];
    writer.database.changes$.subscribe(({ entityTypes }) => actual.push(...entityTypes));

    await pullChanges(writer, server);

    expect(actual).toEqual([]);
  });

  it('sends a newer app’s field back with an edit', async () => {
    const { server, writer, phone } = await createAccount(0);
    const knownFields = createWeights(1);
    await saveWeights(
      writer,
      knownFields.map((row) => ({ ...row, bodyFatPercent: 18 })),
    );
    await pushChanges(writer.database, server);
    await pullChanges(phone, server);

    await saveWeights(
      phone,
      knownFields.map((row) => ({ ...row, weight: EDITED_WEIGHT })),
    );
    await pushChanges(phone.database, server);

    expect(server.listChanges()).toMatchObject([{ record: { weight: EDITED_WEIGHT, bodyFatPercent: 18 } }]);
  });

  it('stores a newer app’s entity type, whatever its fields hold', async () => {
    const { server, rows, phone } = await createAccount(1);
    const expected = rows.map((row) => ({ ...row, date: { year: 2027 }, sessionId: true, goalId: [] }));
    await server.push({ changes: expected.map((record) => ({ entityType: 'futureEntity', record })) });

    await pullChanges(phone, server);

    const actual = await phone.database.runSyncTransaction((transaction) => transaction.listAllRecords());
    expect(actual.futureEntity).toEqual(expected);
  });
});
