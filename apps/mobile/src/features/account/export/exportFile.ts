import Papa from 'papaparse';
import type { CommandContext } from '@/database';
import { toCalendarDate } from '@/domain/calendar';
import type { Formatter } from '@/i18n/formatter';
import type { Clock } from '@/services/clock';
import type { SharedFile } from '@/services/fileSharing/fileSharing';

/** Without it, Excel reads UTF-8 as the system's legacy encoding and garbles accents. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's own pattern misses a formula that spans several lines. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export interface ExportContext extends CommandContext {
  format: Formatter;
  email: string;
}

type CsvValue = string | number | boolean | undefined;

export function getExportFileName(clock: Clock, topic: string, extension: string): string {
  return `cumbre-${topic}-${toCalendarDate(clock.getNow())}.${extension}`;
}

/** Returns an RFC 4180 file with one line per row. Text that a spreadsheet would run as a formula stays text. */
export function buildCsvFile<Row>(
  name: string,
  rows: readonly Row[],
  columns: Record<string, (row: Row) => CsvValue>,
): SharedFile {
  const lines = rows.map((row) => Object.values(columns).map((getValue) => getValue(row)));
  const text = Papa.unparse([Object.keys(columns), ...lines], { escapeFormulae: FORMULA_PATTERN });
  return { name, mimeType: 'text/csv', text: BYTE_ORDER_MARK + text };
}
