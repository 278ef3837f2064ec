import type { PageFragment } from '@/domain/documents/pageFragments';
import { countTimes, isBoilerplate, isLegendTitle } from './reportLine';

/** In text heights, between the middles of two words of one line. */
const SAME_LINE_DISTANCE = 0.3;
/** In text heights, from a row's times to another line of one of its wrapped cells. */
const WRAPPED_CELL_DISTANCE = 1.35;

interface TextLine {
  middleY: number;
  height: number;
  words: PageFragment[];
}

const getMiddleY = ({ y, height }: PageFragment): number => y + height / 2;
const joinWords = (words: readonly PageFragment[]): string =>
  words.map(({ text }) => text).join(' ');

function groupIntoLines(fragments: readonly PageFragment[]): TextLine[] {
  const lines: TextLine[] = [];
  for (const word of [...fragments].sort((a, b) => getMiddleY(a) - getMiddleY(b))) {
    const line = lines.at(-1);
    if (line && getMiddleY(word) - line.middleY <= SAME_LINE_DISTANCE * line.height) {
      line.words.push(word);
    } else {
      lines.push({ middleY: getMiddleY(word), height: word.height, words: [word] });
    }
  }
  for (const line of lines) line.words.sort((a, b) => a.x - b.x);
  return lines;
}

const isRow = (line: TextLine): boolean => countTimes(joinWords(line.words)) >= 2;

/** Returns the neighbouring row of whose wrapped cells `line` holds a part. */
function findOwningRow(line: TextLine, neighbours: readonly TextLine[]): TextLine | undefined {
  const text = joinWords(line.words);
  const isWrappedYear = /^\d{4}$/.test(text);
  if (isRow(line) || isLegendTitle(text) || (isBoilerplate(text) && !isWrappedYear))
    return undefined;
  const getDistance = (row: TextLine): number => Math.abs(row.middleY - line.middleY);
  return neighbours
    .filter((row) => isRow(row) && getDistance(row) <= WRAPPED_CELL_DISTANCE * row.height)
    .sort((a, b) => getDistance(a) - getDistance(b))[0];
}

/** Words that share a horizontal range are one wrapped cell, which reads from top to bottom. */
function orderByCell(words: readonly PageFragment[]): PageFragment[] {
  const cells: { right: number; words: PageFragment[] }[] = [];
  for (const word of [...words].sort((a, b) => a.x - b.x)) {
    const cell = cells.at(-1);
    if (cell && word.x < cell.right) {
      cell.words.push(word);
      cell.right = Math.max(cell.right, word.x + word.width);
    } else {
      cells.push({ right: word.x + word.width, words: [word] });
    }
  }
  return cells.flatMap((cell) => groupIntoLines(cell.words).flatMap((line) => line.words));
}

/** Returns the text of a page of a report, one line for each of its rows. */
export function rebuildLines(fragments: readonly PageFragment[]): string[] {
  const lines = groupIntoLines(fragments);
  const wordsByRow = new Map<TextLine, PageFragment[]>();
  lines.forEach((line, index) => {
    const row = findOwningRow(line, lines.slice(Math.max(index - 2, 0), index + 3)) ?? line;
    wordsByRow.set(row, [...(wordsByRow.get(row) ?? []), ...line.words]);
  });
  return [...wordsByRow.values()].map((words) => joinWords(orderByCell(words)));
}
