/** Thrown by a task that needs stored entries which could not be read. */
export class UnreadEntriesError extends Error {
  readonly entryCount: number;
  /** The keys among them that another read cannot recover. */
  readonly damagedKeys: readonly string[];

  constructor(entryCount: number, damagedKeys: readonly string[] = []) {
    super(`${entryCount} stored entries could not be read`);
    this.entryCount = entryCount;
    this.damagedKeys = damagedKeys;
  }
}
