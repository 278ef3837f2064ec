import { MAX_QUERY_LENGTH } from '@/constants/documents';
import type { DocumentPage, LineLocation, PageRect } from '@/models/documentText';
import { getProvisionName } from './outline';
import { getWordRangeRect } from './pageGeometry';
import { compileQuery, isSearchableQuery } from './queryPattern';
import { buildSearchPage, foldText, type PageWord, type SearchPage } from './searchText';

/** Optional separators make a match longer than its query. */
const MAX_MATCH_LENGTH = 2 * MAX_QUERY_LENGTH;
const WORD_COUNT_BEFORE_MATCH = 5;
const WORD_COUNT_AFTER_MATCH = 12;

/** A range in one page's search text. */
export interface SearchMatch {
  page: number;
  start: number;
  end: number;
  isRevoked: boolean;
  /** Set when the phrase crosses a page break: where it ends in the next page's search text. */
  nextPageEnd?: number;
}

export interface ExcerptWord {
  text: string;
  isMatch: boolean;
  isRevoked: boolean;
}

export interface Excerpt {
  page: number;
  /** Such as "Art. 37". */
  provisionName: string | undefined;
  isRevoked: boolean;
  words: ExcerptWord[];
  isCutAtStart: boolean;
  isCutAtEnd: boolean;
}

/** Returns the range of an occurrence that starts in `text` and ends in `nextText`, if there is one. */
function findAcrossPages(
  pattern: RegExp,
  text: string,
  nextText: string,
): Omit<SearchMatch, 'page' | 'isRevoked'> | undefined {
  const tail = text.slice(-MAX_MATCH_LENGTH);
  const joinedText = tail + nextText.slice(0, MAX_MATCH_LENGTH);
  const match = [...joinedText.matchAll(pattern)].find(
    ({ index, 0: matchedText }) => index < tail.length && index + matchedText.length > tail.length,
  );
  if (!match) return undefined;
  const start = text.length - tail.length + match.index;
  return { start, end: text.length, nextPageEnd: start + match[0].length - text.length };
}

/** Returns every occurrence of the phrase `query` in reading order, with the revoked ones last. */
export function findMatches(pages: readonly SearchPage[], query: string): SearchMatch[] {
  if (!isSearchableQuery(query)) return [];
  const pattern = compileQuery(query);
  const isPhrase = foldText(query).includes(' ');
  const currentMatches: SearchMatch[] = [];
  const revokedMatches: SearchMatch[] = [];
  pages.forEach(({ text, revokedRanges }, pageIndex) => {
    function addMatch(start: number, end: number, nextPageEnd?: number): void {
      const isRevoked = revokedRanges.some((range) => range[0] < end && start < range[1]);
      const match = { page: pageIndex + 1, start, end, isRevoked, nextPageEnd };
      (isRevoked ? revokedMatches : currentMatches).push(match);
    }
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      addMatch(match.index, pattern.lastIndex);
    }
    const crossing = isPhrase && findAcrossPages(pattern, text, pages[pageIndex + 1]?.text ?? '');
    if (crossing) addMatch(crossing.start, crossing.end, crossing.nextPageEnd);
  });
  return currentMatches.concat(revokedMatches);
}

export function isMatchOnPage(match: SearchMatch, page: number): boolean {
  return match.page === page || (match.nextPageEnd !== undefined && match.page + 1 === page);
}

const wordsByPage = new WeakMap<DocumentPage, PageWord[]>();

function getPageWords(page: DocumentPage): PageWord[] {
  const words = wordsByPage.get(page) ?? buildSearchPage(page).words;
  wordsByPage.set(page, words);
  return words;
}

function findMatchedWords(page: DocumentPage, match: SearchMatch): PageWord[] {
  const [start, end] =
    page.number === match.page ? [match.start, match.end] : [0, match.nextPageEnd ?? 0];
  return getPageWords(page).filter((word) => word.end > start && word.start < end);
}

export function locateMatch(page: DocumentPage, match: SearchMatch): LineLocation {
  return { page: page.number, lineIndex: findMatchedWords(page, match)[0]?.lineIndex ?? 0 };
}

/** Returns one rectangle per line, around the whole words that `match` touches. */
export function getMatchRects(page: DocumentPage, match: SearchMatch): PageRect[] {
  const matchedWords = findMatchedWords(page, match);
  return page.lines.flatMap((line, lineIndex) => {
    const wordIndexes = matchedWords
      .filter((word) => word.lineIndex === lineIndex)
      .map((word) => word.wordIndex);
    if (wordIndexes.length === 0) return [];
    return getWordRangeRect(line, Math.min(...wordIndexes), Math.max(...wordIndexes));
  });
}

/** Returns the words around `match`, from its own paragraph or table only. */
export function getExcerpt(page: DocumentPage, match: SearchMatch): Excerpt {
  const matchedWords = findMatchedWords(page, match);
  const lineIndex = matchedWords[0]?.lineIndex ?? 0;
  const lastLineIndex = matchedWords.at(-1)?.lineIndex ?? 0;
  const startLine = page.blocks.find((block) => block.endLine > lineIndex)?.startLine ?? 0;
  const endLine = page.blocks.find((block) => block.endLine > lastLineIndex)?.endLine ?? 0;
  const blockWords = getPageWords(page).filter(
    (word) => word.lineIndex >= startLine && word.lineIndex < endLine,
  );
  const matchIndex = blockWords.findIndex((word) => word === matchedWords[0]);
  const startIndex = Math.max(0, matchIndex - WORD_COUNT_BEFORE_MATCH);
  const endIndex = matchIndex + matchedWords.length + WORD_COUNT_AFTER_MATCH;
  return {
    page: page.number,
    provisionName: getProvisionName(page, lineIndex),
    isRevoked: match.isRevoked,
    words: blockWords.slice(startIndex, endIndex).map((word) => ({
      text: word.text,
      isMatch: matchedWords.includes(word),
      isRevoked: word.isRevoked,
    })),
    isCutAtStart: startIndex > 0,
    isCutAtEnd: endIndex < blockWords.length || match.nextPageEnd !== undefined,
  };
}
