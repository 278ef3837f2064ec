import { useCallback, useMemo, useState } from 'react';
import { isSearchableQuery } from '@/domain/documents/queryPattern';
import { focusOnMatch } from '@/domain/documents/readerFocus';
import { findAdjacentMatch } from '@/domain/documents/readerState';
import { findMatches, type SearchMatch } from '@/domain/documents/search';
import { useAsyncValue } from './useAsyncValue';
import type { OpenedDocument } from './useOpenedDocument';
import type { Reader } from './useReader';

export interface DocumentSearch {
  isOpen: boolean;
  query: string;
  status: 'idle' | 'failed' | 'searched';
  matches: readonly SearchMatch[];
  /** Null until the user steps to a match: typing never moves the reader. */
  selectedIndex: number | null;
  toggleSearch(): void;
  setQuery(query: string): void;
  goToAdjacentMatch(step: -1 | 1): void;
}

export function useDocumentSearch(
  { file, target }: OpenedDocument,
  reader: Reader,
): DocumentSearch {
  const [isOpen, setIsOpen] = useState(Boolean(target.search));
  const [query, setQueryText] = useState(target.search?.query ?? '');
  const [selectedIndex, setSelectedIndex] = useState(target.search?.matchIndex ?? null);
  const pages = useAsyncValue(
    useCallback(async () => (isOpen ? file.loadSearchPages() : null), [file, isOpen]),
  );
  const searchPages = pages.status === 'loaded' ? pages.value : null;
  const matches = useMemo(() => findMatches(searchPages ?? [], query), [searchPages, query]);
  const searchStatus = searchPages && isSearchableQuery(query) ? 'searched' : 'idle';

  function setQuery(nextQuery: string): void {
    setQueryText(nextQuery);
    setSelectedIndex(null);
  }

  return {
    isOpen,
    query,
    status: pages.status === 'failed' ? 'failed' : searchStatus,
    matches,
    selectedIndex,
    setQuery,

    toggleSearch() {
      setIsOpen(!isOpen);
      setQuery('');
    },

    goToAdjacentMatch(step) {
      // The text mode shows a match below the top line, which may be on the page before it.
      const isAtFocus = selectedIndex !== null && reader.focus.kind === 'match';
      const page = isAtFocus && reader.mode === 'text' ? reader.focus.page : reader.position.page;
      const index = findAdjacentMatch(matches, selectedIndex, page, step);
      const match = matches[index];
      if (!match) return;
      setSelectedIndex(index);
      reader.goToFocus(focusOnMatch(file, match));
    },
  };
}
