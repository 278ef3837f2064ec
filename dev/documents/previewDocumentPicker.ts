import type { DocumentPicker } from '@/services/documents/documentAdapters';
import { previewFileTransfer } from '../previewFileTransfer';

export const previewDocumentPicker: DocumentPicker = {
  pickPdf: () => previewFileTransfer.pickFile(['application/pdf']),
};
