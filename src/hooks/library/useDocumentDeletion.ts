import { useEffect } from 'react';
import { LIBRARY_STRINGS } from '@/constants/strings/library';
import { useStores } from '@/hooks/appContext';
import { useOfferUndo } from '@/hooks/useOfferUndo';
import { useShowNotice } from '@/hooks/useShowNotice';
import type { ImportedDocument } from '@/models/document';

/** Returns a function that deletes a document. Its files go once "Desfazer" has left the screen. */
export function useDocumentDeletion(): (document: ImportedDocument) => Promise<void> {
  const { documentActions } = useStores();
  const offerUndo = useOfferUndo();
  const showNotice = useShowNotice();

  useEffect(() => {
    void documentActions.cleanUpOnce();
  }, [documentActions]);

  return async (document) => {
    const outcome = await documentActions.deleteDocument(document);
    if (outcome === 'purged') showNotice({ message: LIBRARY_STRINGS.deletedForGood });
    if (outcome !== 'unlisted') return;
    offerUndo(
      LIBRARY_STRINGS.deleted,
      () => documentActions.restoreDocument(document),
      documentActions.purgeDeletedDocuments,
    );
  };
}
