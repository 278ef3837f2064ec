import type { ImportedDocument } from '@/models/document';

/** Returns the names, in the document directory, of every file that belongs to `document`. */
export function listDocumentFileNames(document: ImportedDocument): string[] {
  return [document.fileName, document.textFileName];
}

/** Names the conversion of a version 1 text file. It can be derived again, so no backup holds it. */
export function getUpgradedTextFileName(documentId: string): string {
  return `${documentId}.v2.txt`;
}
