import { Subject } from 'rxjs';
import { ApiError } from '@/api/ApiError';
import { createTestContext, type TestContext } from '@/testing/createTestContext';
import { MemorySyncServer } from '@/testing/MemorySyncServer';
import { createWeights, saveWeights } from '@/testing/syncRows';
import { startSync } from './startSync';
import type { SyncState } from './syncStore';

const ONE_HOUR = 3_600_000;

function launchPhone(context: TestContext, server: MemorySyncServer, afterPull = jest.fn()) {
  const abortController = new AbortController();
  const requests$ = new Subject<void>();
  const state: Partial<SyncState> = {};
  const onError = jest.fn();
  startSync({
    context,
    server,
    requests$,
    afterPull,
    onError,
    signal: abortController.signal,
    onStateChange: (change) => Object.assign(state, change),
  });
  return { state, onError, requestSync: () => requests$.next(), stop: () => abortController.abort() };
}

describe('startSync', () => {
  let context: TestContext;
  let server: MemorySyncServer;
  let pull: jest.SpyInstance;

  beforeEach(async () => {
    context = await createTestContext();
    server = new MemorySyncServer();
    pull = jest.spyOn(server, 'pull');
    jest.useFakeTimers();
  });

  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  it('sends a burst of writes in one push', async () => {
    const push = jest.spyOn(server, 'push');
    launchPhone(context, server);
    await jest.advanceTimersByTimeAsync(0);

    await saveWeights(context, createWeights(1));
    await saveWeights(context, createWeights(1));
    await jest.advanceTimersByTimeAsync(ONE_HOUR);

    expect(push.mock.calls.map(([{ changes }]) => changes.length)).toEqual([2]);
  });

  it('answers any number of requests during a sync with one more', async () => {
    const phone = launchPhone(context, server);

    for (let index = 0; index < 5; index++) phone.requestSync();
    await jest.advanceTimersByTimeAsync(ONE_HOUR);

    expect(pull).toHaveBeenCalledTimes(2);
  });

  it('doubles the delay after each failure, up to five minutes', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(1);
    const startTime = Date.now();
    const actual: number[] = [];
    pull.mockImplementation(async () => {
      actual.push((Date.now() - startTime) / 1000);
      throw new ApiError('timeout');
    });

    launchPhone(context, server);
    await jest.advanceTimersByTimeAsync(1_200_000);

    expect(actual).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
  });

  it('stops retrying after a success', async () => {
    pull.mockRejectedValueOnce(new ApiError('internal', 500));

    const phone = launchPhone(context, server);
    await jest.advanceTimersByTimeAsync(ONE_HOUR);

    expect(pull).toHaveBeenCalledTimes(2);
    expect(phone.state.lastOutcome).toBe('success');
  });

  it('counts the waiting rows and sets no timer while offline', async () => {
    pull.mockRejectedValue(new ApiError('offline'));
    await saveWeights(context, createWeights(3));

    const phone = launchPhone(context, server);
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.state).toMatchObject({ lastOutcome: 'offline', pendingCount: 3, settledDate: '2027-01-04' });
    expect(jest.getTimerCount()).toBe(0);
  });

  it('settles the date only after the pull and the rules', async () => {
    const afterPull = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    const phone = launchPhone(context, server, afterPull);

    await jest.advanceTimersByTimeAsync(999);
    expect(phone.state.settledDate).toBeUndefined();

    await jest.advanceTimersByTimeAsync(1);
    expect(phone.state.settledDate).toBe('2027-01-04');
  });

  it('reports a failure of the rules and still pushes', async () => {
    const error = new Error('rule failed');
    await saveWeights(context, createWeights(1));

    const phone = launchPhone(context, server, jest.fn().mockRejectedValue(error));
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.onError).toHaveBeenCalledWith(error);
    expect(server.listChanges()).toHaveLength(1);
  });

  it('sends a rejected row again at the next launch and not before', async () => {
    await saveWeights(context, createWeights(1));
    server.isValid = () => false;
    const phone = launchPhone(context, server);
    await jest.advanceTimersByTimeAsync(0);
    server.isValid = () => true;

    phone.requestSync();
    await jest.advanceTimersByTimeAsync(ONE_HOUR);
    expect(phone.state.rejectedCount).toBe(1);

    phone.stop();
    launchPhone(context, server);
    await jest.advanceTimersByTimeAsync(0);
    expect(server.listChanges()).toHaveLength(1);
  });

  it('pushes nothing once it is stopped', async () => {
    await saveWeights(context, createWeights(1));

    launchPhone(context, server).stop();
    await jest.advanceTimersByTimeAsync(ONE_HOUR);

    expect(server.listChanges()).toEqual([]);
  });
});
