import { z } from 'zod';
import type { AppSettings } from '@/models/settings';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { readEntry, type StoredFormat, updateEntry } from '@/services/storedEntries';
import type { RosterDatabase } from './roster/rosterDatabase';

export interface MigrationContext {
  storage: KeyValueStorage;
  database: RosterDatabase;
  settings: AppSettings;
  /** What an interrupted run last passed to `saveCursor`. */
  cursor: string | undefined;
  saveCursor(cursor: string): Promise<void>;
}

/** Moves data of an earlier release into the roster. */
export interface OneTimeMigration {
  id: string;
  /** Runs again after a rejection or a kill, so it must be idempotent. */
  run(context: MigrationContext): Promise<void>;
}

const PROGRESS_KEY = 'migrations';

const progressSchema = z.record(
  z.string(),
  z.object({ isComplete: z.boolean(), cursor: z.string().optional() }),
);
type Progress = z.infer<typeof progressSchema>;

const PROGRESS_FORMAT: StoredFormat<Progress> = { version: 1, schema: progressSchema };

/** Runs each migration that has not completed, and rejects with the first failure. */
export async function runMigrations(
  migrations: readonly OneTimeMigration[],
  context: Omit<MigrationContext, 'cursor' | 'saveCursor'>,
): Promise<void> {
  const { storage } = context;
  const outcome = await readEntry(storage, PROGRESS_KEY, PROGRESS_FORMAT);
  if (outcome.status === 'unreadable') throw new Error(`Key "${PROGRESS_KEY}" is unreadable`);
  const progress = outcome.status === 'loaded' ? outcome.value : {};

  async function saveProgress(id: string, state: Progress[string]): Promise<void> {
    await updateEntry(storage, PROGRESS_KEY, PROGRESS_FORMAT, (current) => ({
      ...current,
      [id]: state,
    }));
  }

  for (const { id, run } of migrations) {
    if (progress[id]?.isComplete) continue;
    await run({
      ...context,
      cursor: progress[id]?.cursor,
      saveCursor: (cursor) => saveProgress(id, { isComplete: false, cursor }),
    });
    await saveProgress(id, { isComplete: true });
  }
}
