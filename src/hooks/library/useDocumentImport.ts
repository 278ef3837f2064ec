import { useState } from 'react';
import { useStore } from 'zustand';
import { LIBRARY_STRINGS } from '@/constants/strings/library';
import { useStores } from '@/hooks/appContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useShowNotice } from '@/hooks/useShowNotice';
import type { ImportErrorCode } from '@/models/document';
import type { DocumentImportState } from '@/stores/library/documentImportStore';

export interface DocumentImport extends Omit<DocumentImportState, 'importDocument'> {
  errorCode: ImportErrorCode | null;
  startImport(): Promise<void>;
  dismissError(): void;
}

export function useDocumentImport(): DocumentImport {
  const { importDocument, ...importState } = useStore(useStores().documentImport);
  const [errorCode, setErrorCode] = useState<ImportErrorCode | null>(null);
  const navigation = useAppNavigation();
  const showNotice = useShowNotice();

  async function startImport(): Promise<void> {
    const result = await importDocument();
    if (result.ok) {
      const onPress = (): void => navigation.navigate('Reader', result.value);
      showNotice({
        message: LIBRARY_STRINGS.imported,
        action: { label: LIBRARY_STRINGS.open, onPress },
      });
    } else if (result.errorCode !== 'cancelled') {
      setErrorCode(result.errorCode);
    }
  }

  return { ...importState, errorCode, startImport, dismissError: () => setErrorCode(null) };
}
