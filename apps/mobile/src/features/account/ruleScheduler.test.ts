import type { EntityType } from '@/database';
import { createRandomId } from '@/domain/recordId';
import { evaluatePlan } from '@/features/training/evaluation';
import { pullChanges } from '@/sync/pullChanges';
import { createTestContext, type TestContext } from '@/testing/createTestContext';
import { MemorySyncServer } from '@/testing/MemorySyncServer';
import { startRuleScheduler } from './ruleScheduler';

jest.mock('@/features/training/evaluation', () => ({
  ...jest.requireActual('@/features/training/evaluation'),
  evaluatePlan: jest.fn(),
}));

const COMPLETE = { isComplete: true };
const FAILED = { isComplete: false };

function receiveRow({ database }: TestContext, entityType: EntityType) {
  const record = {
    id: createRandomId(),
    updatedAt: '2027-01-04T08:00:00.000Z',
    deletedAt: null,
    deviceId: createRandomId(),
  };
  return database.runSyncTransaction((transaction) => transaction.applyRemoteChanges([{ entityType, record }]));
}

/** Returns a restored phone whose rules have run once, at launch. */
async function launchPhone() {
  const context = await createTestContext();
  await pullChanges(context, new MemorySyncServer());
  const scheduler = startRuleScheduler(context);
  await scheduler.afterPull(COMPLETE);
  jest.mocked(evaluatePlan).mockClear();
  return { context, scheduler };
}

describe('startRuleScheduler', () => {
  it('runs the rules once on a new date, even when the pull failed', async () => {
    const { context, scheduler } = await launchPhone();
    context.clock.setDate('2027-01-05');

    await scheduler.afterPull(FAILED);
    await scheduler.afterPull(FAILED);

    expect(evaluatePlan).toHaveBeenCalledTimes(1);
  });

  it('does not run the rules for adjustments alone', async () => {
    const { context, scheduler } = await launchPhone();
    await receiveRow(context, 'adjustment');

    await scheduler.afterPull(COMPLETE);

    expect(evaluatePlan).not.toHaveBeenCalled();
  });

  it('runs the rules for a record once its pull has completed', async () => {
    const { context, scheduler } = await launchPhone();
    await receiveRow(context, 'checkIn');

    await scheduler.afterPull(FAILED);
    expect(evaluatePlan).not.toHaveBeenCalled();

    await scheduler.afterPull(COMPLETE);
    expect(evaluatePlan).toHaveBeenCalledTimes(1);
  });

  it('does not run the rules on a half-restored phone', async () => {
    jest.mocked(evaluatePlan).mockClear();

    await startRuleScheduler(await createTestContext()).afterPull(FAILED);

    expect(evaluatePlan).not.toHaveBeenCalled();
  });
});
