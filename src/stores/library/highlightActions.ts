import { MAX_HIGHLIGHT_COUNT } from '@/constants/documents';
import { LIBRARY_STRINGS } from '@/constants/strings/library';
import { getHighlightText, isOnLine, relocateHighlight } from '@/domain/documents/highlights';
import type { TextIndex } from '@/domain/documents/textIndex';
import type { TextLine } from '@/models/documentText';
import type { Highlight, HighlightColor } from '@/models/highlight';
import { createTimestamp } from '@/services/clock';
import { createId } from '@/services/createId';
import type { StoreDependencies } from '@/stores/storeDependencies';
import type { LibraryCollections } from './libraryCollections';

/** Each method resolves to false, with a notice and no change, if storage rejected the write. */
export interface HighlightActions {
  /** Removes the line's highlight if it has one, and adds one otherwise. */
  toggleLine(
    documentId: string,
    page: number,
    line: TextLine,
    color: HighlightColor,
  ): Promise<boolean>;
  addHighlight(documentId: string, highlight: Highlight): Promise<boolean>;
  removeHighlight(documentId: string, highlightId: string): Promise<boolean>;
  /** Moves highlights to where their text is now, after an update replaced a bundled document. */
  relocateHighlights(documentId: string, index: TextIndex): Promise<boolean>;
}

export function createHighlightActions(
  { highlights: store }: LibraryCollections,
  { adapters, showNotice }: StoreDependencies,
): HighlightActions {
  function updateHighlights(
    id: string,
    getNextHighlights: (current: Highlight[]) => Highlight[],
  ): Promise<boolean> {
    return store
      .getState()
      .update(id, (current) => ({ id, highlights: getNextHighlights(current?.highlights ?? []) }));
  }

  function appendHighlight(current: Highlight[], highlight: Highlight): Highlight[] {
    if (current.length < MAX_HIGHLIGHT_COUNT) return [...current, highlight];
    showNotice({ message: LIBRARY_STRINGS.tooManyHighlights });
    return current;
  }

  return {
    toggleLine: (documentId, page, line, color) =>
      updateHighlights(documentId, (current) => {
        const others = current.filter((highlight) => !isOnLine(highlight, page, line));
        if (others.length < current.length) return others;
        return appendHighlight(current, {
          id: createId(adapters.clock),
          page,
          rects: [line.rect],
          text: getHighlightText(line),
          color,
          createdAt: createTimestamp(adapters.clock),
        });
      }),

    addHighlight: (documentId, highlight) =>
      updateHighlights(documentId, (current) => appendHighlight(current, highlight)),

    removeHighlight: (documentId, highlightId) =>
      updateHighlights(documentId, (current) => current.filter(({ id }) => id !== highlightId)),

    async relocateHighlights(documentId, index) {
      await store.getState().load();
      const relocateAll = (highlights: Highlight[]): Highlight[] =>
        highlights.map((highlight) => relocateHighlight(highlight, index));
      const stored = store.getState().items.find(({ id }) => id === documentId)?.highlights ?? [];
      const isUnchanged = JSON.stringify(relocateAll(stored)) === JSON.stringify(stored);
      return isUnchanged || updateHighlights(documentId, relocateAll);
    },
  };
}
