import { NativeModules, Platform } from 'react-native';

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

/** Android passes one error object to a callback, and iOS an array of them. */
function toNativeError(message, key) {
  return Platform.OS === 'android' ? { message } : [{ message, key }];
}

/**
 * AsyncStorage's native module, after AsyncStorageModule.java and RNCAsyncStorage.mm. Import this
 * file before the library, whose own JavaScript then runs on top of it.
 */
export const asyncStorageModule = {
  rows: new Map(),
  unreadableKeys: new Set(),
  isDiskFull: false,

  reset() {
    this.rows.clear();
    this.unreadableKeys.clear();
    this.isDiskFull = false;
  },

  isUnreadable(key) {
    const exceedsCursorWindow = Buffer.byteLength(this.rows.get(key) ?? '') > CURSOR_WINDOW_BYTES;
    return this.unreadableKeys.has(key) || (Platform.OS === 'android' && exceedsCursorWindow);
  },

  getAllKeys(callback) {
    callback(null, [...this.rows.keys()]);
  },

  multiGet(keys, callback) {
    const unreadableKey = keys.find((key) => this.isUnreadable(key));
    if (unreadableKey) return callback(toNativeError('Failed to read', unreadableKey), null);
    // SQLite returns rows in index order, not in the order of the request.
    const orderedKeys = Platform.OS === 'android' ? [...keys].sort() : keys;
    callback(
      null,
      orderedKeys.map((key) => [key, this.rows.get(key) ?? null]),
    );
  },

  multiSet(entries, callback) {
    if (this.isDiskFull) return callback(toNativeError('database or disk is full', entries[0][0]));
    for (const [key, value] of entries) this.rows.set(key, value);
    callback();
  },

  multiRemove(keys, callback) {
    if (this.isDiskFull) return callback(toNativeError('database or disk is full', keys[0]));
    for (const key of keys) this.rows.delete(key);
    callback();
  },
};

NativeModules.RNCAsyncStorage = asyncStorageModule;
