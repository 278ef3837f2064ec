import { getHeadingTrail } from '@/domain/documents/outline';
import { sumValues } from '@/domain/sumValues';
import type {
  DocumentPage,
  ExtractedPage,
  TableBlock,
  TextBlock,
  TextLine,
} from '@/models/documentText';
import { arrangePage } from './arrangePage';
import { type BoxCell, listCellLines, type TableBox } from './boxes';
import { createParagraphDescriber } from './describeParagraph';
import { groupIntoParagraphs, type Paragraph } from './paragraphs';
import { findRunningLines, isBrowserPrint } from './runningLines';
import { createAddressFlagger, flagRevokedWords } from './wordFlags';

const SAMPLED_PAGE_COUNT = 50;
/** A scanner stamps its name below this fraction of the page's height. */
const SCANNER_FOOTER_TOP = 0.9;
/** A page-sized image with more words than this has been through OCR, or is a background. */
const MAX_IMAGE_PAGE_WORD_COUNT = 25;

function assessText(
  { hasPageImage = false }: ExtractedPage,
  lines: readonly TextLine[],
): Pick<DocumentPage, 'hasBodyText' | 'isImage'> {
  const hasBodyText = lines.some(({ rect }) => rect.y < SCANNER_FOOTER_TOP);
  const wordCount = sumValues(lines.map((line) => line.wordEdges.length / 2));
  const isImage = !hasBodyText || (hasPageImage && wordCount <= MAX_IMAGE_PAGE_WORD_COUNT);
  return { hasBodyText, isImage };
}

/** Returns the median height of a line, in points. */
function measureBodyHeight(pages: readonly ExtractedPage[]): number {
  const heights = pages
    .slice(0, SAMPLED_PAGE_COUNT)
    .flatMap(({ lines, width, height }) =>
      lines.map(({ rect, turns }) => (turns % 2 === 0 ? rect.h * height : rect.w * width)),
    )
    .sort((a, b) => a - b);
  return heights[Math.floor(heights.length / 2)] ?? Infinity;
}

function createTableBlock({ columnCount, rows, lines }: TableBox, startLine: number): TableBlock {
  let endLine = startLine;
  const cellRows = rows.map((row) =>
    row.map(({ lines: cellLines, ...cell }) => {
      endLine += cellLines.length;
      return { ...cell, startLine: endLine - cellLines.length, endLine };
    }),
  );
  return {
    kind: 'table',
    startLine,
    endLine: startLine + lines.length,
    columnCount,
    rows: cellRows,
  };
}

function continuesTable(table: TableBox, previous: TableBox): boolean {
  return (
    previous.columnCount === table.columnCount && previous.rows.length > 0 && table.rows.length > 0
  );
}

/** Removes the header rows that `table` repeats from the previous page, and returns their lines. */
function removeRepeatedHeader(table: TableBox, previous: TableBox): TextLine[] {
  const getText = (row: BoxCell[] = []): string =>
    listCellLines([row])
      .map((box) => box.line.text)
      .join(' ');
  const rowCount = table.rows.findIndex(
    (row, index) => getText(row) !== getText(previous.rows[index]),
  );
  const headerLines = listCellLines(table.rows.splice(0, rowCount));
  table.lines = listCellLines(table.rows);
  return headerLines.map((box) => box.line);
}

/** Yields each page with its lines in reading order, grouped into paragraphs and tables. */
export function* layOutPages(pages: readonly ExtractedPage[]): Generator<DocumentPage> {
  const describeParagraph = createParagraphDescriber(measureBodyHeight(pages));
  const flagAddressWords = createAddressFlagger();
  const hasAddresses = pages.some(isBrowserPrint);
  let previousPage: DocumentPage | undefined;
  let openParagraph: Paragraph | undefined;
  /** The first part, which has the header, of the table that ended the previous page. */
  let openTable: TableBox | undefined;

  for (const [pageIndex, page] of pages.entries()) {
    const { items, runningLines } = arrangePage(page, findRunningLines(pages, pageIndex));
    const groups = groupIntoParagraphs(items, openParagraph);
    const lines: TextLine[] = [];
    const blocks = groups.map((group): TextBlock => {
      const startLine = lines.length;
      const firstPart =
        'rows' in group && openTable && startLine === 0 && continuesTable(group, openTable)
          ? openTable
          : undefined;
      if ('rows' in group && firstPart)
        runningLines.push(...removeRepeatedHeader(group, firstPart));
      openTable = 'rows' in group ? (firstPart ?? group) : undefined;
      for (const { line } of group.lines) {
        lines.push(
          flagRevokedWords(hasAddresses ? flagAddressWords(line) : line, page.rules ?? []),
        );
      }
      if ('rows' in group) {
        return { ...createTableBlock(group, startLine), isContinuation: firstPart && true };
      }
      const description = describeParagraph(group, lines[startLine] ?? group.lines[0].line);
      return { ...description, startLine, endLine: lines.length };
    });

    const lastGroup = groups.at(-1);
    openParagraph = lastGroup && 'columnRight' in lastGroup ? lastGroup : undefined;
    previousPage = {
      number: pageIndex + 1,
      width: page.width,
      height: page.height,
      lines: [...lines, ...runningLines],
      blocks,
      openHeadings: previousPage ? getHeadingTrail(previousPage, Infinity) : [],
      ...assessText(page, lines),
    };
    yield previousPage;
  }
}
