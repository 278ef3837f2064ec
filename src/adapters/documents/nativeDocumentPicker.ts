import { nativeFileTransfer } from '@/adapters/nativeFileTransfer';
import type { DocumentPicker } from '@/services/documents/documentAdapters';

export const nativeDocumentPicker: DocumentPicker = {
  pickPdf: () => nativeFileTransfer.pickFile(['application/pdf']),
};
