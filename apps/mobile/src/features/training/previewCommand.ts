import type { Adjustment } from '@/api/schema.gen';
import { toQueryContext, type CommandContext, type Database, type Transaction } from '@/database';
import type { PlanView } from '@/domain/adaptation/planView';
import { appendAdjustments } from './evaluation';
import { loadPlan } from './queries';

export interface CommandPreview {
  /** The entries that the command would append. */
  adjustments: Adjustment[];
  planBefore: PlanView | null;
  planAfter: PlanView | null;
}

/** Carries the preview out of its transaction, since throwing is what rolls a transaction back. */
class Rollback extends Error {
  constructor(readonly preview: CommandPreview) {
    super('the preview transaction was rolled back');
  }
}

/** Returns a database whose reads and transactions all run inside `transaction`. */
function nestDatabase(database: Database, transaction: Transaction): Database {
  return {
    ...database,
    getRecord: (entityType, id) => transaction.getRecord(entityType, id),
    listRecords: (entityType, filter) => transaction.listRecords(entityType, filter),
    countRecords: (entityType, filter) => transaction.countRecords(entityType, filter),
    getLocalValue: (key) => transaction.getLocalValue(key),
    runTransaction: (work) => work(transaction),
  };
}

/** Runs `command` without storing anything and returns its effect. A refusal is thrown as the command throws it. */
export async function previewCommand(
  context: CommandContext,
  command: (dryRunContext: CommandContext) => Promise<unknown>,
): Promise<CommandPreview> {
  const { database, clock } = context;
  try {
    return await database.runTransaction(async (transaction) => {
      const queryContext = toQueryContext(context, transaction);
      // Entries that are due anyway are not the command's effect.
      await appendAdjustments(transaction, clock, []);
      const planBefore = await loadPlan(queryContext);
      const rowsBefore = planBefore ? await transaction.listRecords('adjustment', { goalId: planBefore.goal.id }) : [];
      const knownIds = new Set(rowsBefore.map(({ id }) => id));

      await command({ clock, database: nestDatabase(database, transaction) });

      const planAfter = await loadPlan(queryContext);
      const rowsAfter = planAfter ? await transaction.listRecords('adjustment', { goalId: planAfter.goal.id }) : [];
      throw new Rollback({ adjustments: rowsAfter.filter(({ id }) => !knownIds.has(id)), planBefore, planAfter });
    });
  } catch (error) {
    if (error instanceof Rollback) return error.preview;
    throw error;
  }
}
