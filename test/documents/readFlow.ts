import { reflowPages } from '@/domain/documents/reflow';
import { listTableRows } from '@/domain/documents/tableRows';
import { buildCellRuns, buildParagraphRuns } from '@/domain/documents/textRuns';

export const NO_MARKS = {
  highlights: [],
  matchRects: [],
  selectedMatchRects: [],
  passageRects: [],
};

const joinRuns = (runs) => runs.map((run) => run.text).join('');

/** Returns what the text mode shows: a string per paragraph, and rows of cells per table. */
export function readFlow(pages) {
  return reflowPages(pages).map((item) => {
    if (item.type === 'image') return { imagePage: item.page.number };
    if (item.type === 'paragraph') return joinRuns(buildParagraphRuns(item.parts, () => NO_MARKS));
    const [{ page: firstPage, block }] = item.parts;
    if (block.rows.length === 0) return { tableOnPage: firstPage.number };
    return listTableRows(item.parts).map(({ page, cells }) =>
      cells.map((cell) => joinRuns(buildCellRuns(page.lines, cell, NO_MARKS))),
    );
  });
}
