import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import fixture from '@test/fixtures/library-v1.json';

export const STORED_DOCUMENT = fixture.entries['document:m1-mgo'].value;

/** Returns adapters holding the version 1 fixture: one document, with a highlight on page 2. */
export function createAdaptersWithStoredLibrary() {
  const adapters = createFakeAdapters();
  const { storage, fileStore } = adapters;
  for (const [key, entry] of Object.entries(fixture.entries)) {
    storage.entries.set(key, JSON.stringify(entry));
  }
  for (const [fileName, content] of Object.entries(fixture.files)) {
    fileStore.files.set(fileStore.getDocumentUri(fileName), Buffer.from(content));
  }
  return adapters;
}
