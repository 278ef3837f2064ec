import {
  type PageRect,
  type TextLine,
  type TextPage,
  WORD_EDGE_SCALE,
} from '@/models/documentText';

export interface Point {
  x: number;
  y: number;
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
