import { useStores } from '@/hooks/appContext';
import { useLoadedStore } from '@/hooks/useLoadedStore';
import type { DocumentHighlights, Highlight } from '@/models/highlight';
import type { CollectionState } from '@/stores/collectionStore';

const NO_HIGHLIGHTS: Highlight[] = [];

interface LoadedHighlights extends Pick<CollectionState<DocumentHighlights>, 'status' | 'load'> {
  highlights: Highlight[];
}

export function useDocumentHighlights(documentId: string): LoadedHighlights {
  const { items, status, load } = useLoadedStore(useStores().highlights);
  const highlights = items.find(({ id }) => id === documentId)?.highlights ?? NO_HIGHLIGHTS;
  return { highlights, status, load };
}
