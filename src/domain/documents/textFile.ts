import { z } from 'zod';
import type { DocumentPage, OutlineEntry } from '@/models/documentText';
import type { SearchPage } from './searchText';

/**
 * A text file is ASCII, so that any byte range of it can be read and parsed alone. After a header of
 * fixed length come a `Directory`, the outline, the search pages and each page, all as JSON.
 */
export const HEADER_LENGTH = 128;
export const headerSchema = z.object({
  version: z.literal(2),
  directoryLength: z.number(),
  outlineLength: z.number(),
  searchLength: z.number(),
});

export interface Directory {
  /** Where each page ends, counted from the start of the first. */
  pageEnds: number[];
  imagePages: number[];
  hasText: boolean;
}

const MAX_CACHED_PAGE_COUNT = 32;

/** Each method rejects when the file cannot be read. */
export interface TextFile extends Omit<Directory, 'pageEnds'> {
  pageCount: number;
  /** `page` counts from 1. */
  loadPage(page: number): Promise<DocumentPage>;
  loadOutline(): Promise<OutlineEntry[]>;
  loadSearchPages(): Promise<SearchPage[]>;
}

export type ReadRange = (offset: number, length: number) => Promise<string>;

/** Reads only the header and the directory. Rejects for a damaged file or another version. */
export async function openTextFile(readRange: ReadRange): Promise<TextFile> {
  const readJson = async <Value>(offset: number, length: number): Promise<Value> =>
    JSON.parse(await readRange(offset, length));

  const header = headerSchema.parse(await readJson(0, HEADER_LENGTH));
  const outlineStart = HEADER_LENGTH + header.directoryLength;
  const searchStart = outlineStart + header.outlineLength;
  const pagesStart = searchStart + header.searchLength;
  const { pageEnds, ...summary } = await readJson<Directory>(HEADER_LENGTH, header.directoryLength);
  /** In order of last use. */
  const cachedPages = new Map<number, DocumentPage>();

  async function loadPage(page: number): Promise<DocumentPage> {
    const start = pageEnds[page - 2] ?? 0;
    const end = pageEnds[page - 1];
    if (end === undefined) throw new RangeError(`page ${page} is outside 1-${pageEnds.length}`);
    const loadedPage =
      cachedPages.get(page) ?? (await readJson<DocumentPage>(pagesStart + start, end - start));
    cachedPages.delete(page);
    cachedPages.set(page, loadedPage);
    const [oldestPage = page] = cachedPages.keys();
    if (cachedPages.size > MAX_CACHED_PAGE_COUNT) cachedPages.delete(oldestPage);
    return loadedPage;
  }

  return {
    ...summary,
    pageCount: pageEnds.length,
    loadPage,
    loadOutline: () => readJson(outlineStart, header.outlineLength),
    loadSearchPages: () => readJson(searchStart, header.searchLength),
  };
}

export function openTextContent(content: string): Promise<TextFile> {
  return openTextFile(async (offset, length) => content.slice(offset, offset + length));
}

/** Loads the pages from `firstPage` to `lastPage`, as far as the document has them. */
export function loadPages(
  file: TextFile,
  firstPage = 1,
  lastPage = Infinity,
): Promise<DocumentPage[]> {
  const first = Math.max(1, firstPage);
  const length = Math.min(file.pageCount, lastPage) - first + 1;
  return Promise.all(Array.from({ length }, (_page, index) => file.loadPage(first + index)));
}
