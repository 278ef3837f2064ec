import { z } from 'zod';
import type { CitationId } from '@/constants/citations';
import { TEXT_SIZE_RANGE } from '@/constants/documents';
import type { LineLocation } from '@/models/documentText';

export const importedDocumentSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** Relative to the document directory, which iOS moves on update. */
  fileName: z.string(),
  textFileName: z.string(),
  pageCount: z.number().int().positive(),
  byteCount: z.number().int(),
  hasText: z.boolean(),
  importedAt: z.iso.datetime(),
  /** Only `ready` documents are listed. The others mark files that are safe to purge. */
  status: z.enum(['importing', 'ready', 'deleted']),
});
export type ImportedDocument = z.infer<typeof importedDocumentSchema>;

/** An entry of the catalogue that the asset script generates. */
export interface BundledDocument {
  id: string;
  title: string;
  description: string;
  /** `null` when the file is not the edition that the manifest names. */
  edition: string | null;
  fileName: string;
  textFileName: string;
  pageCount: number;
  citations: Partial<Record<CitationId, LineLocation>>;
}

export type LibraryDocument =
  (BundledDocument & { bundled: true }) | (ImportedDocument & { bundled: false });

/** What the extractor can find wrong with a file. */
export const PDF_ERROR_CODES = [
  'passwordProtected',
  'unreadable',
  'tooManyPages',
  'tooMuchText',
  'oversizedStream',
] as const;
export type ExtractionErrorCode = (typeof PDF_ERROR_CODES)[number] | 'extractorStopped';
export type ImportErrorCode = ExtractionErrorCode | 'tooLarge' | 'notPdf' | 'storageFailed';

export const READER_MODES = ['text', 'page'] as const;
export type ReaderMode = (typeof READER_MODES)[number];

export const readingPositionSchema = z.object({
  /** The document's id. */
  id: z.string(),
  page: z.number().int().positive(),
  lineIndex: z.number().int().nonnegative().optional(),
  /** Set once the user has chosen one. */
  mode: z.enum(READER_MODES).optional(),
});
export type ReadingPosition = z.infer<typeof readingPositionSchema>;

export const readerPreferencesSchema = z.object({
  /** The text mode's font size, in dp. */
  textSize: z.number().min(TEXT_SIZE_RANGE.min).max(TEXT_SIZE_RANGE.max),
});
