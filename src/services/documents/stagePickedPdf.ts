import { BYTES_PER_MEGABYTE, MAX_FILE_MEGABYTES } from '@/constants/documents';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { ImportErrorCode } from '@/models/document';
import type { DocumentAdapters, FileStore, PickedFile, StagedFile } from './documentAdapters';

const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
const PDF_SIGNATURE = '%PDF-';
/** PDF readers accept the signature anywhere in this many leading bytes. */
const SIGNATURE_SEARCH_LENGTH = 1024;

export type ExtractionAdapters = Pick<DocumentAdapters, 'fileStore' | 'pdfTextExtractor'>;
export type PdfSource = Pick<PickedFile, 'uri' | 'byteCount'>;
export type PdfResult<Value> = Result<Value, ImportErrorCode | 'cancelled'>;

/** Checks a picked file and stages a copy as `fileName`. Rejects when the file system fails. */
export async function stagePickedPdf(
  fileStore: FileStore,
  source: PdfSource,
  fileName: string,
): Promise<PdfResult<StagedFile>> {
  if ((source.byteCount ?? 0) > MAX_FILE_BYTE_COUNT) return createFailure('tooLarge');

  const stagedFile = await fileStore.stageCopy(source.uri, fileName);
  if (stagedFile.byteCount > MAX_FILE_BYTE_COUNT) return createFailure('tooLarge');
  const leadingBytes = atob(await fileStore.readBase64(stagedFile.uri, 0, SIGNATURE_SEARCH_LENGTH));
  return leadingBytes.includes(PDF_SIGNATURE) ? createSuccess(stagedFile) : createFailure('notPdf');
}
