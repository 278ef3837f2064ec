import { useCallback } from 'react';
import {
  focusOnMatch,
  focusOnPassage,
  focusOnPosition,
  focusOnRects,
  type ReaderFocus,
} from '@/domain/documents/readerFocus';
import { findMatches } from '@/domain/documents/search';
import type { TextFile } from '@/domain/documents/textFile';
import { useStores } from '@/hooks/appContext';
import type { LibraryDocument, ReaderMode, ReadingPosition } from '@/models/document';
import type { DocumentTarget } from '@/models/readerTarget';
import { type AsyncValue, useAsyncValue } from './useAsyncValue';

export interface OpenedDocument {
  document: LibraryDocument;
  target: DocumentTarget;
  file: TextFile;
  initialMode: ReaderMode;
  initialFocus: ReaderFocus;
}

async function resolveFocus(
  file: TextFile,
  { search, lineIndex, rects, ...target }: DocumentTarget,
  position: ReadingPosition | undefined,
): Promise<ReaderFocus> {
  const match =
    search && findMatches(await file.loadSearchPages(), search.query)[search.matchIndex];
  if (match) return focusOnMatch(file, match);
  const page = Math.min(file.pageCount, target.page ?? position?.page ?? 1);
  if (lineIndex !== undefined) return focusOnPassage(file, { page, lineIndex });
  if (rects) return focusOnRects(file, page, rects);
  return focusOnPosition({
    page,
    lineIndex: page === position?.page ? (position.lineIndex ?? 0) : 0,
  });
}

/** Opens the document's text at `target`. A new `target` object opens it again. */
export function useOpenedDocument(
  document: LibraryDocument,
  target: DocumentTarget,
): AsyncValue<OpenedDocument> {
  const { documentContent, highlightActions, readingPositions, readerPreferences } = useStores();

  const openDocument = useCallback(async () => {
    const [file] = await Promise.all([
      documentContent.openText(document),
      readingPositions.getState().load(),
      readerPreferences.getState().load(),
    ]);
    if (document.bundled) await highlightActions.relocateHighlights(document.id, file);
    const position = readingPositions.getState().items.find(({ id }) => id === document.id);
    const preferredMode = position?.mode ?? (document.bundled ? 'text' : 'page');
    const initialMode = file.hasText ? preferredMode : 'page';
    return {
      document,
      target,
      file,
      initialMode,
      initialFocus: await resolveFocus(file, target, position),
    };
  }, [document, target, documentContent, highlightActions, readingPositions, readerPreferences]);

  return useAsyncValue(openDocument);
}
