export type BackupErrorCode =
  | 'cancelled'
  /** The file is not a backup of this app. */
  | 'foreign'
  | 'damaged'
  | 'newer'
  | 'tooLarge'
  /** Part of the app's own data could not be read. */
  | 'unreadData';

/** An expected refusal. Any other error of a backup or restore is a storage or file failure. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, detail = '') {
    super(`Backup error "${code}" ${detail}`.trim());
    this.code = code;
  }
}
