import { ApiError } from '@/api/ApiError';
import type { PushResult, SyncChange } from '@/api/schema.gen';
import type { Database } from '@/database';
import type { SyncServer } from './syncServer';

const MAX_BATCH_ROW_COUNT = 500;
/** Small enough to upload within the request timeout at 200 kbit/s. A larger row is sent alone. */
const MAX_BATCH_BYTE_COUNT = 256 * 1024;
/** The statuses with which the server, or its proxy, refuses a body as a whole. */
const BODY_REFUSAL_STATUSES: readonly (number | undefined)[] = [413, 422];

/** Sends the outbox until it is empty. It throws at the first failed request, whose rows stay queued. */
export async function pushChanges(database: Database, server: SyncServer): Promise<void> {
  for (;;) {
    const changes = await database.runSyncTransaction((transaction) =>
      transaction.listPendingChanges(MAX_BATCH_ROW_COUNT, MAX_BATCH_BYTE_COUNT),
    );
    if (changes.length === 0) return;
    await pushBatch(database, server, changes);
  }
}

/** A batch that is refused as a whole is halved until the row at fault is alone, so that it cannot block the queue. */
async function pushBatch(database: Database, server: SyncServer, changes: SyncChange[]): Promise<void> {
  try {
    await applyPushResult(database, changes, await server.push({ changes }));
  } catch (error) {
    if (!(error instanceof ApiError && BODY_REFUSAL_STATUSES.includes(error.status))) throw error;
    if (changes.length === 1) {
      await database.runSyncTransaction((transaction) => transaction.rejectChanges(changes, error.code));
      return;
    }
    const middleIndex = Math.ceil(changes.length / 2);
    await pushBatch(database, server, changes.slice(0, middleIndex));
    await pushBatch(database, server, changes.slice(middleIndex));
  }
}

function applyPushResult(database: Database, changes: SyncChange[], result: PushResult): Promise<void> {
  const rejectedIndexes = new Set(result.rejections.map((rejection) => rejection.index));
  return database.runSyncTransaction(async (transaction) => {
    await transaction.acknowledgeChanges(changes.filter((_, index) => !rejectedIndexes.has(index)));
    await transaction.rejectChanges(
      changes.filter((_, index) => rejectedIndexes.has(index)),
      'invalid_record',
    );
    await transaction.applyRemoteChanges(result.winners);
  });
}
