import type { SharedFile } from '@/services/fileSharing/fileSharing';
import { getExportFileName, type ExportContext } from './exportFile';

const FORMAT_VERSION = 1;

/** Returns every row of the account as stored, synced or not, including entity types that this version does not know. */
export async function buildJsonExport({ database, clock, email }: ExportContext): Promise<SharedFile> {
  const records = await database.runSyncTransaction((transaction) => transaction.listAllRecords());
  const content = { formatVersion: FORMAT_VERSION, exportedAt: clock.getNow().toISOString(), email, records };
  return {
    name: getExportFileName(clock, 'data', 'json'),
    mimeType: 'application/json',
    text: JSON.stringify(content),
  };
}
