import type { ExtractedPage, TextLine } from '@/models/documentText';
import { extractAlignedTables } from './alignedTables';
import {
  type Box,
  containsBoxCentre,
  createUprightPage,
  getCentreY,
  type LineBox,
  overlapsHorizontally,
  type TableBox,
} from './boxes';
import { extractRuledTables } from './ruledTables';
import { findRuleGrids, type RuleGrid } from './ruleGrids';
import { MARGIN_FRACTION } from './runningLines';

export type PageItem = LineBox | TableBox;

function isAbove(a: Box, b: Box): boolean {
  return getCentreY(a) < b.top && getCentreY(a) < getCentreY(b) && overlapsHorizontally(a, b);
}

/**
 * Keeps content order, which follows the columns of a page, except that nothing precedes what
 * stands above it: a browser's print draws a link before the rest of its paragraph.
 */
function sortIntoReadingOrder(items: readonly PageItem[]): PageItem[] {
  const pendingItems = new Set([...items].sort((a, b) => a.order - b.order));
  const sortedItems: PageItem[] = [];
  function visitItem(item: PageItem): void {
    pendingItems.delete(item);
    for (const other of pendingItems) if (isAbove(other, item)) visitItem(other);
    sortedItems.push(item);
  }
  for (const item of pendingItems) visitItem(item);
  return sortedItems;
}

/** Whether the grid has columns outside the page's margins, unlike a frame or a boxed header. */
function isBodyTable({ vertical }: RuleGrid, pageHeight: number): boolean {
  const margin = MARGIN_FRACTION * pageHeight;
  return (
    vertical.filter(({ start, end }) => end > margin && start < pageHeight - margin).length > 2
  );
}

/** Returns the tables and whole lines in reading order, and which `repeatedLines` are not in them. */
export function arrangePage(
  page: ExtractedPage,
  repeatedLines: readonly TextLine[],
): { items: PageItem[]; runningLines: TextLine[] } {
  const upright = createUprightPage(page);
  const grids = findRuleGrids((page.rules ?? []).map(upright.toBox));
  const bodyTables = grids.filter((grid) => isBodyTable(grid, upright.height));
  const runningLines = repeatedLines.filter(
    (line) => !bodyTables.some((grid) => containsBoxCentre(grid, upright.toBox(line.rect))),
  );
  const lines = page.lines
    .map((line, order) => ({ ...upright.toBox(line.rect), line, order }))
    .filter(({ line }) => !runningLines.includes(line));

  const ruled = extractRuledTables(lines, grids, upright);
  const isUpright = ({ line }: LineBox): boolean => line.turns === upright.turns;
  const aligned = extractAlignedTables(ruled.otherLines.filter(isUpright));
  const items = [
    ...sortIntoReadingOrder([...ruled.tables, ...aligned.tables, ...aligned.otherLines]),
    ...ruled.otherLines.filter((box) => !isUpright(box)),
  ];
  return { items, runningLines };
}
