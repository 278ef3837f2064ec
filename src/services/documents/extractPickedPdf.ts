import { BYTES_PER_MEGABYTE, MAX_FILE_MEGABYTES } from '@/constants/documents';
import { serializeTextIndex } from '@/domain/documents/textIndex';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { ImportErrorCode } from '@/models/document';
import type { DocumentAdapters, ExtractionOptions, PickedFile } from './documentAdapters';

const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
const PDF_SIGNATURE = '%PDF-';
/** PDF readers accept the signature anywhere in this many leading bytes. */
const SIGNATURE_SEARCH_LENGTH = 1024;

export type ExtractionAdapters = Pick<DocumentAdapters, 'fileStore' | 'pdfTextExtractor'>;
export type PdfSource = Pick<PickedFile, 'uri' | 'byteCount'>;
export type PdfResult<Value> = Result<Value, ImportErrorCode | 'cancelled'>;

/**
 * Checks a picked file, stages a copy as `fileName` and returns the content of its text file.
 * Rejects when the file system fails. Nothing outside the staging directory is written.
 */
export async function extractPickedPdf(
  { fileStore, pdfTextExtractor }: ExtractionAdapters,
  source: PdfSource,
  fileName: string,
  options: ExtractionOptions,
): Promise<PdfResult<{ text: string; byteCount: number }>> {
  if ((source.byteCount ?? 0) > MAX_FILE_BYTE_COUNT) return createFailure('tooLarge');

  const stagedFile = await fileStore.stageCopy(source.uri, fileName);
  if (stagedFile.byteCount > MAX_FILE_BYTE_COUNT) return createFailure('tooLarge');
  const leadingBytes = atob(await fileStore.readBase64(stagedFile.uri, 0, SIGNATURE_SEARCH_LENGTH));
  if (!leadingBytes.includes(PDF_SIGNATURE)) return createFailure('notPdf');

  const extraction = await pdfTextExtractor.extractText(stagedFile, options);
  if (!extraction.ok) return extraction;
  const text = serializeTextIndex(extraction.value);
  return createSuccess({ text, byteCount: stagedFile.byteCount });
}
