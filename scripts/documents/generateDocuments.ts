import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { EXTRACTOR_PAGE_FILE_NAME, LIMITS_GUIDE_ID } from '@/constants/documents';
import { layOutPages } from '@/domain/documents/layout/layOutPages';
import { serializeTextFile } from '@/domain/documents/textFileWriter';
import type { BundledDocument } from '@/models/document';
import type { ExtractedPage } from '@/models/documentText';
import { generateIfOutdated, PROJECT_ROOT } from '../generatedAssets';
import { buildLimitsGuide } from '../guide/buildLimitsGuide';
import { buildExtractorPage } from './buildExtractorPage';
import { CATALOGUE_FILE_NAME, DOCUMENT_ASSETS_NAME, readCatalogue } from './catalogue';
import { isManifestEdition, listCatalogueProblems } from './editions';
import { extractAllPages } from './extractAllPages';
import { findLawDirectory } from './lawDirectory';
import { locateCitations } from './locateCitations';
import { OFFICIAL_DOCUMENTS, type OfficialDocument } from './manifest';

const SOURCE_DIRECTORIES = [
  'pdf-extractor',
  'scripts/documents',
  'scripts/guide',
  'src/constants',
  'src/domain/documents',
  'src/domain/logbook',
  'src/domain/roster',
  'src/domain/rules',
];

type DocumentLabels = Pick<BundledDocument, 'id' | 'title' | 'description' | 'edition'>;

const GUIDE_LABELS: DocumentLabels = {
  id: LIMITS_GUIDE_ID,
  title: 'Guia de limites',
  description: 'Resumo do Calço, não oficial',
  edition: 'Lei 13.475 e RBAC 117',
};

function listSourceFiles(): string[] {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' })
      .filter((fileName) => /(?<!\.test)\.ts$/.test(fileName))
      .map((fileName) => path.join(PROJECT_ROOT, directory, fileName)),
  );
}

function findOfficialFiles(): { official: OfficialDocument; filePath: string }[] {
  const lawDirectory = findLawDirectory();
  if (!lawDirectory) return [];
  return OFFICIAL_DOCUMENTS.map((official) => ({
    official,
    filePath: path.join(lawDirectory, official.fileName),
  })).filter(({ filePath }) => existsSync(filePath));
}

function writeDocument(
  outputDirectory: string,
  labels: DocumentLabels,
  pdfBytes: Uint8Array,
  pages: readonly ExtractedPage[],
): BundledDocument {
  const fileName = `${labels.id}.pdf`;
  // Android names a resource without its extension, so the two base names must differ.
  const textFileName = `${labels.id}-text.txt`;
  writeFileSync(path.join(outputDirectory, fileName), pdfBytes);
  writeFileSync(path.join(outputDirectory, textFileName), serializeTextFile(pages));
  const citations = locateCitations(labels.id, [...layOutPages(pages)]);
  return { ...labels, fileName, textFileName, pageCount: pages.length, citations };
}

/** Metro cannot require an absent file, so this module lists exactly the files that exist. */
function formatAssetModule(catalogue: readonly BundledDocument[]): string {
  const fileNames = catalogue.flatMap(({ fileName, textFileName }) => [fileName, textFileName]);
  return [
    'export const ASSET_MODULES: Record<string, number> = {',
    ...[EXTRACTOR_PAGE_FILE_NAME, ...fileNames].map((name) => `  '${name}': require('./${name}'),`),
    '};',
    '',
    `export const loadCatalogue = () => require('./${CATALOGUE_FILE_NAME}');`,
    '',
  ].join('\n');
}

export async function generateDocuments(): Promise<void> {
  const officialFiles = findOfficialFiles();
  const inputFiles = [
    path.join(PROJECT_ROOT, 'package-lock.json'),
    // patch-package changes this file without changing the lock file.
    require.resolve('pdfjs-dist/legacy/build/pdf.worker.mjs'),
    ...listSourceFiles(),
    ...officialFiles.map(({ filePath }) => filePath),
  ];

  await generateIfOutdated(DOCUMENT_ASSETS_NAME, inputFiles, async (outputDirectory) => {
    const catalogue: BundledDocument[] = [];
    for (const { official, filePath } of officialFiles) {
      const pdfBytes = readFileSync(filePath);
      const pages = await extractAllPages(pdfBytes).catch((cause: unknown) => {
        throw new Error(`${filePath} is not a readable PDF`, { cause });
      });
      const { id, title, description } = official;
      const edition = isManifestEdition(official, pages) ? official.edition : null;
      const labels = { id, title, description, edition };
      catalogue.push(writeDocument(outputDirectory, labels, pdfBytes, pages));
    }
    const guideBytes = await buildLimitsGuide();
    const guidePages = await extractAllPages(guideBytes);
    catalogue.push(writeDocument(outputDirectory, GUIDE_LABELS, guideBytes, guidePages));
    writeFileSync(path.join(outputDirectory, CATALOGUE_FILE_NAME), JSON.stringify(catalogue));
    writeFileSync(path.join(outputDirectory, EXTRACTOR_PAGE_FILE_NAME), await buildExtractorPage());
    writeFileSync(path.join(outputDirectory, 'assetModules.ts'), formatAssetModule(catalogue));
  });

  for (const problem of listCatalogueProblems(readCatalogue())) console.warn(problem);
}
