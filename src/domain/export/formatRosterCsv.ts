import Papa from 'papaparse';
import type { IncrementalTask } from '@/domain/import/incrementalTask';
import { EXPORT_TITLES, type ExportColumn } from '@/models/exportFormat';
import type { RosterEntry } from '@/models/roster';
import { createExportRows, type ExportContext } from './createExportRows';

const COLUMNS = Object.keys(EXPORT_TITLES) as ExportColumn[];
const NEWLINE = '\r\n';
/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';
/**
 * A cell that could start a formula gets an apostrophe before it. So does one that starts with an
 * apostrophe, so that an import always removes exactly one.
 */
const FORMULA_START = /^[\s'=+\-@]/;

/** Brazilian Excel splits at semicolons, because the comma is its decimal separator. */
function formatLines(rows: string[][]): string {
  return (
    Papa.unparse(rows, { delimiter: ';', newline: NEWLINE, escapeFormulae: FORMULA_START }) +
    NEWLINE
  );
}

/** Returns the file's text in parts: the titles, then the lines of each entry. Times are in UTC. */
export function* formatRosterCsv(
  entries: readonly RosterEntry[],
  context: ExportContext,
): IncrementalTask<string[]> {
  const parts = [BYTE_ORDER_MARK + formatLines([Object.values(EXPORT_TITLES)])];
  for (const entry of entries) {
    const rows = createExportRows(entry, context).map((row) =>
      COLUMNS.map((column) =>
        column === 'details' ? JSON.stringify(row.details) : (row[column] ?? ''),
      ),
    );
    parts.push(formatLines(rows));
    yield (parts.length - 1) / entries.length;
  }
  return parts;
}
