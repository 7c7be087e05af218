import { listActiveEntries } from '@/domain/adaptation/activeEntries';
import { groupBy, sortBy } from '@/domain/collections';
import { describeAdjustment } from '@/features/adjustments/describeAdjustment';
import type { SharedFile } from '@/services/fileSharing/fileSharing';
import { buildCsvFile, getExportFileName, type ExportContext } from './exportFile';

/** Returns one line per revision of every goal's log, oldest first, worded in the user's language and units. */
export async function buildAdjustmentsExport({ database, clock, format }: ExportContext): Promise<SharedFile> {
  const adjustments = await database.listRecords('adjustment');
  const adjustmentsByGoal = groupBy(adjustments, ({ goalId }) => goalId);
  const activeEntries = new Set([...adjustmentsByGoal.values()].flatMap(listActiveEntries));
  const rows = sortBy(adjustments, ({ createdAt, id }) => createdAt + id).map((adjustment) => ({
    adjustment,
    wording: describeAdjustment(adjustment, format),
  }));

  return buildCsvFile(getExportFileName(clock, 'adjustments', 'csv'), rows, {
    created_at: ({ adjustment }) => adjustment.createdAt,
    week: ({ adjustment }) => adjustment.week,
    rule: ({ adjustment }) => adjustment.rule,
    revision: ({ adjustment }) => adjustment.revision,
    is_latest_revision: ({ adjustment }) => activeEntries.has(adjustment),
    title: ({ wording }) => wording.title,
    explanation: ({ wording }) => wording.explanation,
    changes: ({ wording }) => wording.chips.join('; '),
    evidence_topic: ({ adjustment }) => adjustment.evidenceRef,
  });
}
