import { MAX_HIGHLIGHT_TEXT_LENGTH } from '@/constants/documents';
import type { PageRect, TextLine } from '@/models/documentText';
import type { Highlight } from '@/models/highlight';
import { findMatches, getMatchRects } from './search';
import type { TextIndex } from './textIndex';

export function getHighlightText(line: TextLine): string {
  return line.text.slice(0, MAX_HIGHLIGHT_TEXT_LENGTH);
}

function containsCentre(outer: PageRect, inner: PageRect): boolean {
  const offsetX = inner.x + inner.w / 2 - outer.x;
  const offsetY = inner.y + inner.h / 2 - outer.y;
  return offsetX >= 0 && offsetX <= outer.w && offsetY >= 0 && offsetY <= outer.h;
}

/** Returns whether `highlight` covers all or part of `line`, which is on `page`. */
export function isOnLine(highlight: Highlight, page: number, line: TextLine): boolean {
  return highlight.page === page && highlight.rects.some((rect) => containsCentre(line.rect, rect));
}

/** Returns a copy ordered by page, then from top to bottom. */
export function sortHighlights(highlights: readonly Highlight[]): Highlight[] {
  return [...highlights].sort(
    (a, b) => a.page - b.page || (a.rects[0]?.y ?? 0) - (b.rects[0]?.y ?? 0),
  );
}

/**
 * Follows a highlight's text into a new edition of its document: to the occurrence on the nearest
 * page, or to no rectangle if there is none. Returns `highlight` itself while its line is unchanged.
 */
export function relocateHighlight(highlight: Highlight, index: TextIndex): Highlight {
  const page = Math.min(highlight.page, index.pageCount);
  const isInPlace = index
    .getPage(page)
    .lines.some(
      (line) => getHighlightText(line) === highlight.text && isOnLine(highlight, page, line),
    );
  if (isInPlace) return highlight;

  const [nearestMatch] = findMatches(index, highlight.text).sort(
    (a, b) => Math.abs(a.page - page) - Math.abs(b.page - page),
  );
  return nearestMatch
    ? { ...highlight, page: nearestMatch.page, rects: getMatchRects(index, nearestMatch) }
    : { ...highlight, page, rects: [] };
}
