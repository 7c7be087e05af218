import fc from 'fast-check';
import { ApiError } from '@/api/ApiError';
import type { LoggedSet } from '@/api/schema.gen';
import { toQueryContext } from '@/database';
import type { PlanWeek } from '@/domain/adaptation/planView';
import { sortBy } from '@/domain/collections';
import { loadAdjustmentLog } from '@/features/training/queries';
import { pullChanges } from '@/sync/pullChanges';
import { pushChanges } from '@/sync/pushChanges';
import type { SyncServer } from '@/sync/syncServer';
import { createTestContext, type TestContext } from '@/testing/createTestContext';
import { MemorySyncServer } from '@/testing/MemorySyncServer';
import { summarizeOutbox } from '@/testing/syncRows';
import { actionArbitrary, goalArbitrary, runAction } from '@/testing/trainingActions';
import { createTestPlan, requirePlan } from '@/testing/trainingDriver';
import { startRuleScheduler, type RuleScheduler } from './ruleScheduler';

const PARAMETERS = { seed: 20270104, numRuns: 12 };
const PAGE_ROW_COUNT = 25;
const MAX_SKEW_MILLISECONDS = 36 * 3_600_000;
const MAX_SETTLING_ROUND_COUNT = 6;

const faultArbitrary = fc.constantFrom('none', 'none', 'none', 'lostRequest', 'lostResponse', 'repeated');
const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  action: actionArbitrary,
  /** The faults of the requests of the sync that follows the action, or null while the phone is offline. */
  faults: fc.option(fc.array(faultArbitrary, { maxLength: 4 }), { freq: 3 }),
});
const historyArbitrary = fc.record({
  goal: goalArbitrary,
  skews: fc.array(fc.integer({ min: -MAX_SKEW_MILLISECONDS, max: MAX_SKEW_MILLISECONDS }), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(stepArbitrary, { minLength: 20, maxLength: 30 }),
});
type History = typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

type Phone = TestContext & { rules: RuleScheduler; skew: number };

/** Applies one fault to each request. A repeated request answers with its first, by then stale, response. */
function injectFaults(server: SyncServer, faults: string[]): SyncServer {
  async function send<Body>(request: () => Promise<Body>): Promise<Body> {
    const fault = faults.shift();
    if (fault === 'lostRequest') throw new ApiError('unreachable');
    const response = await request();
    if (fault === 'lostResponse') throw new ApiError('timeout');
    if (fault === 'repeated') await request();
    return response;
  }
  return { push: (body) => send(() => server.push(body)), pull: (since) => send(() => server.pull(since)) };
}

async function attemptRequests(work: Promise<void>): Promise<boolean> {
  return work.then(
    () => true,
    (error) => (error instanceof ApiError ? false : Promise.reject(error)),
  );
}

async function syncPhone(phone: Phone, server: SyncServer): Promise<void> {
  const isComplete = await attemptRequests(pullChanges(phone, server));
  await phone.rules.afterPull({ isComplete });
  if (isComplete) await attemptRequests(pushChanges(phone.database, server));
}

/** Syncs every phone until a whole round pushes nothing. */
async function settlePhones(phones: Phone[], server: MemorySyncServer): Promise<void> {
  const push = jest.spyOn(server, 'push');
  for (let roundIndex = 0; roundIndex < MAX_SETTLING_ROUND_COUNT; roundIndex++) {
    push.mockClear();
    for (const phone of phones) await syncPhone(phone, server);
    if (push.mock.calls.length === 0) return;
  }
  throw new Error(`the phones still push after ${MAX_SETTLING_ROUND_COUNT} rounds`);
}

function setTrueTime(phones: Phone[], time: number): void {
  for (const { clock, skew } of phones) clock.advance(time + skew - clock.getNow().getTime());
}

function listSets({ database }: Phone): Promise<LoggedSet[]> {
  return database.listRecords('loggedSet', { includeDeleted: true });
}

/** Plays `history` on three phones, and returns them in sync, with every version of a set that any of them held. */
async function playHistory({ goal, skews, steps }: History) {
  const server = new MemorySyncServer(PAGE_ROW_COUNT);
  const phones: Phone[] = [];
  for (const [index, skew] of skews.entries()) {
    const context = await createTestContext({ deviceId: `00000000-0000-4000-8000-00000000000${index}` });
    if (index === 0) await createTestPlan(context, goal);
    phones.push({ ...context, skew, rules: startRuleScheduler(context) });
  }
  await settlePhones(phones, server);

  const setVersions: LoggedSet[] = [];
  let trueTime = phones[0].clock.getNow().getTime() + MAX_SKEW_MILLISECONDS;
  for (const { phoneIndex, action, faults } of steps) {
    const phone = phones[phoneIndex];
    setTrueTime(phones, trueTime);
    await runAction(phone, action);
    trueTime = Math.max(trueTime, phone.clock.getNow().getTime() - phone.skew) + 60_000;
    setVersions.push(...(await listSets(phone)));
    if (faults) await syncPhone(phone, injectFaults(server, [...faults]));
  }
  setTrueTime(phones, trueTime);
  await settlePhones(phones, server);
  return { phones, setVersions };
}

describe('three phones with skewed clocks and an unreliable network', () => {
  const outcomes: Awaited<ReturnType<typeof playHistory>>[] = [];

  beforeAll(async () => {
    for (const history of fc.sample(historyArbitrary, PARAMETERS)) outcomes.push(await playHistory(history));
  });

  it('end with empty outboxes', async () => {
    for (const phone of outcomes.flatMap(({ phones }) => phones)) {
      expect(await summarizeOutbox(phone)).toEqual({ pendingCount: 0, rejectedCount: 0 });
    }
  });

  it('converge on one plan and one log', async () => {
    async function describePhone(phone: Phone) {
      const { sessions } = await requirePlan(phone);
      return {
        sessions: sessions.map(({ id, date, prescription, log, checkIn }) => ({
          id,
          date,
          prescription,
          log,
          checkIn,
        })),
        log: await loadAdjustmentLog(toQueryContext(phone)),
      };
    }

    for (const { phones } of outcomes) {
      const [expected, ...actual] = await Promise.all(phones.map(describePhone));

      expect(actual).toEqual([expected, expected]);
    }
  });

  it('hold the latest version of every set that any of them logged', async () => {
    for (const { phones, setVersions } of outcomes) {
      const oldestFirst = sortBy(setVersions, ({ updatedAt, deviceId }) => updatedAt + deviceId);
      const expected = new Map(oldestFirst.map((set) => [set.id, set]));

      for (const phone of phones)
        expect(new Map((await listSets(phone)).map((set) => [set.id, set]))).toEqual(expected);
    }
  });

  it('show every logged set in a started session', async () => {
    for (const { phones } of outcomes) {
      const startedIds = (await requirePlan(phones[0])).sessions.filter(({ log }) => log).map(({ id }) => id);
      const sets = await phones[0].database.listRecords('loggedSet');

      expect(sets.filter(({ sessionId }) => !startedIds.includes(sessionId))).toEqual([]);
    }
  });

  it('cut a week once', async () => {
    const isOnlyCut = ({ reduction, sessions }: PlanWeek) =>
      reduction?.rule === 'volume_down' &&
      sessions.every(({ log, adjustments }) => !log && adjustments.every(({ rule }) => rule === 'volume_down'));
    const plans = await Promise.all(outcomes.map(({ phones }) => requirePlan(phones[0])));
    const cutWeeks = plans.flatMap(({ weeks }) => weeks.filter(isOnlyCut));

    expect(cutWeeks.length).toBeGreaterThan(0);
    for (const { setCount, baselineSetCount } of cutWeeks) {
      expect(setCount).toBeGreaterThanOrEqual(Math.floor(baselineSetCount * 0.8));
    }
  });
});
