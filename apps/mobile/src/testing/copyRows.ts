import { toQueryContext, type EntityType } from '@/database';
import { RULE_INPUT_ENTITY_TYPES } from '@/features/training/evaluation';
import { createTestContext, type TestContext } from './createTestContext';

const TRAINING_ENTITY_TYPES: readonly EntityType[] = [
  ...RULE_INPUT_ENTITY_TYPES,
  'adjustment',
  'setting',
  'bodyWeight',
];

/** Delivers the rows of `source` to `target` as a pull would, without evaluating the rules. */
export async function copyRows(
  source: TestContext,
  target: TestContext,
  entityTypes: readonly EntityType[] = TRAINING_ENTITY_TYPES,
): Promise<void> {
  for (const entityType of entityTypes) {
    const rows = await source.database.listRecords(entityType, { includeDeleted: true });
    await target.database.runSyncTransaction((transaction) =>
      transaction.applyRemoteChanges(rows.map((record) => ({ entityType, record }))),
    );
  }
}

/** Returns another phone with the date and the training rows of `source`. */
export async function createSecondPhone(source: TestContext): Promise<TestContext> {
  const phone = await createTestContext({ date: toQueryContext(source).today });
  await copyRows(source, phone);
  return phone;
}
