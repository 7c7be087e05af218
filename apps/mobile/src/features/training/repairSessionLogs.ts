import type { CommandContext } from '@/database';
import { isPerformedSet } from '@/domain/adaptation/TrainingHistory';
import { loadCurrentGoal } from './records';

/**
 * Two phones that start one session write one row, and the later write wins. So a phone that only opened or discarded
 * the session can hide the other phone's sets, or reopen what it finished. This restores the log from its records.
 */
export function repairSessionLogs({ database }: CommandContext): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const goal = await loadCurrentGoal(transaction);
    if (!goal) return;
    for (const log of await transaction.listRecords('sessionLog', { goalId: goal.id, includeDeleted: true })) {
      if (log.finishedAt && !log.deletedAt) continue;
      const filter = { sessionId: log.sessionId };
      const [checkIn] = await transaction.listRecords('checkIn', filter);
      const hasPerformedSets = (await transaction.listRecords('loggedSet', filter)).some(isPerformedSet);
      if (checkIn || (log.deletedAt && hasPerformedSets)) {
        await transaction.saveRecord('sessionLog', { ...log, finishedAt: log.finishedAt ?? checkIn?.createdAt });
      }
    }
  });
}
