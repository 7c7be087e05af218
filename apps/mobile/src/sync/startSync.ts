import { auditTime, concatMap, EMPTY, filter, merge, of, Subject, switchMap, timer, type Observable } from 'rxjs';
import { ApiError, hasErrorCode } from '@/api/ApiError';
import type { CommandContext } from '@/database';
import { toCalendarDate } from '@/domain/calendar';
import { calculateBackoffDelay } from './backoff';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { SyncServer } from './syncServer';
import type { SyncOutcome, SyncState } from './syncStore';

/** Writes within this time share one push. */
const WRITE_DELAY_MILLISECONDS = 300;

interface SyncOptions {
  context: CommandContext;
  server: SyncServer;
  /** Each value asks for a sync, as the start, a local write and a failure also do. */
  requests$: Observable<unknown>;
  /** Ends syncing. No callback is called after it. */
  signal: AbortSignal;
  /** Runs between each pull and its push, so that what it writes is sent at once. */
  afterPull(outcome: { isComplete: boolean }): Promise<void>;
  onStateChange(state: Partial<SyncState>): void;
  /** Receives every failure other than that of a request. */
  onError(error: unknown): void;
}

/** Syncs until `options.signal` aborts. One sync runs at a time, and any requests during it cause one more. */
export function startSync(options: SyncOptions): void {
  const failureCounts$ = new Subject<number>();
  const retries$ = failureCounts$.pipe(switchMap((count) => (count > 0 ? timer(calculateBackoffDelay(count)) : EMPTY)));
  const writes$ = options.context.database.changes$.pipe(
    filter((change) => change.origin === 'local' && change.entityTypes.size > 0),
  );
  let failureCount = 0;
  let isQueued = false;

  function enqueueSync(): boolean {
    const wasQueued = isQueued;
    isQueued = true;
    return !wasQueued;
  }

  async function runQueuedSync(index: number): Promise<void> {
    isQueued = false;
    publishState(options, { isSyncing: true });
    const outcome = await runSync(options, { isLaunch: index === 0 });
    await publishOutboxSummary(options);
    publishState(options, { isSyncing: false, pullProgress: null, lastOutcome: outcome });
    // An offline phone needs no timer, because reconnecting is a request.
    failureCount = outcome === 'failure' ? failureCount + 1 : 0;
    failureCounts$.next(failureCount);
  }

  const subscription = merge(of(null), writes$).subscribe(() => void publishOutboxSummary(options));
  subscription.add(
    merge(of(null), options.requests$, retries$, writes$.pipe(auditTime(WRITE_DELAY_MILLISECONDS)))
      .pipe(
        filter(enqueueSync),
        concatMap((_, index) => runQueuedSync(index)),
      )
      .subscribe(),
  );
  options.signal.addEventListener('abort', () => subscription.unsubscribe());
}

async function runSync(options: SyncOptions, { isLaunch }: { isLaunch: boolean }): Promise<SyncOutcome> {
  const { context, server } = options;
  const date = toCalendarDate(context.clock.getNow());
  const pullOutcome = await attemptStep(options, async () => {
    // The server may have been updated since it refused them.
    if (isLaunch) await context.database.runSyncTransaction((transaction) => transaction.requeueRejectedChanges());
    await pullChanges(context, server, (pullProgress) => publishState(options, { pullProgress }));
  });
  await attemptStep(options, () => options.afterPull({ isComplete: pullOutcome === 'success' }));
  publishState(options, { settledDate: date });
  return pullOutcome === 'success' ? attemptStep(options, () => pushChanges(context.database, server)) : pullOutcome;
}

async function publishOutboxSummary(options: SyncOptions): Promise<void> {
  const { database } = options.context;
  await attemptStep(options, async () => {
    publishState(options, await database.runSyncTransaction((transaction) => transaction.summarizeOutbox()));
  });
}

function publishState({ signal, onStateChange }: SyncOptions, state: Partial<SyncState>): void {
  if (!signal.aborted) onStateChange(state);
}

/** Never rejects, since that would end the stream. */
async function attemptStep({ signal, onError }: SyncOptions, step: () => Promise<void>): Promise<SyncOutcome> {
  if (signal.aborted) return 'failure';
  try {
    await step();
    return 'success';
  } catch (error) {
    if (!(error instanceof ApiError) && !signal.aborted) onError(error);
    return hasErrorCode(error, 'offline') ? 'offline' : 'failure';
  }
}
