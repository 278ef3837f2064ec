import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { BundledDocument } from '@/models/document';
import { GENERATED_ASSETS_DIRECTORY } from '../generatedAssets';

export const DOCUMENT_ASSETS_NAME = 'documents';
export const CATALOGUE_FILE_NAME = 'catalogue.json';

/** Reads a file that the asset script generated for the Library. */
export function readDocumentAsset(fileName: string): Buffer {
  return readFileSync(path.join(GENERATED_ASSETS_DIRECTORY, DOCUMENT_ASSETS_NAME, fileName));
}

export function readCatalogue(): BundledDocument[] {
  return JSON.parse(readDocumentAsset(CATALOGUE_FILE_NAME).toString());
}
