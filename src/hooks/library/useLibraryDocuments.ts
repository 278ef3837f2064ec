import { useMemo } from 'react';
import { useAdapters, useStores } from '@/hooks/appContext';
import { useLoadedStore } from '@/hooks/useLoadedStore';
import type { ImportedDocument, LibraryDocument } from '@/models/document';
import type { CollectionState } from '@/stores/collectionStore';

export interface LibraryDocuments extends Pick<
  CollectionState<ImportedDocument>,
  'status' | 'load'
> {
  /** The imported documents, newest first, then the bundled ones, which need no loading. */
  documents: LibraryDocument[];
}

export function useLibraryDocuments(): LibraryDocuments {
  const { bundledAssets } = useAdapters();
  const { items, status, load } = useLoadedStore(useStores().importedDocuments);

  const bundledDocuments = useMemo(
    () => bundledAssets.getCatalogue().map((entry) => ({ ...entry, bundled: true as const })),
    [bundledAssets],
  );
  const documents = useMemo(() => {
    const importedDocuments = items
      .filter((item) => item.status === 'ready')
      .sort((a, b) => Date.parse(b.importedAt) - Date.parse(a.importedAt))
      .map((item) => ({ ...item, bundled: false as const }));
    return [...importedDocuments, ...bundledDocuments];
  }, [items, bundledDocuments]);

  return { documents, status, load };
}
