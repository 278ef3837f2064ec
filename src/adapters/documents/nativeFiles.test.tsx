import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { files, resetFileSystem, STREAMING_PROVIDER } from '@test/native/fileSystemModule';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFileStore } from './nativeFileStore';

jest.mock('expo-file-system', () => jest.requireActual('expo-file-system'));
jest.mock(
  '../../../node_modules/expo-file-system/src/ExpoFileSystem',
  () => require('@test/native/fileSystemModule').fileSystemModule,
);
jest.mock('expo-file-system/legacy', () => require('@test/native/fileSystemModule'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

/** What each picker returns without `copyToCacheDirectory`: the original, or iOS's own copy. */
const PICKED_URI = Platform.select({
  android: 'content://com.android.externalstorage.documents/document/primary%3AVoo%2FMGO%201.pdf',
  ios: 'file:///app/tmp/calco-Inbox/Opera%C3%A7%C3%B5es%20%231.pdf',
});

beforeEach(() => {
  resetFileSystem();
  files.set(PICKED_URI, Buffer.from('%PDF-1.7'));
});

describe('nativeFileStore', () => {
  it("stages a copy of the picker's URI in the cache directory", async () => {
    const stagedFile = await nativeFileStore.stageCopy(PICKED_URI, 'a.pdf');

    expect(stagedFile).toEqual({ uri: 'file:///app/cache/import/a.pdf', byteCount: 8 });
  });

  it('copies all of a file that its provider streams', async () => {
    files.set(`${STREAMING_PROVIDER}7`, Buffer.from('%PDF-1.7'));

    expect((await nativeFileStore.stageCopy(`${STREAMING_PROVIDER}7`, 'a.pdf')).byteCount).toBe(8);
  });

  it('reads a byte range as base64', async () => {
    const { uri } = await nativeFileStore.stageCopy(PICKED_URI, 'a.pdf');

    expect(await nativeFileStore.readBase64(uri, 1, 3)).toBe(btoa('PDF'));
  });

  it('moves staged files into the document directory', async () => {
    await nativeFileStore.stageCopy(PICKED_URI, 'a.pdf');
    await nativeFileStore.stageText('ação', 'a.txt');

    await nativeFileStore.commitStagedFile('a.pdf');
    await nativeFileStore.commitStagedFile('a.txt');

    expect([...files.keys()]).toEqual([
      PICKED_URI,
      'file:///app/files/documents/a.pdf',
      'file:///app/files/documents/a.txt',
    ]);
    expect(await nativeFileStore.readText(nativeFileStore.getDocumentUri('a.txt'))).toBe('ação');
  });

  it('clears only the staging directory', async () => {
    await nativeFileStore.stageText('kept', 'a.txt');
    await nativeFileStore.commitStagedFile('a.txt');
    await nativeFileStore.stageText('dropped', 'b.txt');

    await nativeFileStore.clearStaging();

    expect([...files.keys()]).toEqual([PICKED_URI, 'file:///app/files/documents/a.txt']);
  });

  it('resolves when there is nothing to delete', async () => {
    await expect(nativeFileStore.clearStaging()).resolves.toBeUndefined();
    await expect(nativeFileStore.deleteDocumentFile('a.pdf')).resolves.toBeUndefined();
  });

  it('rejects when the source has disappeared', async () => {
    files.clear();

    await expect(nativeFileStore.stageCopy(PICKED_URI, 'a.pdf')).rejects.toThrow('not exist');
  });
});

describe('nativeDocumentPicker', () => {
  function pickAsset(size) {
    const assets = [{ uri: PICKED_URI, name: 'MGO 1.pdf', size }];
    getDocumentAsync.mockResolvedValue({ canceled: false, assets });
    return nativeDocumentPicker.pickPdf();
  }

  it('asks for a PDF without a cache copy', async () => {
    expect(await pickAsset(8)).toMatchObject({ uri: PICKED_URI, name: 'MGO 1.pdf', byteCount: 8 });
    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: ['application/pdf'],
      copyToCacheDirectory: false,
    });
  });

  it("reports a provider's null size as undefined", async () => {
    expect((await pickAsset(null)).byteCount).toBeUndefined();
  });

  it('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeDocumentPicker.pickPdf()).toBeNull();
  });

  it("deletes iOS's temporary copy and never Android's original", async () => {
    await (await pickAsset(8)).release();

    expect(files.has(PICKED_URI)).toBe(Platform.OS === 'android');
  });
});
