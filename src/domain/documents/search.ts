import type { DocumentPage, LineLocation, PageRect } from '@/models/documentText';
import { getProvisionName } from './outline';
import { getWordRangeRect } from './pageGeometry';
import { compileQuery, isSearchableQuery } from './queryPattern';
import { buildSearchPage, type PageWord, type SearchPage } from './searchText';

const WORD_COUNT_BEFORE_MATCH = 5;
const WORD_COUNT_AFTER_MATCH = 12;

/** A range in one page's search text. */
export interface SearchMatch {
  page: number;
  start: number;
  end: number;
  isRevoked: boolean;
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

/** Returns every occurrence of the phrase `query` in reading order, with the revoked ones last. */
export function findMatches(pages: readonly SearchPage[], query: string): SearchMatch[] {
  if (!isSearchableQuery(query)) return [];
  const pattern = compileQuery(query);
  const currentMatches: SearchMatch[] = [];
  const revokedMatches: SearchMatch[] = [];
  pages.forEach(({ text, revokedRanges }, pageIndex) => {
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const [start, end] = [match.index, pattern.lastIndex];
      const isRevoked = revokedRanges.some((range) => range[0] < end && start < range[1]);
      (isRevoked ? revokedMatches : currentMatches).push({
        page: pageIndex + 1,
        start,
        end,
        isRevoked,
      });
    }
  });
  return currentMatches.concat(revokedMatches);
}

const wordsByPage = new WeakMap<DocumentPage, PageWord[]>();

function getPageWords(page: DocumentPage): PageWord[] {
  const words = wordsByPage.get(page) ?? buildSearchPage(page).words;
  wordsByPage.set(page, words);
  return words;
}

function findMatchedWords(page: DocumentPage, match: SearchMatch): PageWord[] {
  return getPageWords(page).filter((word) => word.end > match.start && word.start < match.end);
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
    isCutAtEnd: endIndex < blockWords.length,
  };
}
