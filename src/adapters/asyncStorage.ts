import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/services/keyValueStorage';

/** Android writes a larger row, but cannot read it back through its 2 MiB CursorWindow. */
const MAX_VALUE_BYTES = 2_000_000;

function assertSize(key: string, value: string): void {
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new RangeError(
      `value of "${key}" has ${byteCount} bytes; the maximum is ${MAX_VALUE_BYTES}`,
    );
  }
}

/** One unreadable row rejects a whole `getItems` call; `getItem` still reads the other rows. */
export const asyncStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  getItems: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
  async setItem(key, value) {
    assertSize(key, value);
    await AsyncStorage.setItem(key, value);
  },
  async setItems(pairs) {
    for (const [key, value] of pairs) assertSize(key, value);
    await AsyncStorage.multiSet(pairs);
  },
  removeItem: (key) => AsyncStorage.removeItem(key),
};
