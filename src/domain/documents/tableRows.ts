import type { DocumentPage, LineRange, TableBlock, TableCell } from '@/models/documentText';
import type { PageBlock } from './passage';

export interface TableRow {
  page: DocumentPage;
  cells: TableCell[];
  lines: LineRange;
  isHeader: boolean;
}

/** The header is the first row, and each row that a cell of the header spans down into. */
export function listTableRows(parts: readonly PageBlock<TableBlock>[]): TableRow[] {
  const rows: TableRow[] = [];
  for (const { page, block } of parts) {
    for (const cells of block.rows) {
      const previous = rows.at(-1);
      const isUnderTitle = rows.length === 1 && previous?.cells.length === 1;
      const isHeader = previous
        ? previous.isHeader && (isUnderTitle || cells.some((cell) => cell.isSpanned))
        : !block.isContinuation;
      const lines = { startLine: cells[0]?.startLine ?? 0, endLine: cells.at(-1)?.endLine ?? 0 };
      rows.push({ page, cells, lines, isHeader });
    }
  }
  return rows;
}
