import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/services/keyValueStorage';

/** Android writes a larger row, but cannot read it back through its 2 MiB CursorWindow. */
const MAX_VALUE_BYTES = 2_000_000;

async function setItem(key: string, value: string): Promise<void> {
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new RangeError(
      `value of "${key}" has ${byteCount} bytes; the maximum is ${MAX_VALUE_BYTES}`,
    );
  }
  await AsyncStorage.setItem(key, value);
}

/** One unreadable row rejects a whole `getItems` call; `getItem` still reads the other rows. */
export const asyncStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  getItems: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
  setItem,
  removeItem: (key) => AsyncStorage.removeItem(key),
};
