import { useMemo, useState } from 'react';
import { READER_STRINGS } from '@/constants/strings/library';
import type { LineSelection } from '@/domain/documents/highlights';
import { useStores } from '@/hooks/appContext';
import { useOfferUndo } from '@/hooks/useOfferUndo';
import type { HighlightColor } from '@/models/highlight';

export type ToggleHighlight = (selections: readonly LineSelection[]) => Promise<void>;

export interface Highlighter {
  /** Null outside highlight mode. */
  color: HighlightColor | null;
  setColor(color: HighlightColor | null): void;
  /** Undefined outside highlight mode. Removing a highlight offers "Desfazer". */
  toggleHighlight: ToggleHighlight | undefined;
}

export function useHighlighter(documentId: string): Highlighter {
  const { highlightActions } = useStores();
  const offerUndo = useOfferUndo();
  const [color, setColor] = useState<HighlightColor | null>(null);

  const toggleHighlight = useMemo((): ToggleHighlight | undefined => {
    if (!color) return undefined;
    return async (selections) => {
      const removed = await highlightActions.toggleSelection(documentId, selections, color);
      if (!removed || removed.length === 0) return;
      offerUndo(READER_STRINGS.highlightDeleted, () =>
        highlightActions.restoreHighlights(documentId, removed),
      );
    };
  }, [color, documentId, highlightActions, offerUndo]);

  return { color, setColor, toggleHighlight };
}
