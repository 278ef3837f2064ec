import { roundRect } from '@/domain/documents/pageGeometry';
import type { Size } from '@/domain/documents/viewport';
import { type TextLine, WORD_EDGE_SCALE } from '@/models/documentText';
import { rotatePoint, type TextFragment } from './textFragments';

const ASCENT_EM = 0.9;
const DESCENT_EM = 0.25;
const MIN_WORD_GAP_EM = 0.15;
/** A wider gap on one baseline separates columns or table cells. */
const MAX_WORD_GAP_EM = 1.5;
/** Below the narrowest common gutter, LaTeX's 1 em. */
const MAX_MERGE_GAP_EM = 0.7;
/** Allows an accent that is drawn over the previous letter. */
const MAX_OVERLAP_EM = 1;
/** Allows superscripts and subscripts. */
const MAX_BASELINE_SHIFT_EM = 0.5;
const MAX_SCRIPT_LENGTH_EM = 2;
const MAX_SCRIPT_SIZE_RATIO = 0.9;

/** Consecutive fragments on one line. `order` is the segment's index in content order. */
interface Segment extends Pick<TextFragment, 'turns' | 'start' | 'end' | 'baseline' | 'fontSize'> {
  order: number;
  fragments: TextFragment[];
}

function continuesLine(previous: TextFragment, next: TextFragment): boolean {
  const fontSize = Math.max(previous.fontSize, next.fontSize);
  const gapEm = (next.start - previous.end) / fontSize;
  return (
    next.turns === previous.turns &&
    Math.abs(next.baseline - previous.baseline) <= MAX_BASELINE_SHIFT_EM * fontSize &&
    gapEm >= -MAX_OVERLAP_EM &&
    gapEm <= MAX_WORD_GAP_EM
  );
}

function continuesWord(previous: TextFragment, next: TextFragment): boolean {
  const gapEm = (next.start - previous.end) / next.fontSize;
  // pdf.js also reports a space where the text steps back to put a letter under an accent.
  return gapEm < (next.followsSpace ? -MIN_WORD_GAP_EM : MIN_WORD_GAP_EM);
}

/** Groups fragments in content order, which is the reading order of nearly every PDF. */
function groupIntoSegments(fragments: readonly TextFragment[]): Segment[] {
  const segments: Segment[] = [];
  for (const fragment of fragments) {
    const segment = segments.at(-1);
    const previous = segment?.fragments.at(-1);
    if (segment && previous && continuesLine(previous, fragment)) {
      segment.fragments.push(fragment);
      segment.end = Math.max(segment.end, fragment.end);
    } else {
      segments.push({ ...fragment, order: segments.length, fragments: [fragment] });
    }
  }
  return segments;
}

/** Gives a separately drawn subscript or superscript the baseline of the text that it touches. */
function alignScripts(segments: readonly Segment[]): Segment[] {
  return segments.map((segment) => {
    if (segment.end - segment.start > MAX_SCRIPT_LENGTH_EM * segment.fontSize) return segment;
    const base = segments.find(
      (other) =>
        other.turns === segment.turns &&
        segment.fontSize < MAX_SCRIPT_SIZE_RATIO * other.fontSize &&
        Math.abs(segment.baseline - other.baseline) <= MAX_BASELINE_SHIFT_EM * other.fontSize &&
        segment.start >= other.start &&
        segment.start <= other.end + MIN_WORD_GAP_EM * other.fontSize,
    );
    return base ? { ...segment, baseline: base.baseline } : segment;
  });
}

/**
 * Joins segments that touch on one baseline. A browser's print draws a bold or italic span after
 * the rest of its paragraph, so one line can arrive in several segments.
 */
function mergeSegments(segments: readonly Segment[]): Segment[] {
  const compareRows = (a: Segment, b: Segment): number =>
    a.turns - b.turns || Math.round(a.baseline) - Math.round(b.baseline);
  const merged: Segment[] = [];
  for (const segment of [...segments].sort((a, b) => compareRows(a, b) || a.start - b.start)) {
    const previous = merged.at(-1);
    if (
      previous &&
      compareRows(previous, segment) === 0 &&
      segment.start - previous.end < MAX_MERGE_GAP_EM * segment.fontSize
    ) {
      previous.fragments = [...previous.fragments, ...segment.fragments].sort(
        (a, b) => a.start - b.start,
      );
      previous.end = Math.max(previous.end, segment.end);
      previous.order = Math.min(previous.order, segment.order);
    } else {
      merged.push(segment);
    }
  }
  return merged.sort((a, b) => a.order - b.order);
}

/** Some producers imitate bold by drawing the same text twice. */
function isOverprint(previous: TextFragment, next: TextFragment): boolean {
  const offsetEm = Math.abs(next.start - previous.start) / next.fontSize;
  return next.text === previous.text && offsetEm < MIN_WORD_GAP_EM;
}

function joinIntoWords(fragments: readonly TextFragment[]): TextFragment[] {
  const words: TextFragment[] = [];
  fragments.forEach((fragment, index) => {
    const previous = fragments[index - 1];
    if (previous && isOverprint(previous, fragment)) return;
    const word = words.at(-1);
    if (word && continuesWord(word, fragment)) {
      word.text += fragment.text;
      word.end = Math.max(word.end, fragment.end);
    } else {
      words.push({ ...fragment });
    }
  });
  return words;
}

function createLine({ turns, start, end, fragments }: Segment, pageSize: Size): TextLine {
  const words = joinIntoWords(fragments);
  let top = Infinity;
  let bottom = -Infinity;
  for (const word of words) {
    top = Math.min(top, word.baseline - ASCENT_EM * word.fontSize);
    bottom = Math.max(bottom, word.baseline + DESCENT_EM * word.fontSize);
  }
  const [x1, y1] = rotatePoint(start, top, turns);
  const [x2, y2] = rotatePoint(end, bottom, turns);
  const rect = roundRect({
    x: Math.min(x1, x2) / pageSize.width,
    y: Math.min(y1, y2) / pageSize.height,
    w: Math.abs(x2 - x1) / pageSize.width,
    h: Math.abs(y2 - y1) / pageSize.height,
  });
  const wordEdges = words
    .flatMap((word) => [word.start, word.end])
    .map((edge) => Math.round(((edge - start) / (end - start)) * WORD_EDGE_SCALE));
  return { text: words.map((word) => word.text).join(' '), rect, turns, wordEdges };
}

export function buildLines(fragments: readonly TextFragment[], pageSize: Size): TextLine[] {
  return mergeSegments(alignScripts(groupIntoSegments(fragments)))
    .map((segment) => createLine(segment, pageSize))
    .filter(({ rect }) => rect.w > 0 && rect.h > 0);
}
