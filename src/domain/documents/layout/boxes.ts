import {
  getBoundingRect,
  getDominantTurns,
  type LineWord,
  listLineWords,
  roundRect,
  unrotateRect,
} from '@/domain/documents/pageGeometry';
import {
  type PageRect,
  type QuarterTurns,
  type TextLine,
  type TextPage,
  WORD_EDGE_SCALE,
} from '@/models/documentText';

/** In points, on the page turned so that most of its text is upright. */
export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface LineBox extends Box {
  line: TextLine;
  /** The line's index in content order. */
  order: number;
}

export interface BoxCell {
  column: number;
  columnSpan: number;
  isSpanned?: boolean;
  lines: LineBox[];
}

export interface TableBox extends Box {
  order: number;
  columnCount: number;
  /** Empty when the cells could not be told apart. */
  rows: BoxCell[][];
  /** In the order of `rows`. */
  lines: LineBox[];
}

export interface UprightPage {
  turns: QuarterTurns;
  height: number;
  toBox(rect: PageRect): Box;
}

export function createUprightPage(page: TextPage): UprightPage {
  const turns = getDominantTurns(page);
  const [width, height] = turns % 2 === 0 ? [page.width, page.height] : [page.height, page.width];
  function toBox(rect: PageRect): Box {
    const { x, y, w, h } = unrotateRect(rect, turns);
    return { left: x * width, right: (x + w) * width, top: y * height, bottom: (y + h) * height };
  }
  return { turns, height, toBox };
}

export const getHeight = (box: Box): number => box.bottom - box.top;
export const getCentreX = (box: Box): number => (box.left + box.right) / 2;
export const getCentreY = (box: Box): number => (box.top + box.bottom) / 2;
export const countWords = ({ line }: LineBox): number => line.wordEdges.length / 2;

export function getBoundingBox(boxes: readonly Box[]): Box {
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    right: Math.max(...boxes.map((box) => box.right)),
    top: Math.min(...boxes.map((box) => box.top)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}

export function containsBoxCentre(outer: Box, inner: Box): boolean {
  const [x, y] = [getCentreX(inner), getCentreY(inner)];
  return x >= outer.left && x < outer.right && y >= outer.top && y < outer.bottom;
}

export function overlapsHorizontally(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right;
}

export function isOnSameBaseline(a: Box, b: Box): boolean {
  return Math.abs(getCentreY(a) - getCentreY(b)) < 0.4 * Math.min(getHeight(a), getHeight(b));
}

/** Orders from top to bottom, then from left to right. */
export function comparePositions(a: Box, b: Box): number {
  return isOnSameBaseline(a, b) ? a.left - b.left : a.top - b.top;
}

export function listCellLines(rows: readonly BoxCell[][]): LineBox[] {
  return rows.flat().flatMap((cell) => cell.lines);
}

/** Returns the line that consists of `words`, which are in reading order. */
export function createLine(words: readonly LineWord[], turns: QuarterTurns): TextLine {
  const rect = getBoundingRect(words.map((word) => word.rect));
  const lineSpan = unrotateRect(rect, turns);
  const wordEdges = words
    .map((word) => unrotateRect(word.rect, turns))
    .flatMap(({ x, w }) => [x, x + w])
    .map((edge) => Math.round(((edge - lineSpan.x) / (lineSpan.w || 1)) * WORD_EDGE_SCALE));
  const text = words.map((word) => word.text).join(' ');
  return { text, rect: roundRect(rect), turns, wordEdges };
}

/** Joins pieces of one line, which are in reading order. */
export function joinLineBoxes(first: LineBox, ...others: LineBox[]): LineBox {
  if (others.length === 0) return first;
  const pieces = [first, ...others];
  const words = pieces.flatMap((piece) => listLineWords(piece.line));
  const order = Math.min(...pieces.map((piece) => piece.order));
  return { ...getBoundingBox(pieces), order, line: createLine(words, first.line.turns) };
}
