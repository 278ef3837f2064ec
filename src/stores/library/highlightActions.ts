import { MAX_HIGHLIGHTED_LINE_COUNT } from '@/constants/documents';
import { LIBRARY_STRINGS } from '@/constants/strings/library';
import {
  describeSelection,
  isInSelection,
  type LineSelection,
  mergeHighlights,
  relocateHighlight,
  sortHighlights,
} from '@/domain/documents/highlights';
import type { TextFile } from '@/domain/documents/textFile';
import { sumValues } from '@/domain/sumValues';
import type { Highlight, HighlightColor } from '@/models/highlight';
import { createTimestamp } from '@/services/clock';
import { createId } from '@/services/createId';
import type { StoreDependencies } from '@/stores/storeDependencies';
import type { LibraryCollections } from './libraryCollections';

/** Each method resolves to false, with a notice and no change, if storage rejected the write. */
export interface HighlightActions {
  /** Removes the highlights on the selected lines and returns them, or adds one if there is none. */
  toggleSelection(
    documentId: string,
    selections: readonly LineSelection[],
    color: HighlightColor,
  ): Promise<Highlight[] | false>;
  /** Puts back removed highlights, except where their lines have been marked again. */
  restoreHighlights(documentId: string, highlights: readonly Highlight[]): Promise<boolean>;
  removeHighlight(documentId: string, highlightId: string): Promise<boolean>;
  /** Moves highlights to where their text is now, after an update replaced a bundled document. */
  relocateHighlights(documentId: string, file: TextFile): Promise<boolean>;
}

export function createHighlightActions(
  { highlights: store }: LibraryCollections,
  { adapters, showNotice }: StoreDependencies,
): HighlightActions {
  const relocatedFiles = new WeakSet<TextFile>();

  function updateHighlights(
    id: string,
    getNextHighlights: (current: Highlight[]) => Highlight[],
  ): Promise<boolean> {
    return store
      .getState()
      .update(id, (current) => ({ id, highlights: getNextHighlights(current?.highlights ?? []) }));
  }

  function addHighlights(current: Highlight[], added: readonly Highlight[]): Highlight[] {
    const merged = mergeHighlights(current, added);
    const lineCount = sumValues(merged.map(({ rects }) => Math.max(1, rects.length)));
    if (lineCount <= MAX_HIGHLIGHTED_LINE_COUNT) return merged;
    showNotice({ message: LIBRARY_STRINGS.tooManyHighlights });
    return current;
  }

  return {
    async toggleSelection(documentId, selections, color) {
      let removed: Highlight[] = [];
      const isSaved = await updateHighlights(documentId, (current) => {
        removed = current.filter((one) => selections.some((lines) => isInSelection(one, lines)));
        if (removed.length > 0) return current.filter((highlight) => !removed.includes(highlight));
        const added = selections.map((selection) => ({
          id: createId(adapters.clock),
          ...describeSelection(selection),
          color,
          createdAt: createTimestamp(adapters.clock),
        }));
        return addHighlights(current, added);
      });
      return isSaved && removed;
    },

    restoreHighlights: (documentId, highlights) =>
      updateHighlights(documentId, (current) => addHighlights(current, highlights)),

    removeHighlight: (documentId, highlightId) =>
      updateHighlights(documentId, (current) => current.filter(({ id }) => id !== highlightId)),

    async relocateHighlights(documentId, file) {
      if (relocatedFiles.has(file)) return true;
      await store.getState().load();
      const stored = store.getState().items.find(({ id }) => id === documentId)?.highlights ?? [];
      const moved = new Map<string, Highlight>();
      for (const highlight of sortHighlights(stored)) {
        const relocated = await relocateHighlight(highlight, file);
        if (JSON.stringify(relocated) !== JSON.stringify(highlight))
          moved.set(highlight.id, relocated);
      }
      const isSaved =
        moved.size === 0 ||
        (await updateHighlights(documentId, (current) =>
          current.map((one) => moved.get(one.id) ?? one),
        ));
      if (isSaved) relocatedFiles.add(file);
      return isSaved;
    },
  };
}
