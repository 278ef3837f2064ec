import { existsSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../generatedAssets';

export const DOWNLOAD_DIRECTORY = path.join(PROJECT_ROOT, 'laws');

/** Returns the first directory of official PDFs that exists. */
export function findLawDirectory(): string | undefined {
  return [
    process.env.LAW_PDF_DIRECTORY,
    DOWNLOAD_DIRECTORY,
    path.join(PROJECT_ROOT, '../shared/laws'),
  ].find((directory) => directory && existsSync(directory));
}
