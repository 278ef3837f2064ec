import { createPdfTextExtractor } from '@/services/documents/createPdfTextExtractor';
import type { DocumentAdapters } from '@/services/documents/documentAdapters';
import { expoBundledAssets } from './expoBundledAssets';
import { ExtractorWebView } from './ExtractorWebView';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFileStore } from './nativeFileStore';
import { NativePdfPageView } from './NativePdfPageView';

export function createNativeDocumentAdapters(): DocumentAdapters {
  return {
    fileStore: nativeFileStore,
    bundledAssets: expoBundledAssets,
    documentPicker: nativeDocumentPicker,
    PdfPageView: NativePdfPageView,
    pdfTextExtractor: createPdfTextExtractor(ExtractorWebView, nativeFileStore, expoBundledAssets),
  };
}
