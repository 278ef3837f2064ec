import type { FindAirport } from '@/domain/import/activityRow';
import type { IncrementalTask } from '@/domain/import/incrementalTask';
import {
  type LineProblem,
  sortProblems,
  type SourceLine,
  toLineProblem,
} from '@/domain/import/lineProblem';
import type { ParsedImport } from '@/domain/import/parsedImport';
import { getEntryStartUtc, sortEntries } from '@/domain/roster/entries';
import { toEpochMin } from '@/domain/time/instant';
import { DETAILS_TITLE, type RowDetails } from '@/models/exportFormat';
import type { RosterEntry } from '@/models/roster';
import { guessColumns } from './columnTitles';
import { parseDetails, readExportRow } from './readExportRow';
import type { AddNote, GetCell } from './readLogCells';
import type { Table } from './splitTable';
import { findDateEvidence, listSamples } from './tableFormat';
import { isFillerRow, toSourceLine } from './tableRows';

/** These keep their spaces, and may have an apostrophe before them that keeps them text. */
const TEXT_FIELDS: readonly string[] = ['flightNumber', 'registration', 'aircraftType', 'remarks'];

export function isExport({ titles }: Table): boolean {
  return titles.includes(DETAILS_TITLE);
}

/** Reads a file that Calço exported, in any order of rows. The rows of a duty share its report. */
export function* readExport(table: Table, findAirport: FindAirport): IncrementalTask<ParsedImport> {
  // The night column is computed. An entered night time is among the details.
  const columns = { ...guessColumns(table.titles, listSamples(table)), nightTime: undefined };
  const detailsColumn = table.titles.indexOf(DETAILS_TITLE);
  const evidence = findDateEvidence(table, columns);
  const dateOrder = evidence.kind === 'proven' ? evidence.dateOrder : 'dayFirst';
  const groups = new Map<string, { entry: RosterEntry; lines: SourceLine[] }>();
  const failedLineNumbers = new Map<string, number>();
  const usedIds = new Set<string>();
  const problems: LineProblem[] = [];

  function addEntry(entry: RosterEntry, line: SourceLine, hasId: boolean): void {
    const startUtc = getEntryStartUtc(entry);
    const hasActivity = entry.kind === 'duty' && entry.activities.length > 0;
    const key = hasActivity ? startUtc : `${entry.id} ${startUtc}`;
    const group = groups.get(key);
    if (!group) {
      // A row that was copied to another day still has the original's id.
      const id =
        hasId && !usedIds.has(entry.id) ? entry.id : `${entry.kind}-${toEpochMin(startUtc)}`;
      usedIds.add(id);
      groups.set(key, { entry: { ...entry, id }, lines: [line] });
      return;
    }
    const activities = group.entry.kind === 'duty' ? group.entry.activities : [];
    const [activity] = entry.kind === 'duty' ? entry.activities : [];
    const isRepeated = activities.some(
      ({ kind, startUtc }) => kind === activity?.kind && startUtc === activity.startUtc,
    );
    if (!activity || isRepeated) {
      problems.push({ ...line, code: 'overlapsLine', value: String(group.lines[0]?.lineNumber) });
      return;
    }
    activities.push(activity);
    activities.sort((a, b) => toEpochMin(a.startUtc) - toEpochMin(b.startUtc));
    group.lines.push(line);
  }

  for (const [index, row] of table.rows.entries()) {
    yield index / table.rows.length;
    if (isFillerRow(row, table.titles, columns)) continue;
    const line = toSourceLine({ ...row, cells: row.cells.slice(0, detailsColumn) });
    const addNote: AddNote = (code, value) => void problems.push({ ...line, code, value });
    const getCell: GetCell = (field) => {
      const text = row.cells[columns[field] ?? -1] ?? '';
      return TEXT_FIELDS.includes(field) ? text.replace(/^'/, '') : text.trim();
    };
    const detailsText = row.cells[detailsColumn]?.trim() ?? '';
    let details: RowDetails | undefined;
    try {
      details = parseDetails(detailsText);
      addEntry(
        readExportRow({ getCell, addNote, details, dateOrder, findAirport }),
        line,
        detailsText !== '',
      );
    } catch (error) {
      problems.push(toLineProblem(error, line));
      if (details) failedLineNumbers.set(details.entry.id, line.lineNumber);
    }
  }

  const entries: RosterEntry[] = [];
  for (const { entry, lines } of groups.values()) {
    const failedLineNumber = failedLineNumbers.get(entry.id);
    const value = String(failedLineNumber);
    if (failedLineNumber === undefined) entries.push(entry);
    else
      problems.push(
        ...lines.map((line): LineProblem => ({ ...line, code: 'incompleteDuty', value })),
      );
  }
  return {
    source: 'export',
    entries: sortEntries(entries),
    problems: sortProblems(problems),
    codes: [],
    assumedReportCount: 0,
  };
}
