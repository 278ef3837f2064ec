import { parseTextIndex } from '@/domain/documents/textIndex';
import { getTitleFromFileName } from '@/domain/documents/title';
import { createSuccess } from '@/domain/result';
import type { ImportedDocument } from '@/models/document';
import type { ExtractionOptions, PickedFile } from './documentAdapters';
import { type ExtractionAdapters, extractPickedPdf, type PdfResult } from './extractPickedPdf';

export type StagedDocument = Omit<ImportedDocument, 'importedAt' | 'status'>;

/** Leaves a picked file and its text file in the staging directory. Rejects on a file error. */
export async function stageImport(
  adapters: ExtractionAdapters,
  pickedFile: PickedFile,
  id: string,
  options: ExtractionOptions,
): Promise<PdfResult<StagedDocument>> {
  const fileName = `${id}.pdf`;
  const extraction = await extractPickedPdf(adapters, pickedFile, fileName, options);
  if (!extraction.ok) return extraction;
  const { text, byteCount } = extraction.value;
  const textFileName = `${id}.txt`;
  await adapters.fileStore.stageText(text, textFileName);

  const { pageCount, hasText } = parseTextIndex(text);
  const title = getTitleFromFileName(pickedFile.name);
  return createSuccess({ id, title, fileName, textFileName, pageCount, byteCount, hasText });
}
