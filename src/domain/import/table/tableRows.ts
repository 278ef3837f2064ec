import { LineError, type SourceLine } from '@/domain/import/lineProblem';
import { parseDate } from '@/domain/import/parseDate';
import type { ColumnMapping, DateOrder } from '@/models/importFormat';
import { removeTime } from './parseTimeCell';
import type { GetCell } from './readLogCells';
import type { TableRow } from './splitTable';

const MAX_LINE_TEXT_LENGTH = 200;
const EMPTY_CELL = /^([-–—]+|--:--|n\/[ad]|#N\/[AD]|null|none)$/i;
const TOTAL_LABEL = /^((sub-? ?)?tota(l|is|ls)|grand total|soma|sum|a transportar)\b/i;
/** Spreadsheets keep a leading zero by ="0930" or '0930. */
const TEXT_MARKER = /^="(.*)"$|^'(.*)/;
const FULLWIDTH_CHARACTER = /[\uff01-\uff5e]/g;

export function toSourceLine({ lineNumber, cells }: TableRow): SourceLine {
  const texts = cells.map((cell) => cell.trim()).filter(Boolean);
  return { lineNumber, text: texts.join(' · ').slice(0, MAX_LINE_TEXT_LENGTH) };
}

function normalizeCell(text: string): string {
  return text
    .replace(TEXT_MARKER, '$1$2')
    .replace(FULLWIDTH_CHARACTER, (character) => character.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .replace(/\.$/, '');
}

/** Returns a reader of trimmed cells. An unmapped field, or a dash, reads as an empty string. */
export function createCellReader({ cells }: TableRow, columns: ColumnMapping): GetCell {
  return (field) => {
    const text = cells[columns[field] ?? -1]?.trim() ?? '';
    if (field === 'remarks') return text.replace(/\r\n/g, '\n');
    return text === '' || EMPTY_CELL.test(text) ? '' : normalizeCell(text);
  };
}

/** Whether the row holds no activity by design: a total, the titles again, or only a date. */
export function isFillerRow(
  row: TableRow,
  titles: readonly string[],
  columns: ColumnMapping,
): boolean {
  const texts = row.cells.map((cell) => cell.trim());
  const hasTime = /\d/.test(texts[columns.start ?? columns.takeoff ?? -1] ?? '');
  const hasOnlyDate = texts.every((text, column) => text === '' || column === columns.date);
  return (
    (!hasTime &&
      texts.some((text, column) => column !== columns.remarks && TOTAL_LABEL.test(text))) ||
    (hasOnlyDate && parseDate(texts.join(''), 'dayFirst') !== null) ||
    titles.every((title, column) => title === texts[column])
  );
}

/** Returns the row's date, or undefined if its cell is empty. Throws a LineError. */
export function readRowDay(getCell: GetCell, dateOrder: DateOrder): number | undefined {
  const text = getCell('date');
  const epochDay = text === '' ? undefined : parseDate(removeTime(text), dateOrder);
  if (epochDay === null) throw new LineError('invalidDate', text);
  return epochDay;
}
