import type { TextLine, TextPage } from '@/models/documentText';
import { isAnnotation, parseMarker } from './markers';

/** Headers and footers lie within this fraction of the page's height from its edge. */
export const MARGIN_FRACTION = 0.2;
const MAX_POSITION_SHIFT = 0.005;
/** Covers headers that alternate between odd and even pages. */
const NEIGHBOUR_DISTANCES = [-4, -3, -2, -1, 1, 2, 3, 4];
const MIN_REPEAT_COUNT = 2;
const MAX_FOOTER_PIECE_COUNT = 3;

const PRINTED_ADDRESS = /^(?:https?|file):\/\/\S+$/;
const PRINT_TIME = /^\d\d?\/\d\d?\/\d{2,4}, \d\d?:\d\d(?: [AP]M)?$/;
const PAGE_NUMBER = /^(?:P[áa]g(?:ina|e|\.) |- )?(\d+)(?: ?(?:\/|de|of) ?\d+| -)?$/i;
const DIGITS = /(\d+)/;

/** Whether the texts are equal, except for numbers that advance by `pageDistance`. */
function isRepeatedText(text: string, otherText: string, pageDistance: number): boolean {
  const [parts, otherParts] = [text.split(DIGITS), otherText.split(DIGITS)];
  return (
    parts.length === otherParts.length &&
    parts.every(
      (part, index) =>
        part === otherParts[index] ||
        (index % 2 === 1 && Number(part) + pageDistance === Number(otherParts[index])),
    )
  );
}

function isRepeatedLine(line: TextLine, pages: readonly TextPage[], pageIndex: number): boolean {
  const markerType = parseMarker(line.text)?.type;
  if (isAnnotation(line.text) || (markerType && markerType !== 'division')) return false;
  const repeats = NEIGHBOUR_DISTANCES.filter((distance) =>
    pages[pageIndex + distance]?.lines.some(
      (other) =>
        Math.abs(other.rect.y - line.rect.y) < MAX_POSITION_SHIFT &&
        isRepeatedText(line.text, other.text, distance),
    ),
  );
  return repeats.length >= Math.max(1, Math.min(MIN_REPEAT_COUNT, pages.length - 1));
}

/** Groups lines, which are sorted from the page's edge inwards, by their height on the page. */
function groupIntoRows(lines: readonly TextLine[]): TextLine[][] {
  const rows: TextLine[][] = [];
  for (const line of lines) {
    const row = rows.at(-1);
    if (row?.[0] && Math.abs(row[0].rect.y - line.rect.y) < line.rect.h / 2) row.push(line);
    else rows.push([line]);
  }
  return rows;
}

function findInMargin(
  lines: TextLine[],
  pages: readonly TextPage[],
  pageIndex: number,
): TextLine[] {
  const runningLines: TextLine[] = [];
  for (const [rowIndex, row] of groupIntoRows(lines).entries()) {
    const repeatedLines = row.filter((line) => isRepeatedLine(line, pages, pageIndex));
    // A title that changes from page to page is recognised by the page number beside it.
    const isWholeRow =
      rowIndex === 0 &&
      row.some((line) => {
        const printedNumber = PAGE_NUMBER.exec(line.text)?.[1];
        if (!printedNumber) return PRINTED_ADDRESS.test(line.text) || PRINT_TIME.test(line.text);
        const isThisPage = row.length === 1 && Number(printedNumber) === pageIndex + 1;
        return isThisPage || (row.length <= MAX_FOOTER_PIECE_COUNT && repeatedLines.includes(line));
      });
    if (!isWholeRow && repeatedLines.length < row.length / 2) break;
    runningLines.push(...(isWholeRow ? row : repeatedLines));
  }
  return runningLines;
}

/** Returns the header and footer lines of the page with index `pageIndex`. */
export function findRunningLines(pages: readonly TextPage[], pageIndex: number): TextLine[] {
  const lines = [...(pages[pageIndex]?.lines ?? [])].sort((a, b) => a.rect.y - b.rect.y);
  const topLines = lines.filter(({ rect }) => rect.y + rect.h < MARGIN_FRACTION);
  const bottomLines = lines.filter(({ rect }) => rect.y > 1 - MARGIN_FRACTION).reverse();
  return [topLines, bottomLines].flatMap((margin) => findInMargin(margin, pages, pageIndex));
}

/** Whether a browser printed the page: it adds the page's address, or a link's relative one. */
export function isBrowserPrint({ lines }: TextPage): boolean {
  return lines.some(({ text }) => PRINT_TIME.test(text) || text.includes('(../'));
}
