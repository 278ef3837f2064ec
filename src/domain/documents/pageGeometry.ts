import {
  type PageRect,
  type QuarterTurns,
  type TextLine,
  type TextPage,
  WORD_EDGE_SCALE,
} from '@/models/documentText';

export interface Point {
  x: number;
  y: number;
}

/** Returns the direction in which most of the page's characters run. */
export function getDominantTurns({ lines }: TextPage): QuarterTurns {
  const lengths = [0, 0, 0, 0];
  for (const { turns, text } of lines) lengths[turns] = (lengths[turns] ?? 0) + text.length;
  return lengths.indexOf(Math.max(...lengths)) as QuarterTurns;
}

/** Undoes `turns` clockwise quarter turns of the page that `rect` is a fraction of. */
export function unrotateRect(rect: PageRect, turns: number): PageRect {
  if (turns === 0) return rect;
  return unrotateRect({ x: rect.y, y: 1 - rect.x - rect.w, w: rect.h, h: rect.w }, turns - 1);
}

export function getBoundingRect(rects: readonly PageRect[]): PageRect {
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  const w = Math.max(...rects.map((rect) => rect.x + rect.w)) - x;
  const h = Math.max(...rects.map((rect) => rect.y + rect.h)) - y;
  return { x, y, w, h };
}

const FRACTION_PRECISION = 10_000;

/** Rounds to the precision that a text file stores. */
export function roundRect({ x, y, w, h }: PageRect): PageRect {
  const round = (value: number): number =>
    Math.round(value * FRACTION_PRECISION) / FRACTION_PRECISION;
  return { x: round(x), y: round(y), w: round(w), h: round(h) };
}

export function containsCentre(outer: PageRect, inner: PageRect): boolean {
  const offsetX = inner.x + inner.w / 2 - outer.x;
  const offsetY = inner.y + inner.h / 2 - outer.y;
  return offsetX >= 0 && offsetX <= outer.w && offsetY >= 0 && offsetY <= outer.h;
}

/** Returns the part of the line from its word `firstIndex` to its word `lastIndex`, inclusive. */
export function getWordRangeRect(line: TextLine, firstIndex: number, lastIndex: number): PageRect {
  const { rect, turns, wordEdges } = line;
  const start = (wordEdges[firstIndex * 2] ?? 0) / WORD_EDGE_SCALE;
  const end = (wordEdges[lastIndex * 2 + 1] ?? WORD_EDGE_SCALE) / WORD_EDGE_SCALE;
  const isReversed = turns >= 2;
  const offset = isReversed ? 1 - end : start;
  return turns % 2 === 0
    ? { ...rect, x: rect.x + offset * rect.w, w: (end - start) * rect.w }
    : { ...rect, y: rect.y + offset * rect.h, h: (end - start) * rect.h };
}

export interface LineWord {
  text: string;
  rect: PageRect;
}

export function listLineWords(line: TextLine): LineWord[] {
  return line.text
    .split(' ')
    .map((text, wordIndex) => ({ text, rect: getWordRangeRect(line, wordIndex, wordIndex) }));
}

/**
 * Returns the line nearest to `point`, which is in page fractions, if it is within `tolerance`,
 * a fraction of the page's width. Where tightly set lines overlap, the nearer centre line wins.
 */
export function findLineAt(page: TextPage, point: Point, tolerance: number): TextLine | undefined {
  const aspectRatio = page.height / page.width;
  let nearestLine: TextLine | undefined;
  let nearestDistance = Infinity;
  for (const line of page.lines) {
    const { x, y, w, h } = line.rect;
    const centreOffsetX = Math.abs(point.x - x - w / 2);
    const centreOffsetY = Math.abs(point.y - y - h / 2) * aspectRatio;
    const gapX = Math.max(0, centreOffsetX - w / 2);
    const gapY = Math.max(0, centreOffsetY - (h / 2) * aspectRatio);
    if (Math.hypot(gapX, gapY) > tolerance) continue;
    const distance =
      line.turns % 2 === 0 ? Math.hypot(gapX, centreOffsetY) : Math.hypot(centreOffsetX, gapY);
    if (distance < nearestDistance) {
      nearestLine = line;
      nearestDistance = distance;
    }
  }
  return nearestLine;
}
