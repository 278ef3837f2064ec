import {
  type Box,
  type BoxCell,
  countWords,
  getBoundingBox,
  getHeight,
  isOnSameBaseline,
  type LineBox,
  listCellLines,
  overlapsHorizontally,
  type TableBox,
} from './boxes';
import { joinProsePieces, joinRowPieces } from './lineJoining';

/** In line heights. */
const MAX_ROW_GAP = 3;
const MAX_WRAPPED_LINE_GAP = 0.5;
/** A row whose lines average this many words is text in columns. */
const MIN_PROSE_WORD_COUNT = 6;

type Row = LineBox[];

/** Returns the horizontal extents that the lines cover, from left to right. */
function findColumns(lines: readonly LineBox[]): Box[] {
  const columns: Box[] = [];
  for (const box of [...lines].sort((a, b) => a.left - b.left)) {
    const column = columns.at(-1);
    if (column && overlapsHorizontally(column, box))
      column.right = Math.max(column.right, box.right);
    else columns.push(getBoundingBox([box]));
  }
  return columns;
}

function isTableRow(row: Row): boolean {
  const columns = findColumns(row);
  const hasShortCell = columns.some((column) =>
    row.every(
      (box) => !overlapsHorizontally(column, box) || countWords(box) < MIN_PROSE_WORD_COUNT,
    ),
  );
  return columns.length > 1 && hasShortCell;
}

/** Whether `row` is the wrapped end of a cell of `tableRow`, other than the first. */
function isWrappedLine([box, ...others]: Row, tableRow: Row): boolean {
  if (!box || others.length > 0) return false;
  const [firstColumn, ...columns] = findColumns(tableRow);
  return (
    box.top - getBoundingBox(tableRow).bottom < MAX_WRAPPED_LINE_GAP * getHeight(box) &&
    box.left > (firstColumn?.right ?? Infinity) &&
    columns.filter((column) => overlapsHorizontally(column, box)).length === 1
  );
}

/** Returns the rows of the table that starts at `startIndex`, and the index of the row after it. */
function collectTableRows(rows: readonly Row[], startIndex: number): [Row[], number] {
  const tableRows: Row[] = [];
  let index = startIndex;
  for (let row = rows[index]; row?.[0]; row = rows[++index]) {
    const lastRow = tableRows.at(-1);
    const gap = lastRow ? row[0].top - getBoundingBox(lastRow).bottom : 0;
    if (lastRow && isWrappedLine(row, lastRow)) lastRow.push(...row);
    else if (isTableRow(row) && Math.abs(gap) < MAX_ROW_GAP * getHeight(row[0]))
      tableRows.push([...row]);
    else break;
  }
  return [tableRows, index];
}

/** Takes the columns from the rows with the most cells, so that a header may span several. */
function buildTable(tableRows: readonly Row[]): TableBox {
  const cellCounts = tableRows.map((row) => findColumns(row).length);
  const fullRows = tableRows.filter((_row, index) => cellCounts[index] === Math.max(...cellCounts));
  const columns = findColumns(fullRows.flat());
  let isAmbiguous = false;

  const rows = tableRows.map((row): BoxCell[] => {
    const cells = columns.map((_column, column) => ({ column, columnSpan: 1, lines: [] as Row }));
    for (const box of row) {
      const covered = cells.filter((cell) =>
        overlapsHorizontally(columns[cell.column] ?? box, box),
      );
      const [cell] = covered;
      isAmbiguous ||= !cell || cell.lines.some((other) => isOnSameBaseline(box, other));
      if (!cell) continue;
      cell.lines.push(box);
      cell.columnSpan = Math.max(cell.columnSpan, covered.length);
    }
    return cells.filter((cell) => {
      const isCovered = cells.some(
        (other) => other.column < cell.column && other.column + other.columnSpan > cell.column,
      );
      isAmbiguous ||= isCovered && cell.lines.length > 0;
      return !isCovered;
    });
  });

  const allLines = tableRows.flat();
  return {
    ...getBoundingBox(allLines),
    order: Math.min(...allLines.map((box) => box.order)),
    columnCount: columns.length,
    rows: isAmbiguous ? [] : rows,
    lines: isAmbiguous ? allLines : listCellLines(rows),
  };
}

/** Returns the tables that only the alignment of their cells shows, and the whole lines outside. */
export function extractAlignedTables(lines: readonly LineBox[]): {
  tables: TableBox[];
  otherLines: LineBox[];
} {
  const rows = joinProsePieces(lines);
  const tables: TableBox[] = [];
  const otherLines: LineBox[] = [];
  for (let index = 0; index < rows.length;) {
    const [tableRows, nextIndex] = collectTableRows(rows, index);
    if (tableRows.length > 1) {
      tables.push(buildTable(tableRows));
      index = nextIndex;
    } else {
      otherLines.push(...joinRowPieces(rows[index++] ?? []));
    }
  }
  return { tables, otherLines };
}
