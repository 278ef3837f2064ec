import type { DocumentPage, LineLocation, ParagraphBlock, TableBlock } from '@/models/documentText';
import type { PageBlock } from './passage';

export type BlockParts<Block extends ParagraphBlock | TableBlock> = [
  PageBlock<Block>,
  ...PageBlock<Block>[],
];

/** One element of the text mode. A paragraph or table has one part for each page that it is on. */
export type FlowItem = { key: string } & (
  | { type: 'paragraph'; parts: BlockParts<ParagraphBlock> }
  | { type: 'table'; parts: BlockParts<TableBlock> }
  | { type: 'image'; page: DocumentPage }
);

/** Returns the items of consecutive `pages`, joining what a page break divides. */
export function reflowPages(pages: readonly DocumentPage[]): FlowItem[] {
  const items: FlowItem[] = [];
  for (const page of pages) {
    if (page.isImage) items.push({ key: `${page.number}`, type: 'image', page });
    for (const block of page.hasBodyText ? page.blocks : []) {
      const previous = block.isContinuation ? items.at(-1) : undefined;
      const key = `${page.number}:${block.startLine}`;
      if (block.kind === 'table') {
        if (previous?.type === 'table') previous.parts.push({ page, block });
        else items.push({ key, type: 'table', parts: [{ page, block }] });
      } else if (previous?.type === 'paragraph') previous.parts.push({ page, block });
      else items.push({ key, type: 'paragraph', parts: [{ page, block }] });
    }
  }
  return items;
}

/** Returns the location of each of the item's lines. An image page counts as one line. */
function listItemLines(item: FlowItem): LineLocation[] {
  if (item.type === 'image') return [{ page: item.page.number, lineIndex: 0 }];
  return item.parts.flatMap(({ page, block }) =>
    Array.from({ length: block.endLine - block.startLine }, (_line, index) => ({
      page: page.number,
      lineIndex: block.startLine + index,
    })),
  );
}

/** Returns the distance from the top of `items` to `location`, given each item's height. */
export function getLocationOffset(
  items: readonly FlowItem[],
  heights: readonly number[],
  location: LineLocation,
): number {
  let offset = 0;
  for (const [itemIndex, item] of items.entries()) {
    const height = heights[itemIndex] ?? 0;
    const lines = listItemLines(item);
    const index = lines.findIndex(
      ({ page, lineIndex }) =>
        page > location.page || (page === location.page && lineIndex >= location.lineIndex),
    );
    if (index !== -1) return offset + (height * index) / lines.length;
    offset += height;
  }
  return offset - (heights.at(-1) ?? 0);
}

/** The inverse of `getLocationOffset`. */
export function getOffsetLocation(
  items: readonly FlowItem[],
  heights: readonly number[],
  offset: number,
): LineLocation | undefined {
  let remainder = Math.max(0, offset);
  for (const [itemIndex, item] of items.entries()) {
    const height = heights[itemIndex] ?? 0;
    if (remainder < height) {
      const lines = listItemLines(item);
      return lines[Math.floor((remainder / height) * lines.length)];
    }
    remainder -= height;
  }
  return undefined;
}
