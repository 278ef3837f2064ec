import type { ColumnMapping, DateOrder, TableField, TableFormat } from '@/models/importFormat';
import { findTitleClock, guessColumns, TIME_FIELDS } from './columnTitles';
import { removeTime } from './parseTimeCell';
import type { Table } from './splitTable';

const SAMPLE_ROW_COUNT = 200;
const MONTH_COUNT = 12;
const NUMERIC_DATE = /(?:^|[ ,])(\d{1,2})[-/. ](\d{1,2})[-/. ]\d{2,4}/;
const ZONE_SUFFIX = /\d ?(Z|UTC|GMT|[+-]\d\d:\d\d)$/i;
const LOGBOOK_FIELDS = ['takeoff', 'landing', 'landingCount', 'ifrTime', 'nightTime'] as const;

/** What the table's dates prove about the order of day and month. */
export type DateEvidence =
  { kind: 'proven'; dateOrder: DateOrder } | { kind: 'ambiguous'; example: string };

export type FormatGap = 'date' | 'times' | 'airports' | 'clock' | 'dateOrder';

/** Returns the first value of each column. */
export function listSamples({ titles, rows }: Table): string[] {
  const firstRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return titles.map(
    (_title, column) => firstRows.map(({ cells }) => cells[column]?.trim()).find(Boolean) ?? '',
  );
}

export function listColumns(columns: ColumnMapping, fields: readonly TableField[]): number[] {
  return fields.flatMap((field) => columns[field] ?? []);
}

export function findDateEvidence({ rows }: Table, columns: ColumnMapping): DateEvidence {
  const dateColumns = listColumns(columns, [columns.date === undefined ? 'start' : 'date']);
  const provenOrders = new Set<DateOrder>();
  let example: string | undefined;
  for (const { cells } of rows) {
    const [text = '', first, second] = NUMERIC_DATE.exec(cells[dateColumns[0] ?? -1] ?? '') ?? [];
    const [isFirstDay, isSecondDay] = [Number(first) > MONTH_COUNT, Number(second) > MONTH_COUNT];
    if (isFirstDay !== isSecondDay) provenOrders.add(isFirstDay ? 'dayFirst' : 'monthFirst');
    if (text && Number(first) !== Number(second)) example ??= text.trim();
  }
  const [dateOrder = 'dayFirst'] = provenOrders;
  const isProven = example === undefined || provenOrders.size === 1;
  return isProven ? { kind: 'proven', dateOrder } : { kind: 'ambiguous', example: example ?? '' };
}

/** Returns what the table itself says. The clock and the date order are never guessed. */
export function guessTableFormat(table: Table): TableFormat {
  const samples = listSamples(table);
  const columns = guessColumns(table.titles, samples);
  const clocks = listColumns(columns, TIME_FIELDS).map((column) =>
    ZONE_SUFFIX.test(samples[column] ?? '') ? 'utc' : findTitleClock(table.titles[column] ?? ''),
  );
  const [clock = null, otherClock] = new Set(clocks.filter(Boolean));
  const isRoster =
    columns.activity !== undefined && listColumns(columns, LOGBOOK_FIELDS).length === 0;
  return {
    content: isRoster ? 'roster' : 'logbook',
    columns,
    clock: otherClock ? null : clock,
    dateOrder: null,
    codeKinds: {},
  };
}

/** Returns what the user must still say before the table can be read. */
export function listFormatGaps(
  table: Table,
  format: TableFormat,
  evidence: DateEvidence,
): FormatGap[] {
  const has = (...fields: TableField[]): boolean =>
    listColumns(format.columns, fields).length === fields.length;
  const startSample =
    listSamples(table)[format.columns.start ?? format.columns.takeoff ?? -1] ?? '';
  const gaps: [FormatGap, boolean][] = [
    ['date', !has('date') && removeTime(startSample) === startSample],
    ['times', !has('start', 'end') && !has('takeoff', 'landing')],
    ['airports', !has('origin', 'destination')],
    ['clock', format.clock === null],
    ['dateOrder', evidence.kind === 'ambiguous' && format.dateOrder === null],
  ];
  return gaps.filter(([, isMissing]) => isMissing).map(([gap]) => gap);
}
