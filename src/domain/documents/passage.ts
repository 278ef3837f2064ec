import type { DocumentPage, LineLocation, TextBlock } from '@/models/documentText';
import { CAPTION_LEVEL, PROVISION_LEVEL } from './layout/markers';
import type { TextFile } from './textFile';

/** A longer passage is marked only this far. */
const MAX_PASSAGE_PAGE_COUNT = 5;

export interface PageBlock<Block extends TextBlock = TextBlock> {
  page: DocumentPage;
  block: Block;
}

function getHeadingLevel(block: TextBlock): number | undefined {
  return block.kind === 'table' ? undefined : block.heading?.level;
}

/** A caption's passage is its table, and an article's or section's runs to the next one. */
function extendsPassage(passage: readonly PageBlock[], block: TextBlock): boolean {
  const level = passage[0] && getHeadingLevel(passage[0].block);
  if (block.isContinuation) return true;
  if (level === CAPTION_LEVEL)
    return block.kind === 'table' && passage.at(-1)?.block.kind !== 'table';
  return level === PROVISION_LEVEL && (getHeadingLevel(block) ?? Infinity) > level;
}

/** Returns the blocks of the article, section or table that starts at `location`. */
export async function loadPassage(file: TextFile, location: LineLocation): Promise<PageBlock[]> {
  const passage: PageBlock[] = [];
  const lastPage = Math.min(file.pageCount, location.page + MAX_PASSAGE_PAGE_COUNT - 1);
  for (let pageNumber = location.page; pageNumber <= lastPage; pageNumber++) {
    const page = await file.loadPage(pageNumber);
    for (const block of page.blocks) {
      if (pageNumber === location.page && block.endLine <= location.lineIndex) continue;
      if (passage.length > 0 && !extendsPassage(passage, block)) return passage;
      passage.push({ page, block });
    }
  }
  return passage;
}

/** Returns the page with the passage's values, which a page break may part from its heading. */
export function findValuesPage(passage: readonly PageBlock[]): number | undefined {
  const countLines = ({ block }: PageBlock): number => block.endLine - block.startLine;
  const isStatement = ({ page, block }: PageBlock): boolean =>
    block.kind === 'table' ||
    (block.kind === 'paragraph' && !page.lines[block.endLine - 1]?.text.endsWith(':'));
  const [largestTable] = passage
    .filter(({ block }) => block.kind === 'table' && passage[0]?.block.kind === 'caption')
    .sort((a, b) => countLines(b) - countLines(a));
  return (largestTable ?? passage.find(isStatement) ?? passage[0])?.page.number;
}
