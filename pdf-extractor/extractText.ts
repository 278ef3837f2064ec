import { MAX_PAGE_COUNT, MAX_TEXT_FILE_LENGTH } from '@/constants/documents';
import { writeTextFile } from '@/domain/documents/textFileWriter';
import type { ExtractedPage } from '@/models/documentText';
import type { ExtractorReply } from '@/services/documents/extractorProtocol';
import { openPdf } from './openPdf';
import { hasOversizedStream } from './streamLimit';

/** Progress is reported at about this interval. */
const BATCH_DURATION_MS = 100;
const TEXT_CHUNK_LENGTH = 512 * 1024;
/** Stands in for a page that pdf.js cannot read. */
const BLANK_A4_PAGE: ExtractedPage = { width: 595, height: 842, lines: [] };

/** Yields one reply for each `continueExtraction` command, and returns the last. */
export async function* extractText(
  bytes: Uint8Array,
): AsyncGenerator<ExtractorReply, ExtractorReply> {
  if (hasOversizedStream(bytes)) return { type: 'failed', errorCode: 'oversizedStream' };
  const pdf = await openPdf(bytes);
  const { pageCount } = pdf;
  if (pageCount > MAX_PAGE_COUNT) return { type: 'failed', errorCode: 'tooManyPages' };

  let deadline = 0;
  function isBatchOver(): boolean {
    if (performance.now() < deadline) return false;
    deadline = performance.now() + BATCH_DURATION_MS;
    return true;
  }

  const pages: ExtractedPage[] = [];
  let textLength = 0;
  while (pages.length < pageCount) {
    const page = await pdf.extractPage(pages.length + 1).catch(() => BLANK_A4_PAGE);
    pages.push(page);
    textLength += JSON.stringify(page.lines).length;
    if (textLength > MAX_TEXT_FILE_LENGTH) return { type: 'failed', errorCode: 'tooMuchText' };
    if (isBatchOver())
      yield { type: 'progress', pageCount, extractedCount: pages.length, laidOutCount: 0 };
  }
  await pdf.close();
  if (pages.every((page) => page === BLANK_A4_PAGE))
    return { type: 'failed', errorCode: 'unreadable' };

  const steps = writeTextFile(pages);
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    if (isBatchOver())
      yield { type: 'progress', pageCount, extractedCount: pageCount, laidOutCount: step.value };
  }
  for (let offset = 0; offset < step.value.length; offset += TEXT_CHUNK_LENGTH) {
    yield { type: 'text', text: step.value.slice(offset, offset + TEXT_CHUNK_LENGTH) };
  }
  return { type: 'finished' };
}
