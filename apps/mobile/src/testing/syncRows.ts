import type { BodyWeight } from '@/api/schema.gen';
import type { CommandContext, OutboxSummary, Unsaved } from '@/database';
import { createRandomId } from '@/domain/recordId';

/** Returns rows of a small entity that no rule reads, for tests of sync itself. */
export function createWeights(rowCount: number): Unsaved<BodyWeight>[] {
  return Array.from({ length: rowCount }, () => ({
    id: createRandomId(),
    date: '2027-01-04',
    weight: { value: 80, unit: 'kg' },
  }));
}

export function saveWeights({ database }: CommandContext, rows: Unsaved<BodyWeight>[]): Promise<BodyWeight[]> {
  return database.runTransaction((transaction) => transaction.saveRecords('bodyWeight', rows));
}

export function summarizeOutbox({ database }: CommandContext): Promise<OutboxSummary> {
  return database.runSyncTransaction((transaction) => transaction.summarizeOutbox());
}
