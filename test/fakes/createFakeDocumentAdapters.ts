import { createElement } from 'react';
import { LIMITS_GUIDE_ID } from '@/constants/documents';
import type {
  DocumentAdapters,
  DocumentPicker,
  PickedFile,
} from '@/services/documents/documentAdapters';
import { createFixedLinesExtractor } from '../../dev/documents/fixedLinesExtractor';
import { readCatalogue, readDocumentAsset } from '../../scripts/documents/catalogue';
import { createFakeFileStore, type FakeFileStore } from './createFakeFileStore';

export { FIXED_LINES } from '../../dev/documents/fixedLinesExtractor';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Makes the next pick return this file. With an empty queue, the user cancels. */
  queuePdf(name: string, options?: { content?: Buffer; byteCount?: number }): void;
}

export interface FakeDocumentAdapters extends DocumentAdapters {
  fileStore: FakeFileStore;
  documentPicker: FakeDocumentPicker;
}

/** Bundles only the generated limits guide, so tests are the same without the official PDFs. */
export function createFakeDocumentAdapters(): FakeDocumentAdapters {
  const fileStore = createFakeFileStore();
  const queuedFiles: PickedFile[] = [];

  return {
    fileStore,
    bundledAssets: {
      getCatalogue: () => readCatalogue().filter(({ id }) => id === LIMITS_GUIDE_ID),
      async resolveUri(fileName) {
        const uri = `file:///bundle/${fileName}`;
        fileStore.files.set(uri, readDocumentAsset(fileName));
        return uri;
      },
    },
    documentPicker: {
      queuePdf(name, { content = Buffer.from('%PDF-1.7'), ...overrides } = {}) {
        const uri = `file:///picker/${name}`;
        fileStore.files.set(uri, content);
        const release = async () => void fileStore.files.delete(uri);
        queuedFiles.push({ uri, name, byteCount: content.length, release, ...overrides });
      },
      pickPdf: async () => queuedFiles.shift() ?? null,
    },
    PdfPageView: (props) => createElement('PdfPageView', { ...props, testID: 'pdf-page' }),
    pdfTextExtractor: createFixedLinesExtractor(),
  };
}
