import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import storedEntries from '@test/fixtures/logbook-v1.json';

/** Returns adapters whose storage holds logbook data at format version 1. */
export function createStoredAdapters() {
  const adapters = createFakeAdapters();
  for (const [key, entry] of Object.entries(storedEntries)) {
    adapters.storage.entries.set(key, JSON.stringify(entry));
  }
  return adapters;
}
