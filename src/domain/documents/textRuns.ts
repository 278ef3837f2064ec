import type { LineRange, PageRect, TextLine } from '@/models/documentText';
import type { HighlightColor } from '@/models/highlight';
import { containsCentre, listLineWords } from './pageGeometry';
import type { GetPageMarks, PageMarks } from './pageMarks';
import type { PageBlock } from './passage';
import { endsInHyphen } from './searchText';

export interface RunStyle {
  isMarker: boolean;
  isRevoked: boolean;
  isMatch: boolean;
  isSelectedMatch: boolean;
  color: HighlightColor | undefined;
}

export interface TextRun extends RunStyle {
  text: string;
}

/** A word, with what separates it from the next. */
interface StyledWord extends TextRun {
  separator: string;
}

const SOFT_HYPHEN = /\u00ad$/;

export function isCovered(rect: PageRect, areas: readonly PageRect[]): boolean {
  return areas.some((area) => containsCentre(area, rect));
}

function styleWords(line: TextLine, marks: PageMarks, lineSeparator: string): StyledWord[] {
  return listLineWords(line).flatMap(({ text, rect }, wordIndex, words) => {
    if (line.addressWords?.includes(wordIndex)) return [];
    const isLineEnd = wordIndex === words.length - 1;
    const endSeparator = endsInHyphen(text) ? '' : lineSeparator;
    return {
      text: text.replace(SOFT_HYPHEN, ''),
      separator: isLineEnd ? endSeparator : ' ',
      isMarker: false,
      isRevoked: line.revokedWords?.includes(wordIndex) ?? false,
      isMatch: isCovered(rect, marks.matchRects),
      isSelectedMatch: isCovered(rect, marks.selectedMatchRects),
      color: marks.highlights.find(({ rects }) => isCovered(rect, rects))?.color,
    };
  });
}

/** A space has only the styles that the words on both its sides have. */
function intersectStyles(a: RunStyle, b: RunStyle): RunStyle {
  return {
    isMarker: a.isMarker && b.isMarker,
    isRevoked: a.isRevoked && b.isRevoked,
    isMatch: a.isMatch && b.isMatch,
    isSelectedMatch: a.isSelectedMatch && b.isSelectedMatch,
    color: a.color === b.color ? a.color : undefined,
  };
}

function joinIntoRuns(words: readonly StyledWord[]): TextRun[] {
  const runs: TextRun[] = [];
  function appendText(text: string, style: RunStyle): void {
    const run = runs.at(-1);
    const keys = Object.keys(style) as (keyof RunStyle)[];
    if (run && keys.every((key) => run[key] === style[key])) run.text += text;
    else if (text !== '') runs.push({ ...style, text });
  }
  words.forEach(({ text, separator, ...style }, index) => {
    const next = words[index + 1];
    appendText(text, style);
    if (next) appendText(separator, intersectStyles(style, next));
  });
  return runs;
}

/** Returns a paragraph's words, less link addresses, as runs of one style each. */
export function buildParagraphRuns(parts: readonly PageBlock[], getMarks: GetPageMarks): TextRun[] {
  const words = parts.flatMap(({ page, block }) =>
    page.lines
      .slice(block.startLine, block.endLine)
      .flatMap((line) => styleWords(line, getMarks(page), ' ')),
  );
  const [first] = parts;
  if (first && first.block.kind !== 'table') {
    const { markerWordCount, kind, startLine } = first.block;
    const markerWords = words.slice(0, markerWordCount);
    for (const word of markerWords) word.isMarker = true;
    // A title that has a line of its own is set off from its number.
    const isMarkerLine = first.page.lines[startLine]?.wordEdges.length === 2 * markerWordCount;
    const lastMarkerWord = markerWords.at(-1);
    if (lastMarkerWord && kind === 'heading' && isMarkerLine) lastMarkerWord.separator = ' · ';
  }
  return joinIntoRuns(words);
}

/** Returns a table cell's runs. Figures and references that the cell stacks keep their lines. */
export function buildCellRuns(
  lines: readonly TextLine[],
  cell: LineRange,
  marks: PageMarks,
): TextRun[] {
  const cellLines = lines.slice(cell.startLine, cell.endLine);
  return joinIntoRuns(
    cellLines.flatMap((line, index) => {
      const isStacked =
        /[\d)]$/.test(line.text) && !/^\p{Ll}/u.test(cellLines[index + 1]?.text ?? '');
      return styleWords(line, marks, isStacked ? '\n' : ' ');
    }),
  );
}
