import { useMemo } from 'react';
import { createMarksGetter, type GetPageMarks } from '@/domain/documents/pageMarks';
import type { ReaderFocus } from '@/domain/documents/readerFocus';
import { useDocumentHighlights } from './useDocumentHighlights';
import type { DocumentSearch } from './useDocumentSearch';

/** The returned function keeps its identity while the marks do not change. */
export function usePageMarks(
  documentId: string,
  focus: ReaderFocus,
  search: DocumentSearch,
): GetPageMarks {
  const { highlights } = useDocumentHighlights(documentId);
  const { matches, selectedIndex } = search;
  return useMemo(
    () => createMarksGetter({ highlights, matches, selectedIndex, focus }),
    [highlights, matches, selectedIndex, focus],
  );
}
