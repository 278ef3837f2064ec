import { BYTES_PER_MEGABYTE, MAX_FILE_MEGABYTES } from '@/constants/documents';
import { parseTextIndex, serializeTextIndex } from '@/domain/documents/textIndex';
import { getTitleFromFileName } from '@/domain/documents/title';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { ImportedDocument, ImportErrorCode } from '@/models/document';
import type { DocumentAdapters, ExtractionOptions, PickedFile } from './documentAdapters';

const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
const PDF_SIGNATURE = '%PDF-';
/** PDF readers accept the signature anywhere in this many leading bytes. */
const SIGNATURE_SEARCH_LENGTH = 1024;

export type StagedDocument = Omit<ImportedDocument, 'importedAt' | 'status'>;

/**
 * Checks a picked file and leaves it, with its text file, in the staging directory.
 * Rejects when the file system fails. Nothing outside the staging directory is written.
 */
export async function stageImport(
  { fileStore, pdfTextExtractor }: Pick<DocumentAdapters, 'fileStore' | 'pdfTextExtractor'>,
  pickedFile: PickedFile,
  id: string,
  options: ExtractionOptions,
): Promise<Result<StagedDocument, ImportErrorCode | 'cancelled'>> {
  if ((pickedFile.byteCount ?? 0) > MAX_FILE_BYTE_COUNT) return createFailure('tooLarge');

  const fileName = `${id}.pdf`;
  const stagedFile = await fileStore.stageCopy(pickedFile.uri, fileName);
  if (stagedFile.byteCount > MAX_FILE_BYTE_COUNT) return createFailure('tooLarge');
  const leadingBytes = atob(await fileStore.readBase64(stagedFile.uri, 0, SIGNATURE_SEARCH_LENGTH));
  if (!leadingBytes.includes(PDF_SIGNATURE)) return createFailure('notPdf');

  const extraction = await pdfTextExtractor.extractText(stagedFile, options);
  if (!extraction.ok) return extraction;
  const text = serializeTextIndex(extraction.value);
  const textFileName = `${id}.txt`;
  await fileStore.stageText(text, textFileName);

  const { pageCount, hasText } = parseTextIndex(text);
  const title = getTitleFromFileName(pickedFile.name);
  const { byteCount } = stagedFile;
  return createSuccess({ id, title, fileName, textFileName, pageCount, byteCount, hasText });
}
