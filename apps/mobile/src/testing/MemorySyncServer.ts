import type { PullPage, PushRequest, PushResult, RecordFields, SyncChange } from '@/api/schema.gen';
import type { SyncServer } from '@/sync/syncServer';

function getVersion({ updatedAt, deviceId }: RecordFields): string {
  return `${updatedAt} ${deviceId}`;
}

/** One user's rows, under the protocol of docs/sync.md. The Go tests hold the real server to the same rules. */
export class MemorySyncServer implements SyncServer {
  /** In the order of their sequence numbers. */
  private readonly rowsByKey = new Map<string, { sequence: number; change: SyncChange }>();
  private lastSequence = 0;
  isValid: (change: SyncChange) => boolean = () => true;

  constructor(private readonly pageRowCount = 500) {}

  async push({ changes }: PushRequest): Promise<PushResult> {
    const result: PushResult = { winners: [], rejections: [] };
    for (const [index, change] of changes.entries()) {
      const key = `${change.entityType}:${change.record.id}`;
      const stored = this.rowsByKey.get(key)?.change;
      if (!this.isValid(change)) {
        result.rejections.push({ index, detail: 'refused by the test' });
      } else if (!stored || getVersion(change.record) > getVersion(stored.record)) {
        this.rowsByKey.delete(key);
        this.rowsByKey.set(key, { sequence: ++this.lastSequence, change });
      } else if (getVersion(change.record) < getVersion(stored.record)) {
        result.winners.push(stored);
      }
    }
    return result;
  }

  async pull(since = '0'): Promise<PullPage> {
    const rows = [...this.rowsByKey.values()].filter(({ sequence }) => sequence > Number(since));
    const page = rows.slice(0, this.pageRowCount);
    return {
      changes: page.map(({ change }) => change),
      cursor: String(page.at(-1)?.sequence ?? since),
      hasMore: rows.length > page.length,
      maxRemainingCount: rows.length - page.length,
    };
  }

  listChanges(): SyncChange[] {
    return [...this.rowsByKey.values()].map(({ change }) => change);
  }
}
