import {
  comparePositions,
  countWords,
  getHeight,
  isOnSameBaseline,
  joinLineBoxes,
  type LineBox,
  overlapsHorizontally,
} from './boxes';
import { isAnnotation } from './markers';

/** How many lines a cell may have before the next cell of its row. */
const MAX_LOOKBACK_ROW_COUNT = 6;
const MIN_VERTICAL_OVERLAP = 0.25;
/** Two pieces with this many words each are columns, not one line. */
const MIN_PROSE_WORD_COUNT = 3;
const MAX_GAP_VARIATION = 0.15;
/** In points. */
const ALIGNMENT_TOLERANCE = 1.5;
const HANGING_MARKER = /^(?:[•●▪◦o–-]|\(?\w{1,4}\)|\d{1,2}\.|[A-Z]?\d{1,3}(?:\.\d{1,3})+\.?)$/;

type JoinTest = (left: LineBox, right: LineBox) => boolean;

/** Joins neighbours on one baseline for which `canJoin` holds. `lines` are sorted by position. */
export function joinBaselines(
  lines: readonly LineBox[],
  canJoin: JoinTest = () => true,
): LineBox[] {
  const groups: [LineBox, ...LineBox[]][] = [];
  for (const box of lines) {
    const group = groups.at(-1);
    const left = group?.at(-1);
    const isSameLine = left && left.line.turns === box.line.turns && isOnSameBaseline(left, box);
    if (group && isSameLine && canJoin(left, box)) group.push(box);
    else groups.push([box]);
  }
  return groups.map((group) => joinLineBoxes(...group));
}

function isBeside(box: LineBox, other: LineBox): boolean {
  const overlap = Math.min(box.bottom, other.bottom) - Math.max(box.top, other.top);
  return overlap > MIN_VERTICAL_OVERLAP * getHeight(box) && !overlapsHorizontally(box, other);
}

/**
 * Groups lines that stand side by side and are close in content order. That holds for the cells of
 * a table row and the pieces of one line, but not for the columns of a page.
 */
function groupIntoRows(lines: readonly LineBox[]): LineBox[][] {
  const rows: LineBox[][] = [];
  for (const box of [...lines].sort((a, b) => a.order - b.order)) {
    const recentRows = rows.slice(-MAX_LOOKBACK_ROW_COUNT);
    const besideIndex = recentRows.findIndex((row) => row.some((other) => isBeside(box, other)));
    const joinedRows = besideIndex === -1 ? [] : rows.splice(besideIndex - recentRows.length);
    rows.push([...joinedRows.flat(), box].sort(comparePositions));
  }
  return rows;
}

/** Whether the row is single words at equal gaps that end flush with a line of prose nearby. */
function isJustifiedLine(row: readonly LineBox[], neighbours: readonly LineBox[]): boolean {
  const gaps = row.slice(1).map((box, index) => box.left - (row[index]?.right ?? 0));
  const right = row.at(-1)?.right ?? 0;
  return (
    gaps.length > 0 &&
    row.every((box) => countWords(box) === 1) &&
    Math.min(...gaps) > (1 - MAX_GAP_VARIATION) * Math.max(...gaps) &&
    neighbours.some(
      (box) =>
        countWords(box) > MIN_PROSE_WORD_COUNT && Math.abs(box.right - right) < ALIGNMENT_TOLERANCE,
    )
  );
}

/** Joins the pieces of a line that could be mistaken for table cells, and returns the rows. */
export function joinProsePieces(lines: readonly LineBox[]): LineBox[][] {
  const annotatedLines = joinBaselines([...lines].sort(comparePositions), (_left, right) =>
    isAnnotation(right.line.text),
  );
  return groupIntoRows(annotatedLines).map((row, rowIndex, rows) => {
    const neighbours = rows.slice(Math.max(0, rowIndex - 2), rowIndex + 3).flat();
    const [first, second] = row.map((box) => box.line.text);
    const hasHangingMarker =
      row.length === 2 && HANGING_MARKER.test(first ?? '') && /^\p{L}/u.test(second ?? '');
    return hasHangingMarker || isJustifiedLine(row, neighbours) ? joinBaselines(row) : row;
  });
}

/** Joins the pieces of a row that is not part of a table, unless they are columns of prose. */
export function joinRowPieces(row: readonly LineBox[]): LineBox[] {
  return joinBaselines(
    row,
    (left, right) => Math.min(countWords(left), countWords(right)) < MIN_PROSE_WORD_COUNT,
  );
}
