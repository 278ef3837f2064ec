import type { PageRect } from '@/models/documentText';
import type { DocumentTarget } from '@/models/readerTarget';
import { findMatches, getMatchRects, type SearchMatch } from './search';
import type { TextIndex } from './textIndex';

export interface ReaderState {
  page: number;
  /** Outlined on `page` and brought into view: the selected match, a cited line or a highlight. */
  focusRects: readonly PageRect[];
  query: string;
  matches: readonly SearchMatch[];
  matchIndex: number;
}

function clampPage(page: number, index: TextIndex): number {
  return Math.min(index.pageCount, Math.max(1, page));
}

function selectMatch(state: ReaderState, index: TextIndex, matchIndex: number): ReaderState {
  const match = state.matches[matchIndex];
  if (!match) return { ...state, matchIndex: 0, focusRects: [] };
  return { ...state, matchIndex, page: match.page, focusRects: getMatchRects(index, match) };
}

/** Returns the index of the first match on or after the current page, wrapping to the start. */
function findMatchFromPage({ matches, page }: ReaderState): number {
  return Math.max(
    0,
    matches.findIndex((match) => match.page >= page),
  );
}

export function createReaderState(
  index: TextIndex,
  target: DocumentTarget,
  defaultPage: number,
): ReaderState {
  const page = clampPage(target.page ?? defaultPage, index);
  const line =
    target.lineIndex === undefined ? undefined : index.getPage(page).lines[target.lineIndex];
  const query = target.search?.query ?? '';
  const focusRects = line ? [line.rect] : (target.rects ?? []);
  const state = { page, focusRects, query, matches: findMatches(index, query), matchIndex: 0 };
  return target.search ? selectMatch(state, index, target.search.matchIndex) : state;
}

export function showPage(state: ReaderState, index: TextIndex, requestedPage: number): ReaderState {
  const page = clampPage(requestedPage, index);
  return page === state.page ? state : { ...state, page, focusRects: [] };
}

export function changeQuery(state: ReaderState, index: TextIndex, query: string): ReaderState {
  const searchedState = { ...state, query, matches: findMatches(index, query) };
  return selectMatch(searchedState, index, findMatchFromPage(searchedState));
}

/** Steps from the selected match, or from the current page if the user has turned to another. */
export function selectAdjacentMatch(
  state: ReaderState,
  index: TextIndex,
  step: -1 | 1,
): ReaderState {
  const { matches, matchIndex, page } = state;
  const nextIndex =
    matches[matchIndex]?.page === page
      ? matchIndex + step
      : findMatchFromPage(state) + Math.min(0, step);
  return selectMatch(state, index, (nextIndex + matches.length) % matches.length);
}
