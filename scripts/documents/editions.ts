import type { BundledDocument } from '@/models/document';
import type { TextPage } from '@/models/documentText';
import { OFFICIAL_DOCUMENTS, type OfficialDocument } from './manifest';

export function isManifestEdition(official: OfficialDocument, pages: readonly TextPage[]): boolean {
  const text = pages.flatMap((page) => page.lines.map((line) => line.text)).join(' ');
  // A law number such as 14.163 always has three digits after the point, so it sorts as a decimal.
  const numbers = [...text.matchAll(official.editionPattern)].map((match) => Number(match[1]));
  return Math.max(...numbers) === Number(official.editionNumber);
}

/** Returns one line for all missing official PDFs, and one for each of another edition. */
export function listCatalogueProblems(catalogue: readonly BundledDocument[]): string[] {
  const missingFileNames: string[] = [];
  const problems: string[] = [];
  for (const { id, fileName, edition } of OFFICIAL_DOCUMENTS) {
    const bundledDocument = catalogue.find((entry) => entry.id === id);
    if (!bundledDocument) {
      missingFileNames.push(fileName);
    } else if (bundledDocument.edition === null) {
      problems.push(
        `${fileName} is not the manifest's edition ("${edition}"): review the limit tables ` +
          'against it, then update scripts/documents/manifest.ts.',
      );
    }
  }
  if (missingFileNames.length > 0) {
    problems.push(
      `Official PDFs not bundled (${missingFileNames.join(', ')}): run "npm run laws:download" ` +
        'or set LAW_PDF_DIRECTORY.',
    );
  }
  return problems;
}
