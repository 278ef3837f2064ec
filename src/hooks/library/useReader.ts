import { useState } from 'react';
import {
  changeQuery,
  createReaderState,
  type ReaderState,
  selectAdjacentMatch,
  showPage,
} from '@/domain/documents/readerState';
import { useStores } from '@/hooks/appContext';
import type { DocumentTarget } from '@/models/readerTarget';
import type { OpenedDocument } from './useOpenedDocument';

export interface Reader extends ReaderState {
  goToPage(page: number): void;
  setQuery(query: string): void;
  goToAdjacentMatch(step: -1 | 1): void;
}

/** The page and search of the reader. A new `target` object restarts both. */
export function useReader(opened: OpenedDocument, target: DocumentTarget): Reader {
  const { documentId, index, lastPage } = opened;
  const { readingPositions } = useStores();
  const [state, setState] = useState(() => createReaderState(index, target, lastPage));
  const [appliedTarget, setAppliedTarget] = useState(target);
  if (target !== appliedTarget) {
    setAppliedTarget(target);
    setState(createReaderState(index, target, state.page));
  }

  /** Only the user's own moves are remembered, so following a citation keeps the last page read. */
  function applyState(nextState: ReaderState): void {
    setState(nextState);
    const { page } = nextState;
    if (page !== state.page) void readingPositions.getState().save({ id: documentId, page });
  }

  return {
    ...state,
    goToPage: (page) => applyState(showPage(state, index, page)),
    setQuery: (query) => applyState(changeQuery(state, index, query)),
    goToAdjacentMatch: (step) => applyState(selectAdjacentMatch(state, index, step)),
  };
}
