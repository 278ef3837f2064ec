import type { PageItem } from './arrangePage';
import { getCentreX, getHeight, type LineBox, overlapsHorizontally, type TableBox } from './boxes';
import { type Marker, parseMarker } from './markers';

/** In line heights. */
const DEFAULT_LINE_GAP = 0.3;
const MAX_LINE_GAP = 1.2;
const MIN_EXTRA_PARAGRAPH_GAP = 0.25;
const MIN_INDENT = 0.8;
const MAX_SIZE_RATIO = 1.15;
/** In points. */
const CENTRING_TOLERANCE = 2;
/** Exceeds the next word's estimated width, because glyph widths vary. */
const FIT_MARGIN_CHARACTER_COUNT = 3;

const NEARBY_LINE_COUNT = 12;

const SENTENCE_END = /(?:[.:;!?][)"”]?|; (?:e|ou|e\/ou))$/;
const LOWER_CASE_START = /^\p{Ll}/u;

export interface Paragraph {
  lines: [LineBox, ...LineBox[]];
  /** The right edge of the column that its last line is in. */
  columnRight: number;
  isContinuation: boolean;
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text);
}

function getLastLine({ lines }: Paragraph): LineBox {
  return lines.at(-1) ?? lines[0];
}

/** Whether the paragraph so far is only a number such as "Seção VI", whose title follows. */
function isBareDivision({ lines }: Paragraph): boolean {
  const marker = parseMarker(lines[0].line.text);
  return lines.length === 1 && marker?.type === 'division' && marker.text === lines[0].line.text;
}

/** Whether the first word of `next` would have fitted at the end of the paragraph's last line. */
function endsWithShortLine(paragraph: Paragraph, next: LineBox): boolean {
  const { text } = next.line;
  const characterWidth = (next.right - next.left) / text.length;
  const wordLength = (text.split(' ', 1)[0] ?? '').length + FIT_MARGIN_CHARACTER_COUNT;
  return getLastLine(paragraph).right + wordLength * characterWidth < paragraph.columnRight;
}

function getSizeRatio(a: LineBox, b: LineBox): number {
  return Math.max(getHeight(a), getHeight(b)) / Math.min(getHeight(a), getHeight(b));
}

/** Whether the marker that starts a line could be a reference that a sentence wrapped onto it. */
function isReference(marker: Marker, { line }: LineBox): boolean {
  if (marker.type === 'item')
    return (
      /[^•●▪◦]/.test(marker.text) && !/^[ –-]*\p{Lu}/u.test(line.text.slice(marker.text.length))
    );
  return marker.type !== 'article' && /[\p{Ll}\d]/u.test(marker.text);
}

/** Decides at the top of a page or column, where the spacing says nothing. */
function continuesAfterBreak(paragraph: Paragraph, next: LineBox): boolean {
  const last = getLastLine(paragraph);
  const marker = parseMarker(next.line.text);
  if (isBareDivision(paragraph)) return !marker;
  const isAfterFullLine = !endsWithShortLine(paragraph, next);
  if (!marker && LOWER_CASE_START.test(next.line.text)) {
    return isAfterFullLine || !endsSentence(last.line.text);
  }
  const startsItem =
    marker &&
    (marker.type !== 'item' || !isReference(marker, next) || last.line.text.endsWith(')'));
  return (
    !startsItem &&
    isAfterFullLine &&
    !endsSentence(last.line.text) &&
    getSizeRatio(last, next) <= MAX_SIZE_RATIO
  );
}

function continuesParagraph(paragraph: Paragraph, next: LineBox, lineGap: number): boolean {
  const last = getLastLine(paragraph);
  if (next.line.turns !== last.line.turns) return false;
  if (isBareDivision(paragraph) || next.top < last.top) return continuesAfterBreak(paragraph, next);
  const height = Math.min(getHeight(last), getHeight(next));
  if ((next.top - last.bottom) / height > lineGap + MIN_EXTRA_PARAGRAPH_GAP) return false;

  const marker = parseMarker(next.line.text);
  const isAfterSentence = endsSentence(last.line.text);
  const isAfterShortLine = endsWithShortLine(paragraph, next);
  if (marker) return !isAfterSentence && !isAfterShortLine && isReference(marker, next);
  if (LOWER_CASE_START.test(next.line.text) && !isAfterSentence) return true;
  if (getSizeRatio(last, next) > (isAfterShortLine ? MAX_SIZE_RATIO : MAX_SIZE_RATIO ** 2))
    return false;
  const isCentred = Math.abs(getCentreX(next) - getCentreX(last)) < CENTRING_TOLERANCE;
  const isIndented = next.left - last.left > MIN_INDENT * height && paragraph.lines.length > 1;
  return isCentred || !(isAfterShortLine || (isAfterSentence && isIndented));
}

/** Returns the usual gap between two lines of one sentence, in line heights. */
function measureLineGap(lines: readonly LineBox[]): number {
  const gaps = lines
    .flatMap((box, index) => {
      const above = lines[index - 1];
      const isMidSentence =
        above && LOWER_CASE_START.test(box.line.text) && !parseMarker(box.line.text);
      return isMidSentence ? (box.top - above.bottom) / getHeight(box) : [];
    })
    .filter((gap) => gap > -1 && gap < MAX_LINE_GAP)
    .sort((a, b) => a - b);
  return gaps[Math.floor(gaps.length / 2)] ?? DEFAULT_LINE_GAP;
}

/** Returns the furthest right edge of the nearby lines that share a column with `box`. */
function findColumnRight(lines: readonly LineBox[], box: LineBox): number {
  const index = lines.indexOf(box);
  const nearbyLines = lines.slice(
    Math.max(0, index - NEARBY_LINE_COUNT),
    index + NEARBY_LINE_COUNT,
  );
  const rights = nearbyLines
    .filter((other) => overlapsHorizontally(box, other))
    .map((other) => other.right);
  return Math.max(box.right, ...rights);
}

/** `previous` is the paragraph that ended the previous page, if one did. */
export function groupIntoParagraphs(
  items: readonly PageItem[],
  previous: Paragraph | undefined,
): (Paragraph | TableBox)[] {
  const lines = items.filter((item) => 'line' in item);
  const lineGap = measureLineGap(lines);
  const groups: (Paragraph | TableBox)[] = [];
  for (const item of items) {
    if (!('line' in item)) {
      groups.push(item);
      continue;
    }
    const group = groups.at(-1);
    const columnRight = findColumnRight(lines, item);
    if (group && 'columnRight' in group && continuesParagraph(group, item, lineGap)) {
      group.lines.push(item);
      group.columnRight = columnRight;
    } else {
      const isContinuation = !group && previous ? continuesAfterBreak(previous, item) : false;
      groups.push({ lines: [item], columnRight, isContinuation });
    }
  }
  return groups;
}
