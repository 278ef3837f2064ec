import { generateAirports } from './airports/generateAirports';
import { generateDocuments } from './documents/generateDocuments';

/** Writes assets/generated/ without network access. Each step skips output that is up to date. */
async function generateAssets(): Promise<void> {
  await generateAirports();
  await generateDocuments();
}

generateAssets().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
