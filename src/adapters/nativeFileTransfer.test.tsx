import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { deviceState, files, resetFileSystem } from '@test/native/fileSystemModule';
import { readPickedFile, saveFile } from '@/services/files/stagedTransfer';
import { nativeFileStore } from './documents/nativeFileStore';
import { nativeFileTransfer } from './nativeFileTransfer';

jest.mock('expo-file-system', () => jest.requireActual('expo-file-system'));
jest.mock(
  '../../node_modules/expo-file-system/src/ExpoFileSystem',
  () => require('@test/native/fileSystemModule').fileSystemModule,
);
jest.mock('expo-file-system/legacy', () => require('@test/native/fileSystemModule'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ADAPTERS = { fileStore: nativeFileStore, fileTransfer: nativeFileTransfer };
const TREE_URI = 'content://com.android.externalstorage.documents/tree/primary%3AVoo';
const { directoryUri, childPrefix, pickedUri } = Platform.select({
  android: {
    directoryUri: TREE_URI,
    childPrefix: `${TREE_URI}/document/primary%3AVoo%2F`,
    pickedUri: 'content://com.google.android.apps.docs.storage/document/acc%3D1%3Bdoc%3D7',
  },
  ios: {
    directoryUri: 'file:///iCloud/Voo/',
    childPrefix: 'file:///iCloud/Voo/',
    pickedUri: 'file:///app/tmp/calco-Inbox/escala.csv',
  },
});

const listFiles = () => Object.fromEntries([...files].map(([uri, bytes]) => [uri, `${bytes}`]));

beforeEach(resetFileSystem);

describe('reading a picked file', () => {
  async function readPicked({
    size,
    maxByteCount = 100,
    readContent = (reader) => reader.read(2, 99),
  }) {
    files.set(pickedUri, Buffer.from('abcdef'));
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: pickedUri, name: 'escala.csv', size }] });
    const pickedFile = await nativeFileTransfer.pickFile(['text/*']);
    return readPickedFile(ADAPTERS, pickedFile, maxByteCount, readContent);
  }

  it('reads a byte range of a file whose provider reports no size', async () => {
    const result = await readPicked({ size: null });

    expect(`${Buffer.from(result.value)}`).toBe('cdef');
  });

  it.each([6, null])('refuses a file above the limit whose reported size is %s', async (size) => {
    const result = await readPicked({ size, maxByteCount: 5 });

    expect(result).toEqual({ ok: false, errorCode: 'tooLarge' });
  });

  it("leaves no open handle and no file but Android's original when the caller fails", async () => {
    const readContent = () => Promise.reject(new Error('Parsing failed'));

    await expect(readPicked({ size: 6, readContent })).rejects.toThrow('Parsing failed');
    expect(deviceState.openHandleCount).toBe(0);
    expect([...files.keys()]).toEqual(Platform.OS === 'android' ? [pickedUri] : []);
  });
});

describe('saving a file', () => {
  async function writeTwoChunks(write) {
    await write(Buffer.from('abc'));
    await write(Buffer.from('def'));
  }

  async function saveInPickedDirectory(writeContent = writeTwoChunks) {
    deviceState.pickedDirectoryUri = directoryUri;
    return saveFile(ADAPTERS, await nativeFileTransfer.pickDirectory(), 'a.csv', writeContent);
  }

  it('picks no directory when the user cancels', async () => {
    expect(await nativeFileTransfer.pickDirectory()).toBeNull();
  });

  it('writes the chunks in order and leaves nothing staged', async () => {
    await saveInPickedDirectory();

    expect(listFiles()).toEqual({ [`${childPrefix}a.csv`]: 'abcdef' });
  });

  it('numbers the name instead of overwriting a file', async () => {
    files.set(`${childPrefix}a.csv`, Buffer.from('first'));

    const savedName = await saveInPickedDirectory();

    expect(savedName).toBe('a-2.csv');
    expect(listFiles()).toEqual({
      [`${childPrefix}a.csv`]: 'first',
      [`${childPrefix}a-2.csv`]: 'abcdef',
    });
  });

  it('leaves no file and no open handle when the caller cancels halfway', async () => {
    const saving = saveInPickedDirectory(async (write) => {
      await write(Buffer.from('abc'));
      throw new Error('Cancelled');
    });

    await expect(saving).rejects.toThrow('Cancelled');
    expect([listFiles(), deviceState.openHandleCount]).toEqual([{}, 0]);
  });

  it('removes only its partial copy when the destination fills up', async () => {
    files.set(`${childPrefix}a.csv`, Buffer.from('first'));
    deviceState.isDestinationFull = true;

    await expect(saveInPickedDirectory()).rejects.toThrow('No space');
    expect(listFiles()).toEqual({ [`${childPrefix}a.csv`]: 'first' });
  });
});
