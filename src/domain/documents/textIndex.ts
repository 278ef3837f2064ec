import type { TextPage } from '@/models/documentText';
import { buildSearchText } from './searchText';

/**
 * A text file has a header line, then two lines per page: its search text and its `TextPage` as
 * JSON. A search therefore parses no JSON, and the reader parses only the pages that it shows.
 */
const FORMAT_VERSION = 1;
const LINES_PER_PAGE = 2;

export interface TextIndex {
  pageCount: number;
  hasText: boolean;
  /** One per page. */
  searchTexts: readonly string[];
  /** `page` counts from 1. */
  getPage(page: number): TextPage;
}

function formatHeader(pageCount: number): string {
  return JSON.stringify({ version: FORMAT_VERSION, pageCount });
}

export function serializePage(page: TextPage): string {
  return `${buildSearchText(page).searchText}\n${JSON.stringify(page)}`;
}

export function serializeTextIndex(serializedPages: readonly string[]): string {
  return [formatHeader(serializedPages.length), ...serializedPages, ''].join('\n');
}

/** Throws when `content` is truncated or of another format version. */
export function parseTextIndex(content: string): TextIndex {
  const [header, ...fileLines] = content.split('\n');
  const terminator = fileLines.pop();
  const pageCount = fileLines.length / LINES_PER_PAGE;
  if (header !== formatHeader(pageCount) || terminator !== '') {
    throw new Error(`Text file is truncated or not of format version ${FORMAT_VERSION}`);
  }
  const searchTexts = fileLines.filter((_line, index) => index % LINES_PER_PAGE === 0);
  const parsedPages = new Map<number, TextPage>();

  function getPage(page: number): TextPage {
    const json = fileLines[page * LINES_PER_PAGE - 1];
    if (json === undefined) throw new RangeError(`page ${page} is outside 1-${pageCount}`);
    const textPage = parsedPages.get(page) ?? (JSON.parse(json) as TextPage);
    parsedPages.set(page, textPage);
    return textPage;
  }

  return { pageCount, hasText: searchTexts.some(Boolean), searchTexts, getPage };
}
