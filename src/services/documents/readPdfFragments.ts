import { listPageFragments, type PageFragment } from '@/domain/documents/pageFragments';
import { loadPages, openTextContent } from '@/domain/documents/textFile';
import { createFailure, createSuccess } from '@/domain/result';
import type { ExtractionOptions } from './documentAdapters';
import {
  type ExtractionAdapters,
  type PdfResult,
  type PdfSource,
  stagePickedPdf,
} from './stagePickedPdf';

const STAGED_FILE_NAME = 'fragments.pdf';

/**
 * Returns the words of each page of a picked PDF with their upright positions. It applies the
 * Library's checks and limits, keeps no file and never rejects. The caller releases `source`.
 */
export async function readPdfFragments(
  adapters: ExtractionAdapters,
  source: PdfSource,
  options: ExtractionOptions,
): Promise<PdfResult<PageFragment[][]>> {
  try {
    await adapters.fileStore.clearStaging();
    const staged = await stagePickedPdf(adapters.fileStore, source, STAGED_FILE_NAME);
    if (!staged.ok) return staged;
    const extraction = await adapters.pdfTextExtractor.extractText(staged.value, options);
    if (!extraction.ok) return extraction;
    const pages = await loadPages(await openTextContent(extraction.value));
    return createSuccess(pages.map(listPageFragments));
  } catch {
    return createFailure('storageFailed');
  } finally {
    // The system clears the cache directory, so a failure here is not reported.
    await Promise.allSettled([adapters.fileStore.clearStaging()]);
  }
}
