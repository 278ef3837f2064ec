import { expoClipboard } from './expoClipboard';

/** ClipboardModule.kt and ClipboardModule.swift: resolves to true, or rejects without a clipboard. */
const mockSetStringAsync = jest.fn();
jest.mock('expo-clipboard/src/ExpoClipboard', () => ({
  __esModule: true,
  default: { setStringAsync: (text, options) => mockSetStringAsync(text, options) },
}));
jest.mock('expo-clipboard', () => require('expo-clipboard/src/Clipboard'));

it('passes the text to the native module with no HTML format option', async () => {
  mockSetStringAsync.mockResolvedValue(true);

  await expoClipboard.copyText('<b>GRU</b>');

  expect(mockSetStringAsync).toHaveBeenLastCalledWith('<b>GRU</b>', {});
});

it('rejects when the clipboard service is unavailable', async () => {
  mockSetStringAsync.mockRejectedValue(new Error('ERR_CLIPBOARD_UNAVAILABLE'));

  await expect(expoClipboard.copyText('GRU')).rejects.toThrow('ERR_CLIPBOARD_UNAVAILABLE');
});
