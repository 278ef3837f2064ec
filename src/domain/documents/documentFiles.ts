import type { ImportedDocument } from '@/models/document';

/** Returns the names, in the document directory, of every file that belongs to `document`. */
export function listDocumentFileNames(document: ImportedDocument): string[] {
  return [document.fileName, document.textFileName];
}
