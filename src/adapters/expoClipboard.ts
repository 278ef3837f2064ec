import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '@/services/clipboard';

export const expoClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
