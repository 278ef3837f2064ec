import { createFailure, createSuccess, type Result } from '@/domain/result';
import { formatDay } from '@/domain/time/calendarDay';
import { toLocalTime } from '@/domain/time/zone';
import type { Adapters } from '@/services/adapters';
import { BackupError, type BackupErrorCode } from '@/services/backup/backupError';
import { createTimestamp, getNowMin } from '@/services/clock';
import type { FileReader } from '@/services/files/fileTransfer';
import { readPickedFile, saveFile } from '@/services/files/stagedTransfer';
import { listKeys } from '@/services/storedEntries';
import { STORE_DEFINITIONS } from '@/stores/registry';
import type { RosterDatabase } from '@/stores/roster/rosterDatabase';
import { getLatestRevision } from '@/stores/roster/rosterIndex';
import type { RosterStore } from '@/stores/roster/rosterStore';
import { applyBackup, type RestoreTarget } from './applyBackup';
import { MAX_BACKUP_BYTE_COUNT } from './backupFormat';
import type { ProgressOptions } from './backupProgress';
import { type BackupContent, readBackup } from './readBackup';
import { writeBackup } from './writeBackup';

/** Providers disagree on the type of a ZIP file, so the content decides. */
const BACKUP_MIME_TYPES = ['*/*'];

/** `failed`: a storage or file call failed. `incomplete`: it did so while a restore was writing. */
export type BackupFailure = BackupErrorCode | 'failed' | 'incomplete';

export interface RestoreOptions extends ProgressOptions {
  /** Asks the user about a valid backup. Resolves to null if they decline. */
  review(
    content: BackupContent,
    isAppEmpty: boolean,
  ): Promise<{ replacesSettings: boolean } | null>;
}

/** Each method opens the system's picker, and never rejects. */
export interface BackupActions {
  backUp(
    options: ProgressOptions,
  ): Promise<Result<{ fileName: string; damagedCount: number }, BackupFailure>>;
  restore(options: RestoreOptions): Promise<Result<null, BackupFailure>>;
}

export function createBackupActions(
  adapters: Adapters,
  stores: RestoreTarget['stores'] & { roster: RosterStore },
): BackupActions {
  const { clock, storage, fileTransfer } = adapters;

  async function openRoster(): Promise<RosterDatabase> {
    try {
      return await stores.roster.getState().open();
    } catch {
      throw new BackupError('unreadData');
    }
  }

  async function recordBackup(createdAt: string, database: RosterDatabase): Promise<void> {
    const rosterRevision = getLatestRevision(await database.loadIndex());
    await stores.lastBackup.getState().update(() => ({ createdAt, rosterRevision }));
  }

  async function restoreFile(reader: FileReader, options: RestoreOptions): Promise<boolean> {
    const content = await readBackup(reader, options);
    const database = await openRoster();
    const isAppEmpty =
      Object.keys(await database.loadIndex()).length === 0 &&
      (await listKeys(storage, STORE_DEFINITIONS.history.keyPrefix)).length === 0;
    const choice = await options.review(content, isAppEmpty);
    if (!choice) throw new BackupError('cancelled');

    try {
      await applyBackup({ adapters, stores, database }, reader, content, { ...options, ...choice });
    } catch (error) {
      if (error instanceof BackupError && error.code === 'unreadData') throw error;
      return false;
    }
    if (isAppEmpty) await recordBackup(content.createdAt, database);
    return true;
  }

  return {
    async backUp(options) {
      try {
        const directory = await fileTransfer.pickDirectory();
        if (!directory) return createFailure('cancelled');
        options.onProgress(0);
        const database = await openRoster();
        const { epochDay } = toLocalTime(getNowMin(clock), clock.getDeviceTimeZone());
        const name = `calco-backup-${formatDay(epochDay, 'y-MM-dd')}.zip`;
        let damagedCount = 0;
        const fileName = await saveFile(adapters, directory, name, async (write) => {
          damagedCount = await writeBackup(adapters, database, write, options);
        });
        await recordBackup(createTimestamp(clock), database);
        return createSuccess({ fileName, damagedCount });
      } catch (error) {
        return createFailure(toFailure(error));
      }
    },

    async restore(options) {
      try {
        const pickedFile = await fileTransfer.pickFile(BACKUP_MIME_TYPES);
        if (!pickedFile) return createFailure('cancelled');
        options.onProgress(0);
        // The Library's own clean-up empties the staging directory, so it must not run later.
        await stores.documentActions.cleanUpOnce();
        const result = await readPickedFile(adapters, pickedFile, MAX_BACKUP_BYTE_COUNT, (reader) =>
          restoreFile(reader, options),
        );
        if (!result.ok) return result;
        return result.value ? createSuccess(null) : createFailure('incomplete');
      } catch (error) {
        return createFailure(toFailure(error));
      }
    },
  };
}

function toFailure(error: unknown): BackupFailure {
  return error instanceof BackupError ? error.code : 'failed';
}
