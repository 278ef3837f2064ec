import type { CodeReading } from '@/domain/import/activityCodes';
import {
  type ActivityRow,
  createActivityRow,
  type FailedRow,
  type FindAirport,
  leavesDutyOpen,
} from '@/domain/import/activityRow';
import { assembleEntries } from '@/domain/import/assembleEntries';
import type { IncrementalTask } from '@/domain/import/incrementalTask';
import {
  LineError,
  type LineProblem,
  sortProblems,
  toLineProblem,
} from '@/domain/import/lineProblem';
import { parseDate } from '@/domain/import/parseDate';
import type { ParsedImport } from '@/domain/import/parsedImport';
import { toUtcDay } from '@/domain/import/timeIndex';
import type { DateOrder, TableFormat } from '@/models/importFormat';
import { TIME_FIELDS } from './columnTitles';
import type { AddNote, GetCell } from './readLogCells';
import { readTableRow, type RowInput, type TableContext } from './readTableRow';
import type { Table, TableRow } from './splitTable';
import { findDateEvidence, listColumns } from './tableFormat';
import { createCellReader, isFillerRow, readRowDay, toSourceLine } from './tableRows';

/** What the rows above say about the next one. */
interface Cursor {
  /** Undefined after a date that could not be read, so that no row inherits an earlier one. */
  epochDay?: number;
  row?: ActivityRow;
  rowDay?: number;
  destination?: string;
  /** The report cell of a duty that has not been released. */
  openReport?: string;
}

function hasNumericTimes({ rows }: Table, { columns }: TableFormat): boolean {
  const timeColumns = listColumns(columns, TIME_FIELDS);
  return rows.some(({ cells }) =>
    timeColumns.some((column) => /^\s*\d{3,4}\s*$/.test(cells[column] ?? '')),
  );
}

function isOldestFirst({ rows }: Table, { columns }: TableFormat, dateOrder: DateOrder): boolean {
  const readDay = (row: TableRow | undefined): number | null =>
    row ? parseDate(createCellReader(row, columns)('date'), dateOrder) : null;
  return (readDay(rows.find(readDay)) ?? 0) < (readDay(rows.findLast(readDay)) ?? 0);
}

/** Reads `table`, whose `format` has no gaps. */
export function* readTable(
  table: Table,
  format: TableFormat,
  settings: TableContext['settings'],
  findAirport: FindAirport,
): IncrementalTask<ParsedImport> {
  const evidence = findDateEvidence(table, format.columns);
  const dateOrder =
    evidence.kind === 'proven' ? evidence.dateOrder : (format.dateOrder ?? 'dayFirst');
  const isAscending = isOldestFirst(table, format, dateOrder);
  const codes = new Map<string, CodeReading>();
  const context: TableContext = {
    format,
    settings,
    findAirport,
    dateOrder,
    hasNumericTimes: hasNumericTimes(table, format),
    addCode: (reading) => codes.set(reading.code, reading),
  };
  const rows: { sortMin: number; row: ActivityRow | FailedRow }[] = [];
  const problems: LineProblem[] = [];
  const cursor: Cursor = {};

  function continuesOpenDuty(getCell: GetCell): boolean {
    return cursor.openReport !== undefined && ['', cursor.openReport].includes(getCell('report'));
  }

  /** People often keep a duty's date on its legs after midnight. */
  function findPreviousRow(getCell: GetCell): RowInput['previous'] {
    const isConnected = isAscending && cursor.destination === getCell('origin').toUpperCase();
    const mayContinue = getCell('date') === '' || isConnected || continuesOpenDuty(getCell);
    if (!cursor.row || !mayContinue) return undefined;
    const { startMin, endMin } = cursor.row;
    return { startMin, endMin, isSameDate: cursor.epochDay === cursor.rowDay };
  }

  function readRow(tableRow: TableRow, getCell: GetCell): ActivityRow {
    const line = toSourceLine(tableRow);
    const notes: LineProblem[] = [];
    const addNote: AddNote = (code, value) => void notes.push({ ...line, code, value });
    if (tableRow.cells.filter((cell) => cell.trim()).length < 2)
      throw new LineError('unrecognisedLine');
    if (getCell('date') !== '') cursor.epochDay = undefined;
    cursor.epochDay ??= readRowDay(getCell, dateOrder);
    const input = {
      getCell,
      addNote,
      epochDay: cursor.epochDay,
      previous: findPreviousRow(getCell),
    };
    const row = createActivityRow(line, readTableRow(input, context));
    const extraCell = tableRow.cells.slice(table.titles.length).find((cell) => cell.trim());
    if (extraCell) addNote('ignoredCell', extraCell.trim());
    problems.push(...notes);
    return row;
  }

  for (const [index, tableRow] of table.rows.entries()) {
    yield index / table.rows.length;
    if (isFillerRow(tableRow, table.titles, format.columns)) continue;
    const getCell = createCellReader(tableRow, format.columns);
    try {
      const row = readRow(tableRow, getCell);
      rows.push({ sortMin: row.startMin, row });
      cursor.openReport = leavesDutyOpen(row) ? getCell('report') || cursor.openReport : undefined;
      Object.assign(cursor, {
        row,
        rowDay: cursor.epochDay,
        destination: getCell('destination').toUpperCase(),
      });
    } catch (error) {
      const sortMin = cursor.row?.startMin ?? 0;
      const epochDay = cursor.epochDay ?? (cursor.row && toUtcDay(sortMin));
      const problem = toLineProblem(error, toSourceLine(tableRow), epochDay);
      // A logbook's legs stand alone. So do a roster's, where no report says what a duty holds.
      const isPartOfDuty =
        format.content === 'roster' && (getCell('report') !== '' || continuesOpenDuty(getCell));
      if (!isPartOfDuty || problem.code === 'unrecognisedLine') problems.push(problem);
      else rows.push({ sortMin, row: { problem, startsEntry: !continuesOpenDuty(getCell) } });
    }
  }

  const assembled = yield* assembleEntries(
    rows.sort((a, b) => a.sortMin - b.sortMin).map(({ row }) => row),
  );
  return {
    ...assembled,
    source: format.content === 'roster' ? 'publishedRoster' : 'logbook',
    problems: sortProblems([...problems, ...assembled.problems]),
    codes: [...codes.values()],
  };
}
