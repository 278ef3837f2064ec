/** Persistent string storage. Every method rejects when the underlying store fails. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  /** Resolves to the values in the order of `keys`. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  setItem(key: string, value: string): Promise<void>;
  /** Not atomic: after a rejection or a kill, some of the values may be stored. */
  setItems(pairs: [key: string, value: string][]): Promise<void>;
  removeItem(key: string): Promise<void>;
}
