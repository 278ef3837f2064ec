import { BYTES_PER_MEGABYTE } from '@/constants/documents';
import { rebuildLines } from '@/domain/import/report/rebuildLines';
import { isRosterReport } from '@/domain/import/report/splitReport';
import { decodeText } from '@/domain/import/table/decodeText';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { ImportErrorCode } from '@/models/document';
import { MAX_IMPORT_MEGABYTES } from '@/models/importFormat';
import type { Adapters } from '@/services/adapters';
import type { ExtractionOptions, PickedFile } from '@/services/documents/documentAdapters';
import { readPdfFragments } from '@/services/documents/readPdfFragments';
import { readPickedFile } from '@/services/files/stagedTransfer';

export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE;

/** Android's providers report a CSV file under any of the last four. */
export const IMPORT_MIME_TYPES = [
  'application/pdf',
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

const SIGNATURE_LENGTH = 1024;
/** A ZIP archive, as .xlsx, .ods and .numbers are, or the compound file of an .xls. */
const WORKBOOK_SIGNATURES = ['PK\x03\x04', '\xd0\xcf\x11\xe0'];

export type ReadErrorCode =
  ImportErrorCode | 'cancelled' | 'workbook' | 'pdfWithoutText' | 'pdfNotReport';

async function readPdfText(
  adapters: Adapters,
  file: PickedFile,
  options: ExtractionOptions,
): Promise<Result<string, ReadErrorCode>> {
  const pages = await readPdfFragments(adapters, file, options);
  if (!pages.ok) return pages;
  const text = pages.value.flatMap(rebuildLines).join('\n');
  if (text.trim() === '') return createFailure('pdfWithoutText');
  return isRosterReport(text) ? createSuccess(text) : createFailure('pdfNotReport');
}

/** Returns the text of a picked PDF or text file, and releases it. Rejects when the file system fails. */
export async function readImportText(
  adapters: Adapters,
  file: PickedFile,
  options: ExtractionOptions,
): Promise<Result<string, ReadErrorCode>> {
  const result = await readPickedFile(adapters, file, MAX_IMPORT_BYTE_COUNT, async (reader) => {
    const signature = String.fromCharCode(...(await reader.read(0, SIGNATURE_LENGTH)));
    if (signature.includes('%PDF-')) return readPdfText(adapters, file, options);
    if (WORKBOOK_SIGNATURES.some((start) => signature.startsWith(start)))
      return createFailure('workbook');
    return createSuccess(decodeText(await reader.read(0, reader.byteCount)));
  });
  return result.ok ? result.value : result;
}
