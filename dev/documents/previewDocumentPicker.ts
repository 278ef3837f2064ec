import type { DocumentPicker, PickedFile } from '@/services/documents/documentAdapters';
import { temporaryFiles } from './previewFileStore';

function describeFile(file: File): PickedFile {
  const uri = `picked:${file.name}`;
  temporaryFiles.set(uri, file);
  return {
    uri,
    name: file.name,
    byteCount: file.size,
    release: async () => void temporaryFiles.delete(uri),
  };
}

export const previewDocumentPicker: DocumentPicker = {
  pickPdf: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'application/pdf';
      input.oncancel = () => resolve(null);
      input.onchange = () => resolve(input.files?.[0] ? describeFile(input.files[0]) : null);
      input.click();
    }),
};
