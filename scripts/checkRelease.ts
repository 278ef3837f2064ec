import { readCatalogue } from './documents/catalogue';
import { listCatalogueProblems } from './documents/editions';
import { generateDocuments } from './documents/generateDocuments';

/** Fails while an official PDF is missing or of another edition. `generateDocuments` says which. */
async function checkRelease(): Promise<void> {
  await generateDocuments();
  if (listCatalogueProblems(readCatalogue()).length > 0) {
    console.error('Release check failed: a release needs every official PDF of the manifest.');
    process.exitCode = 1;
  } else {
    console.log("Every official PDF is bundled in the manifest's edition.");
  }
}

checkRelease().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
