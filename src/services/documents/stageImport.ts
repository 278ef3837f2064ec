import { openTextContent } from '@/domain/documents/textFile';
import { getTitleFromFileName } from '@/domain/documents/title';
import { createFailure, createSuccess } from '@/domain/result';
import type { ImportedDocument } from '@/models/document';
import type { ExtractionOptions, PickedFile, StagedFile } from './documentAdapters';
import { type ExtractionAdapters, type PdfResult, stagePickedPdf } from './stagePickedPdf';

export type StagedDocument = Omit<ImportedDocument, 'importedAt' | 'status'>;

/** Leaves a picked file and its text file in the staging directory. Rejects on a file error. */
export async function stageImport(
  adapters: ExtractionAdapters,
  pickedFile: PickedFile,
  id: string,
  options: ExtractionOptions & { confirmImport(file: StagedFile): Promise<boolean> },
): Promise<PdfResult<StagedDocument>> {
  const fileName = `${id}.pdf`;
  const staged = await stagePickedPdf(adapters.fileStore, pickedFile, fileName);
  if (!staged.ok) return staged;
  if (!(await options.confirmImport(staged.value))) return createFailure('cancelled');
  const extraction = await adapters.pdfTextExtractor.extractText(staged.value, options);
  if (!extraction.ok) return extraction;
  const textFileName = `${id}.txt`;
  await adapters.fileStore.stageText(extraction.value, textFileName);

  const { pageCount, hasText } = await openTextContent(extraction.value);
  const { byteCount } = staged.value;
  const title = getTitleFromFileName(pickedFile.name);
  return createSuccess({ id, title, fileName, textFileName, pageCount, byteCount, hasText });
}
