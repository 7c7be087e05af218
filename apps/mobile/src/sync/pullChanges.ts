import type { CommandContext, RecordReader } from '@/database';
import type { SyncServer } from './syncServer';

const CURSOR_KEY = 'sync.cursor';
const COMPLETED_AT_KEY = 'sync.pullCompletedAt';

export interface PullProgress {
  rowCount: number;
  /** From 0 to 1. */
  fraction: number;
}

/** Returns when a pull last reached its end, or null if this phone has never held the whole account. */
export function loadPullCompletionTime(reader: RecordReader): Promise<string | null> {
  return reader.getLocalValue<string>(COMPLETED_AT_KEY);
}

/** Applies the server's new rows. Each page commits with its cursor, so an interrupted pull resumes where it stopped. */
export async function pullChanges(
  { database, clock }: CommandContext,
  server: SyncServer,
  onProgress?: (progress: PullProgress) => void,
): Promise<void> {
  let rowCount = 0;
  for (;;) {
    const page = await server.pull((await database.getLocalValue<string>(CURSOR_KEY)) ?? undefined);
    await database.runSyncTransaction(async (transaction) => {
      await transaction.applyRemoteChanges(page.changes);
      await transaction.setLocalValue(CURSOR_KEY, page.cursor);
      if (!page.hasMore) await transaction.setLocalValue(COMPLETED_AT_KEY, clock.getNow().toISOString());
    });
    rowCount += page.changes.length;
    onProgress?.({ rowCount, fraction: page.hasMore ? rowCount / (rowCount + page.maxRemainingCount) : 1 });
    if (!page.hasMore) return;
  }
}
