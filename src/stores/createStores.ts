import type { StoreApi } from 'zustand/vanilla';
import { DEFAULT_SETTINGS } from '@/models/settings';
import type { Adapters } from '@/services/adapters';
import { type BackupActions, createBackupActions } from './backup/backupActions';
import { createHistoryActions, type HistoryActions } from './history/historyActions';
import { createImportSessionStore, type ImportSessionState } from './import/importSessionStore';
import { createLibraryStores, type LibraryStores } from './library/createLibraryStores';
import { runMigrations } from './migrationRunner';
import { createNoticeStore, type NoticeState } from './noticeStore';
import { ONE_TIME_MIGRATIONS } from './oneTimeMigrations';
import { createRegisteredStores, type RegisteredStores, STORE_DEFINITIONS } from './registry';
import { createRosterDatabase } from './roster/rosterDatabase';
import { createRosterStore, type RosterStore } from './roster/rosterStore';

export interface Stores extends RegisteredStores, LibraryStores {
  notices: StoreApi<NoticeState>;
  roster: RosterStore;
  importSession: StoreApi<ImportSessionState>;
  historyActions: HistoryActions;
  backupActions: BackupActions;
}

export function createStores(adapters: Adapters): Stores {
  const { storage, clock } = adapters;
  const notices = createNoticeStore();
  const dependencies = { adapters, showNotice: notices.getState().showNotice };
  const defaultValue = { ...DEFAULT_SETTINGS, baseTimeZone: clock.getDeviceTimeZone() };
  const stores = createRegisteredStores(
    { ...STORE_DEFINITIONS, settings: { ...STORE_DEFINITIONS.settings, defaultValue } },
    dependencies,
  );
  const database = createRosterDatabase(storage);
  const migrate = (): Promise<void> =>
    runMigrations(ONE_TIME_MIGRATIONS, {
      storage,
      database,
      settings: stores.settings.getState().value,
    });
  const roster = createRosterStore(database, migrate, dependencies);
  const dataStores = { ...stores, ...createLibraryStores(stores, dependencies), roster };

  return {
    ...dataStores,
    notices,
    backupActions: createBackupActions(adapters, dataStores),
    importSession: createImportSessionStore(roster, stores.importFormats),
    historyActions: createHistoryActions(
      { history: stores.history, roster, database },
      dependencies,
    ),
  };
}

/** Loads what Home needs. Every other store loads when a screen first uses it. */
export async function loadStartupStores(stores: Stores): Promise<void> {
  const { settings, formChoices } = stores;
  await Promise.all([settings, formChoices].map((store) => store.getState().load()));
  // Storing the defaults on first launch keeps baseTimeZone from following the device afterwards.
  if (settings.getState().status === 'absent') await settings.getState().update((value) => value);
}
