import { expoBundledAssets } from '@/adapters/documents/expoBundledAssets';
import { createPdfTextExtractor } from '@/services/documents/createPdfTextExtractor';
import type { DocumentAdapters } from '@/services/documents/documentAdapters';
import { CanvasPdfPageView } from './CanvasPdfPageView';
import { ExtractorFrame } from './ExtractorFrame';
import { previewDocumentPicker } from './previewDocumentPicker';
import { previewFileStore } from './previewFileStore';

export function createPreviewDocumentAdapters(): DocumentAdapters {
  return {
    fileStore: previewFileStore,
    bundledAssets: expoBundledAssets,
    documentPicker: previewDocumentPicker,
    PdfPageView: CanvasPdfPageView,
    pdfTextExtractor: createPdfTextExtractor(ExtractorFrame, previewFileStore, expoBundledAssets),
  };
}
