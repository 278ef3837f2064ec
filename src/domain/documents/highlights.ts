import { MAX_HIGHLIGHT_TEXT_LENGTH } from '@/constants/documents';
import type { DocumentPage, LineRange, PageRect, TextLine } from '@/models/documentText';
import type { Highlight } from '@/models/highlight';
import { containsCentre, listLineWords } from './pageGeometry';
import { findMatches, getMatchRects } from './search';
import type { TextFile } from './textFile';
import { isCovered } from './textRuns';

/** Lines of one page that a tap marks: one line in page mode, a paragraph in text mode. */
export interface LineSelection {
  page: number;
  lines: readonly TextLine[];
}

export function selectLines(page: DocumentPage, { startLine, endLine }: LineRange): LineSelection {
  return { page: page.number, lines: page.lines.slice(startLine, endLine) };
}

function joinHighlightText(parts: readonly { text: string }[]): string {
  return parts
    .map(({ text }) => text)
    .join(' ')
    .slice(0, MAX_HIGHLIGHT_TEXT_LENGTH);
}

export function describeSelection({
  page,
  lines,
}: LineSelection): Pick<Highlight, 'page' | 'rects' | 'text'> {
  return { page, rects: lines.map((line) => line.rect), text: joinHighlightText(lines) };
}

function overlapsRects(highlight: Highlight, page: number, rects: readonly PageRect[]): boolean {
  return (
    highlight.page === page &&
    highlight.rects.some((a) => rects.some((b) => containsCentre(a, b) || containsCentre(b, a)))
  );
}

/** Returns whether `highlight` covers all or part of a selected line. */
export function isInSelection(highlight: Highlight, { page, lines }: LineSelection): boolean {
  return overlapsRects(
    highlight,
    page,
    lines.map((line) => line.rect),
  );
}

/** Appends the highlights of `added` that `current` has neither by id nor on the same lines. */
export function mergeHighlights(
  current: readonly Highlight[],
  added: readonly Highlight[],
): Highlight[] {
  const isNew = ({ id, page, rects }: Highlight): boolean =>
    !current.some((highlight) => highlight.id === id || overlapsRects(highlight, page, rects));
  return [...current, ...added.filter(isNew)];
}

/** Returns a copy ordered by page, then from top to bottom. */
export function sortHighlights(highlights: readonly Highlight[]): Highlight[] {
  return [...highlights].sort(
    (a, b) => a.page - b.page || (a.rects[0]?.y ?? 0) - (b.rects[0]?.y ?? 0),
  );
}

/**
 * Follows a highlight's text into a new edition of its document: to the occurrence on the nearest
 * page, or to no rectangle if there is none. Returns `highlight` itself while its words are there.
 */
export async function relocateHighlight(highlight: Highlight, file: TextFile): Promise<Highlight> {
  const page = Math.min(highlight.page, file.pageCount);
  const coveredWords = (await file.loadPage(page)).lines
    .flatMap(listLineWords)
    .filter((word) => isCovered(word.rect, highlight.rects));
  if (page === highlight.page && joinHighlightText(coveredWords) === highlight.text)
    return highlight;

  const [nearestMatch] = findMatches(await file.loadSearchPages(), highlight.text).sort(
    (a, b) => Math.abs(a.page - page) - Math.abs(b.page - page),
  );
  if (!nearestMatch) return { ...highlight, page, rects: [] };
  const rects = getMatchRects(await file.loadPage(nearestMatch.page), nearestMatch);
  return { ...highlight, page: nearestMatch.page, rects };
}
