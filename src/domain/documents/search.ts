import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@/constants/documents';
import type { PageRect, TextPage } from '@/models/documentText';
import { getWordRangeRect } from './pageGeometry';
import { buildSearchText, foldText, HYPHENATION_MARK, type PageWord } from './searchText';
import type { TextIndex } from './textIndex';

const WORD_COUNT_BEFORE_MATCH = 5;
const WORD_COUNT_AFTER_MATCH = 12;

/** A range in one page's search text. */
export interface SearchMatch {
  page: number;
  start: number;
  end: number;
}

export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

export function isSearchableQuery(query: string): boolean {
  return foldText(query).length >= MIN_QUERY_LENGTH;
}

/** A line-end hyphen may split one word or join two, so the pattern accepts both readings. */
function compileQuery(query: string): RegExp {
  const wordPatterns = foldText(query.slice(0, MAX_QUERY_LENGTH))
    .split(' ')
    .map((word) => [...word].join(`${HYPHENATION_MARK}?`).replaceAll('.', '\\.'));
  return new RegExp(wordPatterns.join(`[ ${HYPHENATION_MARK}]`), 'g');
}

/** Returns every occurrence of the phrase `query`, in reading order. */
export function findMatches(index: TextIndex, query: string): SearchMatch[] {
  if (!isSearchableQuery(query)) return [];
  const pattern = compileQuery(query);
  const matches: SearchMatch[] = [];
  index.searchTexts.forEach((searchText, pageIndex) => {
    for (let match = pattern.exec(searchText); match; match = pattern.exec(searchText)) {
      matches.push({ page: pageIndex + 1, start: match.index, end: pattern.lastIndex });
    }
  });
  return matches;
}

const wordsByPage = new WeakMap<TextPage, PageWord[]>();

function getPageWords(page: TextPage): PageWord[] {
  const words = wordsByPage.get(page) ?? buildSearchText(page).words;
  wordsByPage.set(page, words);
  return words;
}

/** Returns the half-open range of the words that `match` touches. */
function findWordRange(words: readonly PageWord[], match: SearchMatch): [number, number] {
  const endIndex = words.findIndex((word) => word.start >= match.end);
  return [
    words.findIndex((word) => word.end > match.start),
    endIndex === -1 ? words.length : endIndex,
  ];
}

/** Returns one rectangle per line, around the whole words that `match` touches. */
export function getMatchRects(index: TextIndex, match: SearchMatch): PageRect[] {
  const page = index.getPage(match.page);
  const words = getPageWords(page);
  const matchedWords = words.slice(...findWordRange(words, match));
  return page.lines.flatMap((line, lineIndex) => {
    const wordIndexes = matchedWords
      .filter((word) => word.lineIndex === lineIndex)
      .map((word) => word.wordIndex);
    if (wordIndexes.length === 0) return [];
    return getWordRangeRect(line, Math.min(...wordIndexes), Math.max(...wordIndexes));
  });
}

function joinWords(words: readonly PageWord[]): string {
  return words.map((word) => word.text).join(' ');
}

export function getExcerpt(index: TextIndex, match: SearchMatch): Excerpt {
  const words = getPageWords(index.getPage(match.page));
  const [startIndex, endIndex] = findWordRange(words, match);
  return {
    before: joinWords(words.slice(Math.max(0, startIndex - WORD_COUNT_BEFORE_MATCH), startIndex)),
    match: joinWords(words.slice(startIndex, endIndex)),
    after: joinWords(words.slice(endIndex, endIndex + WORD_COUNT_AFTER_MATCH)),
  };
}
