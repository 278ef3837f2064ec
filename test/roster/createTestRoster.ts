import { createMemoryStorage } from '@test/fakes/createMemoryStorage';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { createRosterDatabase } from '@/stores/roster/rosterDatabase';
import { readRosterPeriod } from '@/stores/roster/rosterSelection';
import { createRosterStore } from '@/stores/roster/rosterStore';

/** A roster store without migrations. A second one on the same storage is a restart. */
export function createTestRoster(storage = createMemoryStorage()) {
  const showNotice = jest.fn();
  const store = createRosterStore(createRosterDatabase(storage), async () => undefined, {
    adapters: { storage },
    showNotice,
  });
  return {
    storage,
    store,
    showNotice,
    write: store.getState().write,
    /** Resolves to undefined if part of the period is unread. */
    readEntries: async (period = null) =>
      (await readRosterPeriod(store, period, DEFAULT_SETTINGS))?.entries,
  };
}
