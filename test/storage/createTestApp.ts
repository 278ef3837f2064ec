import { createFakeFileStore } from '@test/fakes/createFakeFileStore';
import { createFakeFileTransfer } from '@test/fakes/createFakeFileTransfer';
import { createMemoryStorage } from '@test/fakes/createMemoryStorage';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { createStores } from '@/stores/createStores';
import { readRosterPeriod } from '@/stores/roster/rosterSelection';

/** The adapters that the stores need, without React Native. */
export function createDataAdapters(storedTexts = {}) {
  const fileStore = createFakeFileStore();
  return {
    storage: createMemoryStorage(storedTexts),
    clock: {
      getNowMs: () => Date.parse('2027-03-10T19:29:00.000Z'),
      getDeviceTimeZone: () => 'America/Sao_Paulo',
    },
    fileStore,
    fileTransfer: createFakeFileTransfer(fileStore),
  };
}

/** Every store, without screens. A second one on the same adapters is a restart. */
export function createTestApp(adapters = createDataAdapters()) {
  const stores = createStores(adapters);
  return {
    adapters,
    stores,
    /** Resolves to undefined if part of the roster is unread. */
    readEntries: async () =>
      (await readRosterPeriod(stores.roster, null, DEFAULT_SETTINGS))?.entries,
  };
}
