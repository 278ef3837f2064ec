import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium';
import { generateDocuments } from './documents/generateDocuments';
import { DOWNLOAD_DIRECTORY } from './documents/lawDirectory';
import { OFFICIAL_DOCUMENTS } from './documents/manifest';
import { printOfficialPages } from './documents/printOfficialPages';

/** Prints the official pages into laws/, then bundles them, which reports any new edition. */
async function downloadLaws(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ locale: 'pt-BR' });
    const failures = await printOfficialPages(page, OFFICIAL_DOCUMENTS, DOWNLOAD_DIRECTORY);
    for (const failure of failures) console.error(failure);
    const savedCount = OFFICIAL_DOCUMENTS.length - failures.length;
    console.log(
      `Saved ${savedCount} of ${OFFICIAL_DOCUMENTS.length} PDFs in ${DOWNLOAD_DIRECTORY}`,
    );
    if (failures.length > 0) process.exitCode = 1;
  } finally {
    await browser.close();
  }
  await generateDocuments();
}

downloadLaws().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
