import { listPageFragments, type PageFragment } from '@/domain/documents/pageFragments';
import { parseTextIndex } from '@/domain/documents/textIndex';
import { createFailure, createSuccess } from '@/domain/result';
import type { ExtractionOptions } from './documentAdapters';
import {
  type ExtractionAdapters,
  extractPickedPdf,
  type PdfResult,
  type PdfSource,
} from './extractPickedPdf';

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
    const extraction = await extractPickedPdf(adapters, source, STAGED_FILE_NAME, options);
    if (!extraction.ok) return extraction;
    const { pageCount, getPage } = parseTextIndex(extraction.value.text);
    return createSuccess(
      Array.from({ length: pageCount }, (_page, index) => listPageFragments(getPage(index + 1))),
    );
  } catch {
    return createFailure('storageFailed');
  } finally {
    // The system clears the cache directory, so a failure here is not reported.
    await Promise.allSettled([adapters.fileStore.clearStaging()]);
  }
}
