import { listLineWords } from '@/domain/documents/pageGeometry';
import {
  type Box,
  type BoxCell,
  comparePositions,
  containsBoxCentre,
  createLine,
  getCentreY,
  getHeight,
  isOnSameBaseline,
  type LineBox,
  listCellLines,
  overlapsHorizontally,
  type TableBox,
  type UprightPage,
} from './boxes';
import { joinBaselines } from './lineJoining';
import {
  type RuleGrid,
  splitAtColumnEdges,
  splitAtHeights,
  splitIntoColumns,
  splitIntoRows,
} from './ruleGrids';

/** A full-width cell taller than this fraction of the page is the body inside a page frame. */
const MAX_FULL_WIDTH_CELL_HEIGHT = 0.5;
const MIN_UNRULED_ROW_COUNT = 3;
/** In points. Edges that are closer than this leave no room for a cell between them. */
const MIN_CELL_SIZE = 6;

/** An area that no rule crosses. */
interface Region extends Box {
  lines: LineBox[];
  /** Whether it holds several cells that could not be told apart. */
  isAmbiguous: boolean;
}

/** Returns the part of `box` inside `region`. Tight cells can share one extracted line. */
function clipLine(box: LineBox, region: Box, page: UprightPage): LineBox[] {
  if (getCentreY(box) < region.top || getCentreY(box) >= region.bottom) return [];
  if (box.right <= region.left || box.left >= region.right) return [];
  const words = listLineWords(box.line);
  const inside = words.filter((word) => containsBoxCentre(region, page.toBox(word.rect)));
  if (inside.length === words.length) return [box];
  if (inside.length === 0) return [];
  const line = createLine(inside, box.line.turns);
  return [{ ...page.toBox(line.rect), line, order: box.order }];
}

/** Returns the heights between the rows of figures in a band that has no horizontal rules. */
function findUnruledRowCuts(cells: readonly Region[]): number[] {
  const columns = cells.map((cell) => cell.lines).filter((lines) => lines.length > 0);
  const figures = columns.find(
    (lines) =>
      lines.length >= MIN_UNRULED_ROW_COUNT &&
      lines.every(({ line }) => /^[\d\s.,:%()-]+$/.test(line.text)),
  );
  if (!figures) return [];
  const isAligned = (lines: LineBox[]): boolean =>
    lines !== figures && figures.every((a) => lines.some((b) => isOnSameBaseline(a, b)));
  return columns.some(isAligned) ? figures.slice(1).map((box) => box.top) : [];
}

function countPiecesAbreast(lines: readonly LineBox[]): number {
  return Math.max(0, ...lines.map((a) => lines.filter((b) => isOnSameBaseline(a, b)).length));
}

function findCells(box: Box, outerLines: LineBox[], grid: RuleGrid, page: UprightPage): Region[] {
  const lines = outerLines.flatMap((line) => clipLine(line, box, page));
  const findCellsIn = (parts: Box[]): Region[] =>
    parts.flatMap((part) => findCells(part, lines, grid, page));
  const rows = splitIntoRows(box, grid);
  if (rows.length > 1) return findCellsIn(rows);

  const columns = splitIntoColumns(box, grid);
  if (columns.length === 1) {
    // A header row often has no vertical rules, and takes the columns of the rows below it.
    const gridColumns = countPiecesAbreast(lines) > 1 ? splitAtColumnEdges(box, grid) : [box];
    const isSeparable = lines.every(
      (line) => gridColumns.filter((column) => overlapsHorizontally(column, line)).length === 1,
    );
    if (gridColumns.length > 1 && isSeparable) return findCellsIn(gridColumns);
    const isAmbiguous = gridColumns.length > 2 && countPiecesAbreast(lines) > 2;
    const { left, right, top, bottom } = box;
    const cellLines = joinBaselines(lines.sort(comparePositions));
    return [{ left, right, top, bottom, isAmbiguous, lines: cellLines }];
  }
  const cells = findCellsIn(columns);
  const cuts = cells.length === columns.length ? findUnruledRowCuts(cells) : [];
  return cuts.length > 0 ? findCellsIn(splitAtHeights(box, cuts)) : cells;
}

/** Returns a function that counts the distinct `edges` before a position. */
function createEdgeCounter(edges: number[]): (position: number) => number {
  const distinctEdges = edges
    .sort((a, b) => a - b)
    .filter((edge, index) => edge - (edges[index - 1] ?? -Infinity) > MIN_CELL_SIZE);
  return (position) => distinctEdges.filter((edge) => edge < position - MIN_CELL_SIZE).length;
}

/** A row or a column in which no text starts is left out. */
function arrangeCells(cells: readonly Region[]): { columnCount: number; rows: BoxCell[][] } {
  const filledCells = cells.filter((cell) => cell.lines.length > 0);
  const countColumns = createEdgeCounter(filledCells.map((cell) => cell.left));
  const countRows = createEdgeCounter(filledCells.map((cell) => cell.top));
  const rows = Array.from({ length: countRows(Infinity) }, (): BoxCell[] => []);
  for (const { left, right, top, bottom, lines } of [...cells].sort((a, b) => a.left - b.left)) {
    const column = countColumns(left);
    const columnSpan = countColumns(right) - column;
    if (columnSpan === 0 && lines.length === 0) continue;
    const [firstRow, ...spannedRows] = rows.slice(countRows(top), countRows(bottom));
    firstRow?.push({ column, columnSpan, lines });
    for (const row of spannedRows) row.push({ column, columnSpan, lines: [], isSpanned: true });
  }
  return { columnCount: countColumns(Infinity), rows };
}

function buildTable(grid: RuleGrid, lines: LineBox[], page: UprightPage): TableBox | undefined {
  const cells = findCells(grid, lines, grid, page);
  const { columnCount, rows } = arrangeCells(cells);
  const isPageFrame = cells.some(
    (cell) =>
      cell.left === grid.left &&
      cell.right === grid.right &&
      getHeight(cell) > MAX_FULL_WIDTH_CELL_HEIGHT * page.height,
  );
  if (columnCount < 2 || isPageFrame) return undefined;

  const { left, right, top, bottom } = grid;
  const order = Math.min(...lines.map((box) => box.order));
  const table = { left, right, top, bottom, order, columnCount };
  const cellLines = listCellLines(rows);
  const isComplete =
    !cells.some((cell) => cell.isAmbiguous) &&
    cellLines.length === cells.flatMap((cell) => cell.lines).length;
  return isComplete ? { ...table, rows, lines: cellLines } : { ...table, rows: [], lines };
}

/** Returns the tables that the page's rules draw, and the lines outside them. */
export function extractRuledTables(
  lines: readonly LineBox[],
  grids: readonly RuleGrid[],
  page: UprightPage,
): { tables: TableBox[]; otherLines: LineBox[] } {
  const tables: TableBox[] = [];
  let otherLines = [...lines];
  for (const grid of grids) {
    const isInside = (box: LineBox): boolean =>
      containsBoxCentre(grid, box) &&
      listLineWords(box.line).every((word) => containsBoxCentre(grid, page.toBox(word.rect)));
    const inside = otherLines.filter(isInside);
    const table = inside.length > 0 && buildTable(grid, inside, page);
    if (!table) continue;
    tables.push(table);
    otherLines = otherLines.filter((box) => !inside.includes(box));
  }
  return { tables, otherLines };
}
